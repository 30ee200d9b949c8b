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
    incomplete: false,
    today: today.get(),
    routes: [],
    stops: {},
    stopsByRoute: {},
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

  function reviseRoute(held: Route, stops: Stop[]): Route {
    const started = withStarts(server.routes(), starts.waiting.get()).find(
      ({id}) => id === held.id,
    );
    const route = withStops(started ?? held, stops);
    const known = state.get().routes.find(({id}) => id === held.id);
    return known && JSON.stringify(known) === JSON.stringify(route)
      ? known
      : route;
  }

  function publish(stopIds: string[]): void {
    const stops = stopIds.length > 0 ? reviseStops(stopIds) : state.get().stops;
    const stopsByRoute = Object.fromEntries(
      groupBy(
        Object.values(stops).sort((a, b) => a.sequence - b.sequence),
        stop => stop.routeId,
      ),
    );
    const answers = server.answers.get();
    state.set({
      loaded: 'routes' in answers && 'stops' in answers,
      incomplete: Object.values(answers).includes('partial'),
      today: today.get(),
      routes: [...server.routes().values()]
        .sort(byDateThenName)
        .map(held => reviseRoute(held, stopsByRoute[held.id] ?? [])),
      stops,
      stopsByRoute,
    });
  }

  /** A step neither moves a stop nor renumbers it, so a tap leaves the other routes alone. */
  function publishSteps(stopIds: string[]): void {
    const stops = reviseStops(stopIds);
    const touched = new Set(stopIds.map(id => stops[id]?.routeId));
    const stopsByRoute = {...state.get().stopsByRoute};
    const routes = state.get().routes.map(shown => {
      const held = server.routes().get(shown.id);
      if (!held || !touched.has(held.id)) {
        return shown;
      }
      const own = shown.stopIds.flatMap(id => stops[id] ?? []);
      stopsByRoute[held.id] = own;
      return reviseRoute(held, own);
    });
    state.set({...state.get(), routes, stops, stopsByRoute});
  }

  publish([...server.stops().keys()]);
  server.saved.subscribe(publish);
  steps.turnover.subscribe(actions =>
    publishSteps(actions.map(({payload}) => payload.stopId)),
  );
  [starts.waiting, server.answers, today].forEach(source =>
    source.subscribe(() => publish([])),
  );
  return state;
}
