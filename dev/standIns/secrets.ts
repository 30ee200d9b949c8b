import type {Secrets} from '../../src/services/ports/storage';
import type {DeviceState} from './deviceSettings';

/** Where the keychain's items are kept. A `Map` will do. */
export interface SecretStore {
  get(name: string): string | null | undefined;
  set(name: string, value: string): void;
  delete(name: string): void;
}

export function createSecrets(state: DeviceState, store: SecretStore): Secrets {
  return {
    async get(name) {
      const {keychainFailures} = state.get();
      if (keychainFailures > 0) {
        state.change({keychainFailures: keychainFailures - 1});
        throw new Error('The keychain could not be read');
      }
      return store.get(name) ?? null;
    },
    async set(name, value) {
      store.set(name, value);
    },
    async remove(name) {
      store.delete(name);
    },
  };
}
