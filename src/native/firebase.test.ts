import {REFRESH_TOKEN, driver} from '../../tests/native/system/firebase';
import {items, keychain} from '../../tests/native/system/keychain';
import {deleteApp, getApp} from 'firebase/app';
import {getAuth} from 'firebase/auth';
import {connectFirebase} from './firebase';

const connect = (apiKey = 'first') =>
  connectFirebase({projectId: 'demo-porchlight', apiKey});

beforeEach(async () => {
  await connect().auth.signIn('custom');
  await deleteApp(getApp());
});
afterEach(() => deleteApp(getApp()));

test('a relaunch finds the driver in the keychain, though the first reads fail', async () => {
  keychain.getGenericPasswordForOptions
    .mockRejectedValueOnce(new Error('busy'))
    .mockRejectedValueOnce(new Error('busy'));
  connect();
  await getAuth().authStateReady();
  expect(getAuth().currentUser?.uid).toBe(driver.id);
});

test('signing out leaves no token, even one stored under an earlier API key', async () => {
  expect([...items.values()]).toEqual([expect.stringContaining(REFRESH_TOKEN)]);
  await connect('second').auth.signOut();
  expect(items.size).toBe(0);
});
