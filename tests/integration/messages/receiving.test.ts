import {paths} from '../../../src/domain/paths';
import {DAY, HOUR, MINUTE, SECOND} from '../../../src/domain/time';
import {addMessageHistory} from '../../support/messageHistory';
import {createPhone, eventually} from '../../support/phone';
import {setUpMessaging, startMessaging} from './messaging';

type Messaging = Awaited<ReturnType<typeof setUpMessaging>>;

const markerRef = ({office, driver}: Messaging) =>
  office.desk.db.doc(paths.own(driver.id, 'readMarkers', 'dispatch'));

test('messages arrive live, count as unread in their own thread, and stay readable offline', async () => {
  const {office, driver, phone, service, state, thread, texts, restart, open} =
    await startMessaging();
  const route = await office.addRoute(driver, {name: 'North loop', stops: 1});

  await office.sendMessage(driver, 'Good morning');
  await office.sendMessage(driver, 'Stop 4 asked for a call', route.id);
  await office.sendMessage(driver, 'Use the side door', route.id);
  await eventually(() => expect(state().unread).toBe(3));
  expect(thread(route.id)).toMatchObject({
    title: 'North loop',
    unread: 2,
    last: {text: 'Use the side door'},
  });

  phone.setNetwork('offline');
  await service().markRead();
  await restart();
  await open(route.id);

  expect(state().threads.map(({unread}) => unread)).toEqual([0, 2]);
  expect(texts()).toEqual(['Stop 4 asked for a call', 'Use the side door']);
});

test('reading raises the marker on the server, and another phone starts from it', async () => {
  const messaging = await startMessaging();
  const {office, driver, phone, service, state, held} = messaging;
  for (const text of ['One', 'Two']) {
    await office.sendMessage(driver, text);
    await eventually(() => expect(state().unread).toBe(1));
    await service().markRead();
  }
  await phone.workspace.sync.syncNow();
  expect((await markerRef(messaging).get()).get('readAt').toMillis()).toBe(
    (await held())[1].receivedAt,
  );

  await office.sendMessage(driver, 'Three');
  const {messages} = await (await createPhone()).signIn(driver);
  const counts = new Set([messages.state.get().unread]);
  messages.state.subscribe(({unread}) => counts.add(unread));

  await eventually(() =>
    expect(messages.state.get()).toMatchObject({loaded: true, unread: 1}),
  );
  expect(Math.max(...counts)).toBe(1);
});

test('a marker that another phone has passed is dropped, and lowers nothing', async () => {
  const messaging = await startMessaging();
  const {office, driver, phone, service, state} = messaging;
  const readAt = new Date(Date.now() + HOUR);
  await office.sendMessage(driver, 'One');
  await eventually(() => expect(state().unread).toBe(1));
  await markerRef(messaging).set({
    orgId: driver.orgId,
    driverId: driver.id,
    readAt,
  });

  await service().markRead();
  await phone.workspace.sync.syncNow();

  const commits = () => phone.requests.filter(({op}) => op === 'commit');
  expect(commits()).toHaveLength(1);
  await phone.workspace.sync.syncNow();
  expect(commits()).toHaveLength(1);
  expect((await markerRef(messaging).get()).get('readAt').toDate()).toEqual(
    readAt,
  );
});

test.each<[string, (messaging: Messaging) => unknown]>([
  ['a push', ({phone}) => phone.device.ports.push.emit({topic: 'messages'})],
  [
    'a resume',
    ({phone}) =>
      (['background', 'active'] as const).forEach(visibility =>
        phone.device.change({visibility}),
      ),
  ],
  [
    'a returning network',
    ({phone}) =>
      (['offline', 'online'] as const).forEach(network =>
        phone.setNetwork(network),
      ),
  ],
  [
    'a listener that failed',
    async ({phone, wire}) => {
      [...wire.listening].forEach(fail => fail());
      wire.muted = false;
      await phone.quiet();
      await phone.clock.advance(5 * SECOND);
    },
  ],
])('what the listeners missed is caught up after %s', async (_, prompt) => {
  const messaging = await startMessaging();
  const {office, driver, phone, wire, send, shown, texts} = messaging;
  wire.muted = true;
  await send('Where next?');
  await phone.drained();
  await office.sendMessage(driver, 'Back to the depot');
  await office.markThreadRead(driver);
  expect(texts()).toEqual(['Where next?']);

  await prompt(messaging);

  await eventually(() =>
    expect(shown()).toMatchObject([
      {delivery: 'read'},
      {text: 'Back to the depot'},
    ]),
  );
});

test('a message that commits behind a newer one is still caught up', async () => {
  const {office, driver, phone, texts} = await startMessaging();
  await office.sendMessage(driver, 'Newer');
  await eventually(() => expect(texts()).toEqual(['Newer']));
  const [{changedAt}] = await office.held.messages(driver);
  phone.setNetwork('offline');

  await addMessageHistory(office, driver, 1, {endingAt: changedAt - SECOND});
  phone.setNetwork('online');

  await eventually(() => expect(texts()).toEqual(['Message 1', 'Newer']));
});

test('a malformed message hides no other', async () => {
  const {office, driver, texts} = await startMessaging();

  await office.desk.db
    .doc(paths.own(driver.id, 'messages', 'odd'))
    .set({threadId: 'dispatch', changedAt: new Date()});
  await office.sendMessage(driver, 'Still here');

  await eventually(() => expect(texts()).toEqual(['Still here']));
});

describe('a thread whose route has left the phone', () => {
  async function setUp() {
    const messaging = await setUpMessaging();
    const {office, driver, phone, signIn} = messaging;
    const route = await office.addRoute(driver, {name: 'North loop', stops: 1});
    await addMessageHistory(office, driver, 2, {threadId: route.id});
    await office.cancelStop(route.stops[0]);
    await signIn();
    async function passDays(days: number) {
      phone.clock.jump(days * DAY);
      phone.setNetwork('offline');
      await phone.clock.advance(MINUTE);
      phone.setNetwork('online');
      await phone.workspace.sync.syncNow();
      await messaging.settled();
    }
    await passDays(2);
    expect(phone.workspace.day.state.get().routes).toEqual([]);
    return {...messaging, route, passDays};
  }

  test('goes a week later with its draft, and comes back whole with a new message', async () => {
    const {office, driver, phone, route, passDays, thread, texts, open} =
      await setUp();
    await phone.workspace.typedText.save(
      `message:${route.id}`,
      'About Mr Okafor',
    );

    await passDays(6);
    expect(thread(route.id)).toMatchObject({title: 'North loop', unread: 2});
    await passDays(2);
    expect(thread(route.id)).toBeUndefined();
    expect(await phone.workspace.typedText.load(`message:${route.id}`)).toBe(
      '',
    );
    await open(route.id);
    expect(texts()).toEqual([]);

    await office.sendMessage(driver, 'One more thing', route.id);
    await eventually(() =>
      expect(thread(route.id)).toMatchObject({title: 'North loop', unread: 3}),
    );
    expect(texts()).toEqual(['Message 1', 'Message 2', 'One more thing']);
  });

  test('stays while a message in it is unsent', async () => {
    const {phone, route, send, thread, held, restart} = await setUp();
    phone.setNetwork('offline');
    await send('Signed by the son', route.id);

    phone.clock.jump(30 * DAY);
    await restart();
    await phone.quiet();
    expect(thread(route.id)?.last).toMatchObject({delivery: 'queued'});

    phone.setNetwork('online');
    await phone.drained();
    expect((await held()).at(-1)?.text).toBe('Signed by the son');
  });
});

test('a disabled account loses its messages, and sends the unsent one once it is enabled again', async () => {
  const {office, driver, phone, send, texts, held, open} =
    await startMessaging();
  await office.sendMessage(driver, 'Mr Okafor is in hospital');
  await eventually(() => expect(texts()).toHaveLength(1));
  phone.setNetwork('offline');
  await send('Understood');

  await office.disableDriver(driver);
  phone.setNetwork('online');
  await eventually(() =>
    expect(phone.session.state.get()).toMatchObject({ended: 'disabled'}),
  );
  const [{id}] = await held();
  await office.desk.db.doc(paths.own(driver.id, 'messages', id)).delete();
  await office.enableDriver(driver);
  await phone.signIn(driver);
  await phone.drained();
  await open();

  expect(texts()).toEqual(['Understood']);
  expect(await held()).toMatchObject([{text: 'Understood'}]);
});
