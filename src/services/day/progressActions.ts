import type {z} from 'zod';
import {paths} from '../../domain/paths';
import {routeSchema} from '../../domain/route';
import {stopSchema} from '../../domain/stop';
import {groupBy} from '../../lib/groupBy';
import type {Rows} from '../database/rowTable';
import {isDenied} from '../firebase/errors';
import type {Finding, Outbox, QueuedAction} from '../sync/action';
import type {Core} from '../workspace/types';
import {
  applyStart,
  applyStep,
  fitOfStart,
  fitOfStep,
  type Fit,
  type RouteStart,
  type StopStep,
} from './progress';
import type {ServerDay} from './serverDay';

export interface ProgressActions {
  starts: Outbox<RouteStart>;
  steps: Outbox<StopStep>;
}

/** The rows that the actions name, each with its actions laid over it. */
type Overlay<Row, Payload> = (
  rows: Rows<Row>,
  actions: readonly QueuedAction<Payload>[],
) => Row[];

function overlay<Row, Payload>(
  idOf: (payload: Payload) => string,
  apply: (row: Row, payload: Payload) => Row,
): Overlay<Row, Payload> {
  return (rows, actions) =>
    [
      ...groupBy(
        actions.map(({payload}) => payload),
        idOf,
      ),
    ].flatMap(([id, payloads]) => {
      const row = rows.get(id);
      return row ? [payloads.reduce<Row>(apply, row)] : [];
    });
}

export const withStarts = overlay(
  (start: RouteStart) => start.routeId,
  applyStart,
);
export const withSteps = overlay((step: StopStep) => step.stopId, applyStep);

export function defineProgressActions(
  {identity, documents, queue}: Core,
  server: ServerDay,
): ProgressActions {
  async function diagnose<Row>(
    path: string,
    schema: z.ZodType<Row>,
    fitOf: (row?: Row) => Fit,
  ): Promise<Finding> {
    // A former holder may not read it.
    const document = await documents
      .read(path)
      .catch(error => (isDenied(error) ? null : Promise.reject(error)));
    const fit = fitOf(document ? schema.parse(document) : undefined);
    return fit === 'applies' ? 'unexplained' : fit;
  }

  const proofOf = ({payload: {progress}}: QueuedAction<StopStep>): string[] =>
    progress.completionId ? [progress.completionId] : [];

  return {
    starts: queue.define<RouteStart>({
      type: 'route_start',
      lane: ({payload}) => paths.route(payload.routeId),
      writes: ({payload: {routeId, ...fields}}) => [
        {
          path: paths.route(routeId),
          mode: 'update',
          fields: {...fields, status: 'in_progress'},
          stamp: ['updatedAt'],
        },
      ],
      diagnose: ({payload}) =>
        diagnose(paths.route(payload.routeId), routeSchema, route =>
          fitOfStart(route, payload),
        ),
      confirm: (tx, actions) =>
        server.record(tx, {routes: withStarts(server.routes(), actions)}),
    }),
    steps: queue.define<StopStep>({
      type: 'stop_status',
      lane: ({payload}) => paths.stop(payload.stopId),
      stopId: ({payload}) => payload.stopId,
      after: proofOf,
      lookups: action =>
        proofOf(action).map(id =>
          paths.own(identity.driverId, 'completions', id),
        ),
      writes: ({payload: {stopId, epoch, progress}}) => [
        {
          path: paths.stop(stopId),
          mode: 'update',
          fields: {...progress, epoch},
          stamp: ['updatedAt'],
        },
      ],
      diagnose: ({payload}) =>
        diagnose(paths.stop(payload.stopId), stopSchema, stop =>
          fitOfStep(stop, payload),
        ),
      confirm: (tx, actions) =>
        server.record(tx, {stops: withSteps(server.stops(), actions)}),
    }),
  };
}
