import type {
  Listeners,
  Query,
  ServerDocument,
} from '../../../src/services/ports/backend';
import type {Traffic} from './traffic';

/**
 * Plays the live listeners, whose real streams deliver by the wall clock. After each change on the
 * server a snapshot is read, and then waits its turn in the traffic, where a reply can overtake it.
 */
export function createStreams(
  traffic: Traffic,
  read: (query: Query) => Promise<ServerDocument[]>,
): Listeners {
  const open = new Set<() => void>();
  return {
    reset: async () => open.forEach(close => close()),
    listen(query, onSnapshot, onError) {
      let reported: string | undefined;
      let underWay = false;
      let stale = false;

      const post = (step: () => unknown) =>
        traffic.inTurn(async () => open.has(close) && step());

      function deliver(documents: ServerDocument[]) {
        underWay = false;
        if (stale) {
          follow();
        }
        if (reported !== JSON.stringify(documents)) {
          reported = JSON.stringify(documents);
          onSnapshot({documents});
        }
      }

      function look() {
        stale = false;
        return read(query).then(
          documents => post(() => deliver(documents)),
          onError,
        );
      }

      function follow() {
        stale = true;
        if (!underWay) {
          underWay = true;
          post(look);
        }
      }

      function close() {
        open.delete(close);
        unsubscribe();
      }

      const unsubscribe = traffic.changes.subscribe(
        collection => query.collection.endsWith(collection) && follow(),
      );
      open.add(close);
      follow();
      return close;
    },
  };
}
