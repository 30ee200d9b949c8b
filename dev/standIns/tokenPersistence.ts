import type {Persistence} from 'firebase/auth';
import {systemClock} from '../../src/lib/systemClock';
import {createTokenStorage} from '../../src/services/firebase/tokenStorage';
import type {Secrets} from '../../src/services/ports/storage';

/** Keeps Auth's tokens in the keychain. It stands in for `getReactNativePersistence`, which only the SDK's phone build has. */
export function keychainPersistence(secrets: Secrets): Persistence {
  const storage = createTokenStorage(secrets, systemClock);
  return class {
    static readonly type = 'LOCAL';
    readonly type = 'LOCAL';
    async _isAvailable(): Promise<boolean> {
      return true;
    }
    async _get(key: string): Promise<unknown> {
      return JSON.parse((await storage.getItem(key)) ?? 'null');
    }
    _set(key: string, value: unknown): Promise<void> {
      return storage.setItem(key, JSON.stringify(value));
    }
    _remove(key: string): Promise<void> {
      return storage.removeItem(key);
    }
    _addListener(): void {}
    _removeListener(): void {}
  };
}
