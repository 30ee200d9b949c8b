import type {Thread} from '../../domain/message';
import type {Reader, Transaction} from '../database/database';
import {readNewest, type Position, type StoredMessage} from './messageRows';

export interface StoredThread extends Pick<Thread, 'id' | 'title' | 'date'> {
  dispatchReadAt: number;
  /** Whether its newest page and the driver's read marker have come from the server. */
  fetched: boolean;
  /** The phone has every message from here on. `null` once it has them all. */
  edge: Position | null;
  unread: number;
  last: StoredMessage | null;
}

type Row = Omit<StoredThread, 'fetched' | 'edge' | 'last'> & {
  fetched: number;
  edge: string | null;
};

/** The unread messages up to `countedTo`, which the server counted so that they need not be read. */
export interface Backlog {
  countedTo: number;
  counted: number;
}

export async function readThreads(reader: Reader): Promise<StoredThread[]> {
  const rows = await reader.all<Row>(
    `SELECT id, title, date, dispatchReadAt, fetched, edge,
       iif(readAt < countedTo, counted, 0) + (
         SELECT count(*) FROM messages
         WHERE threadId = threads.id AND senderRole = 'dispatch'
           AND receivedAt > max(readAt, countedTo)
       ) AS unread
     FROM threads`,
  );
  const threads: StoredThread[] = [];
  for (const row of rows) {
    const fetched = row.fetched === 1;
    const edge: Position | null = JSON.parse(row.edge ?? 'null');
    const [last = null] = await readNewest(reader, row.id, edge, 1);
    // Without the marker, what was read before this sign-in would count as unread.
    threads.push({
      ...row,
      fetched,
      edge,
      last,
      unread: fetched ? row.unread : 0,
    });
  }
  return threads;
}

export function saveThreads(tx: Transaction, threads: Thread[]): Promise<void> {
  return tx.run(
    `INSERT INTO threads (id, title, date, dispatchReadAt, updatedAt)
     SELECT value ->> 'id', value ->> 'title', value ->> 'date',
       ifnull(value ->> 'dispatchReadAt', 0), value ->> 'updatedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       title = excluded.title,
       date = excluded.date,
       dispatchReadAt = excluded.dispatchReadAt,
       updatedAt = excluded.updatedAt
     WHERE excluded.updatedAt >= updatedAt`,
    [JSON.stringify(threads)],
  );
}

export function raiseReadMarker(
  tx: Transaction,
  threadId: string,
  readAt: number,
): Promise<void> {
  return tx.run('UPDATE threads SET readAt = max(readAt, ?) WHERE id = ?', [
    readAt,
    threadId,
  ]);
}

export function saveEdge(
  tx: Transaction,
  threadId: string,
  edge: Position | null,
): Promise<void> {
  return tx.run('UPDATE threads SET fetched = 1, edge = ? WHERE id = ?', [
    edge && JSON.stringify(edge),
    threadId,
  ]);
}

export function saveBacklog(
  tx: Transaction,
  threadId: string,
  {countedTo, counted}: Backlog,
): Promise<void> {
  return tx.run('UPDATE threads SET countedTo = ?, counted = ? WHERE id = ?', [
    countedTo,
    counted,
    threadId,
  ]);
}
