import {eventually} from '../../support/eventually';
import {createOffice, unique} from '../../support/office';
import {mailedCode, mailTo, serverLog} from '../../support/stack';
import {storeProof} from './proofFixture';
import {addDispatcher, advance, call, callAuth, tokenOf} from './support';

test('a code sent by SMTP signs a driver in with their role, and the log holds neither code nor address', async () => {
  const office = await createOffice();
  const {id, email} = await office.addDriver();
  const stranger = `${unique('stranger')}@example.com`;
  expect(
    (await call('requestSignInCode', {email: stranger})).error,
  ).toMatchObject({details: {reason: 'no_account'}});
  expect(await mailTo(stranger)).toEqual([]);

  await call('requestSignInCode', {email});
  const code = await mailedCode(email);
  const {token} = (await call('verifySignInCode', {email, code})).result;
  expect((await call('verifySignInCode', {email, code})).error).toMatchObject({
    details: {reason: 'code_expired'},
  });
  const {idToken} = await callAuth('signInWithCustomToken', {token});
  expect(await office.desk.auth.verifyIdToken(idToken)).toMatchObject({
    uid: id,
    role: 'driver',
    orgId: office.desk.orgId,
  });

  const log = await serverLog();
  expect(log).toContain('verifySignInCode');
  // The emulator prints durations with six decimals.
  expect(log).not.toMatch(new RegExp(`(?<![\\d.])${code}(?!\\d)`));
  expect(
    [email, stranger, token].filter(secret => log.includes(secret)),
  ).toEqual([]);
});

test("the triggers review proof and complete the route, and the log holds none of a patient's details", async () => {
  const office = await createOffice();
  const token = await tokenOf(office, await addDispatcher(office));
  const route = await office.addRoute(await office.addDriver(), {stops: 3});
  const [done, garbled, overtaken] = route.stops;
  const proofs = [
    await storeProof(office, done),
    await storeProof(office, garbled, {tamper: {photos: [garbled.address]}}),
    await storeProof(office, overtaken),
  ];
  await eventually(async () =>
    expect(await office.held.reviews()).toHaveLength(3),
  );

  await office.cancelStop(overtaken);
  await advance(office, done, 'completed', {completionId: proofs[0].id});
  await advance(office, garbled, 'completed', {completionId: proofs[1].id});
  await eventually(async () => {
    const flags = Object.fromEntries(
      (await office.held.reviews()).map(review => [
        review.stopId,
        review.flags,
      ]),
    );
    expect(flags).toEqual({
      [done.id]: [],
      [garbled.id]: ['malformed'],
      [overtaken.id]: ['stop_changed'],
    });
    expect(await office.held.route(route)).toMatchObject({
      status: 'completed',
      open: false,
    });
  });

  await call('fetchProof', {...proofs[1].key, requestId: 'fetch'}, token);
  await call(
    'saveRoute',
    {...route.input, date: done.address, requestId: 'refused'},
    token,
  );
  const details = route.stops.flatMap(stop => [
    stop.recipientName,
    stop.address,
    stop.contactPhone,
    stop.items[0].name,
  ]);
  const log = await serverLog();
  expect(details.filter(detail => log.includes(detail))).toEqual([]);
});
