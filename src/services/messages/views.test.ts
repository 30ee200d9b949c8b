import {contentOf} from '../../domain/message';
import {UNSTAMPED, type StoredMessage} from './messageRows';
import type {UnsentMessage} from './outgoing';
import type {StoredThread} from './threadRows';
import {viewMessages} from './views';

const plain = (text: string) => contentOf({text, translation: null});

const message = (
  id: string,
  receivedAt: number,
  changes: Partial<StoredMessage> = {},
): StoredMessage => ({
  id,
  threadId: 'dispatch',
  senderRole: 'driver',
  receivedAt,
  createdAt: 1,
  editedAt: 0,
  content: plain(id),
  translation: null,
  ...changes,
});

const thread = (
  id: string,
  changes: Partial<StoredThread> = {},
): StoredThread => ({
  id,
  title: id,
  date: '2027-01-01',
  dispatchReadAt: 0,
  fetched: true,
  edge: null,
  unread: 0,
  last: null,
  ...changes,
});

const action = (
  payload: StoredMessage,
  changes: Partial<UnsentMessage> = {},
): UnsentMessage => ({
  id: `action-${payload.id}`,
  type: 'message',
  payload,
  createdAt: 1,
  attempts: 0,
  lastError: null,
  state: 'pending',
  ...changes,
});

function shown(messages: StoredMessage[], unsent: UnsentMessage[] = []) {
  const rows = {
    threads: [thread('dispatch', {dispatchReadAt: 10})],
    shown: {threadId: 'dispatch', messages, moreOnPhone: false},
  };
  return viewMessages(rows, [], unsent).conversation?.messages;
}

test('each message shows how far it has come, with unsent ones last in the thread', () => {
  const stored = [
    message('confirmed', UNSTAMPED),
    message('reply', 12, {senderRole: 'dispatch'}),
    message('unseen', 11),
    message('seen', 10),
  ];
  const unsent = [
    action(message('stuck', UNSTAMPED), {state: 'failed'}),
    action(message('behind', UNSTAMPED)),
  ];

  expect(shown(stored, unsent)).toMatchObject([
    {id: 'behind', delivery: 'queued', failedActionId: null},
    {id: 'stuck', delivery: 'failed', failedActionId: 'action-stuck'},
    {id: 'confirmed', delivery: 'sent', at: 1},
    {id: 'reply', delivery: null},
    {id: 'unseen', delivery: 'sent', at: 11},
    {id: 'seen', delivery: 'read'},
  ]);
});

test('a message that arrived while it is still in the queue shows once', () => {
  expect(
    shown([message('a', 11)], [action(message('a', UNSTAMPED))]),
  ).toHaveLength(1);
});

test('the latest unsent edit shows in the message’s own place', () => {
  const edit = (text: string) =>
    action(message('a', 5, {content: plain(text), editedAt: 20}), {
      type: 'message_edit',
    });

  expect(
    shown([message('b', 6), message('a', 5)], [edit('second'), edit('third')]),
  ).toMatchObject([
    {id: 'b', edited: false},
    {id: 'a', text: 'third', edited: true, delivery: 'queued'},
  ]);
});

test('a kept translation lapses when the message changes', () => {
  const translation = contentOf({
    text: 'Hello',
    translation: {text: 'Hola', language: 'es'},
  });
  const received = (text: string) =>
    message(text, 5, {senderRole: 'dispatch', translation});

  expect(shown([received('Hello'), received('Goodbye')])).toMatchObject([
    {text: 'Hola', originalText: 'Hello'},
    {text: 'Goodbye', originalText: null},
  ]);
});

test('threads list dispatch first, then by latest message, then by date, without empty past ones', () => {
  const routes = [
    {id: 'tomorrow', name: 'Riverside', date: '2027-01-08'},
    {id: 'today', name: 'North loop', date: '2027-01-07'},
    {id: 'busy', name: 'Hills', date: '2027-01-09'},
  ];
  const threads = [
    thread('past', {last: message('a', 5), unread: 1}),
    thread('busy', {last: message('b', 6), unread: 2}),
    thread('silent'),
  ];

  const state = viewMessages({threads, shown: null}, routes, []);

  expect(state.threads.map(({id}) => id)).toEqual([
    'dispatch',
    'busy',
    'past',
    'today',
    'tomorrow',
  ]);
  expect(state.unread).toBe(3);
});
