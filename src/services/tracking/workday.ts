import {isOpen} from '../../domain/route';
import {isDue} from '../day/due';
import type {Day} from '../day/types';

/** The route with the stop in hand, or else the latest one that was started. */
export function routeInHand({routes, stops}: Day): string | null {
  const started = routes
    .filter(route => route.status === 'in_progress')
    .reverse();
  const withStopInHand = started.find(route =>
    route.stopIds.some(
      id => stops[id]?.status === 'en_route' || stops[id]?.status === 'arrived',
    ),
  );
  return (withStopInHand ?? started[0])?.id ?? null;
}

/** Whether a route of today, or one left from an earlier day, still has stops to visit. */
export function hasWorkLeft(day: Day): boolean {
  return day.routes.some(route => isDue(route, day) && isOpen(route.status));
}
