import {readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {HOUR, SECOND} from '../../../src/domain/time';
import {startWorkday} from '../../support/workday';

test.each(['offline', 'silent'] as const)(
  'a cold start hours later, %s, opens the cached route',
  async network => {
    const {route, phone} = await startWorkday();
    phone.kill();
    phone.setNetwork(network);
    phone.clock.jump(2 * HOUR);

    await phone.restart();
    await phone.clock.advance(60 * SECOND);

    expect(phone.workspace.day.state.get()).toMatchObject({
      loaded: true,
      routes: [{id: route.id, stopIds: route.stopIds}],
    });
  },
);

test('a keychain that rejects reads is retried, and neither key nor database is replaced', async () => {
  const {stops, phone} = await startWorkday();
  phone.setNetwork('offline');
  await phone.workspace.day.advance(stops[0].id, 'arrived');
  const keys = () =>
    [...phone.keychain].filter(([name]) => name.startsWith('database-key'));
  const before = keys();

  for (const [keychainFailures, phase] of [
    [3, 'signedIn'],
    [100, 'unavailable'],
  ] as const) {
    phone.device.change({keychainFailures});
    await Promise.all([phone.restart(), phone.clock.advance(10 * SECOND)]);
    expect(phone.session.state.get().phase).toBe(phase);
  }
  expect(await phone.session.signOut({discard: false})).toBe(false);
  phone.device.change({keychainFailures: 0});
  await phone.session.start();

  expect(before).toHaveLength(1);
  expect(keys()).toEqual(before);
  expect(phone.workspace.sync.status.get().pending).toBe(2);
});

test('a database whose key is lost is kept until the driver chooses to discard it', async () => {
  const {driver, phone} = await startWorkday();
  phone.keychain.delete(`database-key.${driver.id}`);

  await phone.restart();
  expect(phone.session.state.get().phase).toBe('unavailable');
  expect(await readdir(phone.folder)).not.toEqual([]);

  expect(await phone.session.signOut({discard: true})).toBe(true);
  expect((await phone.signIn(driver)).day.state.get().routes).toHaveLength(1);
});

test('after the whole keychain is lost, signing in leads to the choice to start over', async () => {
  const {driver, phone} = await startWorkday();
  phone.keychain.clear();
  await phone.restart();

  await phone.enterCode(driver);
  expect(phone.session.state.get().phase).toBe('unavailable');
  expect(await readdir(phone.folder)).not.toEqual([]);

  await phone.session.signOut({discard: true});
  expect((await phone.signIn(driver)).day.state.get().routes).toHaveLength(1);
});

test('starting over with an unreadable session returns to sign-in, and erases nobody’s work', async () => {
  const {driver, phone} = await startWorkday();
  await phone.workspace.typedText.save('note', 'Ring twi');
  phone.keychain.set('session', 'garbled');
  await phone.restart();
  expect(phone.session.state.get().phase).toBe('unavailable');

  await phone.session.signOut({discard: true});

  expect(phone.session.state.get().phase).toBe('signedOut');
  const {typedText} = await phone.signIn(driver);
  expect(await typedText.load('note')).toBe('Ring twi');
});

test('a keychain left by an uninstalled app signs nobody in', async () => {
  const {phone} = await startWorkday();
  phone.kill();
  for (const file of await readdir(phone.folder)) {
    await rm(path.join(phone.folder, file));
  }

  await phone.restart();

  expect(phone.session.state.get()).toEqual({phase: 'signedOut', ended: null});
  expect([...phone.keychain.keys()]).toEqual([]);
});

test('a launch sweeps the temporary files, and keeps preferences and half-typed text', async () => {
  const {phone} = await startWorkday();
  phone.device.ports.files.add(new Uint8Array(8));
  await phone.workspace.setPreferences({appearance: 'dark'});
  await phone.workspace.typedText.save('note', 'Ring twi');

  await phone.restart();

  expect(phone.device.ports.files.list()).toEqual([]);
  expect(phone.workspace.preferences.get()).toEqual({
    appearance: 'dark',
    language: null,
  });
  expect(await phone.workspace.typedText.load('note')).toBe('Ring twi');
});
