import NetInfo from '@react-native-community/netinfo';
import {AppState, type AppStateStatus} from 'react-native';
import {createSignal, type Signal} from '../lib/signal';
import type {Visibility} from '../services/ports/device';

/** An unknown state counts as connected: a request will find out. */
export function watchConnection(): Signal<boolean> {
  const connected = createSignal(true);
  // The library's own probe would call a Google host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(state => connected.set(state.isConnected !== false));
  return connected;
}

function toVisibility(state: AppStateStatus): Visibility {
  return state === 'background' || state === 'inactive' ? state : 'active';
}

export function watchVisibility(): Signal<Visibility> {
  const visibility = createSignal(toVisibility(AppState.currentState));
  AppState.addEventListener('change', state =>
    visibility.set(toVisibility(state)),
  );
  return visibility;
}
