import {FieldValue} from 'firebase-admin/firestore';
import {SECOND} from '../../src/domain/time';
import {digest} from './digest';
import type {Server} from './server';
import {serverPaths} from './serverPaths';

export interface RateLimit {
  name: string;
  max: number;
  /** In milliseconds. Windows are fixed on the clock. */
  window: number;
}

interface Usage {
  allowed: boolean;
  /** Until the window ends. */
  retryAfterSeconds: number;
  /** For `refundUse`. */
  counter: string;
}

export function secondsUntil(at: number, now: number): number {
  return Math.ceil((at - now) / SECOND);
}

/**
 * Counts one use by the subject. It adds first and then reads the counter as of that write, which is
 * exact under parallel calls and takes no lock for a hundred callers to fight over.
 */
export async function countUse(
  server: Server,
  limit: RateLimit,
  subject: string,
): Promise<Usage> {
  const now = server.now();
  const endsAt = (Math.floor(now / limit.window) + 1) * limit.window;
  const counter = digest([limit.name, subject, endsAt]);
  const ref = server.db.doc(serverPaths.counter(counter));
  const {writeTime} = await ref.set(
    {count: FieldValue.increment(1), expiresAt: new Date(endsAt)},
    {merge: true},
  );
  const written = await server.db.runTransaction(
    transaction => transaction.get(ref),
    {readOnly: true, readTime: writeTime},
  );
  return {
    allowed: written.get('count') <= limit.max,
    retryAfterSeconds: secondsUntil(endsAt, now),
    counter,
  };
}

export async function refundUse({db}: Server, counter: string): Promise<void> {
  await db
    .doc(serverPaths.counter(counter))
    .update({count: FieldValue.increment(-1)});
}
