import {
  signInWithCustomToken,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';
import type {Authentication, SessionVerdict} from '../ports/backend';
import {errorCode} from './errors';

/** The server's own refusals. No other failure says anything about the session. */
const VERDICTS: Partial<Record<string, SessionVerdict>> = {
  'auth/user-disabled': 'disabled',
  'auth/user-not-found': 'disabled',
  'auth/user-token-expired': 'expired',
  'auth/invalid-user-token': 'expired',
  'auth/invalid-refresh-token': 'expired',
};

export async function signedInAs(
  auth: Auth,
  driverId: string,
): Promise<User | null> {
  await auth.authStateReady();
  return auth.currentUser?.uid === driverId ? auth.currentUser : null;
}

export function createAuthentication(auth: Auth): Authentication {
  return {
    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken);
    },
    signOut: () => signOut(auth),
    async verify(driverId) {
      const user = await signedInAs(auth, driverId);
      if (!user) {
        return 'expired';
      }
      try {
        await user.getIdToken(true);
        return 'valid';
      } catch (error) {
        const verdict = VERDICTS[errorCode(error)];
        if (!verdict) {
          throw error;
        }
        return verdict;
      }
    },
  };
}
