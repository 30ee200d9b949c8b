import {paths} from '../../../src/domain/paths';
import {HOUR} from '../../../src/domain/time';
import {addMessageHistory} from '../../support/messageHistory';
import {eventually} from '../../support/phone';
import {setUpMessaging, startMessaging} from './messaging';

const numbered = (first: number, last: number) =>
  Array.from(
    {length: last - first + 1},
    (_, index) => `Message ${first + index}`,
  );

async function showAll({
  service,
  state,
}: Awaited<ReturnType<typeof setUpMessaging>>) {
  while (state().conversation?.hasEarlier) {
    expect(await service().showEarlier()).toBe(true);
  }
}

test('of 5,000 messages, a sign-in and a launch read a few pages, and the unread count is exact', async () => {
  const {
    office,
    driver,
    wire,
    service,
    state,
    texts,
    signIn,
    restart,
    settled,
    open,
  } = await setUpMessaging();
  await addMessageHistory(office, driver, 5000, {every: HOUR});

  await signIn();
  await open();
  expect(texts()).toEqual(numbered(4951, 5000));
  expect(state().unread).toBe(4000);
  expect(wire.messagesRead).toBeLessThanOrEqual(200);

  await service().showEarlier();
  expect(texts()).toEqual(numbered(4901, 5000));
  expect(state().unread).toBe(4000);

  wire.messagesRead = 0;
  await restart();
  await settled();
  await open();
  expect(texts()).toEqual(numbered(4951, 5000));
  expect(wire.messagesRead).toBeLessThan(5);

  await service().markRead();
  expect(state().unread).toBe(0);
});

test('paging misses and repeats nothing among messages that share one time', async () => {
  const messaging = await setUpMessaging();
  const {office, driver, texts, signIn, open} = messaging;
  await addMessageHistory(office, driver, 150, {every: 0});
  await signIn();
  await open();

  await showAll(messaging);

  expect(texts().sort()).toEqual(numbered(1, 150).sort());
});

test('offline, paging reaches as far as the phone has been, and goes on once online', async () => {
  const messaging = await setUpMessaging();
  const {office, driver, phone, service, texts, signIn, restart, open} =
    messaging;
  await addMessageHistory(office, driver, 120);
  await signIn();
  await open();
  await service().showEarlier();
  phone.setNetwork('offline');
  await restart();
  await open();

  expect(await service().showEarlier()).toBe(true);
  expect(await service().showEarlier()).toBe(false);
  expect(texts()).toEqual(numbered(21, 120));

  phone.setNetwork('online');
  await showAll(messaging);
  await messaging.settled();
  await office.sendMessage(driver, 'Message 121');
  await eventually(() => expect(texts()).toEqual(numbered(1, 121)));
});

test('hundreds of messages missed while offline are all caught up', async () => {
  const messaging = await startMessaging();
  const {office, driver, phone, state, texts} = messaging;
  phone.setNetwork('offline');
  await addMessageHistory(office, driver, 600);

  phone.setNetwork('online');
  await eventually(() => expect(state().unread).toBe(480));

  phone.setNetwork('offline');
  await showAll(messaging);
  expect(texts()).toEqual(numbered(1, 600));
});

test('an edit of a message from before the loaded pages waits in its own place', async () => {
  const messaging = await setUpMessaging();
  const {office, driver, phone, texts, held, signIn, open} = messaging;
  await addMessageHistory(office, driver, 120);
  await signIn();
  await open();

  const {id} = (await held())[4];
  const now = new Date();
  await office.desk.db
    .doc(paths.own(driver.id, 'messages', id))
    .update({text: 'Edited', editedAt: now, changedAt: now});
  await phone.workspace.sync.syncNow();
  await messaging.service().showEarlier();
  expect(texts()).toEqual(numbered(21, 120));

  await showAll(messaging);
  expect(texts()).toEqual([...numbered(1, 4), 'Edited', ...numbered(6, 120)]);
});
