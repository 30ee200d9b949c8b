import type {Route} from '../../domain/route';
import type {Day} from './types';

/** A route is dated in the office's zone, so west of there one dated tomorrow can begin today. */
export function isDue(route: Route, {today, stopsByRoute}: Day): boolean {
  const begins = stopsByRoute[route.id]?.[0]?.windowStart ?? Infinity;
  return route.date <= today || begins <= Date.parse(`${today}T23:59:59`);
}
