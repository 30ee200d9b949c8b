import {advance, createQuietOffice} from './support';

let office, held, driver, other, route, first, second;
beforeEach(async () => {
  office = await createQuietOffice();
  held = office.held;
  [driver, other] = await Promise.all([office.addDriver(), office.addDriver()]);
  route = await office.addRoute(driver, {stops: 2});
  [first, second] = route.stops;
});

test('cancelling every stop cancels the route, and reopening one brings it back', async () => {
  await office.cancelStop(first);
  expect(await office.cancelStop(first)).toMatchObject({
    changed: false,
    status: 'cancelled',
  });
  expect(await held.route(route)).toMatchObject({
    status: 'assigned',
    open: true,
  });
  await office.cancelStop(second);
  expect(await held.route(route)).toMatchObject({
    status: 'cancelled',
    open: false,
  });

  await office.reopenStop(second);
  expect(await office.reopenStop(second)).toMatchObject({
    changed: false,
    epoch: 1,
  });
  expect(await held.route(route)).toMatchObject({
    status: 'assigned',
    open: true,
  });
  expect(await held.stops(route)).toMatchObject([
    {status: 'cancelled', open: true, epoch: 0},
    {status: 'pending', open: true, epoch: 1},
  ]);
});

test('cancelling the last unfinished stop completes the route', async () => {
  await advance(office, first, 'completed');
  await office.cancelStop(second);
  expect(await held.route(route)).toMatchObject({
    status: 'completed',
    open: false,
  });
  expect(await held.stops(route)).toMatchObject([{open: false}, {open: false}]);
});

test('a reassigned stop starts again at the end of its new route, and remembers who held it', async () => {
  const target = await office.addRoute(other, {stops: 1});
  await advance(office, first, 'arrived', {arrivedAt: Date.now()});
  await office.reassignStop(first, target);
  expect(await office.reassignStop(first, target)).toMatchObject({
    changed: false,
  });
  expect(await held.stop(first)).toMatchObject({
    ...{driverId: other.id, routeId: target.id, holders: [driver.id, other.id]},
    ...{sequence: 2, status: 'pending', arrivedAt: null, epoch: 1},
  });
  expect((await held.route(route)).stopIds).toEqual([second.id]);
  expect((await held.route(target)).stopIds).toEqual([
    target.stops[0].id,
    first.id,
  ]);
});

test('a finished stop must be reopened before it is cancelled or reassigned', async () => {
  const target = await office.addRoute(other, {stops: 1});
  await advance(office, first, 'failed');
  await expect(office.cancelStop(first)).rejects.toThrow(
    'This stop is failed. Reopen it first.',
  );
  await expect(office.reassignStop(first, target)).rejects.toThrow(
    'Reopen it first.',
  );
});

test("a stop cannot move to a missing route, another day's or a disabled driver's", async () => {
  const later = await office.addRoute(driver, {stops: 1, date: '2099-01-01'});
  const idle = await office.addRoute(other, {stops: 1});
  await office.disableDriver(other);
  await expect(
    office.reassignStop(first, {id: 'missing'}),
  ).rejects.toMatchObject({code: 'not-found'});
  await expect(office.reassignStop(first, later)).rejects.toThrow(
    'another day',
  );
  await expect(office.reassignStop(first, idle)).rejects.toThrow(
    'driver is disabled',
  );
  expect(await held.stop(first)).toEqual(first);
});
