import {DISPATCH_THREAD} from '../../../src/domain/message';
import type {Ports} from '../../../src/services/ports';
import type {Query, ServerDocument} from '../../../src/services/ports/backend';
import {createOffice} from '../../support/office';
import {createPhone, eventually} from '../../support/phone';

export const plain = (text: string) => ({text, translation: null});

/** A driver's phone, not yet signed in, whose listeners can be muted or broken and whose reads are counted. */
export async function setUpMessaging() {
  const office = await createOffice();
  const driver = await office.addDriver();
  const wire = {
    muted: false,
    messagesRead: 0,
    listening: new Set<() => void>(),
  };

  function count({collection}: Query, documents: ServerDocument[]) {
    wire.messagesRead += collection.endsWith('/messages')
      ? documents.length
      : 0;
  }

  const tap = ({backend}: Ports): Partial<Ports> => ({
    backend: {
      ...backend,
      listeners: {
        ...backend.listeners,
        listen(query, onSnapshot, onError) {
          if (!/\/(messages|threads)$/.test(query.collection)) {
            return backend.listeners.listen(query, onSnapshot, onError);
          }
          const fail = () => onError(new Error('The stream broke'));
          const unlisten = backend.listeners.listen(
            query,
            snapshot => {
              wire.listening.add(fail);
              if (!wire.muted) {
                count(query, snapshot.documents);
                onSnapshot(snapshot);
              }
            },
            onError,
          );
          return () => {
            wire.listening.delete(fail);
            unlisten();
          };
        },
      },
    },
  });

  const phone = await createPhone({customize: tap});
  phone.intercept(async (request, send) => {
    const answer = await send();
    if (request.op === 'query') {
      count(request.query, answer as ServerDocument[]);
    }
    return answer;
  });

  const service = () => phone.workspace.messages;
  const state = () => service().state.get();
  /** Oldest first, as the screen reads. */
  const shown = () => [...(state().conversation?.messages ?? [])].reverse();

  /** Waits until both listeners have heard from the server, and nothing more is being fetched. */
  async function settled() {
    await eventually(() =>
      expect([state().loaded, wire.listening.size]).toEqual([true, 2]),
    );
    await phone.quiet();
  }

  return {
    office,
    driver,
    phone,
    wire,
    service,
    state,
    shown,
    settled,
    texts: () => shown().map(({text}) => text),
    thread: (id = DISPATCH_THREAD) =>
      state().threads.find(thread => thread.id === id),
    held: () => office.held.messages(driver),
    send: (text: string, threadId = DISPATCH_THREAD) =>
      service().send(threadId, plain(text)),
    async signIn() {
      await phone.signIn(driver);
      await settled();
    },
    async restart() {
      wire.listening.clear();
      await phone.restart();
    },
    async open(threadId = DISPATCH_THREAD) {
      const close = service().open(threadId);
      await eventually(() =>
        expect(state().conversation?.threadId).toBe(threadId),
      );
      return close;
    },
  };
}

/** Signed in, with the dispatch thread open. */
export async function startMessaging() {
  const messaging = await setUpMessaging();
  await messaging.signIn();
  await messaging.open();
  return messaging;
}
