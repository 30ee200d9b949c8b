import type {Fault} from '../core/refusal';
import {routeIdOf, stopIdOf, type RoutePlan} from './routePlan';

/** Identity does not depend on which organization it is, so this needs no server. */
const ANY_ORGANIZATION = '';

/** Finds the routes, stops and sequence numbers that are given twice. Paths begin with the route's index. */
export function findRepeats(plans: RoutePlan[]): Fault[] {
  const faults: Fault[] = [];
  const seen = new Set<string>();
  const once = (key: string, path: Fault['path'], message: string): void => {
    if (seen.has(key)) {
      faults.push({path, message});
    }
    seen.add(key);
  };

  plans.forEach((plan, route) => {
    once(
      routeIdOf(ANY_ORGANIZATION, plan),
      [route, 'name'],
      'Another route has this name and date',
    );
    plan.stops.forEach((stop, index) => {
      const path = [route, 'stops', index];
      once(
        stopIdOf(ANY_ORGANIZATION, plan.date, stop),
        [...path, 'orderRef'],
        'Another stop has this date, order and task',
      );
      once(
        `${route}/${stop.sequence}`,
        [...path, 'sequence'],
        'Another stop on this route has this number',
      );
    });
  });
  return faults;
}
