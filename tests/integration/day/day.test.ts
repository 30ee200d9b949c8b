import {DAY, dateInZone, MINUTE} from '../../../src/domain/time';
import {createManualClock} from '../../support/manualClock';
import {TIME_ZONE} from '../../support/morning';
import {stopInput} from '../../support/office';
import {createPhone, eventually, type Phone} from '../../support/phone';
import {never} from '../../support/phone/link';
import {startWorkday} from '../../support/workday';

const dayOf = (phone: Phone) => phone.workspace.day.state.get();
const daysFromNow = (days: number) =>
  dateInZone(Date.now() + days * DAY, TIME_ZONE);

test('a new route arrives without being asked for, and is no change to report', async () => {
  const {office, driver, route, phone} = await startWorkday();

  const next = await office.addRoute(driver, {date: daysFromNow(1)});

  await eventually(() =>
    expect(dayOf(phone).routes).toMatchObject([
      {id: route.id},
      {id: next.id, stopIds: next.stopIds},
    ]),
  );
  expect(phone.workspace.day.changes.get()).toEqual([]);
});

test.each([
  [
    'resuming',
    (phone: Phone) =>
      (['background', 'active'] as const).forEach(visibility =>
        phone.device.change({visibility}),
      ),
  ],
  ['a push', (phone: Phone) => phone.device.ports.push.emit({topic: 'routes'})],
])(
  '%s refreshes the day when the listeners hear nothing',
  async (_, prompt) => {
    const {office, stops, phone} = await startWorkday();
    phone.intercept((request, send) =>
      request.op === 'listen' ? never() : send(),
    );
    await phone.restart();
    await phone.quiet();
    await office.cancelStop(stops[0]);

    prompt(phone);

    await eventually(() =>
      expect(dayOf(phone).stops[stops[0].id].status).toBe('cancelled'),
    );
  },
);

test('at 6 pm in Los Angeles, a finished route of today is still on the phone', async () => {
  const clock = createManualClock(
    Date.parse('2027-03-05T02:00:00Z'),
    'America/Los_Angeles',
  );
  const {office, stops, phone} = await startWorkday(
    {date: '2027-03-04', stops: 1},
    {clock},
  );
  await office.cancelStop(stops[0]);

  await phone.workspace.day.refresh();

  expect(dayOf(phone)).toMatchObject({
    today: '2027-03-04',
    routes: [{date: '2027-03-04', open: false}],
  });
});

test('after midnight an unfinished route stays and a closed one leaves, even offline', async () => {
  const {office, driver, route, phone} = await startWorkday();
  const closed = await office.addRoute(driver, {stops: 1});
  await office.cancelStop(closed.stops[0]);
  await phone.workspace.day.refresh();
  expect(dayOf(phone).routes).toHaveLength(2);
  phone.setNetwork('offline');

  phone.clock.jump(DAY);
  await phone.clock.advance(MINUTE);

  await eventually(() =>
    expect(dayOf(phone).routes).toMatchObject([{id: route.id}]),
  );
  expect(Object.keys(dayOf(phone).stops).sort()).toEqual(
    [...route.stopIds].sort(),
  );
});

test('a past route leaves the phone only once the server has its last stop', async () => {
  const {stops, phone} = await startWorkday({date: daysFromNow(-1), stops: 1});
  phone.setNetwork('offline');
  await phone.workspace.day.advance(stops[0].id, 'arrived');
  await phone.workspace.day.fail(stops[0].id, 'other', ' Road closed ');
  await phone.restart();
  expect(dayOf(phone).routes).toMatchObject([{status: 'completed'}]);

  phone.setNetwork('online');

  await eventually(() =>
    expect([dayOf(phone).routes, dayOf(phone).stops]).toEqual([[], {}]),
  );
  expect(phone.workspace.day.changes.get()).toEqual([]);
});

test('a double tap queues one change, and leaves the other stops the same objects', async () => {
  const {stops, phone} = await startWorkday();
  phone.setNetwork('offline');
  const before = dayOf(phone);

  await Promise.all(
    [1, 2].map(() => phone.workspace.day.advance(stops[0].id, 'arrived')),
  );

  expect(phone.workspace.sync.status.get().pendingByType).toEqual({
    route_start: 1,
    stop_status: 1,
  });
  expect(dayOf(phone).stops[stops[1].id]).toBe(before.stops[stops[1].id]);
});

test('a refresh does not erase unsent progress, and a failed one erases nothing', async () => {
  const {stops, phone} = await startWorkday();
  phone.intercept((request, send) =>
    request.op === 'commit' ? never() : send(),
  );
  await phone.workspace.day.advance(stops[0].id, 'en_route');

  expect(await phone.workspace.day.refresh()).toBe(true);
  phone.setNetwork('offline');
  expect(await phone.workspace.day.refresh()).toBe(false);

  expect(dayOf(phone).stops[stops[0].id].status).toBe('en_route');
  expect(dayOf(phone).routes).toMatchObject([{status: 'in_progress'}]);
});

test('progress on a cancelled or reassigned stop is dropped, with one notice for each stop', async () => {
  const {office, stops, phone} = await startWorkday();
  const elsewhere = await office.addRoute(await office.addDriver());
  const conflicts = jest.fn();
  phone.workspace.conflicts.subscribe(conflicts);
  phone.setNetwork('offline');
  for (const {id} of stops) {
    await phone.workspace.day.advance(id, 'en_route');
    await phone.workspace.day.advance(id, 'arrived');
  }
  await office.cancelStop(stops[0]);
  await office.reassignStop(stops[1], elsewhere);

  phone.setNetwork('online');
  await phone.workspace.sync.syncNow();

  expect(phone.workspace.sync.status.get().pending).toBe(0);
  expect(conflicts).toHaveBeenCalledTimes(2);
  expect(stops.map(({id}) => dayOf(phone).stops[id]?.status)).toEqual([
    'cancelled',
    undefined,
    'arrived',
  ]);
  expect(await office.held.stop(stops[1])).toMatchObject({status: 'pending'});
});

test('a step that the driver’s other phone has passed is dropped silently, and the next one still counts', async () => {
  const {office, driver, stops, phone} = await startWorkday();
  const other = await createPhone();
  await other.signIn(driver);
  const conflicts = jest.fn();
  phone.workspace.conflicts.subscribe(conflicts);
  phone.setNetwork('offline');
  await phone.workspace.day.advance(stops[0].id, 'arrived');
  await phone.workspace.day.fail(stops[0].id, 'not_home', '');
  await other.workspace.day.advance(stops[0].id, 'arrived');
  await other.drained();

  phone.setNetwork('online');
  await phone.drained();

  expect(await office.held.stop(stops[0])).toMatchObject({
    status: 'failed',
    arrivedAt: other.clock.now(),
  });
  expect(conflicts).not.toHaveBeenCalled();
});

test('what dispatch changed is listed until it is dismissed', async () => {
  const {office, route, stops, phone} = await startWorkday({stops: 7});
  const [first, second, ...rest] = route.input.stops;
  const last = rest.pop();
  phone.setNetwork('offline');
  await office.saveRoute({
    ...route.input,
    stops: [
      last,
      first,
      {...second, address: '9 New Street'},
      ...rest,
      stopInput({recipientName: 'Ada Newcomer'}),
    ],
  });
  await office.cancelStop(stops[2]);
  await office.reassignStop(
    stops[3],
    await office.addRoute(await office.addDriver()),
  );

  phone.setNetwork('online');
  await phone.workspace.day.refresh();
  await phone.restart();

  const changes = phone.workspace.day.changes.get();
  expect(
    changes.map(({kind, recipientName}) => [kind, recipientName]).sort(),
  ).toEqual([
    ['added', 'Ada Newcomer'],
    ['cancelled', stops[2].recipientName],
    ['edited', stops[1].recipientName],
    ['moved', stops[6].recipientName],
    ['removed', stops[3].recipientName],
  ]);
  await phone.workspace.day.dismissChanges();
  expect(phone.workspace.day.changes.get()).toEqual([]);
});
