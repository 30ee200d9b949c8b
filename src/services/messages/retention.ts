import {DAY} from '../../domain/time';
import type {Transaction} from '../database/database';
import {DRAFT_KEYS} from './draftKeys';

/** How long a thread outlasts its route and its latest message: enough for a question after a weekend. */
const GRACE = 7 * DAY;

const LISTED = '(SELECT value FROM json_each(?))';

/** Starts these threads' grace anew at `at`, and brings back any that had left the phone. */
export function noteActivity(
  tx: Transaction,
  activity: {threadId: string; at: number}[],
): Promise<void> {
  // `max` of a NULL is NULL, so a thread that its route holds stays held.
  return tx.run(
    `INSERT INTO threads (id, keptUntil)
     SELECT value ->> 'threadId', max(value ->> 'at') + ? FROM json_each(?) GROUP BY 1
     ON CONFLICT (id) DO UPDATE SET keptUntil = max(keptUntil, excluded.keptUntil)`,
    [GRACE, JSON.stringify(activity)],
  );
}

/** Keeps the `held` threads, and deletes any other once its grace is over and it is not `inUse`. */
export async function retainThreads(
  tx: Transaction,
  {held, inUse, now}: {held: string[]; inUse: string[]; now: number},
): Promise<void> {
  await tx.run(
    `INSERT INTO threads (id, keptUntil) SELECT value, NULL FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET keptUntil = NULL WHERE keptUntil IS NOT NULL`,
    [JSON.stringify(held)],
  );
  await tx.run(
    `UPDATE threads SET keptUntil = ? WHERE keptUntil IS NULL AND id NOT IN ${LISTED}`,
    [now + GRACE, JSON.stringify(held)],
  );

  const lapsed = `FROM threads WHERE keptUntil < ? AND id NOT IN ${LISTED}`;
  const params = [now, JSON.stringify(inUse)];
  await tx.run(
    `DELETE FROM messages WHERE threadId IN (SELECT id ${lapsed})`,
    params,
  );
  await tx.run(
    `DELETE FROM typedText WHERE key IN (
       SELECT value || gone.id FROM json_each(?), (SELECT id ${lapsed}) AS gone
     )`,
    [JSON.stringify(DRAFT_KEYS), ...params],
  );
  await tx.run(`DELETE ${lapsed}`, params);
}
