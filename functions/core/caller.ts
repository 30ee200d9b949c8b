import type {DocumentReference} from 'firebase-admin/firestore';
import {paths} from '../../src/domain/paths';
import {claimsSchema, type Claims} from '../../src/domain/people';
import {Refusal} from './refusal';
import type {Server} from './server';
import {serverPaths} from './serverPaths';

export type Role = Claims['role'];

/** Each role's members have a document here, which says whether they are `active`. */
export const MEMBERS: Record<Role, string> = {
  driver: paths.drivers,
  dispatch: serverPaths.dispatchers,
};

export function memberRef(
  {db}: Server,
  role: Role,
  uid: string,
): DocumentReference {
  return db.collection(MEMBERS[role]).doc(uid);
}

/** A token outlives a disabled account by up to an hour, so the member's document decides. */
export async function requireCaller(
  server: Server,
  auth: {uid: string; token: unknown} | undefined,
  role: Role,
): Promise<{uid: string; orgId: string}> {
  if (!auth) {
    throw new Refusal('unauthenticated', 'Sign in first.');
  }
  const claims = claimsSchema.safeParse(auth.token).data;
  if (claims?.role === role) {
    const member = await memberRef(server, role, auth.uid).get();
    if (member.get('active') === true && member.get('orgId') === claims.orgId) {
      return {uid: auth.uid, orgId: claims.orgId};
    }
  }
  throw new Refusal(
    'permission-denied',
    `This needs an active ${role} account.`,
  );
}
