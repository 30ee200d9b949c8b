import {paths} from '../../domain/paths';
import {routeSchema} from '../../domain/route';
import {stopSchema} from '../../domain/stop';
import {coalesce} from '../../lib/coalesce';
import type {Signal} from '../../lib/signal';
import type {Query} from '../ports/backend';
import type {Core} from '../workspace/types';
import {listingParser} from './listing';
import {belongsOnPhone, type ServerDay} from './serverDay';
import type {Day} from './types';

/** Keeps the server's rows current, and returns the refresh. */
export async function feedDay(
  core: Core,
  server: ServerDay,
  day: Signal<Day>,
  today: Signal<string>,
): Promise<() => Promise<boolean>> {
  const {identity, database, documents} = core;
  const parseRoutes = listingParser(routeSchema);
  const parseStops = listingParser(stopSchema);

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
    return database.transaction(async tx => {
      await server.absorb(tx, listings, day.get().stops);
      const answers = {...server.answers.get()};
      for (const kind of ['routes', 'stops'] as const) {
        const malformedIds = listings[kind]?.malformedIds;
        if (malformedIds) {
          answers[kind] = malformedIds.length > 0 ? 'partial' : 'whole';
        }
      }
      if (JSON.stringify(answers) !== JSON.stringify(server.answers.get())) {
        await server.answers.save(tx, answers);
      }
    });
  }

  async function fetchDay(): Promise<void> {
    const [heldRoutes, heldStops] = [server.routes(), server.stops()];
    const [routes, stops] = await Promise.all([
      documents.query(current(paths.routes)).then(parseRoutes),
      documents.query(current(paths.stops)).then(parseStops),
    ]);
    await absorb({
      routes: {...routes, heldBefore: heldRoutes},
      stops: {...stops, heldBefore: heldStops},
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
    async snapshot => absorb({routes: parseRoutes(snapshot.documents)}),
  );
  core.watch(
    () => current(paths.stops),
    async snapshot => absorb({stops: parseStops(snapshot.documents)}),
  );
  core.onPurge(async tx => {
    await server.absorb(tx, {routes: {rows: []}, stops: {rows: []}}, {});
    await server.changes.save(tx, []);
    await server.answers.save(tx, {});
  });
  return refresh;
}
