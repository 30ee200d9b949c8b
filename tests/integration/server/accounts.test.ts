import {
  createOrganization,
  grantDispatch,
  listDrivers,
  operatorDesk,
  updateOrganization,
} from '../../../functions/operations';
import {createOffice, unique} from '../../support/office';
import {auditLog, callAuth} from './support';

let office, desk;
beforeEach(async () => {
  office = await createOffice();
  desk = office.desk;
});

test('a new organization has no paid feature, and creating it again changes nothing', async () => {
  const input = {
    id: unique('org'),
    name: ' Hillside Care ',
    timeZone: 'america/denver',
  };
  const made = await createOrganization(desk, input);
  expect(made).toMatchObject({
    name: 'Hillside Care',
    timeZone: 'America/Denver',
    features: {translation: false},
  });
  expect(await createOrganization(desk, input)).toEqual(made);
  await expect(
    createOrganization(desk, {...input, name: 'Other'}),
  ).rejects.toMatchObject({code: 'already-exists'});
});

test.each(['America/Mountain', 'EST'])(
  'the time zone %s is refused',
  async timeZone => {
    await expect(updateOrganization(desk, {timeZone})).rejects.toThrow(
      'timeZone: Use an IANA time zone',
    );
  },
);

test('an update changes only the settings given', async () => {
  const features = {translation: false};
  expect(await updateOrganization(desk, {features, name: undefined})).toEqual({
    ...office.organization,
    features,
  });
});

test('a driver gets the role and a dispatch thread, and adding them again only updates them', async () => {
  const driver = await office.addDriver({locale: 'es_mx'});
  await office.disableDriver(driver);
  await office.addDriver({
    email: ` ${driver.email.toUpperCase()}`,
    displayName: 'Dana Ruiz',
  });
  expect(await listDrivers(desk)).toEqual([
    {...driver, displayName: 'Dana Ruiz', locale: 'es-MX', active: false},
  ]);
  expect((await desk.auth.getUser(driver.id)).customClaims).toEqual({
    role: 'driver',
    orgId: desk.orgId,
  });
  expect(await office.held.threads(driver)).toMatchObject([{id: 'dispatch'}]);
});

test.each([
  ['driver', email => office.addDriver({email})],
  ['dispatcher', email => grantDispatch(desk, {email})],
])(
  'an unverified account adopted as a %s keeps its id and loses its password',
  async (_, enroll) => {
    const login = {
      email: `${unique('early')}@example.com`,
      password: 'chosen-by-a-stranger',
    };
    const {localId} = await callAuth('signUp', login);
    expect(await enroll(login.email)).toMatchObject({id: localId});
    expect(await callAuth('signInWithPassword', login)).toMatchObject({
      error: {message: 'INVALID_PASSWORD'},
    });
  },
);

test('a dispatcher with a verified address keeps their password', async () => {
  const login = {
    email: `${unique('dispatch')}@example.com`,
    password: 'their-own-password',
  };
  await desk.auth.createUser({...login, emailVerified: true});
  const {id} = await grantDispatch(desk, {email: login.email});
  expect(await callAuth('signInWithPassword', login)).toMatchObject({
    localId: id,
  });
});

test('an account has one role in one organization', async () => {
  const driver = await office.addDriver();
  const other = await createOffice();
  await expect(grantDispatch(desk, {email: driver.email})).rejects.toThrow(
    'already has the driver role',
  );
  await expect(other.addDriver({email: driver.email})).rejects.toThrow(
    'belongs to another organization',
  );
  await expect(other.disableDriver(driver)).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('disabling and enabling take effect at once, in Firebase Auth too, and are logged once', async () => {
  const driver = await office.addDriver();
  const state = async () => [
    (await listDrivers(desk))[0].active,
    (await desk.auth.getUser(driver.id)).disabled,
  ];
  await office.disableDriver(driver);
  await office.disableDriver(driver);
  expect(await state()).toEqual([false, true]);
  await office.enableDriver(driver);
  expect(await state()).toEqual([true, false]);
  expect(await auditLog(office, 'disableDriver')).toMatchObject([
    {actor: 'operator', result: {uid: driver.id}},
  ]);
});

test('a driver who changed their account’s address can still be disabled', async () => {
  const driver = await office.addDriver();
  await desk.auth.updateUser(driver.id, {email: `other-${driver.email}`});
  await office.disableDriver(driver);
  expect(await listDrivers(desk)).toMatchObject([{active: false}]);
});

test('an account that is deleted and issued again at once gets the routes', async () => {
  const deleted = await office.addDriver();
  await desk.auth.deleteUser(deleted.id);
  await expect(office.enableDriver(deleted)).rejects.toThrow('was deleted');
  // This id sorts after the deleted one.
  await desk.auth.createUser({uid: `${deleted.id}2`, email: deleted.email});
  const driver = await office.addDriver({email: deleted.email});
  expect(await office.addRoute(driver, {stops: 1})).toMatchObject({
    driverId: driver.id,
  });
});

test('a mistyped organization is named', async () => {
  await expect(listDrivers(operatorDesk(desk, 'nowhere'))).rejects.toThrow(
    'There is no organization "nowhere".',
  );
});
