import {z} from 'zod';
import {id} from '../../src/domain/fields';
import {LIMITS} from '../../src/domain/limits';
import {paths} from '../../src/domain/paths';
import {isClosed} from '../../src/domain/stop';
import {audited, requireOwn, type Desk} from '../core/desk';
import {parseInput, Refusal} from '../core/refusal';
import {parseDocument} from '../core/server';
import {Board} from './board';
import {restarted, serverStopSchema, type ServerStop} from './serverStop';

const oneStop = z.strictObject({stopId: id});
const move = oneStop.extend({routeId: id});

type OneStop = z.infer<typeof oneStop>;
type StopResult = OneStop &
  Pick<ServerStop, 'routeId' | 'status' | 'epoch'> & {changed: boolean};

function changeStop(
  desk: Desk,
  operation: string,
  request: OneStop,
  change: (stop: ServerStop, board: Board) => ServerStop | Promise<ServerStop>,
): Promise<StopResult> {
  const {stopId} = request;
  return audited(desk, operation, request, async transaction => {
    const snapshot = requireOwn(
      desk,
      await transaction.get(desk.db.doc(paths.stop(stopId))),
      'stop',
    );
    const before = parseDocument(serverStopSchema, snapshot);
    const board = new Board(desk, transaction);
    await board.load([before.routeId]);
    const after = await change(before, board);
    board.stops.set(stopId, after);
    return {
      changed: board.write(),
      stopId,
      routeId: after.routeId,
      status: after.status,
      epoch: after.epoch,
    };
  });
}

function requireUnfinished(stop: ServerStop): void {
  if (isClosed(stop)) {
    throw new Refusal(
      'failed-precondition',
      `This stop is ${stop.status}. Reopen it first.`,
    );
  }
}

export async function cancelStop(
  desk: Desk,
  input: OneStop,
): Promise<StopResult> {
  return changeStop(desk, 'cancelStop', parseInput(oneStop, input), stop => {
    if (stop.status !== 'cancelled') {
      requireUnfinished(stop);
    }
    return {...stop, status: 'cancelled'};
  });
}

/** Makes a completed, failed or cancelled stop pending again. Its earlier proof stays. */
export async function reopenStop(
  desk: Desk,
  input: OneStop,
): Promise<StopResult> {
  return changeStop(desk, 'reopenStop', parseInput(oneStop, input), stop =>
    isClosed(stop) ? restarted(stop) : stop,
  );
}

/** Moves a stop to the end of another route of the same day, as pending. */
export async function reassignStop(
  desk: Desk,
  input: z.infer<typeof move>,
): Promise<StopResult> {
  const request = parseInput(move, input);
  const {routeId} = request;
  return changeStop(desk, 'reassignStop', request, async (stop, board) => {
    if (stop.routeId === routeId) {
      return stop;
    }
    requireUnfinished(stop);
    await board.load([routeId]);
    const route = board.routes.get(routeId);
    const others = board.stopsOf(routeId);
    if (!route) {
      throw new Refusal(
        'not-found',
        `This organization has no route "${routeId}".`,
      );
    }
    if (route.date !== stop.date) {
      // The date is part of a stop's identity, so that day's import would make a second stop of it.
      throw new Refusal(
        'failed-precondition',
        'That route is on another day. Cancel the stop, and save it on that route.',
      );
    }
    if (others.length >= LIMITS.stopsPerRoute) {
      throw new Refusal(
        'failed-precondition',
        `That route already has ${LIMITS.stopsPerRoute} stops.`,
      );
    }
    if (
      !(await desk.db.doc(paths.driver(route.driverId)).get()).get('active')
    ) {
      throw new Refusal(
        'failed-precondition',
        "That route's driver is disabled.",
      );
    }
    return {
      ...restarted(stop),
      routeId,
      sequence: (others.at(-1)?.sequence ?? 0) + 1,
      movedFromRouteId: stop.movedFromRouteId ?? stop.routeId,
    };
  });
}
