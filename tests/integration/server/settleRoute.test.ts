import {followStop} from '../../../functions/dispatch/followStop';
import {settleRoute} from '../../../functions/dispatch/settleRoute';
import {paths} from '../../../src/domain/paths';
import {advance, createQuietOffice} from './support';

let office, route, first, second;
const settle = () => settleRoute(office.desk, route.id);
const stored = async () => [
  await office.held.route(route),
  ...(await office.held.stops(route)),
];

beforeEach(async () => {
  office = await createQuietOffice();
  route = await office.addRoute(await office.addDriver(), {stops: 2});
  [first, second] = route.stops;
  await advance(office, first, 'completed');
});

/** Makes the change after the stops have been read, and before the route is written. */
function midway(change) {
  const {db} = office.desk;
  jest.spyOn(db, 'getAll').mockImplementation(async (...refs) => {
    const read = await Object.getPrototypeOf(db).getAll.apply(db, refs);
    if (read.length > 1) {
      db.getAll.mockRestore();
      await change();
    }
    return read;
  });
}

test('a route with an unfinished stop is left alone', async () => {
  const before = await stored();
  await settle();
  expect(await stored()).toEqual(before);
});

test('a route closes once, however many times the trigger fires', async () => {
  await advance(office, second, 'failed');
  await Promise.all(Array.from({length: 10}, settle));
  const settled = await stored();
  expect(settled).toMatchObject([
    {status: 'completed', open: false},
    {status: 'completed', open: false},
    {status: 'failed', open: false},
  ]);
  await settle();
  expect(await stored()).toEqual(settled);
});

test.each([
  ['before the trigger fires', reopen => reopen()],
  ['while the trigger runs', midway],
])('a stop reopened %s keeps its route open', async (_, when) => {
  await advance(office, second, 'failed');
  await when(() => office.reopenStop(second));
  await settle();
  expect(await stored()).toMatchObject([
    {open: true},
    {open: true},
    {status: 'pending', open: true},
  ]);
});

test('a trip start that arrives while the trigger runs does not leave the route open', async () => {
  await advance(office, second, 'failed');
  midway(() =>
    office.desk.db
      .doc(paths.route(route.id))
      .update({status: 'in_progress', startedAt: new Date(1000)}),
  );
  await settle();
  expect(await office.held.route(route)).toMatchObject({
    status: 'completed',
    startedAt: 1000,
  });
});

test.each([
  [{status: 'pending'}, {status: 'arrived'}],
  [{sequence: 1}, {sequence: 2}],
  [
    {status: 'completed', open: true},
    {status: 'completed', open: false},
  ],
])('a change from %j to %j needs no database', async (before, after) => {
  await expect(
    followStop({}, {...first, ...before}, {...first, ...after}),
  ).resolves.toBeUndefined();
});
