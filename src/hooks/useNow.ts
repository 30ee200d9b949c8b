import {useEffect, useReducer} from 'react';
import {useDependencies} from './useDependencies';

/** The phone's time. Renders again every `interval` milliseconds. */
export function useNow(interval: number): number {
  const {clock} = useDependencies().ports;
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.after(interval, tick), [clock, interval, ticks]);
  return clock.now();
}
