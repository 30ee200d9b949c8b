import type {Route} from '../domain/route';
import type {Stop} from '../domain/stop';
import type {AppState} from './store';

/** Missing once dispatch has taken it away. */
export function selectStop(state: AppState, stopId: string): Stop | undefined {
  return state.day.stops[stopId];
}

export function selectRoute(
  state: AppState,
  routeId: string,
): Route | undefined {
  return state.day.routes.find(route => route.id === routeId);
}
