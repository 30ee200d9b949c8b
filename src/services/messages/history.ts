import {Mutex} from 'async-mutex';
import {
  messageSchema,
  readMarkerSchema,
  threadSchema,
} from '../../domain/message';
import {paths} from '../../domain/paths';
import {parseEach} from '../../lib/parseEach';
import type {Transaction} from '../database/database';
import type {Core} from '../workspace/types';
import {PAGE_SIZE, type Mailbox} from './mailbox';
import {
  positionOf,
  saveMessages,
  toStoredMessage,
  type Position,
  type StoredMessage,
} from './messageRows';
import {
  raiseReadMarker,
  saveBacklog,
  saveEdge,
  saveThreads,
  type Backlog,
} from './threadRows';

const placeSchema = messageSchema.pick({
  receivedAt: true,
  createdAt: true,
  id: true,
});

interface Page {
  messages: StoredMessage[];
  /** Where the next page starts, if there may be one. */
  edge: Position | null;
}

/** What was said before this phone was listening. Each call rejects if the server does not answer. */
interface History {
  /** Fetches the newest page of every thread that is new to the phone. */
  fetchNewThreads(): Promise<void>;
  fetchEarlier(threadId: string): Promise<void>;
}

export function createHistory(
  {identity: {driverId}, documents}: Core,
  mailbox: Mailbox,
): History {
  const collection = paths.allOwn(driverId, 'messages');
  const turns = new Mutex();

  async function readPage(
    threadId: string,
    before: Position | null,
  ): Promise<Page> {
    const found = await documents.query({
      collection,
      where: [['threadId', '==', threadId]],
      orderBy: [
        ['receivedAt', 'desc'],
        ['createdAt', 'desc'],
        ['__name__', 'desc'],
      ],
      startAfter: before?.map(part =>
        typeof part === 'number' ? new Date(part) : part,
      ),
      limit: PAGE_SIZE,
    });
    const last = found[PAGE_SIZE - 1];
    return {
      messages: parseEach(messageSchema, found).map(toStoredMessage),
      edge: last ? positionOf(placeSchema.parse(last)) : null,
    };
  }

  async function savePage(
    tx: Transaction,
    threadId: string,
    page: Page,
  ): Promise<void> {
    // The thread may have left the phone while the page was on its way.
    if (mailbox.thread(threadId)) {
      await saveMessages(tx, page.messages);
      await saveEdge(tx, threadId, page.edge);
    }
  }

  async function countBacklog(
    threadId: string,
    readAt: number,
    countedTo: number,
  ): Promise<Backlog> {
    if (countedTo <= readAt) {
      return {countedTo, counted: 0};
    }
    const counted = await documents.count({
      collection,
      where: [
        ['threadId', '==', threadId],
        ['senderRole', '==', 'dispatch'],
        ['receivedAt', '>', new Date(readAt)],
        ['receivedAt', '<=', new Date(countedTo)],
      ],
    });
    return {countedTo, counted};
  }

  async function fetchThread(threadId: string): Promise<void> {
    const [thread, marker, page] = await Promise.all([
      documents.read(paths.own(driverId, 'threads', threadId)),
      documents.read(paths.own(driverId, 'readMarkers', threadId)),
      readPage(threadId, null),
    ]);
    const readAt = marker ? readMarkerSchema.parse(marker).readAt : 0;
    const backlog = await countBacklog(threadId, readAt, page.edge?.[0] ?? 0);
    await mailbox.change(async tx => {
      await saveThreads(tx, parseEach(threadSchema, [thread]));
      await raiseReadMarker(tx, threadId, readAt);
      await saveBacklog(tx, threadId, backlog);
      await savePage(tx, threadId, page);
    });
  }

  return {
    fetchNewThreads: () =>
      turns.runExclusive(async () => {
        const unfetched = mailbox.get().threads.filter(({fetched}) => !fetched);
        await Promise.all(unfetched.map(({id}) => fetchThread(id)));
      }),
    fetchEarlier: threadId =>
      turns.runExclusive(async () => {
        const edge = mailbox.thread(threadId)?.edge;
        if (edge) {
          const page = await readPage(threadId, edge);
          await mailbox.change(tx => savePage(tx, threadId, page));
        }
      }),
  };
}
