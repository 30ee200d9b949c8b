import {paths} from '../../domain/paths';
import type {Identity} from '../../domain/people';
import {errorCode, isDenied} from '../firebase/errors';
import type {Documents, Write} from '../ports/backend';
import type {Finding} from './action';
import type {Batch} from './planner';

export type Outcome =
  /** The server holds these. Any others in the batch can go again at once. */
  | {result: 'arrived'; ids: string[]}
  /** One of several actions may be to blame. */
  | {result: 'split'}
  | {result: Finding; code: string};

/** The rules see a document only before and after a batch, so its writes become one. */
function mergeByPath(writes: Write[]): Write[] {
  const merged = new Map<string, Write>();
  for (const write of writes) {
    const earlier =
      write.mode === 'update' ? merged.get(write.path) : undefined;
    merged.set(
      write.path,
      earlier
        ? {
            ...earlier,
            fields: {...earlier.fields, ...write.fields},
            stamp: [...earlier.stamp, ...write.stamp],
          }
        : write,
    );
  }
  return [...merged.values()];
}

/**
 * Commits a batch and, if that fails, finds out why. Each action goes with a create-only document,
 * so the server refuses a second copy, and the phone can ask whether the first arrived.
 * Rejects when it cannot find out.
 */
export async function deliver(
  documents: Documents,
  identity: Identity,
  batch: Batch,
): Promise<Outcome> {
  const evidenceOf = ({action, kind}: Batch[number]): string =>
    kind.evidence?.(action) ??
    paths.own(identity.driverId, 'receipts', action.id);

  function writesOf(parcel: Batch[number]): Write[] {
    const {action, kind} = parcel;
    const receipt: Write = {
      path: evidenceOf(parcel),
      mode: 'set',
      fields: {...identity, type: action.type},
      stamp: ['receivedAt'],
    };
    return kind.evidence
      ? kind.writes(action)
      : [...kind.writes(action), receipt];
  }

  async function findArrived(): Promise<Outcome | null> {
    const evidence = await Promise.all(
      batch.map(parcel => documents.read(evidenceOf(parcel))),
    );
    const ids = batch
      .filter((_, index) => evidence[index])
      .map(({action}) => action.id);
    return ids.length > 0 ? {result: 'arrived', ids} : null;
  }

  async function explain(error: unknown): Promise<Outcome> {
    const [only, ...others] = batch;
    if (!only || others.length > 0) {
      return {result: 'split'};
    }
    const code = errorCode(error);
    const result =
      (isDenied(error) && (await only.kind.diagnose?.(only.action))) ||
      'unexplained';
    // Look again before dropping it. A late copy may have arrived meanwhile, and if the driver has
    // just been disabled, which also makes a stop unreadable, this read is refused too.
    return (
      (result !== 'unexplained' && (await findArrived())) || {result, code}
    );
  }

  try {
    await documents.commit(mergeByPath(batch.flatMap(writesOf)));
    return {result: 'arrived', ids: batch.map(({action}) => action.id)};
  } catch (error) {
    return (await findArrived()) ?? explain(error);
  }
}
