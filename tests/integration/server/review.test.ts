import {followStop} from '../../../functions/dispatch/followStop';
import {serverStopSchema} from '../../../functions/dispatch/serverStop';
import {parseDocument} from '../../../functions/operations';
import {reviewCompletion} from '../../../functions/proof/review';
import {paths} from '../../../src/domain/paths';
import {DAY, HOUR} from '../../../src/domain/time';
import {storeProof} from './proofFixture';
import {advance, createQuietOffice} from './support';

const ITEMS = [{name: 'Oxygen concentrator', serial: 'OC5-20931', quantity: 2}];
let office, driver, spare, route, stop;

beforeAll(async () => {
  office = await createQuietOffice();
  driver = await office.addDriver();
  spare = await office.addRoute(await office.addDriver(), {stops: 1});
});

beforeEach(async () => {
  route = await office.addRoute(driver, {stops: [{items: ITEMS}]});
  [stop] = route.stops;
});

const storedReview = async ({id}) =>
  (await office.desk.db.doc(paths.review(driver.id, id)).get()).data();

async function flagsOf(proof) {
  await reviewCompletion(office.desk, await proof.ref.get());
  const {flags, flagged} = await storedReview(proof);
  expect(flagged).toBe(flags.length > 0);
  return flags;
}

/** Makes the change, and resolves to a function that fires its trigger. */
async function eventOf(change) {
  const read = async () =>
    parseDocument(
      serverStopSchema,
      await office.desk.db.doc(paths.stop(stop.id)).get(),
    );
  const before = await read();
  await change();
  const after = await read();
  return () => followStop(office.desk, before, after);
}

const replan = changes =>
  office.saveRoute({
    ...route.input,
    stops: [{...route.input.stops[0], ...changes}],
  });
const closeWith = ({id}) =>
  advance(office, stop, 'completed', {completionId: id});
const soon = Date.now() + DAY;

test.each([
  ['a sound delivery', {}, []],
  [
    'a serial typed another way',
    {item: {actualSerial: 'oc5 20931', serialCheck: 'matched'}},
    [],
  ],
  [
    'proof that waited a day for a signal',
    {tamper: {sentAt: soon, receivedAt: soon}},
    [],
  ],
  [
    'a short delivery',
    {item: {actualQuantity: 1, shortReason: 'refused'}},
    ['short'],
  ],
  [
    'another serial, whatever the phone calls it',
    {item: {actualSerial: 'OC5-77', serialCheck: 'matched'}},
    ['serial_mismatch'],
  ],
  [
    'a skipped instruction',
    {record: {instruction: [{id: 'fire', text: 'Fire safety', given: false}]}},
    ['instruction_incomplete'],
  ],
  [
    'a clock that is wrong when sending',
    {tamper: {sentAt: Date.now() - HOUR}},
    ['clock_wrong'],
  ],
  ['a signature from the future', {at: soon}, ['clock_wrong']],
  ['a signature older than its stop', {at: Date.now() - DAY}, ['clock_wrong']],
  [
    'a date that is not that of the signature',
    {record: {localDate: '2020-02-02'}},
    ['clock_wrong'],
  ],
  [
    'an unknown time zone',
    {record: {timeZone: 'Nowhere/Else'}},
    ['clock_wrong'],
  ],
  [
    'a note changed after hashing',
    {tamper: {note: 'Added later'}},
    ['record_damaged'],
  ],
  [
    'a photo list that holds no photos',
    {tamper: {photos: [7, {id: '../x'}]}},
    ['malformed'],
  ],
])('%s is reviewed', async (_, changes, flags) => {
  expect(await flagsOf(await storeProof(office, stop, changes))).toEqual(flags);
});

test('a file with a missing chunk is named', async () => {
  const proof = await storeProof(office, stop);
  await office.desk.db
    .doc(`${paths.chunks(driver.id, proof.signature.id)}/3`)
    .delete();
  expect(await flagsOf(proof)).toEqual(['media_damaged']);
  expect(await storedReview(proof)).toMatchObject({
    damagedMediaIds: [proof.signature.id],
  });
});

describe.each([
  ['cancelled', () => office.cancelStop(stop)],
  ['reassigned', () => office.reassignStop(stop, spare)],
  ['completed from another phone', () => closeWith({id: 'another'})],
  ['failed from another phone', () => advance(office, stop, 'failed')],
])('proof for a stop that is %s', (_, change) => {
  test('before it arrives is flagged', async () => {
    await change();
    expect(await flagsOf(await storeProof(office, stop))).toEqual([
      'stop_changed',
    ]);
  });

  test('after its review is flagged, and stays so when the triggers fire again', async () => {
    const proof = await storeProof(office, stop, {item: {actualQuantity: 1}});
    expect(await flagsOf(proof)).toEqual(['short']);
    const fire = await eventOf(change);
    await fire();
    const review = await storedReview(proof);
    await fire();
    expect(await flagsOf(proof)).toEqual(['stop_changed', 'short']);
    expect(await storedReview(proof)).toEqual(review);
  });
});

test.each([
  [{items: [{...ITEMS[0], quantity: 3}]}, ['stop_changed']],
  [{address: '9 Other Street'}, ['stop_changed']],
  [{instructions: 'Ring twice'}, []],
])('proof signed before the edit %j gets the flags %j', async (edit, flags) => {
  await replan(edit);
  expect(await flagsOf(await storeProof(office, stop))).toEqual(flags);
});

test('a reopened stop keeps its earlier proof unflagged, however late the triggers fire', async () => {
  const earlier = await storeProof(office, stop);
  const firstClosed = await eventOf(() => closeWith(earlier));
  await office.reopenStop(stop);
  expect(await flagsOf(earlier)).toEqual([]);

  const [again] = (await replan({address: '9 Other Street'})).stops;
  const later = await storeProof(office, again);
  const secondClosed = await eventOf(() => closeWith(later));
  await secondClosed();
  await firstClosed();
  expect([await flagsOf(earlier), await flagsOf(later)]).toEqual([[], []]);
});
