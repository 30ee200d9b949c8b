import type {SettingsChange} from '../../../dev/standIns/deviceSettings';
import type {Phone} from '../../support/phone';
import {startWorkday} from '../../support/workday';
import {
  LONG_ROAD,
  north,
  pass,
  sendPings,
  sharingOn,
  startSharing,
} from './support';

const prompts = (phone: Phone) =>
  phone.device.events
    .get()
    .filter(event => event.type === 'prompt')
    .map(event => event.detail);

async function changeInSettings(phone: Phone, change: SettingsChange) {
  phone.device.change({visibility: 'background'});
  phone.device.change(change);
  phone.device.change({visibility: 'active'});
  await phone.quiet();
}

test('nothing is asked or sent before consent; after it, foreground is asked before background', async () => {
  const {office, driver, phone} = await startWorkday();
  const {tracking} = phone.workspace;
  phone.device.ports.location.drive(LONG_ROAD);

  await expect(tracking.turnOn()).rejects.toThrow('consent');
  await pass(phone, 60);
  expect(prompts(phone)).toEqual([]);
  expect(sharingOn(phone)).toMatchObject({status: 'off', position: null});
  expect(await office.held.consent(driver)).toBeNull();

  const consentedAt = phone.clock.now();
  await Promise.all([tracking.agree(), tracking.agree()]);
  await pass(phone, 1);
  expect(prompts(phone)).toEqual(['location', 'backgroundLocation']);
  expect(await office.held.consent(driver)).toMatchObject({
    enabled: true,
    consentedAt,
  });
  expect(await office.held.pings(driver)).toHaveLength(1);
});

test.each(['location', 'backgroundLocation'])(
  'refusing %s leaves sharing off, even once it is granted in settings',
  async permission => {
    const {office, driver, phone} = await startWorkday();
    phone.device.change({answers: {[permission]: false}});

    await phone.workspace.tracking.agree();
    expect(prompts(phone).at(-1)).toBe(permission);
    expect(sharingOn(phone)).toMatchObject({
      status: 'permission_missing',
      warnings: ['permission_missing'],
    });

    await changeInSettings(phone, {
      granted: {location: true, backgroundLocation: true},
    });
    expect(sharingOn(phone)).toMatchObject({status: 'off', warnings: []});
    expect(phone.device.ports.location.mode.get()).toBeNull();
    expect(await office.held.consent(driver)).toBeNull();
  },
);

test('with background permission taken away, pings are taken only while the app is open', async () => {
  const {office, driver, phone, gps} = await startSharing();

  await changeInSettings(phone, {granted: {backgroundLocation: false}});
  expect(sharingOn(phone)).toMatchObject({
    status: 'on',
    warnings: ['foreground_only'],
  });
  expect(gps.mode.get()).toBe('foreground');

  phone.device.change({visibility: 'background'});
  expect(gps.mode.get()).toBeNull();
  gps.drive(LONG_ROAD);
  await pass(phone, 180);
  phone.device.change({visibility: 'active'});
  expect(sharingOn(phone).warnings).toEqual(['foreground_only']);
  await pass(phone, 1);
  expect(await office.held.pings(driver)).toMatchObject([
    {recordedAt: phone.clock.now()},
  ]);

  await changeInSettings(phone, {granted: {backgroundLocation: true}});
  expect(sharingOn(phone).warnings).toEqual([]);
  expect(gps.mode.get()).toBe('background');
});

test('taking the location permission away while the app is closed ends sharing at the next launch', async () => {
  const {office, driver, phone, gps} = await startSharing();
  await sendPings(phone, 1);
  phone.kill();
  phone.device.change({granted: {location: false}});

  await phone.restart();
  await phone.quiet();

  expect(sharingOn(phone)).toMatchObject({
    status: 'permission_missing',
    interruption: 'permission_revoked',
  });
  expect(gps.mode.get()).toBeNull();
  expect(await office.held.position(driver)).toBeNull();
});

test('approximate location is shared, with a warning', async () => {
  const {office, driver, phone} = await startSharing();

  await changeInSettings(phone, {preciseLocation: false});
  await sendPings(phone, 1);

  expect(sharingOn(phone).warnings).toEqual(['approximate']);
  expect(await office.held.position(driver)).toMatchObject({accuracyM: 2000});
});

test('location services switched off without leaving the app are noticed, and sharing resumes with them', async () => {
  const {office, driver, phone, gps} = await startSharing();

  // iOS then reports every permission as refused.
  phone.device.change({locationServices: false, granted: {location: false}});
  gps.drive(LONG_ROAD);
  await pass(phone, 30);
  expect(sharingOn(phone)).toMatchObject({
    status: 'on',
    warnings: ['services_off'],
  });

  phone.device.change({locationServices: true, granted: {location: true}});
  await pass(phone, 31);
  expect(sharingOn(phone).warnings).toEqual([]);
  expect(await office.held.pings(driver)).toHaveLength(1);
});

test('when fixes stop, the driver is told, with the time of the last one', async () => {
  const {phone, gps} = await startSharing();
  gps.drive([north(0)]);
  await pass(phone, 50);
  const lastFixAt = phone.clock.now();

  gps.loseSignal();
  await pass(phone, 119);
  expect(sharingOn(phone).warnings).toEqual([]);
  await pass(phone, 1);
  expect(sharingOn(phone)).toMatchObject({
    warnings: ['stalled'],
    position: null,
    lastFixAt,
  });

  gps.sendFix(north(10));
  expect(sharingOn(phone)).toMatchObject({warnings: [], position: north(10)});
});

test('a location task that will not start is reported, and tried again', async () => {
  let broken = true;
  const {phone, gps} = await startSharing(
    {},
    {
      customize: ({location}) => ({
        location: {
          ...location,
          start: request =>
            broken
              ? Promise.reject(new Error('Refused'))
              : location.start(request),
        },
      }),
    },
  );
  expect(sharingOn(phone)).toMatchObject({
    warnings: ['stalled'],
    lastFixAt: null,
  });

  broken = false;
  gps.drive(LONG_ROAD);
  await pass(phone, 31);
  expect(sharingOn(phone).warnings).toEqual([]);
});
