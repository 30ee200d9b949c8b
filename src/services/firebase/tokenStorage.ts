import type {ReactNativeAsyncStorage} from 'firebase/auth';
import type {Clock} from '../ports/device';
import type {Secrets} from '../ports/storage';
import {readSecret} from '../session/readSecret';
import {RECORD, TOKENS} from '../session/secretNames';

/**
 * Auth also writes a probe, and would settle for memory if that one write
 * failed: a later sign-out would then leave the stored tokens behind.
 */
function holdsUser(key: string): boolean {
  return key.startsWith('firebase:authUser:');
}

/** Does not wait for Auth, which may be stuck on the network or on tokens that it cannot read. */
export function eraseTokens(secrets: Secrets): Promise<void> {
  return secrets.remove(TOKENS);
}

/** Where Firebase Auth keeps the signed-in user: one item in the keychain. */
export function createTokenStorage(
  secrets: Secrets,
  clock: Clock,
): ReactNativeAsyncStorage {
  // Auth takes a failed read for "signed out", so give up only once the rest of the keychain answers.
  // The tokens alone are then damaged, and signing in again is what frees the queue.
  const lastTry = (): Promise<string | null> =>
    secrets.get(TOKENS).catch(() => null);
  const read = (): Promise<string | null> =>
    readSecret(secrets, clock, TOKENS).catch(() =>
      secrets.get(RECORD).then(lastTry, read),
    );

  return {
    getItem: async key => (holdsUser(key) ? read() : null),
    async setItem(key, value) {
      if (holdsUser(key)) {
        await secrets.set(TOKENS, value);
      }
    },
    async removeItem(key) {
      if (holdsUser(key)) {
        await eraseTokens(secrets);
      }
    },
  };
}
