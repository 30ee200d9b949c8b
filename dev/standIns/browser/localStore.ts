import type {SecretStore} from '../secrets';

/** One named part of `localStorage`. */
export function localStore(part: string): SecretStore {
  return {
    get: name => localStorage.getItem(`${part}:${name}`),
    set: (name, value) => localStorage.setItem(`${part}:${name}`, value),
    delete: name => localStorage.removeItem(`${part}:${name}`),
  };
}
