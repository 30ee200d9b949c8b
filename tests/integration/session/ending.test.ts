import {readdir} from 'node:fs/promises';
import {eventually, type Phone} from '../../support/phone';
import {never} from '../../support/phone/link';
import {startWorkday} from '../../support/workday';

const endsAs = (phone: Phone, ended: string | null) =>
  eventually(() =>
    expect(phone.session.state.get()).toEqual({phase: 'signedOut', ended}),
  );
const hasDatabase = async (phone: Phone, {id}: {id: string}) =>
  (await readdir(phone.folder)).some(file => file.includes(id));

async function withUnsentWork() {
  const workday = await startWorkday();
  const {phone, stops} = workday;
  phone.setNetwork('offline');
  await phone.workspace.day.advance(stops[0].id, 'arrived');
  await phone.workspace.notes.save({
    id: 'note',
    stopId: stops[0].id,
    text: 'Needs a second tank',
  });
  return workday;
}

/** Signs in with every query refused, so that the day shows only what the database had kept. */
async function keptStops(phone: Phone, driver) {
  const restore = phone.intercept((request, send) =>
    'query' in request ? Promise.reject(new Error('Refused')) : send(),
  );
  const {day} = await phone.signIn(driver).finally(restore);
  return Object.keys(day.state.get().stops);
}

test('an expired session’s work is hidden from the next driver, and sent when its own driver returns', async () => {
  const {office, driver, stops, phone} = await withUnsentWork();
  phone.expireSession();
  phone.setNetwork('online');
  await endsAs(phone, 'expired');
  await phone.session.stop();
  await phone.restart();
  await endsAs(phone, 'expired');

  const next = await phone.signIn(await office.addDriver());
  await next.sync.syncNow();
  expect([
    next.day.state.get().routes,
    next.notes.byStop.get(),
    next.sync.status.get().pending,
  ]).toEqual([[], {}, 0]);
  expect(await phone.session.signOut({discard: false})).toBe(true);
  expect(await office.held.notes(driver)).toEqual([]);

  await phone.signIn(driver);
  await phone.drained();
  expect(await office.held.notes(driver)).toHaveLength(1);
  expect(await office.held.stop(stops[0])).toMatchObject({status: 'arrived'});
});

test('an expired session’s database with nothing unsent is wiped when another driver signs in', async () => {
  const {office, driver, phone} = await startWorkday();
  phone.expireSession();
  await phone.workspace.sync.syncNow();
  await endsAs(phone, 'expired');
  expect(await hasDatabase(phone, driver)).toBe(true);

  await phone.signIn(await office.addDriver());

  expect(await hasDatabase(phone, driver)).toBe(false);
  expect([...phone.keychain].join()).not.toContain(driver.id);
});

test('a disabled driver loses the cache but not the unsent work', async () => {
  const {office, driver, stops, phone} = await withUnsentWork();
  const conflicts = jest.fn();
  phone.workspace.conflicts.subscribe(conflicts);
  await office.disableDriver(driver);
  phone.setNetwork('online');
  await endsAs(phone, 'disabled');

  await office.enableDriver(driver);

  expect(await keptStops(phone, driver)).toEqual([]);
  await phone.drained();
  expect(await office.held.stop(stops[0])).toMatchObject({status: 'arrived'});
  expect(conflicts).not.toHaveBeenCalled();
});

test('a phone left open locks as soon as its driver is disabled', async () => {
  const {office, driver, phone} = await startWorkday();
  await phone.quiet();

  await office.disableDriver(driver);

  await eventually(() =>
    expect(phone.session.state.get()).toMatchObject({ended: 'disabled'}),
  );
});

test('a refused sign-in purges the cache of a session that had only seemed expired', async () => {
  const {office, driver, phone} = await withUnsentWork();
  phone.expireSession();
  phone.setNetwork('online');
  await endsAs(phone, 'expired');
  await office.disableDriver(driver);

  expect(await phone.session.requestCode(driver.email)).toEqual({
    reason: 'no_account',
  });

  await office.enableDriver(driver);
  expect(await keptStops(phone, driver)).toEqual([]);
});

test('sign-out keeps unsent work unless it is discarded, and then leaves nothing', async () => {
  const {phone} = await withUnsentWork();
  phone.device.ports.files.add(new Uint8Array(8));

  expect(await phone.session.signOut({discard: false})).toBe(false);
  expect(phone.workspace.sync.status.get().pending).toBe(3);
  expect(await phone.session.signOut({discard: true})).toBe(true);

  expect([
    await readdir(phone.folder),
    [...phone.keychain],
    phone.device.ports.files.list(),
  ]).toEqual([[], [], []]);
});

test('neither a file that will not go nor a stalled Auth keeps a driver signed in', async () => {
  const {phone} = await startWorkday(
    {},
    {
      customize: ({files, backend}) => ({
        files: {...files, sweep: () => Promise.reject(new Error('Busy'))},
        backend: {...backend, auth: {...backend.auth, signOut: never}},
      }),
    },
  );

  phone.session.signOut({discard: false});

  await endsAs(phone, null);
  expect([...phone.keychain.keys()]).toEqual(['session']);
});

test('a sign-out that is interrupted finishes at the next launch', async () => {
  const remove = jest.fn().mockImplementationOnce(never);
  const {phone} = await startWorkday(
    {},
    {
      customize: ({sql}) => ({
        sql: {...sql, remove: remove.mockImplementation(sql.remove)},
      }),
    },
  );
  phone.session.signOut({discard: false});
  await eventually(() => expect(remove).toHaveBeenCalled());

  await phone.restart();

  expect(phone.session.state.get()).toEqual({phase: 'signedOut', ended: null});
  expect([await readdir(phone.folder), [...phone.keychain]]).toEqual([[], []]);
});
