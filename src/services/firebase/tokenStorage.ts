import type {ReactNativeAsyncStorage} from 'firebase/auth';
import type {Clock} from '../ports/device';
import type {Secrets} from '../ports/storage';

/** One fixed name, so that a changed API key cannot strand an older token. */
const TOKENS = 'auth-tokens';
const READ_RETRY_MS = [200, 1_000, 3_000];

/**
 * Auth also writes a probe, and would settle for memory if that one write
 * failed: a later sign-out would then leave the stored tokens behind.
 */
function holdsUser(key: string): boolean {
  return key.startsWith('firebase:authUser:');
}

/** Where Firebase Auth keeps the signed-in user: one item in the keychain. */
export function createTokenStorage(
  secrets: Secrets,
  clock: Clock,
): ReactNativeAsyncStorage {
  /** Auth deletes tokens that it fails to read, so a busy keystore gets time. */
  async function read([wait, ...later]: number[]): Promise<string | null> {
    try {
      return await secrets.get(TOKENS);
    } catch (error) {
      if (wait === undefined) {
        throw error;
      }
      await new Promise<void>(resolve => clock.after(wait, resolve));
      return read(later);
    }
  }

  return {
    getItem: async key => (holdsUser(key) ? read(READ_RETRY_MS) : null),
    async setItem(key, value) {
      if (holdsUser(key)) {
        await secrets.set(TOKENS, value);
      }
    },
    async removeItem(key) {
      if (holdsUser(key)) {
        await secrets.remove(TOKENS);
      }
    },
  };
}
