import {createOffice, unique} from '../../support/office';
import {storeProof} from './proofFixture';
import {addDispatcher, auditLog, call, callAuth, tokenOf} from './support';

let office, driver, route, spare, proof, dispatcher, token, outsiders;

const asDispatch = (name, input, requestId = unique('request')) =>
  call(name, {...input, requestId}, token);

beforeAll(async () => {
  office = await createOffice();
  driver = await office.addDriver();
  route = await office.addRoute(driver, {stops: 5});
  spare = await office.addRoute(driver, {stops: 1});
  proof = await storeProof(office, spare.stops[0]);
  await office.cancelStop(route.stops[2]);
  dispatcher = await addDispatcher(office);
  token = await tokenOf(office, dispatcher);

  const former = await addDispatcher(office);
  outsiders = [
    undefined,
    (await callAuth('signUp', {})).idToken,
    await tokenOf(office, driver),
    await tokenOf(office, former),
    await tokenOf(office, await addDispatcher(await createOffice())),
  ];
  await office.desk.db.doc(`dispatchers/${former.id}`).update({active: false});
});

describe.each([
  ['saveRoute', () => ({...route.input, date: '2030-01-18'})],
  ['cancelStop', () => ({stopId: route.stops[0].id})],
  ['reassignStop', () => ({stopId: route.stops[1].id, routeId: spare.id})],
  ['reopenStop', () => ({stopId: route.stops[2].id})],
  [
    'sendMessage',
    () => ({driverId: driver.id, text: 'Mrs. Ellison is home now'}),
  ],
  ['markThreadRead', () => ({driverId: driver.id})],
  ['fetchProof', () => proof.key],
  ['fetchProofFile', () => ({...proof.key, fileId: proof.signature.id})],
])('%s', (name, input) => {
  test("refuses nobody, a self-registered user, a driver, a former dispatcher and another organization's", async () => {
    const refusals = [];
    for (const outsider of outsiders) {
      refusals.push(
        (await call(name, {...input(), requestId: unique('request')}, outsider))
          .error?.status,
      );
    }
    expect(refusals).toEqual([
      'UNAUTHENTICATED',
      ...Array(3).fill('PERMISSION_DENIED'),
      name === 'saveRoute' ? 'INVALID_ARGUMENT' : 'NOT_FOUND',
    ]);
  });

  test('names the fault in bad input', async () => {
    expect(
      (await call(name, input(), token)).error.details.faults,
    ).toMatchObject([{path: ['requestId']}]);
    expect(
      (await asDispatch(name, {...input(), orgId: 'other'})).error,
    ).toMatchObject({
      status: 'INVALID_ARGUMENT',
      message: expect.stringContaining('orgId'),
    });
  });

  test("answers a repeat alike, and logs it once without the patient's details", async () => {
    const first = await asDispatch(name, input(), name);
    expect(first).toEqual({result: expect.any(Object)});
    expect(await asDispatch(name, input(), name)).toEqual(first);
    const entries = (await auditLog(office, name)).filter(
      ({actor}) => actor === dispatcher.id,
    );
    expect(entries).toHaveLength(1);
    expect(JSON.stringify(entries)).not.toMatch(/Ellison|Alder|walker/);
  });
});

test('a cancellation that is repeated after a reopen does not cancel again', async () => {
  const stop = route.stops[3];
  await asDispatch('cancelStop', {stopId: stop.id}, 'late');
  await office.reopenStop(stop);
  await asDispatch('cancelStop', {stopId: stop.id}, 'late');
  expect(await office.held.stop(stop)).toMatchObject({status: 'pending'});
});

test('a message sent twice at once arrives once, and its requestId serves no other', async () => {
  const send = text =>
    asDispatch(
      'sendMessage',
      {driverId: driver.id, threadId: route.id, text},
      'twice',
    );
  await Promise.all([send('Call me'), send('Call me')]);
  expect((await send('Never mind')).error.status).toBe('ALREADY_EXISTS');
  const inThread = (await office.held.messages(driver)).filter(
    ({threadId}) => threadId === route.id,
  );
  expect(inThread).toMatchObject([
    {text: 'Call me', senderId: dispatcher.id, senderRole: 'dispatch'},
  ]);
});

test("dispatch's read marker only rises", async () => {
  const {messageId} = await office.sendMessage(driver, 'First', spare.id);
  await office.sendMessage(driver, 'Second', spare.id);
  const mark = async upTo =>
    (
      await asDispatch('markThreadRead', {
        driverId: driver.id,
        threadId: spare.id,
        ...upTo,
      })
    ).result.changed;
  expect([
    await mark({messageId}),
    await mark({}),
    await mark({messageId}),
  ]).toEqual([true, true, false]);
});

test("a proof's file arrives byte for byte, and no other file does", async () => {
  const [photo] = proof.photos;
  const {result} = await asDispatch('fetchProofFile', {
    ...proof.key,
    fileId: photo.id,
  });
  expect(result.base64).toBe(
    (await office.held.bytes(driver, photo)).toString('base64'),
  );
  expect(
    (await asDispatch('fetchProofFile', {...proof.key, fileId: 'other'})).error
      .status,
  ).toBe('NOT_FOUND');
});
