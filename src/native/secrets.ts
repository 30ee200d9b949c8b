import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Secrets} from '../services/ports/storage';

const ACCOUNT = 'porchlight';

/** A service holds one value, so each name has its own. */
function itemFor(name: string): {service: string} {
  return {service: `${ACCOUNT}.${name}`};
}

export const secrets: Secrets = {
  async get(name) {
    const item = await getGenericPassword(itemFor(name));
    return item ? item.password : null;
  },
  async set(name, value) {
    const stored = await setGenericPassword(ACCOUNT, value, {
      ...itemFor(name),
      // Readable while the phone is locked in a pocket, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The keychain did not store the item');
    }
  },
  async remove(name) {
    await resetGenericPassword(itemFor(name));
  },
};
