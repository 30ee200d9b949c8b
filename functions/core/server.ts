import type {App} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {
  getFirestore,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import type {z} from 'zod';

/** What every operation runs on. */
export interface Server {
  db: Firestore;
  auth: Auth;
  now(): number;
}

/** Uses the default Admin SDK app unless given another. */
export function createServer(app?: App): Server {
  const auth = getAuth(app);
  return {auth, db: getFirestore(auth.app), now: Date.now};
}

export function parseDocument<T>(
  schema: z.ZodType<T>,
  snapshot: DocumentSnapshot,
): T {
  return schema.parse({...snapshot.data(), id: snapshot.id});
}
