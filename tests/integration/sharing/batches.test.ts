import {HOUR, SECOND} from '../../../src/domain/time';
import {CodedError} from '../../../src/lib/codedError';
import {
  batchSizes,
  LONG_ROAD,
  north,
  pass,
  sendPings,
  sharingOn,
  startSharing,
  storedPings,
} from './support';

test('the first ping leaves at once, and the next ones together within 30 s', async () => {
  const {office, driver, route, phone, gps} = await startSharing();
  await phone.workspace.day.startRoute(route.id);
  const began = phone.clock.now();

  gps.drive(LONG_ROAD, 13);
  await pass(phone, 29);
  expect(await office.held.pings(driver)).toEqual([
    {
      ...north(0),
      routeId: route.id,
      accuracyM: 8,
      speedMps: 13,
      recordedAt: began,
    },
  ]);

  await pass(phone, 1);
  const seconds = (await office.held.pings(driver)).map(
    ping => (ping.recordedAt - began) / SECOND,
  );
  expect(seconds).toEqual([0, 4, 8, 12, 16, 20, 24, 28]);
  expect(batchSizes(phone)).toEqual([1, 7]);
  expect(sharingOn(phone).lastSentAt).toBe(began + 30 * SECOND);
});

test('a batch of 20 leaves without waiting for the 30 s', async () => {
  const {office, driver, phone} = await startSharing();

  await sendPings(phone, 23);

  expect(batchSizes(phone)).toEqual([1, 20]);
  expect(await office.held.pings(driver)).toHaveLength(21);
});

test('fixes alone keep pings leaving while the system holds back timers', async () => {
  const {office, driver, phone, gps} = await startSharing();
  phone.device.change({visibility: 'background'});

  for (let step = 0; step <= 12; step++) {
    gps.sendFix(north(100 * step));
    await phone.quiet();
    phone.clock.jump(10 * SECOND);
  }

  expect(batchSizes(phone)).toEqual([1, 3, 3, 3, 3]);
  expect(await office.held.pings(driver)).toHaveLength(13);
});

test('pings taken offline outlast a restart, and arrive in batches of at most 20', async () => {
  const {office, driver, phone} = await startSharing();
  phone.setNetwork('offline');
  await sendPings(phone, 245);
  expect(phone.workspace.sync.status.get().pending).toBe(0);

  await phone.restart();
  phone.setNetwork('online');
  await phone.quiet();

  expect(batchSizes(phone)).toEqual([...Array(12).fill(20), 5]);
  expect(await office.held.pings(driver)).toMatchObject(
    Array.from({length: 245}, (_, index) => north(100 * index)),
  );
  expect(await office.held.position(driver)).toMatchObject(north(24_400));
  expect(await storedPings(phone)).toEqual({pings: 0, batches: 0});
});

test('a batch whose reply is lost arrives once', async () => {
  const {office, driver, phone} = await startSharing();
  phone.intercept(async (request, send) => {
    const answer = await send();
    if (request.op === 'commit') {
      throw new CodedError('unknown', 'Connection reset');
    }
    return answer;
  });

  await sendPings(phone, 21);

  await phone.drained();
  expect(await office.held.pings(driver)).toHaveLength(21);
});

describe('pings older than 24 hours', () => {
  /** One ping in a queued batch and two waiting, then two more an hour later, and 23.5 hours after that. */
  async function afterADayOffline() {
    const sharing = await startSharing();
    const {phone} = sharing;
    phone.setNetwork('silent');
    await sendPings(phone, 3);
    phone.setNetwork('offline');
    phone.clock.jump(HOUR);
    await sendPings(phone, 2, 3);
    expect(await storedPings(phone)).toEqual({pings: 4, batches: 1});
    phone.clock.jump(23.5 * HOUR);
    return sharing;
  }

  test('are deleted while the phone is still offline', async () => {
    const {phone} = await afterADayOffline();

    await pass(phone, 30);

    expect(await storedPings(phone)).toEqual({pings: 2, batches: 0});
  });

  test('are not sent when the network returns first', async () => {
    const {office, driver, phone} = await afterADayOffline();

    phone.setNetwork('online');
    await phone.quiet();

    expect(await office.held.pings(driver)).toMatchObject([
      north(300),
      north(400),
    ]);
    expect(await storedPings(phone)).toEqual({pings: 0, batches: 0});
  });
});

test('a garbled fix, or a place remembered from before sharing began, is not a ping', async () => {
  const {office, driver, phone, gps} = await startSharing();

  gps.sendFix({...north(-5000), recordedAt: phone.clock.now() - HOUR});
  gps.sendFix({lat: NaN, lng: 0});
  gps.sendFix({...north(900), accuracyM: -1});
  await sendPings(phone, 1);
  await pass(phone, 30);

  expect(await office.held.pings(driver)).toMatchObject([north(0)]);
});
