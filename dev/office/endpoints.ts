import {z} from 'zod';
import * as operations from '../../functions/operations';
import {id} from '../../src/domain/fields';
import {LIMITS} from '../../src/domain/limits';
import {mediaKind} from '../../src/domain/media';
import {stopItemSchema, stopPlanSchema} from '../../src/domain/stop';
import {calendarDate} from '../../src/domain/time';
import {drawStops, startOfWork} from '../seed/stops';
import type {Endpoints} from '../stack/http';
import {holdingsOf} from './holdings';
import {overview} from './overview';

const moreStops = z.object({
  name: z.string(),
  date: calendarDate,
  driverEmail: z.string(),
  count: z.coerce.number().int().min(1).max(LIMITS.stopsPerRoute),
});
const asPlanned = stopPlanSchema.extend({
  items: z.array(stopItemSchema.omit({id: true})),
});
const oneFile = z.object({driverId: id, id, kind: mediaKind});

/** Saves the route of this name and date, new or not, with sample stops added at its end. */
async function addStops(
  desk: operations.Desk,
  input: unknown,
): Promise<unknown> {
  const {count, ...route} = moreStops.parse(input);
  const kept = await holdingsOf(desk).stops({
    id: operations.routeIdOf(desk.orgId, route),
  });
  const {sequence = 0, windowEnd = startOfWork(route.date)} = kept.at(-1) ?? {};
  const added = drawStops(count, windowEnd).map((stop, index) => ({
    ...stop,
    sequence: sequence + index + 1,
  }));
  return operations.saveRoute(desk, {
    ...route,
    stops: [...z.array(asPlanned).parse(kept), ...added],
  });
}

/** Each checks its own input. */
const OPERATIONS = {
  addStops,
  cancelStop: operations.cancelStop,
  reopenStop: operations.reopenStop,
  reassignStop: operations.reassignStop,
  sendMessage: operations.sendMessage,
  markThreadRead: operations.markThreadRead,
  disableDriver: operations.disableDriver,
  enableDriver: operations.enableDriver,
};
export type Operation = keyof typeof OPERATIONS;

export function officeEndpoints(desk: operations.Desk): Endpoints {
  return {
    ...Object.fromEntries(
      Object.entries(OPERATIONS).map(([name, run]) => [
        `POST /${name}`,
        (input: unknown) => run(desk, input as never),
      ]),
    ),
    'GET /overview': input =>
      overview(desk, z.object({email: z.string()}).parse(input).email),
    async 'GET /media'(input) {
      const file = oneFile.parse(input);
      const bytes = await holdingsOf(desk).bytes({id: file.driverId}, file);
      return new Blob([new Uint8Array(bytes)], {
        type: file.kind === 'signature' ? 'image/png' : 'image/jpeg',
      });
    },
  };
}
