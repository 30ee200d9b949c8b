import {followVisit, visitTo} from '../../domain/draft/draft';
import {lastSignature} from '../../domain/draft/signing';
import type {Draft} from '../../domain/draft/types';
import type {DayService} from '../day/types';
import type {Core} from '../workspace/types';
import type {DraftStore} from './draftStore';
import type {Submissions} from './submissions';

function neverSigned(draft: Draft): boolean {
  return lastSignature(draft) === null;
}

/** Keeps drafts in step with their stops, and lets proof leave the phone with them. Nothing signed goes unconfirmed. */
export function followStops(
  core: Core,
  day: DayService,
  drafts: DraftStore,
  submissions: Submissions,
): void {
  const isGone = (stopId: string): boolean =>
    day.state.get().stops[stopId] === undefined;
  // Ticks from before a reopen or a reassignment say nothing about the next visit.
  const isStale = (draft: Draft): boolean =>
    neverSigned(draft) &&
    day.state.get().stops[draft.visit.stop.id]?.epoch !==
      draft.visit.stop.epoch;

  function follow(): void {
    const open = Object.values(drafts.byStop.get()).map(({draft}) => draft);
    for (const draft of open) {
      const stop = day.state.get().stops[draft.visit.stop.id];
      if (stop?.status === 'arrived' && !isStale(draft)) {
        drafts.hold(followVisit(draft, visitTo(stop, core.profile.get())));
      }
    }
    if (open.some(isStale) || submissions.receivedStops().some(isGone)) {
      core.database
        .transaction(async tx => {
          await drafts.discard(tx, isStale);
          await submissions.forget(tx, isGone);
        })
        // The next change, or the next launch, tries again.
        .catch(() => undefined);
    }
  }

  follow();
  [day.state, core.profile, drafts.byStop, submissions.progress].forEach(
    signal => core.onClose(signal.subscribe(follow)),
  );
  core.onPurge(async tx => {
    await drafts.discard(tx, neverSigned);
    await submissions.forget(tx, () => true);
  });
}
