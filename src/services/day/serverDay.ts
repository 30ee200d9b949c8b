import type {Route} from '../../domain/route';
import {isClosed, type Stop} from '../../domain/stop';
import {createEmitter, type Events, type Signal} from '../../lib/signal';
import type {Reader, Transaction} from '../database/database';
import {loadRowTable, type Rows, type RowTable} from '../database/rowTable';
import {loadSetting, type Setting} from '../database/setting';
import type {Listing} from './listing';
import {joinRoutes, joinStops} from './progress';
import {findStopChanges} from './stopChanges';
import type {StopChange} from './types';

/** Whether the server's last listing of each kind could be read whole. Missing until there has been one. */
type Answers = Partial<Record<'routes' | 'stops', 'whole' | 'partial'>>;

/** Routes and stops as the server has confirmed them. */
export interface ServerDay {
  routes(): Rows<Route>;
  stops(): Rows<Stop>;
  answers: Setting<Answers>;
  changes: Setting<StopChange[]>;
  /** After each commit that changed a route or a stop: the ids of the stops. */
  saved: Events<string[]>;
  /** For rows with progress that the server has accepted. */
  record(
    tx: Transaction,
    rows: {routes?: Route[]; stops?: Stop[]},
  ): Promise<void>;
  /** `shown` is the stops as the driver sees them, unsent progress included. */
  absorb(
    tx: Transaction,
    listings: {routes?: Listing<Route>; stops?: Listing<Stop>},
    shown: Record<string, Stop>,
  ): Promise<void>;
}

export function belongsOnPhone(
  {date, open}: Route | Stop,
  today: string,
): boolean {
  return open || date >= today;
}

export async function loadServerDay(
  reader: Reader,
  today: Signal<string>,
): Promise<ServerDay> {
  const routes = await loadRowTable<Route>(reader, 'routes');
  const stops = await loadRowTable<Stop>(reader, 'stops');
  const answers = await loadSetting<Answers>(reader, 'dayAnswers', {});
  const changes = await loadSetting<StopChange[]>(reader, 'stopChanges', []);
  const saved = createEmitter<string[]>();

  async function merge<Row extends Route | Stop>(
    tx: Transaction,
    table: RowTable<Row>,
    {rows, malformedIds = [], heldBefore = table.get()}: Listing<Row>,
    join: (known: Row, received: Row) => Row,
  ): Promise<{after: Rows<Row>; changedIds: string[]}> {
    const held = table.get();
    const after = new Map(
      [...held].filter(
        ([id]) => !heldBefore.has(id) || malformedIds.includes(id),
      ),
    );
    for (const row of rows) {
      const known = held.get(row.id);
      if (
        belongsOnPhone(row, today.get()) &&
        (known || !heldBefore.has(row.id))
      ) {
        after.set(row.id, known ? join(known, row) : row);
      }
    }
    const goneIds = [...held.keys()].filter(id => !after.has(id));
    return {
      after,
      changedIds: await table.save(tx, [...after.values()], goneIds),
    };
  }

  function announce(
    tx: Transaction,
    routeIds: string[],
    stopIds: string[],
  ): void {
    if (routeIds.length + stopIds.length > 0) {
      tx.afterCommit(() => saved.emit(stopIds));
    }
  }

  async function absorbStops(
    tx: Transaction,
    listing: Listing<Stop>,
    shown: Record<string, Stop>,
  ): Promise<string[]> {
    const {after, changedIds} = await merge(tx, stops, listing, joinStops);
    // Closing a past route's last stop takes it off the phone, sometimes before the reply comes.
    const found = findStopChanges(stops.get(), after, changedIds).filter(
      ({kind, stopId}) =>
        kind !== 'removed' || !isClosed(shown[stopId] ?? {status: 'pending'}),
    );
    if (found.length > 0) {
      const latest = new Map(
        [...changes.get(), ...found].map(change => [change.stopId, change]),
      );
      await changes.save(tx, [...latest.values()]);
    }
    return changedIds;
  }

  return {
    routes: routes.get,
    stops: stops.get,
    answers,
    changes,
    saved,
    record: async (tx, rows) =>
      announce(
        tx,
        await routes.save(tx, rows.routes ?? []),
        await stops.save(tx, rows.stops ?? []),
      ),
    absorb: async (tx, listings, shown) =>
      announce(
        tx,
        listings.routes
          ? (await merge(tx, routes, listings.routes, joinRoutes)).changedIds
          : [],
        listings.stops ? await absorbStops(tx, listings.stops, shown) : [],
      ),
  };
}
