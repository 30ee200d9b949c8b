import type {z} from 'zod';
import {paths} from '../../domain/paths';
import {routeSchema} from '../../domain/route';
import {stopSchema} from '../../domain/stop';
import {coalesce} from '../../lib/coalesce';
import type {Signal} from '../../lib/signal';
import type {Query, ServerDocument} from '../ports/backend';
import type {Core} from '../workspace/types';
import {belongsOnPhone, type ServerDay} from './serverDay';
import type {Day} from './types';

/** Every snapshot lists every document, and those that did not change are the same objects. */
function parsingOnce<Row>(
  schema: z.ZodType<Row>,
): (documents: ServerDocument[]) => Row[] {
  const parsed = new WeakMap<ServerDocument, Row>();
  return documents =>
    documents.map(document => {
      const row = parsed.get(document) ?? schema.parse(document);
      parsed.set(document, row);
      return row;
    });
}

/** Keeps the server's rows current, and returns the refresh. */
export async function feedDay(
  core: Core,
  server: ServerDay,
  day: Signal<Day>,
  today: Signal<string>,
): Promise<() => Promise<boolean>> {
  const {identity, database, documents} = core;
  const parseRoutes = parsingOnce(routeSchema);
  const parseStops = parsingOnce(stopSchema);

  const current = (collection: string): Query => ({
    collection,
    where: [
      ['orgId', '==', identity.orgId],
      ['driverId', '==', identity.driverId],
    ],
    anyOf: [
      ['date', '>=', today.get()],
      ['open', '==', true],
    ],
  });

  function absorb(listings: Parameters<ServerDay['absorb']>[1]): Promise<void> {
    return database.transaction(tx =>
      server.absorb(tx, listings, day.get().stops),
    );
  }

  async function fetchDay(): Promise<void> {
    const [heldRoutes, heldStops] = [server.routes(), server.stops()];
    const [routes, stops] = await Promise.all([
      documents.query(current(paths.routes)).then(parseRoutes),
      documents.query(current(paths.stops)).then(parseStops),
    ]);
    await database.transaction(async tx => {
      await server.absorb(
        tx,
        {
          routes: {rows: routes, heldBefore: heldRoutes},
          stops: {rows: stops, heldBefore: heldStops},
        },
        day.get().stops,
      );
      if (!server.loaded.get()) {
        await server.loaded.save(tx, true);
      }
    });
  }

  /** Needs no network. If the disk is full, the next answer from the server does the same. */
  async function dropPast(): Promise<void> {
    const routes = [...server.routes().values()];
    if (routes.some(route => !belongsOnPhone(route, today.get()))) {
      await absorb({
        routes: {rows: routes},
        stops: {rows: [...server.stops().values()]},
      }).catch(() => undefined);
    }
  }

  const refresh = coalesce(() =>
    fetchDay().then(
      () => true,
      () => false,
    ),
  );

  await dropPast();
  today.subscribe(() => dropPast().then(refresh));
  core.onCatchUp(refresh);
  core.watch(
    () => current(paths.routes),
    async snapshot => absorb({routes: {rows: parseRoutes(snapshot.documents)}}),
  );
  core.watch(
    () => current(paths.stops),
    async snapshot => absorb({stops: {rows: parseStops(snapshot.documents)}}),
  );
  core.onPurge(async tx => {
    await server.absorb(tx, {routes: {rows: []}, stops: {rows: []}}, {});
    await server.changes.save(tx, []);
    await server.loaded.save(tx, false);
  });
  return refresh;
}
