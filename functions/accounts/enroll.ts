import {randomBytes} from 'node:crypto';
import type {UserRecord} from 'firebase-admin/auth';
import {claimsSchema} from '../../src/domain/people';
import {memberRef, type Role} from '../core/caller';
import {audited, type Desk} from '../core/desk';
import {isSame} from '../core/digest';
import {Refusal} from '../core/refusal';
import {accessFields} from './access';
import {findAccount} from './account';
import {getOrganization} from './organizations';

interface Profile {
  email: string;
  displayName?: string;
  locale?: string;
}

/** A stranger may have signed up with this address first. From here on, only its mailbox leads in. */
async function shutOutMaker(
  {auth}: Desk,
  {uid, providerData}: UserRecord,
): Promise<void> {
  await auth.updateUser(uid, {
    // The suffix satisfies any password policy.
    password: `${randomBytes(18).toString('base64')}aA1!`,
    providersToUnlink: providerData
      .map(({providerId}) => providerId)
      .filter(provider => provider !== 'password'),
  });
  await auth.revokeRefreshTokens(uid);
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
  const adopted = await findAccount(auth.getUserByEmail(email));
  const {uid, customClaims, disabled} =
    adopted ?? (await auth.createUser({email, displayName}));

  const held = claimsSchema.safeParse(customClaims).data;
  if (!held) {
    if (adopted && !adopted.emailVerified) {
      await shutOutMaker(desk, adopted);
    }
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
  const member = {...profile, orgId, ...accessFields(!disabled)};
  await audited(desk, 'enroll', profile, async transaction => {
    const before = await transaction.get(ref);
    // Enrolling someone again is no way to enable them.
    const after = {...member, ...before.data(), ...profile};
    transaction.set(ref, after);
    return {changed: !isSame(before.data(), after), uid, role};
  });
  return uid;
}
