import {FirebaseAuthError, type UserRecord} from 'firebase-admin/auth';

/** Resolves to `null` where Firebase Auth has no such account. */
export async function findAccount(
  lookup: Promise<UserRecord>,
): Promise<UserRecord | null> {
  try {
    return await lookup;
  } catch (error) {
    if (
      error instanceof FirebaseAuthError &&
      error.code === 'auth/user-not-found'
    ) {
      return null;
    }
    throw error;
  }
}
