import {isClosed} from '../../src/domain/stop';
import type {Server} from '../core/server';
import {reviewEndedVisit} from '../proof/review';
import type {ServerStop} from './serverStop';
import {settleRoute} from './settleRoute';

/** Reads nothing unless the change ends a visit, by closing the stop or by taking it from its driver. */
export async function followStop(
  server: Server,
  before: ServerStop,
  after: ServerStop,
): Promise<void> {
  if (!isClosed(before) && (isClosed(after) || after.epoch !== before.epoch)) {
    await Promise.all([
      settleRoute(server, before.routeId),
      reviewEndedVisit(server, after, before.epoch),
    ]);
  }
}
