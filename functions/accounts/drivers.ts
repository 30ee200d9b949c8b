import {z} from 'zod';
import {DISPATCH_THREAD} from '../../src/domain/message';
import {paths} from '../../src/domain/paths';
import {driverSchema, type Driver} from '../../src/domain/people';
import {emailInput} from '../../src/domain/signIn';
import {audited, type Desk} from '../core/desk';
import {parseInput, Refusal} from '../core/refusal';
import {parseDocument} from '../core/server';
import {typed} from '../core/typed';
import {keepThread, threadRef} from '../dispatch/threads';
import {accessFields} from './access';
import {findAccount} from './account';
import {enroll} from './enroll';
import {getOrganization} from './organizations';

const locale = z.string().transform((tag, context) => {
  try {
    const parsed = new Intl.Locale(tag.trim().replaceAll('_', '-'));
    // A word such as "Spanish" is a well-formed tag, but names no language.
    z.string().max(3).parse(parsed.language);
    return parsed.toString();
  } catch {
    context.addIssue('Use a language tag, such as en-US or es-MX');
    return z.NEVER;
  }
});

const byEmail = z.strictObject({email: emailInput});
type ByEmail = z.input<typeof byEmail>;

const newDriver = byEmail.extend({
  displayName: typed(driverSchema.shape.displayName),
  locale: locale.optional(),
});
export type NewDriver = z.input<typeof newDriver>;

export async function findDriver(
  desk: Desk,
  email: string,
): Promise<Driver | null> {
  const query = desk.db
    .collection(paths.drivers)
    .where('orgId', '==', desk.orgId)
    .where('email', '==', email);
  const {docs} = await query.get();
  // An account that was deleted and made again leaves an older driver with the same address.
  const [newest] = docs.sort(
    (a, b) => b.createTime.toMillis() - a.createTime.toMillis(),
  );
  return newest ? parseDocument(driverSchema, newest) : null;
}

/** Adopts an account made in Firebase's console. Adding a driver again updates the name and locale. */
export async function addDriver(desk: Desk, input: NewDriver): Promise<Driver> {
  const profile = parseInput(newDriver, input);
  profile.locale ??= (await findDriver(desk, profile.email))?.locale ?? 'en-US';
  const driverId = await enroll(desk, 'driver', profile);
  await desk.db.runTransaction(async transaction => {
    const thread = await transaction.get(
      threadRef(desk, driverId, DISPATCH_THREAD),
    );
    keepThread(transaction, thread, {
      orgId: desk.orgId,
      driverId,
      routeId: null,
      title: null,
      date: null,
    });
  });
  return parseDocument(
    driverSchema,
    await desk.db.doc(paths.driver(driverId)).get(),
  );
}

export async function listDrivers(desk: Desk): Promise<Driver[]> {
  await getOrganization(desk, desk.orgId);
  const {docs} = await desk.db
    .collection(paths.drivers)
    .where('orgId', '==', desk.orgId)
    .get();
  return docs
    .map(snapshot => parseDocument(driverSchema, snapshot))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}

async function setAccess(
  desk: Desk,
  input: ByEmail,
  active: boolean,
): Promise<Driver> {
  const {email} = parseInput(byEmail, input);
  // Not by the account's address, which its holder can change.
  const driver = await findDriver(desk, email);
  if (!driver) {
    throw new Refusal('not-found', `This organization has no driver ${email}.`);
  }
  const account = await findAccount(desk.auth.getUser(driver.id));
  if (!account) {
    throw new Refusal('not-found', `The account ${email} was deleted.`);
  }
  // A lost phone must not come back with the account. Revoking sooner could tell a phone only
  // that its session ended, and it would not delete what it holds.
  if (active && account.disabled) {
    await desk.auth.revokeRefreshTokens(driver.id);
  }
  await desk.auth.updateUser(driver.id, {disabled: !active});
  await audited(
    desk,
    active ? 'enableDriver' : 'disableDriver',
    email,
    async transaction => {
      transaction.update(
        desk.db.doc(paths.driver(driver.id)),
        accessFields(active),
      );
      return {changed: driver.active !== active, uid: driver.id};
    },
  );
  return {...driver, active};
}

/** Disables the account, as Firebase's console would, but cuts off access at once. */
export function disableDriver(desk: Desk, input: ByEmail): Promise<Driver> {
  return setAccess(desk, input, false);
}

export function enableDriver(desk: Desk, input: ByEmail): Promise<Driver> {
  return setAccess(desk, input, true);
}
