import {
  FieldValue,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import {z} from 'zod';
import {id} from '../../src/domain/fields';
import {paths} from '../../src/domain/paths';
import {digest} from './digest';
import {parseInput, Refusal} from './refusal';
import type {Server} from './server';

/** Someone acting within one organization. */
export interface Desk extends Server {
  orgId: string;
  /** A dispatcher's uid, `operator` or `schedule`. */
  actor: string;
  /** Names one request from a console, so that a repeat is recognized. */
  requestId: string | null;
}

export function operatorDesk(server: Server, orgId: string): Desk {
  return {
    ...server,
    ...parseInput(z.object({orgId: id}), {orgId}),
    actor: 'operator',
    requestId: null,
  };
}

/** Another organization's document gets the same answer as a missing one. */
export function requireOwn(
  desk: Desk,
  snapshot: DocumentSnapshot,
  noun: string,
): DocumentSnapshot {
  if (snapshot.get('orgId') !== desk.orgId) {
    throw new Refusal(
      'not-found',
      `This organization has no ${noun} "${snapshot.id}".`,
    );
  }
  return snapshot;
}

/**
 * Commits the work and its audit entry together. The entry is also the request's receipt: a repeat
 * gets the first result, however late it comes. Results are stored, so they hold no patient details.
 */
export function audited<Result extends object>(
  desk: Desk,
  operation: string,
  input: unknown,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const {db, orgId, actor, requestId} = desk;
  const log = db.collection(paths.auditLog(orgId));
  const entry = requestId === null ? log.doc() : log.doc(requestId);
  const requestDigest = digest([operation, input]);

  return db.runTransaction(async transaction => {
    const earlier = requestId === null ? null : await transaction.get(entry);
    if (earlier?.exists) {
      if (
        earlier.get('requestDigest') !== requestDigest ||
        earlier.get('actor') !== actor
      ) {
        throw new Refusal(
          'already-exists',
          'This requestId was already used for a different request.',
        );
      }
      return earlier.get('result') as Result;
    }
    const result = await work(transaction);
    const idle = 'changed' in result && !result.changed;
    if (requestId !== null || !idle) {
      transaction.create(entry, {
        orgId,
        actor,
        operation,
        requestDigest,
        result,
        at: FieldValue.serverTimestamp(),
      });
    }
    return result;
  });
}
