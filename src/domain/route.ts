import {z} from 'zod';
import {epoch, id, ownership, text} from './fields';
import {LIMITS} from './limits';
import {isClosed, type Stop} from './stop';
import {calendarDate, instant} from './time';

export const routeStatus = z.enum([
  'assigned',
  'in_progress',
  'completed',
  'cancelled',
]);
export type RouteStatus = z.infer<typeof routeStatus>;

export const routeSchema = z.object({
  id,
  ...ownership,
  name: text(1, LIMITS.name),
  date: calendarDate,
  status: routeStatus,
  /** Assigned or in progress. An open route stays on the phone after its date. */
  open: z.boolean(),
  epoch,
  stopIds: z.array(id),
  startedAt: instant.nullable(),
  /** The server's time. */
  updatedAt: instant,
});
export type Route = z.infer<typeof routeSchema>;

/** The status that a route's stops give it. The server stores it; the phone derives it at once. */
export function deriveRouteStatus(
  route: Pick<Route, 'startedAt'>,
  stops: readonly Pick<Stop, 'status'>[],
): RouteStatus {
  if (stops.every(stop => stop.status === 'cancelled')) {
    return 'cancelled';
  }
  if (stops.every(isClosed)) {
    return 'completed';
  }
  return route.startedAt === null ? 'assigned' : 'in_progress';
}

export function isOpen(status: RouteStatus): boolean {
  return status === 'assigned' || status === 'in_progress';
}
