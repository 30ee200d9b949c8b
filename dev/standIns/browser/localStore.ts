import type {SecretStore} from '../secrets';

const PARTS = ['keychain', 'device', 'session'] as const;

/** One named part of `localStorage`. */
export function localStore(part: (typeof PARTS)[number]): SecretStore {
  return {
    get: name => localStorage.getItem(`${part}:${name}`),
    set: (name, value) => localStorage.setItem(`${part}:${name}`, value),
    delete: name => localStorage.removeItem(`${part}:${name}`),
  };
}

/** Leaves alone what other projects have kept under the same address. */
export function clearLocalStores(): void {
  Object.keys(localStorage)
    .filter(key => PARTS.some(part => key.startsWith(`${part}:`)))
    .forEach(key => localStorage.removeItem(key));
}
