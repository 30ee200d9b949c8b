import type {
  ActionKind,
  BatchedKind,
  QueuedAction,
  TransferKind,
} from './action';

const BATCH_ACTIONS = 50;

/** The rules may read 20 documents for one batch, and the driver's own is always among them. */
const BATCH_LOOKUPS = 19;

export interface Parcel<Kind extends ActionKind = ActionKind> {
  action: QueuedAction;
  kind: Kind;
}

export type Batch = Parcel<BatchedKind<unknown>>[];

export interface Backlog {
  /** Oldest first. */
  actions: readonly QueuedAction[];
  kindOf(action: QueuedAction): ActionKind;
  /** On its way, or backing off. */
  isHeld(action: QueuedAction): boolean;
  /** The largest batch that the action may join, while a refused batch is being split. */
  companyLimit(action: QueuedAction): number;
}

/** Offers each ready action, oldest first. One that is passed over holds back whatever depends on it. */
function offerReady(
  {actions, kindOf, isHeld}: Backlog,
  take: (parcel: Parcel) => boolean,
): void {
  const heldLanes = new Set<string>();
  const passedOver = new Set<string>();
  for (const action of actions) {
    const kind = kindOf(action);
    const lane = kind.lane(action);
    const isReady =
      action.state === 'pending' &&
      !isHeld(action) &&
      !heldLanes.has(lane) &&
      !kind.after?.(action).some(id => passedOver.has(id));
    if (!isReady || !take({action, kind})) {
      heldLanes.add(lane);
      passedOver.add(action.id);
    }
  }
}

/** The oldest ready actions that fit in one commit. Empty when there are none. */
export function nextBatch(backlog: Backlog): Batch {
  const batch: Batch = [];
  let lookups = new Set<string>();
  let limit = BATCH_ACTIONS;
  offerReady(backlog, ({action, kind}) => {
    const newLimit = Math.min(limit, backlog.companyLimit(action));
    if ('transfer' in kind || batch.length >= newLimit) {
      return false;
    }
    const newLookups = new Set([...lookups, ...(kind.lookups?.(action) ?? [])]);
    if (newLookups.size > BATCH_LOOKUPS) {
      return false;
    }
    [limit, lookups] = [newLimit, newLookups];
    batch.push({action, kind});
    return true;
  });
  return batch;
}

export function nextTransfers(
  backlog: Backlog,
  count: number,
): Parcel<TransferKind<unknown>>[] {
  const transfers: Parcel<TransferKind<unknown>>[] = [];
  // None counts as taken: transfers are separate requests, so what depends on one must wait for it.
  offerReady(backlog, ({action, kind}) => {
    if ('transfer' in kind && transfers.length < count) {
      transfers.push({action, kind});
    }
    return false;
  });
  return transfers;
}
