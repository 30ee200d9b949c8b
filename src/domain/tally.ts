import {isClosed, type Stop, type StopStatus} from './stop';

interface Tally {
  total: number;
  completed: number;
  failed: number;
  cancelled: number;
  toGo: number;
  /** How much of the work is done, from 0 to 1. A cancelled stop is not work. */
  share: number;
}

export function tally(stops: readonly Pick<Stop, 'status'>[]): Tally {
  const done = stops.filter(isClosed);
  const count = (status: StopStatus): number =>
    done.filter(stop => stop.status === status).length;
  const closed = done.length;
  const cancelled = count('cancelled');
  return {
    total: stops.length,
    completed: count('completed'),
    failed: count('failed'),
    cancelled,
    toGo: stops.length - closed,
    share: (closed - cancelled) / Math.max(stops.length - cancelled, 1),
  };
}

/** The stop that the driver is at, or else heading for, or else should head for next. */
export function stopInHand<T extends Pick<Stop, 'status'>>(
  stops: readonly T[],
): T | undefined {
  const first = (status: StopStatus): T | undefined =>
    stops.find(stop => stop.status === status);
  return first('arrived') ?? first('en_route') ?? first('pending');
}
