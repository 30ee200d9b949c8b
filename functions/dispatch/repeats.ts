import type {Fault} from '../core/refusal';
import {routeIdOf, stopIdOf, type RoutePlan} from './routePlan';

/** Identity does not depend on which organization it is, so this needs no server. */
const ANY_ORGANIZATION = '';

/** Finds the routes, stops, sequence numbers and units that are given twice. Paths begin with the route's index. */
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
      stop.items.forEach(({name, serial}, item) => {
        if (serial !== null) {
          once(
            JSON.stringify([path, name, serial]),
            [...path, 'items', item, 'serial'],
            'This stop already has this item with this serial',
          );
        }
      });
    });
  });
  return faults;
}
