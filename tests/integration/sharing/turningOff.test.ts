import {eventually} from '../../support/phone';
import {startWorkday} from '../../support/workday';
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

const NOTHING = {pings: 0, batches: 0};

test('turning off stops the task at once and deletes unsent pings, queued batches too', async () => {
  const {office, driver, phone, gps} = await startSharing();
  await sendPings(phone, 1);
  await pass(phone, 30);
  phone.setNetwork('silent');
  await sendPings(phone, 4, 1);
  phone.setNetwork('offline');
  expect(await storedPings(phone)).toEqual({pings: 3, batches: 1});

  const saved = phone.workspace.tracking.turnOff();
  expect(gps.mode.get()).toBeNull();
  expect(sharingOn(phone)).toMatchObject({status: 'off', position: null});
  await saved;
  expect(await storedPings(phone)).toEqual(NOTHING);

  phone.setNetwork('online');
  await phone.drained();
  expect(await office.held.pings(driver)).toMatchObject([north(0)]);
  expect(await office.held.consent(driver)).toMatchObject({enabled: false});
  expect(await office.held.position(driver)).toBeNull();
});

test('a fix that comes just as sharing is turned off is not stored, shown or sent', async () => {
  const {phone, gps} = await startSharing();

  gps.sendFix(north(0));
  const saved = phone.workspace.tracking.turnOff();
  gps.sendFix(north(100));
  await saved;
  gps.sendFix(north(200));
  await pass(phone, 60);

  expect(sharingOn(phone).position).toBeNull();
  expect(await storedPings(phone)).toEqual(NOTHING);
  await phone.workspace.tracking.turnOn();
  await pass(phone, 60);
  expect(batchSizes(phone)).toEqual([]);
});

test('an "on" that reaches the server after its "off" does not undo it', async () => {
  const {office, driver, phone} = await startWorkday();
  let deliverLate;
  const restore = phone.intercept((request, send) =>
    request.op === 'commit' ? new Promise(() => (deliverLate = send)) : send(),
  );
  await phone.workspace.tracking.agree();
  await eventually(() => expect(deliverLate).toBeDefined());
  restore();

  phone.setNetwork('offline');
  await phone.workspace.tracking.turnOff();
  phone.setNetwork('online');
  await phone.drained();

  await expect(deliverLate()).rejects.toMatchObject({
    code: 'permission-denied',
  });
  expect(await office.held.consent(driver)).toMatchObject({enabled: false});
});

test('after off and on again with no network, only the later pings arrive', async () => {
  const {office, driver, phone} = await startWorkday();
  const {tracking} = phone.workspace;
  phone.setNetwork('offline');
  await tracking.agree();
  await sendPings(phone, 2);
  await tracking.turnOff();
  await tracking.turnOn();
  await sendPings(phone, 2, 2);

  phone.setNetwork('online');
  await phone.quiet();

  expect(await office.held.pings(driver)).toMatchObject([
    north(200),
    north(300),
  ]);
  expect(await office.held.consent(driver)).toMatchObject({enabled: true});
  expect(sharingOn(phone).status).toBe('on');
});

test('a full disk cannot keep sharing on', async () => {
  const {office, driver, phone, gps} = await startSharing();
  phone.disk.full = true;

  await expect(phone.workspace.tracking.turnOff()).rejects.toThrow('full');
  expect(gps.mode.get()).toBeNull();

  phone.disk.full = false;
  await pass(phone, 30);
  expect(await office.held.consent(driver)).toMatchObject({enabled: false});
  await phone.restart();
  expect(sharingOn(phone).status).toBe('off');
});

test('an expired session stops tracking, and the driver is told on their return', async () => {
  const {office, driver, phone, gps} = await startSharing();
  gps.drive(LONG_ROAD);
  await pass(phone, 10);

  phone.expireSession();
  await pass(phone, 30);

  expect(phone.session.state.get()).toEqual({
    phase: 'signedOut',
    ended: 'expired',
  });
  expect(gps.mode.get()).toBeNull();
  expect(await storedPings(phone)).toEqual(NOTHING);

  await phone.signIn(driver);
  await pass(phone, 60);
  expect(sharingOn(phone)).toMatchObject({
    status: 'off',
    interruption: 'session_ended',
  });
  expect(await office.held.pings(driver)).toHaveLength(1);
  expect(await office.held.position(driver)).toBeNull();
});

test('signing out with no network stops tracking, and the next sign-in asks for consent again', async () => {
  const {office, driver, phone, gps} = await startSharing();
  phone.setNetwork('offline');
  gps.drive(LONG_ROAD);
  await pass(phone, 10);

  expect(await phone.session.signOut({discard: false})).toBe(true);
  expect(gps.mode.get()).toBeNull();

  phone.setNetwork('online');
  await phone.signIn(driver);
  await pass(phone, 60);
  expect(sharingOn(phone)).toMatchObject({status: 'off', consented: false});
  expect(await office.held.pings(driver)).toEqual([]);
});

test("finishing the day's last route offers to turn sharing off, once", async () => {
  const {office, driver, route, phone} = await startSharing({stops: 1});
  const second = await office.addRoute(driver, {stops: 1});
  const {day, tracking} = phone.workspace;
  await day.refresh();
  async function offerAfterFinishing({stops: [stop]}) {
    await day.advance(stop.id, 'arrived');
    await day.fail(stop.id, 'not_home', '');
    await pass(phone, 1);
    return sharingOn(phone).offerOff;
  }

  expect(await offerAfterFinishing(route)).toBe(false);
  expect(await offerAfterFinishing(second)).toBe(true);

  tracking.declineOffer();
  await day.refresh();
  await pass(phone, 60);
  expect(sharingOn(phone)).toMatchObject({status: 'on', offerOff: false});
});
