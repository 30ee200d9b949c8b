import {DAY, SECOND} from '../../domain/time';
import type {Fix} from '../ports/location';

const SAMPLE_INTERVAL = 30 * SECOND;
const SAMPLE_DISTANCE_M = 50;
const EARTH_RADIUS_M = 6_371_008.8;

/** How long an unsent ping is kept. */
export const PING_LIFETIME = DAY;

/** The time between two readings of a clock that may have been set back between them. */
export function timeApart(one: number, other: number): number {
  return Math.abs(one - other);
}

function metersApart(one: Fix, other: Fix): number {
  const radians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine = (degrees: number): number =>
    Math.sin(radians(degrees) / 2) ** 2;
  const arc =
    haversine(other.lat - one.lat) +
    Math.cos(radians(one.lat)) *
      Math.cos(radians(other.lat)) *
      haversine(other.lng - one.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, arc)));
}

/** Every 30 s or 50 m, whichever comes first. */
export function isSampleDue(last: Fix | null, fix: Fix): boolean {
  return (
    last === null ||
    timeApart(last.recordedAt, fix.recordedAt) >= SAMPLE_INTERVAL ||
    metersApart(last, fix) >= SAMPLE_DISTANCE_M
  );
}

export function unexpired<T extends Fix>(
  pings: readonly T[],
  now: number,
): T[] {
  return pings.filter(ping => timeApart(ping.recordedAt, now) <= PING_LIFETIME);
}
