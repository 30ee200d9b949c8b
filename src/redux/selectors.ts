import {createSelector} from '@reduxjs/toolkit';
import {stopsOf, type Route} from '../domain/route';
import type {Stop} from '../domain/stop';
import type {StopChange} from '../services/day/types';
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

export function selectChange(
  state: AppState,
  stopId: string,
): StopChange['kind'] | undefined {
  return state.changes.find(change => change.stopId === stopId)?.kind;
}

export const selectRouteStops = createSelector(
  [selectRoute, (state: AppState) => state.day.stops],
  stopsOf,
);

/** Today's work: started routes first, whatever their date, then the others that are due. */
export const selectDueStops = createSelector(
  [(state: AppState) => state.day],
  ({routes, stops, today}) =>
    [
      ...routes.filter(route => route.status === 'in_progress'),
      ...routes.filter(
        route => route.status !== 'in_progress' && route.date <= today,
      ),
    ].reduce<Stop[]>(
      (due, route) =>
        due.concat(selectRouteStops.memoizedResultFunc(route, stops)),
      [],
    ),
);
