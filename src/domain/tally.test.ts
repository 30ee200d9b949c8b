import type {StopStatus} from './stop';
import {stopInHand, tally} from './tally';

const stops = (...statuses: StopStatus[]) =>
  statuses.map((status, index) => ({status, sequence: index + 1}));

test('failed and cancelled stops are behind the driver, but not completed', () => {
  expect(tally(stops('completed', 'failed', 'cancelled', 'arrived'))).toEqual({
    total: 4,
    completed: 1,
    failed: 1,
    cancelled: 1,
    toGo: 1,
    share: 2 / 3,
  });
  expect(tally([]).share).toBe(0);
});

test.each([
  [stops('completed', 'pending', 'pending'), 2],
  [stops('pending', 'en_route'), 2],
  [stops('pending', 'en_route', 'arrived'), 3],
  [stops('completed', 'failed', 'cancelled'), undefined],
])(
  'the stop in hand is the furthest along of the open ones (%#)',
  (route, sequence) => {
    expect(stopInHand(route)?.sequence).toBe(sequence);
  },
);
