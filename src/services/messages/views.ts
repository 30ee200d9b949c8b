import {DISPATCH_THREAD} from '../../domain/message';
import {groupBy} from '../../lib/groupBy';
import type {MailboxRows} from './mailbox';
import {UNSTAMPED, type StoredMessage} from './messageRows';
import type {UnsentMessage} from './outgoing';
import type {Roster} from './roster';
import type {Delivery, MessageState, MessageView, ThreadView} from './types';

type Heading = Pick<ThreadView, 'id' | 'title' | 'date'>;

function deliveryOf(
  message: StoredMessage,
  waiting: UnsentMessage[],
  dispatchReadAt: number,
): Delivery {
  if (waiting.length > 0) {
    return waiting.some(({state}) => state === 'failed') ? 'failed' : 'queued';
  }
  return message.receivedAt <= dispatchReadAt ? 'read' : 'sent';
}

function viewMessage(
  message: StoredMessage,
  waiting: UnsentMessage[],
  dispatchReadAt: number,
): MessageView {
  const {id, receivedAt, createdAt, senderRole, translation} = message;
  const {content, editedAt} = waiting.at(-1)?.payload ?? message;
  const {text, originalText, translatedTo} =
    translation?.originalText === content.text ? translation : content;
  return {
    id,
    text,
    originalText,
    translatedTo,
    at: receivedAt === UNSTAMPED ? createdAt : receivedAt,
    edited: editedAt > 0,
    delivery:
      senderRole === 'driver'
        ? deliveryOf(message, waiting, dispatchReadAt)
        : null,
    failedActionId: waiting.find(({state}) => state === 'failed')?.id ?? null,
  };
}

/** One thread's stored messages, newest first, with its unsent ones laid over them. */
function overlay(
  stored: StoredMessage[],
  unsent: UnsentMessage[],
  dispatchReadAt: number,
): MessageView[] {
  const waiting = groupBy(unsent, ({payload}) => payload.id);
  // After a lost reply, a message is both stored and waiting.
  const arrived = new Set(stored.map(({id}) => id));
  return unsent
    .filter(({type, payload}) => type === 'message' && !arrived.has(payload.id))
    .map(({payload}) => payload)
    .reverse()
    .concat(stored)
    .map(message =>
      viewMessage(message, waiting.get(message.id) ?? [], dispatchReadAt),
    );
}

function inListOrder(a: ThreadView, b: ThreadView): number {
  return (
    Number(b.id === DISPATCH_THREAD) - Number(a.id === DISPATCH_THREAD) ||
    (b.last?.at ?? 0) - (a.last?.at ?? 0) ||
    Date.parse(a.date ?? '') - Date.parse(b.date ?? '')
  );
}

export function viewMessages(
  {threads, shown}: MailboxRows,
  routes: Roster['routes'],
  unsent: UnsentMessage[],
): MessageState {
  const stored = new Map(threads.map(thread => [thread.id, thread]));
  const messagesOf = (
    threadId: string,
    messages: StoredMessage[],
  ): MessageView[] =>
    overlay(
      messages,
      unsent.filter(({payload}) => payload.threadId === threadId),
      stored.get(threadId)?.dispatchReadAt ?? 0,
    );

  function viewThread({id, title, date}: Heading): ThreadView {
    const {unread = 0, last} = stored.get(id) ?? {};
    return {
      id,
      title,
      date,
      unread,
      last: messagesOf(id, last ? [last] : [])[0] ?? null,
    };
  }

  function isWhole(threadId: string): boolean {
    const thread = stored.get(threadId);
    return !thread || (thread.fetched && thread.edge === null);
  }

  const current: Heading[] = [
    {id: DISPATCH_THREAD, title: null, date: null},
    ...routes.map(({id, name, date}) => ({id, title: name, date})),
  ];
  const past = threads.filter(
    ({id, title}) =>
      title !== null && !current.some(heading => heading.id === id),
  );
  const listed = [
    ...current.map(viewThread),
    ...past.map(viewThread).filter(({last}) => last !== null),
  ];

  return {
    loaded: stored.get(DISPATCH_THREAD)?.fetched ?? false,
    threads: listed.sort(inListOrder),
    unread: listed.reduce((sum, {unread}) => sum + unread, 0),
    conversation: shown && {
      threadId: shown.threadId,
      messages: messagesOf(shown.threadId, shown.messages),
      hasEarlier: shown.moreOnPhone || !isWhole(shown.threadId),
    },
  };
}
