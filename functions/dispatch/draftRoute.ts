import type {Transaction} from 'firebase-admin/firestore';
import {LIMITS} from '../../src/domain/limits';
import type {Route} from '../../src/domain/route';
import {isClosed, type Stop} from '../../src/domain/stop';
import {findDriver} from '../accounts/drivers';
import type {Desk} from '../core/desk';
import {InvalidInput} from '../core/refusal';
import {applyPlan, type StopReport} from './applyPlan';
import {Board, readStops} from './board';
import {routeIdOf, stopIdOf, type RoutePlan} from './routePlan';
import {keepThread, threadRef} from './threads';

export interface RouteReport extends Pick<Route, 'name' | 'date' | 'driverId'> {
  routeId: string;
  created: boolean;
  changed: boolean;
  stops: StopReport[];
}

export interface RouteDraft {
  report: RouteReport;
  /** Whether saving it also involves other routes. */
  entangled: boolean;
  write(): Promise<void>;
}

function plannedRoute(
  desk: Desk,
  plan: RoutePlan,
  driverId: string,
  before: Route | undefined,
): Route {
  const {name, date} = plan;
  if (!before) {
    const fresh = {
      status: 'assigned',
      open: true,
      epoch: 0,
      startedAt: null,
      updatedAt: desk.now(),
    } as const;
    return {
      id: routeIdOf(desk.orgId, plan),
      orgId: desk.orgId,
      driverId,
      name,
      date,
      stopIds: [],
      ...fresh,
    };
  }
  const handover =
    before.driverId === driverId
      ? {}
      : {driverId, epoch: before.epoch + 1, startedAt: null};
  return {...before, name, ...handover};
}

function hasBegun(route: Route, stops: Stop[]): boolean {
  return (
    route.startedAt !== null ||
    stops.some(({status}) => status !== 'pending' && status !== 'cancelled')
  );
}

function refuse(field: keyof RoutePlan, message: string): never {
  throw new InvalidInput([{path: [field], message}]);
}

/**
 * Works out what saving the plan would do, and writes nothing until asked.
 * A stop in `imported`, the ids of a whole import, is not left out just because this plan lacks it.
 */
export async function draftRoute(
  desk: Desk,
  transaction: Transaction,
  plan: RoutePlan,
  imported: ReadonlySet<string>,
): Promise<RouteDraft> {
  const {orgId} = desk;
  const {name, date} = plan;
  const routeId = routeIdOf(orgId, plan);
  const board = new Board(desk, transaction);
  const [driver] = await Promise.all([
    findDriver(desk, plan.driverEmail),
    board.load([routeId]),
  ]);
  if (!driver) {
    refuse(
      'driverEmail',
      `This organization has no driver ${plan.driverEmail}`,
    );
  }
  const newcomers = plan.stops
    .map(stop => stopIdOf(orgId, date, stop))
    .filter(id => !board.stops.has(id));
  await board.load(
    (await readStops(desk, transaction, newcomers)).map(stop => stop.routeId),
  );

  const before = board.routes.get(routeId);
  const planned = plannedRoute(desk, plan, driver.id, before);
  const begun =
    before !== undefined && hasBegun(before, board.stopsOf(routeId));
  const stops = applyPlan(board, planned, plan.stops).filter(
    stop => stop.outcome !== 'left_out' || !imported.has(stop.stopId),
  );
  if (stops.length > LIMITS.stopsPerRoute) {
    refuse(
      'stops',
      `With the stops it already has, this route would have more than ${LIMITS.stopsPerRoute}`,
    );
  }
  if (
    !driver.active &&
    stops.some(({outcome}) => outcome === 'added' || outcome === 'reassigned')
  ) {
    refuse('driverEmail', `The driver ${plan.driverEmail} is disabled`);
  }

  // A route with nothing left to do stays with the driver who drove it, and one with no stops is not made.
  const route = board.stopsOf(routeId).every(isClosed) ? before : planned;
  if (begun && route?.driverId !== before.driverId) {
    refuse(
      'driverEmail',
      'Another driver has started this route. Put its remaining stops on a route with a new name',
    );
  }
  if (route) {
    board.routes.set(routeId, route);
  }
  const {driverId} = route ?? planned;
  const changed = board.changes().length > 0;
  return {
    report: {
      routeId,
      name,
      date,
      driverId,
      created: !before && route !== undefined,
      changed,
      stops: stops.filter(
        ({stopId, outcome}) =>
          outcome !== 'left_out' ||
          board.stops.get(stopId)?.status !== 'cancelled',
      ),
    },
    entangled: [...board.routes.keys()].some(id => id !== routeId),
    async write(): Promise<void> {
      if (route) {
        const thread = await transaction.get(
          threadRef(desk, driverId, routeId),
        );
        keepThread(transaction, thread, {
          orgId,
          driverId,
          routeId,
          title: route.name,
          date,
        });
      }
      board.write();
    },
  };
}
