import {
  FieldValue,
  type DocumentSnapshot,
  type Timestamp,
} from 'firebase-admin/firestore';
import {z} from 'zod';
import {id, text} from '../../src/domain/fields';
import {LIMITS} from '../../src/domain/limits';
import {DISPATCH_THREAD} from '../../src/domain/message';
import {paths} from '../../src/domain/paths';
import {audited, requireOwn, type Desk} from '../core/desk';
import {parseInput, Refusal} from '../core/refusal';
import {typed} from '../core/typed';
import {threadRef} from './threads';

const inThread = z.strictObject({
  driverId: id,
  threadId: id.default(DISPATCH_THREAD),
});
const outgoing = inThread.extend({text: typed(text(1, LIMITS.message))});
const seen = inThread.extend({messageId: id.optional()});

type InThread = z.output<typeof inThread>;

export async function sendMessage(
  desk: Desk,
  input: z.input<typeof outgoing>,
): Promise<InThread & {messageId: string}> {
  const message = parseInput(outgoing, input);
  const {driverId, threadId} = message;
  return audited(desk, 'sendMessage', message, async transaction => {
    requireOwn(
      desk,
      await transaction.get(threadRef(desk, driverId, threadId)),
      'thread',
    );
    const ref = desk.db.collection(paths.allOwn(driverId, 'messages')).doc();
    const now = FieldValue.serverTimestamp();
    transaction.create(ref, {
      ...message,
      orgId: desk.orgId,
      senderId: desk.actor,
      senderRole: 'dispatch',
      originalText: null,
      translatedTo: null,
      translationDisclosed: false,
      editedAt: null,
      createdAt: now,
      receivedAt: now,
      changedAt: now,
    });
    return {driverId, threadId, messageId: ref.id};
  });
}

/** Read outside the transaction, whose lock would hold up the driver's next message. A marker only rises, so none is needed. */
async function lastSeen(
  desk: Desk,
  {driverId, threadId, messageId}: z.output<typeof seen>,
): Promise<DocumentSnapshot | undefined> {
  const messages = desk.db.collection(paths.allOwn(driverId, 'messages'));
  if (messageId === undefined) {
    const newest = messages
      .where('threadId', '==', threadId)
      .orderBy('receivedAt', 'desc')
      .limit(1);
    return (await newest.get()).docs[0];
  }
  const message = await messages.doc(messageId).get();
  if (message.get('threadId') !== threadId) {
    throw new Refusal(
      'not-found',
      `This thread has no message "${messageId}".`,
    );
  }
  return message;
}

/** Raises dispatch's read marker to the given message, or to the thread's newest. */
export async function markThreadRead(
  desk: Desk,
  input: z.input<typeof seen>,
): Promise<InThread & {changed: boolean}> {
  const request = parseInput(seen, input);
  const {driverId, threadId} = request;
  return audited(desk, 'markThreadRead', request, async transaction => {
    const thread = requireOwn(
      desk,
      await transaction.get(threadRef(desk, driverId, threadId)),
      'thread',
    );
    const marker: Timestamp | null = thread.get('dispatchReadAt');
    const readAt: Timestamp | undefined = (await lastSeen(desk, request))?.get(
      'receivedAt',
    );
    const changed =
      readAt !== undefined && (marker === null || readAt > marker);
    if (changed) {
      transaction.update(thread.ref, {
        dispatchReadAt: readAt,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    return {changed, driverId, threadId};
  });
}
