import type {ActionType} from '../../services/sync/action';
import type {SyncStatus} from '../../services/sync/syncService';

/** The costliest to lose comes first. Pings, consent and read markers are not a driver's work. */
const GROUPS = [
  ['proofs', ['completion']],
  ['drafts', ['draft']],
  ['media', ['media']],
  ['progress', ['route_start', 'stop_status']],
  ['notes', ['note']],
  ['messages', ['message', 'message_edit']],
] as const satisfies [string, (ActionType | 'draft')[]][];

interface UnsentGroup {
  group: (typeof GROUPS)[number][0];
  count: number;
}

export function unsentWork(
  pending: SyncStatus['pendingByType'],
  signedDrafts: number,
): UnsentGroup[] {
  const counts = {...pending, draft: signedDrafts};
  return GROUPS.map(([group, types]) => ({
    group,
    count: [...types].reduce((sum, type) => sum + (counts[type] ?? 0), 0),
  })).filter(({count}) => count > 0);
}
