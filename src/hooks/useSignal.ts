import {useSyncExternalStore} from 'react';
import type {Signal} from '../lib/signal';

/** For signals that the store does not mirror, such as a port's. */
export function useSignal<T>(signal: Signal<T>): T {
  return useSyncExternalStore(signal.subscribe, signal.get);
}
