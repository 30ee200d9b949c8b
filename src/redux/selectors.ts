import {createSelector} from '@reduxjs/toolkit';
import type {Route} from '../domain/route';
import type {Stop} from '../domain/stop';
import {tally} from '../domain/tally';
import {isDue} from '../services/day/due';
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

const NO_STOPS: Stop[] = [];

export function selectRouteStops(state: AppState, routeId: string): Stop[] {
  return state.day.stopsByRoute[routeId] ?? NO_STOPS;
}

export const selectRouteTally = createSelector([selectRouteStops], tally);

/** Today's work: started routes first, whatever their date, then the others that are due. */
export const selectDueStops = createSelector(
  [(state: AppState) => state.day],
  day => {
    const {routes, stopsByRoute} = day;
    const due = [
      ...routes.filter(route => route.status === 'in_progress'),
      ...routes.filter(
        route => route.status !== 'in_progress' && isDue(route, day),
      ),
    ];
    // On every tap, and `flatMap` is many times slower.
    return NO_STOPS.concat(...due.map(({id}) => stopsByRoute[id] ?? NO_STOPS));
  },
);
