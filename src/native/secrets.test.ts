import {keychain} from '../../tests/native/system/keychain';
import {secrets} from './secrets';

test('each name keeps its own value, and a missing one is null', async () => {
  await secrets.set('one', '1');
  await secrets.set('two', '2');
  await secrets.remove('one');
  expect([await secrets.get('one'), await secrets.get('two')]).toEqual([
    null,
    '2',
  ]);
});

test('an item stays on this phone, and needs neither an unlocked screen nor a fingerprint', async () => {
  await secrets.set('one', '1');
  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('an unreadable item is an error, not a missing one', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('busy'),
  );
  await expect(secrets.get('one')).rejects.toThrow('busy');
});

test('a write that the keychain declines is an error', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(secrets.set('one', '1')).rejects.toThrow('did not store');
});
