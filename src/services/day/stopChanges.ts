import {isClosed, stopPlanSchema, type Stop} from '../../domain/stop';
import {groupBy} from '../../lib/groupBy';
import type {Rows} from '../database/rowTable';
import type {StopChange} from './types';

const details = stopPlanSchema.omit({sequence: true});

/** Adding, removing or moving one stop renumbers its neighbours, which have not moved themselves. */
function findMoved(before: Rows<Stop>, after: Rows<Stop>): Set<string> {
  const stayed = [...after.values()].filter(
    stop => before.get(stop.id)?.routeId === stop.routeId,
  );
  const moved = [...groupBy(stayed, stop => stop.routeId).values()].flatMap(
    stops => {
      const order = (rows: Rows<Stop>): string[] =>
        stops
          .map(({id}) => id)
          .sort(
            (a, b) =>
              (rows.get(a)?.sequence ?? 0) - (rows.get(b)?.sequence ?? 0),
          );
      const former = order(before);
      const shifted = order(after)
        .map((id, place) => ({
          id,
          places:
            id === former[place] ? 0 : Math.abs(place - former.indexOf(id)),
        }))
        .filter(({places}) => places > 0);
      const leapt = shifted.filter(({places}) => places > 1);
      return leapt.length > 0 ? leapt : shifted;
    },
  );
  return new Set(moved.map(({id}) => id));
}

/** What dispatch did between two versions of the server's stops. A whole new route is not a change. */
export function findStopChanges(
  before: Rows<Stop>,
  after: Rows<Stop>,
  changedIds: string[],
): StopChange[] {
  const knownRoutes = new Set([...before.values()].map(stop => stop.routeId));
  const moved = findMoved(before, after);

  function kindOf(was: Stop, now: Stop): StopChange['kind'] | null {
    if (now.status === 'cancelled') {
      return was.status === 'cancelled' ? null : 'cancelled';
    }
    if (now.epoch !== was.epoch && now.routeId === was.routeId) {
      return 'reopened';
    }
    if (
      JSON.stringify(details.parse(was)) !== JSON.stringify(details.parse(now))
    ) {
      return 'edited';
    }
    return now.routeId !== was.routeId || moved.has(now.id) ? 'moved' : null;
  }

  function change(stop: Stop, kind: StopChange['kind'] | null): StopChange[] {
    return kind
      ? [
          {
            kind,
            stopId: stop.id,
            routeId: stop.routeId,
            recipientName: stop.recipientName,
          },
        ]
      : [];
  }

  return changedIds.flatMap(id => {
    const [was, now] = [before.get(id), after.get(id)];
    if (now) {
      return change(
        now,
        was ? kindOf(was, now) : knownRoutes.has(now.routeId) ? 'added' : null,
      );
    }
    return was && !isClosed(was) ? change(was, 'removed') : [];
  });
}
