import type {UserRecord} from 'firebase-admin/auth';
import type {DocumentSnapshot} from 'firebase-admin/firestore';
import pMap from 'p-map';
import {paths} from '../../src/domain/paths';
import {MEMBERS} from '../core/caller';
import {audited, operatorDesk, type Desk} from '../core/desk';
import {digest} from '../core/digest';
import type {Server} from '../core/server';
import {serverPaths} from '../core/serverPaths';
import {findAccount} from './account';

const MEMBERS_AT_ONCE = 20;

/**
 * Whether a member's `active` must flip to follow their account. Only someone who was `lockedOut`
 * along with their account comes back with it: one made inactive by hand stays so.
 */
function isOutOfStep(member: DocumentSnapshot, enabled: boolean): boolean {
  return member.get('active') === true
    ? !enabled
    : enabled && member.get('lockedOut') === true;
}

export function accessFields(enabled: boolean): {
  active: boolean;
  lockedOut: boolean;
} {
  return {active: enabled, lockedOut: !enabled};
}

function isEnabled(account: UserRecord | null): boolean {
  return account?.disabled === false;
}

async function enabledAccounts({auth}: Server): Promise<Set<string>> {
  const uids = new Set<string>();
  let pageToken: string | undefined;
  do {
    const page = await auth.listUsers(1000, pageToken);
    page.users.filter(isEnabled).forEach(({uid}) => uids.add(uid));
    pageToken = page.pageToken;
  } while (pageToken);
  return uids;
}

/** Looks at the account again, since it may have been added or changed after the list was made. */
function followAccount(
  desk: Desk,
  {id: uid, ref}: DocumentSnapshot,
): Promise<object> {
  return audited(desk, 'syncAccess', uid, async transaction => {
    const member = await transaction.get(ref);
    const active = isEnabled(await findAccount(desk.auth.getUser(uid)));
    const changed = isOutOfStep(member, active);
    if (changed) {
      transaction.update(ref, accessFields(active));
    }
    return {changed, uid, active};
  });
}

/** Makes every driver's and dispatcher's access follow their account. Firebase has no event for a disabled one. */
export async function syncAccess(server: Server): Promise<void> {
  const {db} = server;
  const collections = Object.values(MEMBERS).map(name => db.collection(name));
  const [enabled, lastRun, ...counts] = await Promise.all([
    enabledAccounts(server),
    db.doc(serverPaths.accessSync).get(),
    db.collection(paths.drivers).where('active', '==', true).count().get(),
    db
      .collection(serverPaths.dispatchers)
      .where('active', '==', true)
      .count()
      .get(),
  ]);
  // Reading every member on every run would cost a fleet more reads than its deliveries do.
  const fingerprint = digest([
    [...enabled].sort(),
    counts.map(active => active.data().count),
  ]);
  if (lastRun.get('inStep') === fingerprint) {
    return;
  }

  const members = await Promise.all(
    collections.map(all => all.select('orgId', 'active', 'lockedOut').get()),
  );
  const due = members
    .flatMap(({docs}) => docs)
    .filter(member => isOutOfStep(member, enabled.has(member.id)));
  await lastRun.ref.set({inStep: due.length === 0 ? fingerprint : null});
  await pMap(
    due,
    member =>
      followAccount(
        {...operatorDesk(server, member.get('orgId')), actor: 'schedule'},
        member,
      ),
    {
      concurrency: MEMBERS_AT_ONCE,
      stopOnError: false,
    },
  );
}
