import {settleRoute} from '../../../functions/dispatch/settleRoute';
import {parseDocument} from '../../../functions/operations';
import {paths} from '../../../src/domain/paths';
import type {Route} from '../../../src/domain/route';
import {
  isAhead,
  isClosed,
  stopSchema,
  type Stop,
} from '../../../src/domain/stop';
import type {Write} from '../../../src/services/ports/backend';
import type {Office} from '../../support/office';
import type {Report} from '../report';

/** Every state that each route and stop has had on the server, oldest first, by path. */
export async function createBoard({desk, held}: Office, report: Report) {
  const history = new Map<string, (Route | Stop)[]>();
  const statesOf = (path: string) => history.get(path) ?? [];
  const now = (path: string) => statesOf(path).at(-1);

  function enter(path: string, row: Route | Stop, by: 'phone' | 'server') {
    const was = now(path) ?? row;
    const restarted = by === 'server' && row.epoch > was.epoch;
    const fellBack =
      'routeId' in row && isAhead((was as Stop).status, row.status);
    if (!restarted && (row.epoch !== was.epoch || fellBack)) {
      const [from, to] = [was, row].map(({status, epoch}) => ({status, epoch}));
      report.violate('moved backwards', {path, by, from, to});
    }
    history.set(path, [...statesOf(path), row]);
  }

  async function read() {
    const [routes, {docs}] = await Promise.all([
      held.routes(),
      desk.db.collection(paths.stops).get(),
    ]);
    const stops = docs.map(found => parseDocument(stopSchema, found));
    routes.forEach(route => enter(paths.route(route.id), route, 'server'));
    stops.forEach(stop => enter(paths.stop(stop.id), stop, 'server'));
    return {routes, stops};
  }

  await read();
  return {
    read,
    statesOf,
    stop: (id: string) => now(paths.stop(id)) as Stop,
    /** Whether dispatch has ended the visit, or the trip, that had this epoch. */
    wasOvertaken: (path: string, epoch: number) =>
      statesOf(path).some(
        row =>
          row.epoch > epoch ||
          (row.epoch === epoch && row.status === 'cancelled'),
      ),
    async accepted(writes: Write[]) {
      for (const {path, fields} of writes.filter(write => now(write.path))) {
        const row = {...now(path), ...fields} as Route | Stop;
        enter(path, row, 'phone');
        // Triggers fire only in the stack's own project.
        if ('routeId' in row && isClosed(row)) {
          await settleRoute(desk, row.routeId);
          const route = await held.route({id: row.routeId});
          enter(paths.route(route.id), route, 'server');
        }
      }
    },
  };
}

export type Board = Awaited<ReturnType<typeof createBoard>>;
