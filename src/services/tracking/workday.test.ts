import {hasWorkLeft, routeInHand} from './workday';

function dayWith(...routes) {
  return {
    today: '2027-01-07',
    routes: routes.map(({status, date = '2027-01-07'}, index) => ({
      id: `route${index}`,
      status,
      date,
      stopIds: [`stop${index}`],
    })),
    stopsByRoute: Object.fromEntries(
      routes.map(({date = '2027-01-07', begins = `${date}T09:00`}, index) => [
        `route${index}`,
        [{windowStart: Date.parse(begins)}],
      ]),
    ),
    stops: Object.fromEntries(
      routes.map(({stop = 'pending'}, index) => [
        `stop${index}`,
        {status: stop},
      ]),
    ),
  };
}

describe('the route that a ping names', () => {
  test('is none before a trip starts, or after it ends', () => {
    expect(
      routeInHand(dayWith({status: 'assigned'}, {status: 'completed'})),
    ).toBeNull();
  });

  test('is the later of two started routes', () => {
    expect(
      routeInHand(dayWith({status: 'in_progress'}, {status: 'in_progress'})),
    ).toBe('route1');
  });

  test.each(['en_route', 'arrived'])('is the one whose stop is %s', stop => {
    expect(
      routeInHand(
        dayWith({status: 'in_progress', stop}, {status: 'in_progress'}),
      ),
    ).toBe('route0');
  });
});

test.each([
  ['a route of today that has not started', {status: 'assigned'}, true],
  [
    'an unfinished route of yesterday',
    {status: 'in_progress', date: '2027-01-06'},
    true,
  ],
  ['a route of tomorrow', {status: 'assigned', date: '2027-01-08'}, false],
  [
    'a route of the office’s tomorrow that begins this evening',
    {status: 'assigned', date: '2027-01-08', begins: '2027-01-07T23:00'},
    true,
  ],
  ['a cancelled route', {status: 'cancelled'}, false],
])('whether work is left, with %s', (_name, route, left) => {
  expect(hasWorkLeft(dayWith({status: 'completed'}, route))).toBe(left);
});
