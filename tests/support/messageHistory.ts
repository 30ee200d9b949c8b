import {contentOf, DISPATCH_THREAD} from '../../src/domain/message';
import {paths} from '../../src/domain/paths';
import type {Driver} from '../../src/domain/people';
import {SECOND} from '../../src/domain/time';
import type {Office} from './office';

/** Writes "Message 1" to "Message N" straight into a thread, a second apart. Every fifth is the driver's. */
export async function addMessageHistory(
  {desk}: Office,
  driver: Driver,
  count: number,
  {
    threadId = DISPATCH_THREAD,
    endingAt = Date.now() - SECOND,
    every = SECOND,
  } = {},
) {
  const messages = desk.db.collection(paths.allOwn(driver.id, 'messages'));
  for (let first = 1; first <= count; first += 500) {
    const batch = desk.db.batch();
    for (let number = first; number <= Math.min(count, first + 499); number++) {
      const own = number % 5 === 0;
      const at = new Date(endingAt - (count - number) * every);
      batch.create(messages.doc(), {
        ...contentOf({text: `Message ${number}`, translation: null}),
        orgId: driver.orgId,
        driverId: driver.id,
        threadId,
        senderId: own ? driver.id : desk.actor,
        senderRole: own ? 'driver' : 'dispatch',
        createdAt: at,
        editedAt: null,
        receivedAt: at,
        changedAt: at,
      });
    }
    await batch.commit();
  }
}
