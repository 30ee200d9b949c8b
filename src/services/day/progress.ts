import {deriveRouteStatus, isOpen, type Route} from '../../domain/route';
import {
  isAhead,
  stopProgressSchema,
  type Stop,
  type StopProgress,
} from '../../domain/stop';

/** One move forward, made at the epoch that the driver saw. */
export interface StopStep {
  stopId: string;
  epoch: number;
  /** Only what this step sets, so that it cannot undo what another phone has recorded. */
  progress: Pick<StopProgress, 'status'> & Partial<StopProgress>;
}

export interface RouteStart {
  routeId: string;
  epoch: number;
  startedAt: number;
}

/** Whether progress still fits the row as the server has it. A row that is gone has been taken away. */
export type Fit = 'applies' | 'conflict' | 'superseded';

function fit(
  row: Stop | Route | undefined,
  epoch: number,
  movesForward: boolean,
): Fit {
  if (row?.epoch !== epoch || row.status === 'cancelled') {
    return 'conflict';
  }
  return movesForward ? 'applies' : 'superseded';
}

export function fitOfStep(
  stop: Stop | undefined,
  {epoch, progress}: StopStep,
): Fit {
  return fit(
    stop,
    epoch,
    stop !== undefined && isAhead(progress.status, stop.status),
  );
}

export function fitOfStart(route: Route | undefined, {epoch}: RouteStart): Fit {
  return fit(route, epoch, route?.status === 'assigned');
}

export function applyStep(stop: Stop, step: StopStep): Stop {
  return fitOfStep(stop, step) === 'applies'
    ? {...stop, ...step.progress}
    : stop;
}

export function applyStart(route: Route, start: RouteStart): Route {
  return fitOfStart(route, start) === 'applies'
    ? {...route, status: 'in_progress', startedAt: start.startedAt}
    : route;
}

function newerOf<Row extends Stop | Route>(known: Row, received: Row): Row {
  return (known.epoch - received.epoch ||
    known.updatedAt - received.updatedAt) > 0
    ? known
    : received;
}

/** Answers, snapshots and confirmations overtake one another. In any order, they join to the same row. */
export function joinStops(known: Stop, received: Stop): Stop {
  const newer = newerOf(known, received);
  const older = newer === known ? received : known;
  return older.epoch === newer.epoch && isAhead(older.status, newer.status)
    ? {...newer, ...stopProgressSchema.parse(older)}
    : newer;
}

export function joinRoutes(known: Route, received: Route): Route {
  const {id, epoch, startedAt} = known;
  const newer = newerOf(known, received);
  return startedAt === null
    ? newer
    : applyStart(newer, {routeId: id, epoch, startedAt});
}

/** A route as its stops on the phone make it. Until all of them have arrived, its own status stands. */
export function withStops(route: Route, stops: Stop[]): Route {
  const isWhole = stops.length >= route.stopIds.length;
  const status = isWhole ? deriveRouteStatus(route, stops) : route.status;
  const stopIds = [...stops]
    .sort((a, b) => a.sequence - b.sequence)
    .map(stop => stop.id);
  return {...route, status, open: isOpen(status), stopIds};
}
