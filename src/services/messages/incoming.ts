import {
  DISPATCH_THREAD,
  messageSchema,
  threadSchema,
} from '../../domain/message';
import {parseEach} from '../../lib/parseEach';
import type {Signal} from '../../lib/signal';
import type {Transaction} from '../database/database';
import type {Core} from '../workspace/types';
import {openChangeFeed} from './changeFeed';
import {createHistory} from './history';
import type {Mailbox} from './mailbox';
import {saveMessages, toStoredMessage} from './messageRows';
import {noteActivity, retainThreads} from './retention';
import type {Roster} from './roster';
import {saveThreads} from './threadRows';

interface Incoming {
  /** Brings the page before what the phone holds. Rejects if the server does not answer. */
  fetchEarlier(threadId: string): Promise<void>;
}

/** Keeps the phone's threads in step with the server and with the routes. Threads `inUse` are never dropped. */
export async function followServer(
  core: Core,
  roster: Signal<Roster>,
  mailbox: Mailbox,
  inUse: () => string[],
): Promise<Incoming> {
  const {clock} = core.ports;
  const history = createHistory(core, mailbox);
  const held = (): string[] => [
    DISPATCH_THREAD,
    ...roster.get().routes.map(({id}) => id),
  ];

  async function tidy(tx: Transaction): Promise<void> {
    await retainThreads(tx, {held: held(), inUse: inUse(), now: clock.now()});
    await mailbox.reload(tx);
  }

  const feeds = [
    await openChangeFeed(core, {
      collection: 'threads',
      field: 'updatedAt',
      async store(tx, documents) {
        await saveThreads(tx, parseEach(threadSchema, documents));
        await tidy(tx);
      },
    }),
    await openChangeFeed(core, {
      collection: 'messages',
      field: 'changedAt',
      async store(tx, documents, since) {
        const messages = parseEach(messageSchema, documents);
        await saveMessages(tx, messages.map(toStoredMessage));
        await noteActivity(
          tx,
          // A message that waited out a holiday is still news to the driver.
          messages.map(({threadId, changedAt}) => ({
            threadId,
            at: since !== null && changedAt > since ? clock.now() : changedAt,
          })),
        );
        await tidy(tx);
      },
    }),
  ];

  async function fetchNewThreads(): Promise<void> {
    // A page read before the feeds start could miss a change that they miss too.
    if (feeds.every(feed => feed.started())) {
      await history.fetchNewThreads();
    }
  }

  async function catchUp(): Promise<void> {
    await Promise.all(feeds.map(feed => feed.catchUp()));
    await fetchNewThreads();
  }

  function followRoutes(): void {
    core.database
      .transaction(tidy)
      .then(fetchNewThreads)
      // The next catch-up does both again.
      .catch(() => undefined);
  }

  followRoutes();
  core.onClose(roster.subscribe(followRoutes));
  feeds.forEach(feed => feed.watch(fetchNewThreads));
  core.onCatchUp(catchUp);
  core.onPurge(async tx => {
    await tx.run('DELETE FROM messages');
    await tx.run('DELETE FROM threads');
    await mailbox.reload(tx);
  });

  return {
    fetchEarlier: threadId =>
      mailbox.thread(threadId)?.fetched
        ? history.fetchEarlier(threadId)
        : catchUp(),
  };
}
