import type {Route} from '../../src/domain/route';
import {isClosed, NO_PROGRESS, type StopPlan} from '../../src/domain/stop';
import {isSame} from '../core/digest';
import type {Board} from './board';
import {stopIdOf} from './routePlan';
import {restarted, type ServerStop} from './serverStop';

export type StopOutcome =
  | 'added'
  | 'updated'
  | 'unchanged'
  /** Taken from another route or another driver. */
  | 'reassigned'
  /** The plan was not applied: another driver is working the stop, it is closed, or dispatch moved it. */
  | 'kept_started'
  | 'kept_finished'
  | 'kept_cancelled'
  | 'kept_moved'
  /** On the route and not cancelled, but not in the plan. It stays. */
  | 'left_out';

export interface StopReport extends Pick<StopPlan, 'orderRef' | 'taskType'> {
  stopId: string;
  outcome: StopOutcome;
}

export function reportOn(
  {id, orderRef, taskType}: ServerStop,
  outcome: StopOutcome,
): StopReport {
  return {stopId: id, orderRef, taskType, outcome};
}

function newStop(id: string, route: Route, plan: StopPlan): ServerStop {
  const {orgId, driverId, date, updatedAt} = route;
  const history = {
    epoch: 0,
    holders: [],
    movedFromRouteId: null,
    earlierCompletionIds: [],
  };
  return {
    id,
    orgId,
    driverId,
    date,
    updatedAt,
    routeId: route.id,
    open: true,
    ...history,
    ...plan,
    ...NO_PROGRESS,
  };
}

function replan(
  stop: ServerStop,
  route: Route,
  plan: StopPlan,
): [ServerStop, StopOutcome] {
  const here = stop.routeId === route.id;
  const planned = {...stop, ...plan};
  if (isClosed(stop)) {
    const kept = here ? {...stop, sequence: plan.sequence} : stop;
    if (stop.status === 'cancelled') {
      return [kept, 'kept_cancelled'];
    }
    if (!here || stop.driverId !== route.driverId || !isSame(kept, planned)) {
      return [kept, 'kept_finished'];
    }
  }
  if (!here && stop.movedFromRouteId === route.id) {
    return [stop, 'kept_moved'];
  }
  const placed = {...planned, routeId: route.id, movedFromRouteId: null};
  if (stop.driverId !== route.driverId) {
    return stop.status === 'pending'
      ? [restarted(placed), 'reassigned']
      : [stop, 'kept_started'];
  }
  if (!here) {
    return [placed, 'reassigned'];
  }
  return [placed, isSame(stop, planned) ? 'unchanged' : 'updated'];
}

/** Puts the planned stops on the route. Reports them in the plan's order, then those left out. */
export function applyPlan(
  board: Board,
  route: Route,
  plans: StopPlan[],
): StopReport[] {
  const reports = new Map<string, StopReport>();
  const place = (stop: ServerStop, outcome: StopOutcome): void => {
    board.stops.set(stop.id, stop);
    reports.set(stop.id, reportOn(stop, outcome));
  };

  for (const plan of plans) {
    const id = stopIdOf(route.orgId, route.date, plan);
    const existing = board.stops.get(id);
    if (existing) {
      place(...replan(existing, route, plan));
    } else {
      place(newStop(id, route, plan), 'added');
    }
  }

  // A stop that is left out goes to the end if the plan has given its number to another.
  const onRoute = board.stopsOf(route.id);
  const taken = new Set(
    onRoute.filter(stop => reports.has(stop.id)).map(stop => stop.sequence),
  );
  let last = onRoute.at(-1)?.sequence ?? 0;
  for (const stop of onRoute.filter(({id}) => !reports.has(id))) {
    const sequence = taken.has(stop.sequence) ? ++last : stop.sequence;
    const handedOver = stop.driverId !== route.driverId && !isClosed(stop);
    place({...(handedOver ? restarted(stop) : stop), sequence}, 'left_out');
  }
  return [...reports.values()];
}
