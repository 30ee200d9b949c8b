import type {StopInput} from '../../functions/operations';
import {HOUR, MINUTE} from '../../src/domain/time';
import {VISITS, type Visit} from './visits';

const FIRST_ORDER = 48_210;
const SLOT = 30 * MINUTE;

let drawn = 0;

/** The next sample visits as new orders, with an hour's window each, from the half hour at or before `from`. */
export function drawStops(count: number, from: number): StopInput[] {
  return Array.from({length: count}, (_, index) => {
    const order = drawn++;
    const windowStart = from - (from % SLOT) + index * HOUR;
    return {
      ...(VISITS[order % VISITS.length] as Visit),
      orderRef: `SO-${FIRST_ORDER + order}`,
      windowStart,
      windowEnd: windowStart + HOUR,
    };
  });
}

/** Nine in the morning on this computer, or now if that has passed. */
export function startOfWork(date: string): number {
  return Math.max(Date.now(), new Date(`${date}T09:00`).getTime());
}
