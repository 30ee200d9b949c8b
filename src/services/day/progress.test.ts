import fc from 'fast-check';
import {NO_PROGRESS} from '../../domain/stop';
import {fitOfStep, joinStops, withStops} from './progress';

const stop = changes => ({
  id: 'stop',
  ...NO_PROGRESS,
  address: 'Old',
  epoch: 0,
  updatedAt: 1,
  ...changes,
});

test.each([
  [stop({}), 'applies'],
  [stop({status: 'en_route'}), 'applies'],
  [stop({status: 'arrived'}), 'superseded'],
  [stop({status: 'failed'}), 'superseded'],
  [stop({status: 'cancelled'}), 'conflict'],
  [stop({epoch: 1}), 'conflict'],
  [undefined, 'conflict'],
])('arriving, case %#, is judged by the stop on the server', (held, fit) => {
  expect(fitOfStep(held, {epoch: 0, progress: {status: 'arrived'}})).toBe(fit);
});

test('versions of a stop join to the same row in any order', () => {
  const arrived = {status: 'arrived', arrivedAt: 7};
  const versions = [
    stop({}),
    stop(arrived),
    stop({status: 'en_route', updatedAt: 2}),
    stop({status: 'en_route', address: 'New', updatedAt: 3}),
  ];
  const reopened = stop({epoch: 1, updatedAt: 0});

  fc.assert(
    fc.property(
      fc.shuffledSubarray([...versions, reopened], {minLength: 5}),
      order => {
        expect(order.reduce(joinStops)).toEqual(reopened);
        expect(
          order.filter(version => version !== reopened).reduce(joinStops),
        ).toEqual(stop({...arrived, address: 'New', updatedAt: 3}));
      },
    ),
  );
});

test('a route follows its stops once all of them are on the phone', () => {
  const route = {status: 'assigned', startedAt: null, stopIds: ['a', 'b']};
  const stops = [
    stop({id: 'a', sequence: 2, status: 'failed'}),
    stop({id: 'b', sequence: 1, status: 'cancelled'}),
  ];

  expect(withStops(route, [])).toMatchObject({status: 'assigned'});
  expect(withStops(route, stops)).toMatchObject({
    status: 'completed',
    open: false,
    stopIds: ['b', 'a'],
  });
});
