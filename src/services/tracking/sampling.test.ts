import {DAY, HOUR, SECOND} from '../../domain/time';
import {isSampleDue, unexpired} from './sampling';

const NOON = Date.UTC(2027, 0, 7, 12);
const METERS_PER_DEGREE = 111_195;

function fix({seconds = 0, north = 0, ...place}) {
  return {
    lat: 40 + north / METERS_PER_DEGREE,
    lng: -89,
    accuracyM: 8,
    speedMps: null,
    recordedAt: NOON + seconds * SECOND,
    ...place,
  };
}

/** The seconds at which a fix is kept, out of one a second for two minutes. */
function sampledSeconds(speedMps) {
  const kept = [];
  for (let seconds = 0; seconds <= 120; seconds++) {
    const next = fix({seconds, north: seconds * speedMps});
    if (isSampleDue(kept.at(-1) ?? null, next)) {
      kept.push(next);
    }
  }
  return kept.map(sample => (sample.recordedAt - NOON) / SECOND);
}

describe('sampling', () => {
  test('a parked van is sampled at once, then every 30 s', () => {
    expect(sampledSeconds(0)).toEqual([0, 30, 60, 90, 120]);
  });

  test('at a walk, 30 s comes before 50 m', () => {
    expect(sampledSeconds(1.4)).toEqual([0, 30, 60, 90, 120]);
  });

  test('any faster, 50 m comes first and starts the 30 s again', () => {
    expect(sampledSeconds(2.6)).toEqual([0, 20, 40, 60, 80, 100, 120]);
  });

  test.each([
    [{seconds: 29.999, north: 49.9}, false],
    [{seconds: 30}, true],
    [{north: 50.1}, true],
    [{north: -50.1}, true],
  ])('after %j, a sample is due: %s', (step, due) => {
    expect(isSampleDue(fix({}), fix(step))).toBe(due);
  });

  test('a degree of longitude is shorter in the north', () => {
    const stepEastAt = lat =>
      isSampleDue(fix({lat, lng: 0}), fix({lat, lng: 0.0006}));
    expect([stepEastAt(20), stepEastAt(61)]).toEqual([true, false]);
  });

  test('a step across the date line is a short one', () => {
    expect(isSampleDue(fix({lng: 179.9999}), fix({lng: -179.9999}))).toBe(
      false,
    );
  });

  test('setting the clock back an hour does not pause sampling for an hour', () => {
    expect(isSampleDue(fix({}), fix({seconds: -HOUR / SECOND}))).toBe(true);
  });
});

test('a ping lasts 24 hours and no longer', () => {
  const pings = [fix({seconds: -1}), fix({}), fix({seconds: 1})];
  expect(unexpired(pings, NOON + DAY)).toEqual(pings.slice(1));
});
