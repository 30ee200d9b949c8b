import {launch} from './system/launch';
import fs from 'node:fs';
import {
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {deleteApp, getApp} from 'firebase/app';
import {folders} from './system/disk';
import {REFRESH_TOKEN, driver, network} from './system/firebase';
import {items} from './system/keychain';

/** With an empty cache, Jest compiles the whole app inside the test. */
const COLD_START_MS = 600_000;

configure({asyncUtilTimeout: 60_000});
afterAll(() => deleteApp(getApp()));

function storedFiles() {
  const folder = `${folders.documents}/databases`;
  return fs
    .readdirSync(folder)
    .map(file => fs.readFileSync(`${folder}/${file}`, 'latin1'));
}

test(
  'a driver signs in and out on the real adapters, and nothing is left behind',
  async () => {
    launch(() => require('../../index'));

    fireEvent.changeText(
      await screen.findByLabelText('Work email'),
      driver.email,
    );
    fireEvent.press(screen.getByRole('button', {name: 'Continue'}));
    fireEvent.changeText(
      await screen.findByLabelText('Sign-in code'),
      '123456',
    );
    await screen.findByText('No routes assigned.');

    expect(network.mock.calls[0][0]).toBe(
      'https://us-central1-demo-porchlight.cloudfunctions.net/requestSignInCode',
    );
    expect([...items.values()].join()).toContain(REFRESH_TOKEN);
    expect(storedFiles().join()).not.toBe('');
    expect(storedFiles().join()).not.toMatch(/SQLite format|Whitlock/);

    fireEvent.press(screen.getByText('Account'));
    fireEvent.press(await screen.findByRole('button', {name: 'Sign out'}));
    await screen.findByText('Sign out?');
    fireEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));
    await screen.findByLabelText('Work email');

    await waitFor(() => expect([...items.keys()]).toEqual([]));
    expect(storedFiles()).toEqual([]);
  },
  COLD_START_MS,
);
