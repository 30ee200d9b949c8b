import {fetchProof, listProofs} from '../../../functions/operations';
import {hashBytes} from '../../../src/domain/media';
import {paths} from '../../../src/domain/paths';
import {dateInZone, DAY} from '../../../src/domain/time';
import {NINE_AM, TIME_ZONE} from '../../support/morning';
import {createOffice} from '../../support/office';
import {storeProof} from './proofFixture';
import {auditLog, createQuietOffice} from './support';

let office, desk, stop;
const stopIn = async some =>
  (await some.addRoute(await some.addDriver(), {stops: 1})).stops[0];

beforeEach(async () => {
  office = await createQuietOffice();
  desk = office.desk;
  stop = await stopIn(office);
});

async function pagesOf(range) {
  const pages = [];
  for await (const page of listProofs(desk, range)) {
    pages.push(page);
  }
  return pages;
}

test('a proof comes with its bytes and its review, and each fetch is logged', async () => {
  const {key, record, signature, photos} = await storeProof(office, stop);
  const proof = await fetchProof(desk, key);
  expect(proof).toMatchObject({
    completion: {record},
    review: {flags: [], stopDate: stop.date},
    files: [
      {kind: 'signature', origin: null, intact: true},
      {kind: 'photo', origin: 'camera', intact: true},
    ],
    unreadable: null,
  });
  expect(proof.files.map(({data}) => hashBytes(Uint8Array.from(data)))).toEqual(
    [signature.sha256, photos[0].sha256],
  );
  expect(await fetchProof(desk, key)).toEqual(proof);
  expect(await auditLog(office, 'fetchProof')).toMatchObject([
    {result: key},
    {result: key},
  ]);
});

test('one byte changed after the review is reported, until it is put back', async () => {
  const {key, photos} = await storeProof(office, stop);
  await fetchProof(desk, key);
  const chunk = desk.db.doc(`${paths.chunks(key.driverId, photos[0].id)}/5`);
  const data = (await chunk.get()).get('data');
  await chunk.update({data: Buffer.from([data[0] + 1, ...data.subarray(1)])});

  const damage = {flags: ['media_damaged'], damagedMediaIds: [photos[0].id]};
  expect(await fetchProof(desk, key)).toMatchObject({
    review: damage,
    files: [{intact: true}, {intact: false}],
  });
  expect(await office.held.reviews()).toMatchObject([damage]);
  await chunk.update({data});
  expect((await fetchProof(desk, key)).review).toMatchObject({
    flags: [],
    flagged: false,
  });
});

test('a malformed completion is still handed over, with its sound files', async () => {
  const {key} = await storeProof(office, stop, {
    tamper: {photos: [{toMillis: 1}]},
  });
  const proof = await fetchProof(desk, key);
  expect(proof).toMatchObject({
    completion: null,
    review: {flags: ['malformed']},
    files: [{kind: 'signature', intact: true}],
  });
  expect(JSON.parse(proof.unreadable)).toMatchObject({
    record: {address: stop.address},
    receivedAt: expect.any(Number),
  });
  expect(await pagesOf({from: '2000-01-01', to: '2199-01-01'})).toEqual([
    [key],
  ]);
});

test("pages hold each of the organization's proofs in the range once", async () => {
  const morningOf = day => NINE_AM - (100 - day) * DAY;
  const on = (day, some = office, where = stop) =>
    storeProof(some, where, {at: morningOf(day)});
  const inside = await Promise.all([10, 11, 11, 11, 12].map(day => on(day)));
  const other = await createOffice({}, desk);
  await Promise.all([on(9), on(13), on(11, other, await stopIn(other))]);

  const pages = await pagesOf({
    from: dateInZone(morningOf(10), TIME_ZONE),
    to: dateInZone(morningOf(12), TIME_ZONE),
    pageSize: 2,
  });
  expect(pages.map(page => page.length)).toEqual([2, 2, 1]);
  expect(pages.flat()).toEqual(
    expect.arrayContaining(inside.map(({key}) => key)),
  );
  expect([pages[0][0], pages[2][0]]).toEqual([inside[0].key, inside[4].key]);
});

test("proof from a phone whose clock is years out is listed under its stop's day", async () => {
  const {key} = await storeProof(office, stop, {at: Date.UTC(2001, 0, 1)});
  await fetchProof(desk, key);
  expect(await pagesOf({from: stop.date, to: stop.date})).toEqual([[key]]);
});

test('a range that runs backwards is refused', async () => {
  await expect(pagesOf({from: '2030-01-02', to: '2030-01-01'})).rejects.toThrow(
    'to: Must not be before the first date',
  );
});
