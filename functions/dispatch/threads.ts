import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import type {Thread} from '../../src/domain/message';
import {paths} from '../../src/domain/paths';
import type {Identity} from '../../src/domain/people';
import type {Server} from '../core/server';

export function threadRef(
  {db}: Server,
  driverId: string,
  threadId: string,
): DocumentReference {
  return db.doc(paths.own(driverId, 'threads', threadId));
}

/** Creates the thread, or brings its title up to date. */
export function keepThread(
  transaction: Transaction,
  thread: DocumentSnapshot,
  fields: Identity & Pick<Thread, 'routeId' | 'title' | 'date'>,
): void {
  if (!thread.exists || thread.get('title') !== fields.title) {
    const dispatchReadAt = thread.get('dispatchReadAt') ?? null;
    transaction.set(thread.ref, {
      ...fields,
      dispatchReadAt,
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
}
