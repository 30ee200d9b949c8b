import {contentOf, messageSchema} from '../../domain/message';
import {paths} from '../../domain/paths';
import {newId} from '../../lib/newId';
import type {Events} from '../../lib/signal';
import type {Transaction} from '../database/database';
import type {QueuedAction} from '../sync/action';
import type {Core} from '../workspace/types';
import type {Mailbox} from './mailbox';
import {
  readMessage,
  saveMessages,
  UNSTAMPED,
  type StoredMessage,
} from './messageRows';
import {noteActivity} from './retention';
import type {MessageService} from './types';

/** A new message or an edit. Either carries the whole message as it then stood. */
export type UnsentMessage = QueuedAction<StoredMessage>;

interface Outgoing extends Pick<MessageService, 'send' | 'edit'> {
  /** New messages, then edits, each oldest first. */
  unsent(): UnsentMessage[];
  changes: Events<unknown>[];
}

export function createOutgoing(
  {identity, ports: {clock}, database, documents, queue}: Core,
  mailbox: Mailbox,
): Outgoing {
  const {driverId} = identity;
  const lane = ({payload}: UnsentMessage): string =>
    `thread:${payload.threadId}`;
  const pathOf = ({id}: StoredMessage): string =>
    paths.own(driverId, 'messages', id);

  async function confirm(
    tx: Transaction,
    actions: UnsentMessage[],
  ): Promise<void> {
    const messages = actions.map(({payload}) => payload);
    await saveMessages(tx, messages);
    await noteActivity(
      tx,
      messages.map(({threadId}) => ({threadId, at: clock.now()})),
    );
    await mailbox.reload(tx);
  }

  const sends = queue.define<StoredMessage>({
    type: 'message',
    lane,
    confirm,
    evidence: ({payload}) => pathOf(payload),
    lookups: ({payload}) => [paths.own(driverId, 'threads', payload.threadId)],
    writes: ({payload}) => [
      {
        path: pathOf(payload),
        mode: 'set',
        fields: {
          ...identity,
          ...payload.content,
          threadId: payload.threadId,
          senderId: driverId,
          senderRole: payload.senderRole,
          createdAt: payload.createdAt,
          editedAt: null,
        },
        stamp: ['receivedAt', 'changedAt'],
      },
    ],
  });

  // A queued message may already have arrived, so even its edit is an action of its own.
  const edits = queue.define<StoredMessage>({
    type: 'message_edit',
    lane,
    confirm,
    writes: ({payload}) => [
      {
        path: pathOf(payload),
        mode: 'update',
        fields: {...payload.content, editedAt: payload.editedAt},
        stamp: ['changedAt'],
      },
    ],
    // The driver may have edited it since, on another phone.
    async diagnose({payload}) {
      const held = messageSchema
        .nullable()
        .parse(await documents.read(pathOf(payload)));
      return (held?.editedAt ?? 0) >= payload.editedAt
        ? 'superseded'
        : 'unexplained';
    },
  });

  const unsent = (): UnsentMessage[] => [
    ...sends.waiting.get(),
    ...edits.waiting.get(),
  ];
  /** These times settle order, so they must rise even when the clock is set back. */
  const timeAfter = (earlier: number = 0): number =>
    Math.max(clock.now(), earlier + 1);

  return {
    unsent,
    changes: [sends.waiting, edits.waiting],
    send: (threadId, wording) =>
      database.transaction(tx =>
        sends.add(tx, {
          id: newId(),
          threadId,
          senderRole: 'driver',
          receivedAt: UNSTAMPED,
          createdAt: timeAfter(sends.waiting.get().at(-1)?.payload.createdAt),
          editedAt: 0,
          content: contentOf(wording),
          translation: null,
        }),
      ),
    edit: (messageId, wording) =>
      database.transaction(async tx => {
        const content = contentOf(wording);
        const message =
          unsent().findLast(({payload}) => payload.id === messageId)?.payload ??
          (await readMessage(tx, messageId));
        if (message?.senderRole !== 'driver') {
          throw new Error('A driver can edit only their own messages');
        }
        if (JSON.stringify(content) !== JSON.stringify(message.content)) {
          await edits.add(tx, {
            ...message,
            content,
            editedAt: timeAfter(message.editedAt),
          });
        }
      }),
  };
}
