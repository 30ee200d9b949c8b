import {act, screen} from '@testing-library/react-native';
import {renderSignedIn} from '../../../tests/support/renderSignedIn';
import {LIMITS} from '../../domain/limits';
import {RouteScreen} from './RouteScreen';

// The list adds rows on a timer.
jest.useFakeTimers();

/** Only a row shows an address, so each read of one is a render of that row. */
function showLongestRoute() {
  const rendered: number[] = [];
  const stop = (sequence: number, status = 'pending') => ({
    id: `stop${sequence}`,
    sequence,
    status,
    recipientName: `Recipient ${sequence}`,
    windowStart: 0,
    windowEnd: 1,
    get address() {
      rendered.push(sequence);
      return `${sequence} Alder Lane`;
    },
  });
  const all = Array.from({length: LIMITS.stopsPerRoute}, (_, at) =>
    stop(at + 1),
  );
  const stops = Object.fromEntries(all.map(each => [each.id, each]));
  const route = {
    id: 'north',
    date: '2027-01-07',
    status: 'assigned',
    stopIds: Object.keys(stops),
  };
  const update = renderSignedIn(
    <RouteScreen route={{params: {routeId: route.id}}} />,
    {
      day: {routes: [route], stops, stopsByRoute: {north: all}},
      changes: [],
      messages: {threads: []},
      proof: {progress: {}},
      sync: {online: true, pending: 0},
    },
    {day: {}},
  );

  function rowsRenderedBy(change: object) {
    rendered.length = 0;
    act(() => update(change));
    return rendered;
  }
  return {route, stops, stop, rowsRenderedBy};
}

test('with no map the list stands alone, and starts with a few of its rows', () => {
  showLongestRoute();
  expect(screen.getAllByText(/Alder Lane/)).toHaveLength(10);
  expect(screen.queryByText('Show full list')).toBeNull();
});

test('an arrival, which also starts the route, renders one row again', () => {
  const {route, stops, stop, rowsRenderedBy} = showLongestRoute();
  const after = {...stops, stop3: stop(3, 'arrived')};
  const day = {
    routes: [{...route, status: 'in_progress', stopIds: [...route.stopIds]}],
    stops: after,
    stopsByRoute: {north: Object.values(after)},
  };
  expect(rowsRenderedBy({day})).toEqual([3]);
  expect(screen.getByText('Arrived')).toBeOnTheScreen();
  expect(screen.getByText('Go to stop 3')).toBeOnTheScreen();
});

test('an upload renders its own row again, and the queue’s count renders none', () => {
  const {rowsRenderedBy} = showLongestRoute();
  const progress = {stop2: {state: 'waiting', files: 3, filesSent: 1}};
  expect(rowsRenderedBy({proof: {progress}})).toEqual([2]);
  expect(screen.getByText('Sending 2 of 3')).toBeOnTheScreen();
  expect(rowsRenderedBy({sync: {online: true, pending: 4}})).toEqual([]);
});
