import {
  messageContentSchema,
  type Message,
  type MessageContent,
} from '../../domain/message';
import type {Reader, Transaction} from '../database/database';

/** The `receivedAt` of a message until the server's copy is seen. It sorts after every other. */
export const UNSTAMPED = Number.MAX_SAFE_INTEGER;

export interface StoredMessage extends Pick<
  Message,
  'id' | 'threadId' | 'senderRole' | 'receivedAt' | 'createdAt'
> {
  /** 0 until it is edited. Of two versions, the later edit wins. */
  editedAt: number;
  content: MessageContent;
  /** Made on this phone, for a message from dispatch. */
  translation: MessageContent | null;
}

type Row = Omit<StoredMessage, 'content' | 'translation'> & {
  content: string;
  translation: string | null;
};

/** A place in a thread's order. */
export type Position = [receivedAt: number, createdAt: number, id: string];

const START: Position = [0, 0, ''];
const FROM_POSITION =
  'FROM messages WHERE threadId = ? AND (receivedAt, createdAt, id) >= (?, ?, ?)';

export function positionOf(
  message: Pick<Message, 'receivedAt' | 'createdAt' | 'id'>,
): Position {
  return [message.receivedAt, message.createdAt, message.id];
}

export function toStoredMessage(message: Message): StoredMessage {
  const {id, threadId, senderRole, receivedAt, createdAt, editedAt} = message;
  return {
    id,
    threadId,
    senderRole,
    receivedAt,
    createdAt,
    editedAt: editedAt ?? 0,
    content: messageContentSchema.parse(message),
    translation: null,
  };
}

function fromRow(row: Row): StoredMessage {
  return {
    ...row,
    content: JSON.parse(row.content),
    translation: JSON.parse(row.translation ?? 'null'),
  };
}

/** Copies of one message may come in any order: an older one undoes nothing. */
export function saveMessages(
  tx: Transaction,
  messages: StoredMessage[],
): Promise<void> {
  return tx.run(
    `INSERT INTO messages (id, threadId, senderRole, receivedAt, createdAt, editedAt, content)
     SELECT value ->> 'id', value ->> 'threadId', value ->> 'senderRole', value ->> 'receivedAt',
       value ->> 'createdAt', value ->> 'editedAt', value -> 'content'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       receivedAt = min(receivedAt, excluded.receivedAt),
       editedAt = max(editedAt, excluded.editedAt),
       content = iif(excluded.editedAt >= editedAt, excluded.content, content)`,
    [JSON.stringify(messages)],
  );
}

export function saveTranslation(
  tx: Transaction,
  messageId: string,
  translation: MessageContent,
): Promise<void> {
  return tx.run('UPDATE messages SET translation = ? WHERE id = ?', [
    JSON.stringify(translation),
    messageId,
  ]);
}

export async function readMessage(
  reader: Reader,
  id: string,
): Promise<StoredMessage | undefined> {
  const rows = await reader.all<Row>('SELECT * FROM messages WHERE id = ?', [
    id,
  ]);
  return rows.map(fromRow)[0];
}

/** Newest first, and none from before `edge`. */
export async function readNewest(
  reader: Reader,
  threadId: string,
  edge: Position | null,
  limit: number,
): Promise<StoredMessage[]> {
  const rows = await reader.all<Row>(
    `SELECT * ${FROM_POSITION} ORDER BY receivedAt DESC, createdAt DESC, id DESC LIMIT ?`,
    [threadId, ...(edge ?? START), limit],
  );
  return rows.map(fromRow);
}

/** Counts this message and the ones after it in its thread. */
export async function countFrom(
  reader: Reader,
  message: StoredMessage,
): Promise<number> {
  const [row] = await reader.all<{total: number}>(
    `SELECT count(*) AS total ${FROM_POSITION}`,
    [message.threadId, ...positionOf(message)],
  );
  return row?.total ?? 0;
}
