import fc from 'fast-check';
import {paths} from '../../../src/domain/paths';
import {isClosed, type Stop} from '../../../src/domain/stop';
import type {Board} from '../model/board';
import type {Fault} from '../report';
import type {World} from '../world/world';
import {choice, command, pick} from './command';

async function publish(board: Board, {traffic}: World) {
  await board.read();
  traffic.changes.emit(paths.routes);
  traffic.changes.emit(paths.stops);
}

function changeStop(
  fault: Fault,
  fits: (stop: Stop) => boolean,
  change: (
    world: World,
    stop: Stop,
    route: number,
  ) => Promise<{changed: boolean}>,
) {
  return command(
    fault,
    {stop: choice, route: choice},
    async (args, {board, report}, world) => {
      const stops = world.routes
        .flatMap(route => route.stops)
        .map(({id}) => board.stop(id));
      const stop = pick(stops.filter(fits), args.stop);
      if (stop && (await change(world, stop, args.route)).changed) {
        report.faults.push(fault);
        await publish(board, world);
      }
    },
  );
}

const isUnfinished = (stop: Stop) => !isClosed(stop);

export const cancel = changeStop('cancel', isUnfinished, ({office}, stop) =>
  office.cancelStop(stop),
);

export const reopen = changeStop('reopen', isClosed, ({office}, stop) =>
  office.reopenStop(stop),
);

export const reassign = changeStop(
  'reassign',
  isUnfinished,
  ({office, routes}, stop, route) => {
    const others = routes.filter(({id}) => id !== stop.routeId);
    return office.reassignStop(stop, pick(others, route));
  },
);

/** Saves a route again with its first stop last. */
export const reorder = command(
  'reorder',
  {route: choice},
  async (args, {board, report}, world) => {
    const {office, routes} = world;
    const {id, input} = pick(routes, args.route);
    const plans = routes.flatMap(route => route.input.stops);
    const [first, ...rest] = routes
      .flatMap(route => route.stops)
      .map(stop => board.stop(stop.id))
      .filter(({routeId}) => routeId === id)
      .sort((a, b) => a.sequence - b.sequence);
    if (rest.length > 0) {
      const stops = [...rest, first].map(stop =>
        plans.find(({orderRef}) => orderRef === stop.orderRef),
      );
      await office.saveRoute({...input, stops});
      await publish(board, world);
      if (board.stop(first.id).sequence > board.stop(rest[0].id).sequence) {
        report.faults.push('reorder');
      }
    }
  },
);

export const writeToDriver = command(
  'dispatch writes',
  {driver: fc.constantFrom(0, 0, 1)},
  async ({driver}, _model, {office, drivers, traffic}) => {
    await office.sendMessage(drivers[driver], 'Call the office when you can.');
    traffic.changes.emit('messages');
    traffic.changes.emit('threads');
  },
);
