import type {Route} from '../../domain/route';
import type {Stop} from '../../domain/stop';
import {groupBy} from '../../lib/groupBy';
import {createSignal, type Signal} from '../../lib/signal';
import {withStops} from './progress';
import {withStarts, withSteps, type ProgressActions} from './progressActions';
import type {ServerDay} from './serverDay';
import type {Day} from './types';

function byDateThenName(a: Route, b: Route): number {
  return a.date === b.date
    ? a.name.localeCompare(b.name)
    : a.date < b.date
      ? -1
      : 1;
}

/** Lays unsent progress over the server's rows. Only the stops that a change names are worked out again. */
export function createDayView(
  server: ServerDay,
  {starts, steps}: ProgressActions,
  today: Signal<string>,
): Signal<Day> {
  const state = createSignal<Day>({
    loaded: false,
    today: today.get(),
    routes: [],
    stops: {},
  });

  function reviseStops(stopIds: string[]): Record<string, Stop> {
    const touched = new Set(stopIds);
    const unsent = steps.waiting
      .get()
      .filter(({payload}) => touched.has(payload.stopId));
    const overlaid = new Map(
      withSteps(server.stops(), unsent).map(stop => [stop.id, stop]),
    );
    const stops = {...state.get().stops};
    for (const id of touched) {
      const stop = overlaid.get(id) ?? server.stops().get(id);
      if (stop) {
        stops[id] = stop;
      } else {
        delete stops[id];
      }
    }
    return stops;
  }

  function reviseRoutes(stops: Record<string, Stop>): Route[] {
    const shown = new Map(state.get().routes.map(route => [route.id, route]));
    const started = new Map(
      withStarts(server.routes(), starts.waiting.get()).map(route => [
        route.id,
        route,
      ]),
    );
    const stopsByRoute = groupBy(Object.values(stops), stop => stop.routeId);
    return [...server.routes().values()].sort(byDateThenName).map(held => {
      const route = withStops(
        started.get(held.id) ?? held,
        stopsByRoute.get(held.id) ?? [],
      );
      const known = shown.get(held.id);
      return known && JSON.stringify(known) === JSON.stringify(route)
        ? known
        : route;
    });
  }

  function publish(stopIds: string[]): void {
    const stops = stopIds.length > 0 ? reviseStops(stopIds) : state.get().stops;
    state.set({
      loaded: server.loaded.get(),
      today: today.get(),
      routes: reviseRoutes(stops),
      stops,
    });
  }

  publish([...server.stops().keys()]);
  server.saved.subscribe(publish);
  steps.turnover.subscribe(actions =>
    publish(actions.map(({payload}) => payload.stopId)),
  );
  [starts.waiting, server.loaded, today].forEach(source =>
    source.subscribe(() => publish([])),
  );
  return state;
}
