import type {Route} from '../../domain/route';
import {createSignal, type Signal} from '../../lib/signal';
import type {Day, DayService} from '../day/types';
import type {Core} from '../workspace/types';

/** What threads depend on in the day. */
export interface Roster {
  today: string;
  routes: Pick<Route, 'id' | 'name' | 'date'>[];
}

function rosterOf({today, routes}: Day): Roster {
  return {today, routes: routes.map(({id, name, date}) => ({id, name, date}))};
}

/** Stays still through progress on a stop, so that a tap there costs nothing here. */
export function followRoster(core: Core, day: DayService): Signal<Roster> {
  const roster = createSignal(rosterOf(day.state.get()));
  core.onClose(
    day.state.subscribe(state => {
      const next = rosterOf(state);
      if (JSON.stringify(next) !== JSON.stringify(roster.get())) {
        roster.set(next);
      }
    }),
  );
  return roster;
}
