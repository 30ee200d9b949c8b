import {FieldValue, GrpcStatus} from 'firebase-admin/firestore';
import {paths} from '../../src/domain/paths';
import {deriveRouteStatus, isOpen, routeSchema} from '../../src/domain/route';
import {isClosed, stopStatus} from '../../src/domain/stop';
import {parseDocument, type Server} from '../core/server';

const UNFINISHED = stopStatus.options.filter(status => !isClosed({status}));

/**
 * Completes the route if every stop is closed. It goes by what is stored now, so it may run at any
 * time and any number of times. A phone that comes online closes many stops at once; preconditions
 * let those runs race without taking locks that would hold up the phone's next write.
 */
export async function settleRoute(
  server: Server,
  routeId: string,
): Promise<void> {
  const {db} = server;
  const unfinished = await db
    .collection(paths.stops)
    .where('routeId', '==', routeId)
    .where('status', 'in', UNFINISHED)
    .select()
    .limit(1)
    .get();
  const stored = unfinished.empty
    ? await db.doc(paths.route(routeId)).get()
    : null;
  if (!stored?.get('open')) {
    return;
  }

  const route = parseDocument(routeSchema, stored);
  const stops = await db.getAll(
    ...route.stopIds.map(id => db.doc(paths.stop(id))),
    {fieldMask: ['status']},
  );
  const status = deriveRouteStatus(
    route,
    stops.map(stop => ({status: stop.get('status')})),
  );
  if (isOpen(status)) {
    return;
  }

  const closed = {open: false, updatedAt: FieldValue.serverTimestamp()};
  const batch = db
    .batch()
    .update(
      stored.ref,
      {...closed, status},
      {lastUpdateTime: stored.updateTime},
    );
  for (const stop of stops) {
    batch.update(stop.ref, closed, {lastUpdateTime: stop.updateTime});
  }
  await batch
    .commit()
    .catch((error: {code?: number}) =>
      error.code === GrpcStatus.FAILED_PRECONDITION
        ? settleRoute(server, routeId)
        : Promise.reject(error),
    );
}
