import {paths} from '../../src/domain/paths';
import {routeSchema} from '../../src/domain/route';
import type {Desk} from '../core/desk';
import {parseDocument} from '../core/server';
import {reportOn} from './applyPlan';
import {readStops} from './board';
import type {RouteReport} from './draftRoute';

/** Reports the day's routes that an import does not name. `imported` holds its route and stop ids. */
export async function absentRoutes(
  desk: Desk,
  date: string,
  imported: ReadonlySet<string>,
): Promise<RouteReport[]> {
  const {docs} = await desk.db
    .collection(paths.routes)
    .where('orgId', '==', desk.orgId)
    .where('date', '==', date)
    .get();
  const absent = docs
    .filter(({id}) => !imported.has(id))
    .map(stored => parseDocument(routeSchema, stored));
  const reports = await Promise.all(
    absent.map(async ({id: routeId, name, driverId, stopIds}) => {
      const leftOut = await readStops(
        desk,
        desk.db,
        stopIds.filter(id => !imported.has(id)),
      );
      const stops = leftOut
        .filter(({status}) => status !== 'cancelled')
        .map(stop => reportOn(stop, 'left_out'));
      return {
        routeId,
        name,
        date,
        driverId,
        created: false,
        changed: false,
        stops,
      };
    }),
  );
  return reports.filter(({stops}) => stops.length > 0);
}
