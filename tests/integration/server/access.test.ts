import {Query} from 'firebase-admin/firestore';
import {syncAccess} from '../../../functions/operations';
import {addDispatcher, auditLog, createQuietOffice} from './support';

describe.each([
  ['driver', 'drivers', office => office.addDriver()],
  ['dispatcher', 'dispatchers', addDispatcher],
])('a %s', (_, collection, add) => {
  let office, auth, member;
  const ref = ({id}) => office.desk.db.collection(collection).doc(id);
  const isActive = async who => (await ref(who).get()).get('active');
  const sync = () => syncAccess(office.desk);

  beforeEach(async () => {
    office = await createQuietOffice();
    auth = office.desk.auth;
    member = await add(office);
    await sync();
  });

  test("disabled in Firebase's console is cut off, and restored when enabled", async () => {
    const colleague = await add(office);
    await auth.updateUser(member.id, {disabled: true});
    await sync();
    await sync();
    expect([await isActive(member), await isActive(colleague)]).toEqual([
      false,
      true,
    ]);

    await auth.updateUser(member.id, {disabled: false});
    await sync();
    expect(await isActive(member)).toBe(true);
    expect(await auditLog(office, 'syncAccess')).toMatchObject([
      {actor: 'schedule', result: {uid: member.id, active: false}},
      {actor: 'schedule', result: {uid: member.id, active: true}},
    ]);
  });

  test('added and deleted between two runs is cut off', async () => {
    const brief = await add(office);
    await auth.deleteUser(brief.id);
    await sync();
    expect(await isActive(brief)).toBe(false);
  });

  test('made inactive by hand stays so', async () => {
    await ref(member).update({active: false});
    for (const disabled of [false, true, false]) {
      await auth.updateUser(member.id, {disabled});
      await sync();
      expect(await isActive(member)).toBe(false);
    }
  });

  test('added while the accounts are being listed keeps access', async () => {
    jest.spyOn(auth, 'listUsers').mockResolvedValueOnce({users: []});
    await sync();
    expect(await isActive(member)).toBe(true);
  });
});

test("a driver whom the operator disabled is restored from Firebase's console", async () => {
  const office = await createQuietOffice();
  const driver = await office.addDriver();
  await office.disableDriver(driver);
  await office.desk.auth.updateUser(driver.id, {disabled: false});
  await syncAccess(office.desk);
  expect(await office.addDriver({email: driver.email})).toMatchObject({
    active: true,
  });
});

test('accounts past the first thousand are followed too', async () => {
  const office = await createQuietOffice();
  const {auth} = office.desk;
  const driver = await office.addDriver();
  await office.disableDriver(driver);
  await auth.importUsers(
    Array.from({length: 1000}, (_, index) => ({uid: `-${index}`})),
  );
  await auth.updateUser(driver.id, {disabled: false});
  await syncAccess(office.desk);
  expect(await auditLog(office, 'syncAccess')).toMatchObject([
    {result: {uid: driver.id, active: true}},
  ]);
});

test('a run after which nothing changed reads no member', async () => {
  const office = await createQuietOffice();
  await office.addDriver();
  const queries = jest.spyOn(Query.prototype, 'get');
  await syncAccess(office.desk);
  expect(queries).toHaveBeenCalled();
  queries.mockClear();
  await syncAccess(office.desk);
  expect(queries).not.toHaveBeenCalled();
  queries.mockRestore();
});
