import {createSignal, type Signal, type Unsubscribe} from '../../lib/signal';
import type {Database, Reader, Transaction} from '../database/database';
import {countFrom, readNewest, type StoredMessage} from './messageRows';
import {readThreads, type StoredThread} from './threadRows';

export const PAGE_SIZE = 50;

/** The part of the open thread that is on show. */
export interface Shown {
  threadId: string;
  /** Newest first. */
  messages: StoredMessage[];
  moreOnPhone: boolean;
}

export interface MailboxRows {
  threads: StoredThread[];
  shown: Shown | null;
}

/** The few rows that the screens need, kept in step with the database. The rest stay on disk. */
export interface Mailbox extends Signal<MailboxRows> {
  thread(threadId: string): StoredThread | undefined;
  /** Call it last in any transaction that changes threads or messages. */
  reload(tx: Transaction): Promise<void>;
  /** A transaction that ends with `reload`. */
  change(work: (tx: Transaction) => Promise<void>): Promise<void>;
  open(threadId: string): Unsubscribe;
  /** Shows one more page of what the phone holds. */
  extend(): Promise<void>;
}

export async function openMailbox(database: Database): Promise<Mailbox> {
  const rows = createSignal<MailboxRows>({
    threads: await readThreads(database),
    shown: null,
  });
  let opened: {threadId: string} | null = null;

  async function readShown(
    reader: Reader,
    threads: StoredThread[],
    threadId: string,
    extra: number,
  ): Promise<Shown> {
    // A new message must not push out an old one that the driver is reading.
    const oldest = rows.get().shown?.messages.at(-1);
    const kept = oldest ? await countFrom(reader, oldest) : 0;
    const size = Math.max(PAGE_SIZE, kept + extra);
    const edge = threads.find(({id}) => id === threadId)?.edge ?? null;
    const messages = await readNewest(reader, threadId, edge, size + 1);
    return {
      threadId,
      messages: messages.slice(0, size),
      moreOnPhone: messages.length > size,
    };
  }

  async function reload(tx: Transaction, extra: number = 0): Promise<void> {
    const threads = await readThreads(tx);
    const wanted = opened;
    const shown =
      wanted && (await readShown(tx, threads, wanted.threadId, extra));
    tx.afterCommit(() =>
      rows.set({threads, shown: wanted === opened ? shown : null}),
    );
  }

  function switchTo(next: typeof opened): void {
    opened = next;
    rows.set({...rows.get(), shown: null});
  }

  return {
    get: rows.get,
    subscribe: rows.subscribe,
    thread: threadId => rows.get().threads.find(({id}) => id === threadId),
    reload,
    change: work =>
      database.transaction(async tx => {
        await work(tx);
        await reload(tx);
      }),
    extend: () => database.transaction(tx => reload(tx, PAGE_SIZE)),
    open(threadId) {
      const mine = {threadId};
      switchTo(mine);
      // This only reads, so it fails only once the database has closed.
      database.transaction(reload).catch(() => undefined);
      return () => {
        if (opened === mine) {
          switchTo(null);
        }
      };
    },
  };
}
