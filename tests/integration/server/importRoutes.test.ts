import {importRoutes} from '../../../functions/operations';
import {paths} from '../../../src/domain/paths';
import {stopInput} from '../../support/office';
import {advance, auditLog, createQuietOffice} from './support';

const WINDOW = {
  windowStart: '2030-01-18T09:00:00-06:00',
  windowEnd: '2030-01-18T11:00:00-06:00',
};
let office, held, dana, omar;

beforeEach(async () => {
  office = await createQuietOffice();
  held = office.held;
  [dana, omar] = await Promise.all([office.addDriver(), office.addDriver()]);
});

/** Each stop is an order's reference, or how it differs from a plain stop. */
const plan = (name, driver, ...stops) => ({
  name,
  date: '2030-01-18',
  driverEmail: driver.email,
  stops: stops.map(stop =>
    stopInput({
      ...WINDOW,
      ...(typeof stop === 'string' ? {orderRef: stop} : stop),
    }),
  ),
});

async function outcomesOf(...plans) {
  const reports = await importRoutes(office.desk, plans);
  return reports.flatMap(({name, stops}) =>
    stops.map(({orderRef, outcome}) => `${name} ${orderRef} ${outcome}`),
  );
}

const allStops = async () =>
  (await Promise.all((await held.routes()).map(held.stops))).flat();
const everything = async () => [
  await held.routes(),
  await allStops(),
  await auditLog(office, 'saveRoute'),
];
const order = async ref =>
  (await allStops()).find(({orderRef}) => orderRef === ref);

test('the same routes imported again change nothing, whatever happened since', async () => {
  const file = [
    plan('North', dana, 'A', 'B', 'C', 'D'),
    plan('South', omar, 'E'),
  ];
  await outcomesOf(...file);
  await advance(office, await order('A'), 'completed');
  await advance(office, await order('B'), 'arrived');
  await office.cancelStop(await order('C'));
  await office.reassignStop(await order('D'), (await held.routes())[1]);

  const before = await everything();
  expect(await outcomesOf(...file)).toEqual([
    'North A unchanged',
    'North B unchanged',
    'North C kept_cancelled',
    'North D kept_moved',
    'South E unchanged',
  ]);
  expect(await everything()).toEqual(before);
});

test('a stop is known by its order and task, not by its place or letter case', async () => {
  await outcomesOf(plan('North', dana, 'so-01', '002'));
  const arrived = await order('so-01');
  await advance(office, arrived, 'arrived');
  await outcomesOf(
    plan(' NORTH', dana, '2', {orderRef: '002', taskType: 'pickup'}, '002', {
      orderRef: 'SO-01 ',
      instructions: 'Ring',
    }),
  );
  expect(await allStops()).toMatchObject([
    {orderRef: '2', status: 'pending'},
    {orderRef: '002', taskType: 'pickup', photoRequired: true},
    {orderRef: '002', taskType: 'delivery', photoRequired: false},
    {
      id: arrived.id,
      sequence: 4,
      status: 'arrived',
      epoch: 0,
      instructions: 'Ring',
    },
  ]);
});

test("a changed plan never undoes a driver's progress", async () => {
  await outcomesOf(plan('North', dana, 'A', 'B', 'C', 'D', 'E'));
  for (const [ref, status] of Object.entries({
    A: 'completed',
    B: 'failed',
    C: 'arrived',
    D: 'en_route',
  })) {
    await advance(office, await order(ref), status);
  }
  const before = await allStops();
  expect(
    await outcomesOf(
      plan('North', dana, {orderRef: 'A', address: '9 Other Street'}),
      plan('South', omar, 'B', 'C', 'E'),
      plan('West', dana, 'D'),
    ),
  ).toEqual([
    'North A kept_finished',
    'South B kept_finished',
    'South C kept_started',
    'South E reassigned',
    'West D reassigned',
  ]);
  expect(await allStops()).toMatchObject([
    ...before.slice(0, 3),
    {orderRef: 'E', driverId: omar.id, epoch: 1},
    {orderRef: 'D', status: 'en_route', epoch: 0},
  ]);
});

test('stops and routes that are left out are reported, and stay', async () => {
  await outcomesOf(
    plan('North', dana, 'A', 'B', 'C'),
    plan('South', omar, 'D', 'E'),
  );
  await office.cancelStop(await order('C'));
  expect(await outcomesOf(plan('North', dana, 'B', 'E'))).toEqual([
    'North B updated',
    'North E reassigned',
    'North A left_out',
    'South D left_out',
  ]);
  expect(
    (await allStops()).map(
      ({sequence, orderRef, status}) => `${sequence} ${orderRef} ${status}`,
    ),
  ).toEqual([
    '1 B pending',
    '2 E pending',
    '3 C cancelled',
    '4 A pending',
    '1 D pending',
  ]);
});

test('two routes can trade stops', async () => {
  await outcomesOf(plan('North', dana, 'A'), plan('South', omar, 'B'));
  await outcomesOf(plan('North', dana, 'B'), plan('South', omar, 'A'));
  expect(await allStops()).toMatchObject([
    {orderRef: 'B', driverId: dana.id, sequence: 1, open: true},
    {orderRef: 'A', driverId: omar.id, sequence: 1, open: true},
  ]);
  expect(await held.routes()).toMatchObject([
    {status: 'assigned'},
    {status: 'assigned'},
  ]);
});

test('a route passes to another driver only until it is started', async () => {
  await outcomesOf(plan('North', dana, 'A', 'B'));
  await outcomesOf(plan('North', omar, 'A'));
  const handedOver = {driverId: omar.id, epoch: 1};
  const [route] = await held.routes();
  expect([route, ...(await allStops())]).toMatchObject([
    handedOver,
    handedOver,
    handedOver,
  ]);
  expect(await held.threads(omar)).toMatchObject([
    {id: 'dispatch'},
    {id: route.id, title: 'North'},
  ]);

  await office.desk.db
    .doc(paths.route(route.id))
    .update({status: 'in_progress', startedAt: new Date()});
  await expect(outcomesOf(plan('North', dana, 'A'))).rejects.toThrow(
    'Another driver has started this route',
  );
});

test.each([
  [
    'an unknown driver',
    () => plan('South', {email: 'nobody@example.com'}, 'B'),
    ['driverEmail'],
  ],
  [
    'a disabled driver',
    async () => plan('South', await office.disableDriver(omar), 'B'),
    ['driverEmail'],
  ],
  ['a route given twice', () => plan('north', omar, 'B'), ['name']],
  [
    'a stop given twice',
    () => plan('South', omar, 'a'),
    ['stops', 0, 'orderRef'],
  ],
  [
    'a number given twice',
    () => plan('South', omar, 'B', {sequence: 1}),
    ['stops', 1, 'sequence'],
  ],
  [
    'a window that runs backwards',
    () => plan('South', omar, {windowEnd: '2030-01-18T08:00:00-06:00'}),
    ['stops', 0, 'windowEnd'],
  ],
  [
    'a time in seconds',
    () => plan('South', omar, {windowStart: 1894978800}),
    ['stops', 0, 'windowStart'],
  ],
  [
    'a time with no offset',
    () => plan('South', omar, {windowStart: '2030-01-18T09:00:00'}),
    ['stops', 0, 'windowStart'],
  ],
])('%s is named, and nothing is written', async (_, bad, path) => {
  await expect(
    outcomesOf(plan('North', dana, 'A'), await bad()),
  ).rejects.toMatchObject({faults: [{path: [1, ...path]}]});
  expect(await everything()).toEqual([[], [], []]);
});

test('a route that is refused after its check is named', async () => {
  const {db} = office.desk;
  jest.spyOn(db, 'runTransaction').mockImplementationOnce(async (...check) => {
    const checked = await db.runTransaction(...check);
    await office.disableDriver(dana);
    return checked;
  });
  await expect(outcomesOf(plan('North', dana, 'A'))).rejects.toThrow(
    `The import stopped at 2030-01-18 North: The driver ${dana.email} is disabled.`,
  );
});

test('10,000 items are imported, with progress', async () => {
  const items = Array.from({length: 5}, (_, index) => ({
    name: `Item ${index}`,
    quantity: 1,
  }));
  const file = Array.from({length: 50}, (_, route) =>
    plan(`Route ${route}`, dana, ...Array(40).fill({items})),
  );
  const onProgress = jest.fn();
  await importRoutes(office.desk, file, onProgress);
  expect(onProgress).toHaveBeenCalledWith('checking', 50, 50);
  expect(onProgress).toHaveBeenLastCalledWith('saving', 50, 50);
  expect((await allStops()).flatMap(stop => stop.items)).toHaveLength(10_000);
});
