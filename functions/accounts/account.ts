import {FirebaseAuthError, type UserRecord} from 'firebase-admin/auth';
import {claimsSchema} from '../../src/domain/people';
import {memberRef, type Role} from '../core/caller';
import {audited, type Desk} from '../core/desk';
import {isSame} from '../core/digest';
import {Refusal} from '../core/refusal';
import {getOrganization} from './organizations';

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

/** `suspended` is the operator's own switch, which Firebase's console cannot undo. */
export function hasAccess(
  account: UserRecord | null,
  suspended: boolean,
): boolean {
  return account !== null && !account.disabled && !suspended;
}

interface Profile {
  email: string;
  displayName?: string;
  locale?: string;
}

/** Gives the role to the account with this address, which is created if need be. Resolves to its uid. */
export async function enroll(
  desk: Desk,
  role: Role,
  profile: Profile,
): Promise<string> {
  const {auth, orgId} = desk;
  const {email, displayName} = profile;
  await getOrganization(desk, orgId);
  const account =
    (await findAccount(auth.getUserByEmail(email))) ??
    (await auth.createUser({email, displayName}));
  const {uid, customClaims} = account;

  const held = claimsSchema.safeParse(customClaims).data;
  if (!held) {
    await auth.setCustomUserClaims(uid, {...customClaims, role, orgId});
  } else if (held.orgId !== orgId) {
    throw new Refusal(
      'already-exists',
      `${email} belongs to another organization.`,
    );
  } else if (held.role !== role) {
    throw new Refusal(
      'already-exists',
      `${email} already has the ${held.role} role, and an account has only one.`,
    );
  }

  const ref = memberRef(desk, role, uid);
  await audited(desk, 'enroll', profile, async transaction => {
    const before = await transaction.get(ref);
    const suspended = before.get('suspended') === true;
    const member = {
      ...profile,
      orgId,
      suspended,
      active: hasAccess(account, suspended),
    };
    transaction.set(ref, member);
    return {changed: !isSame(before.data(), member), uid, role};
  });
  return uid;
}
