import {Mutex} from 'async-mutex';
import {Platform} from 'react-native';
import {isLocationEnabled} from 'react-native-device-info';
import type {Signal, Unsubscribe} from '../../lib/signal';
import type {Visibility} from '../../services/ports/device';
import type {
  LocationRequest,
  LocationSource,
} from '../../services/ports/location';
import {isLocationPrecise} from '../permissions';
import {
  listenInBackground,
  startBackgroundTask,
  stopBackgroundTask,
} from './background';
import {watchInForeground} from './foreground';
import {createKeepAlive} from './keepAlive';

export function createLocationSource(
  visibility: Signal<Visibility>,
): LocationSource {
  // The background library refuses a call while an earlier one is running.
  const turns = new Mutex();
  const keepAlive = createKeepAlive();
  let wanted: LocationRequest | null = null;
  let stopListening: Unsubscribe | undefined;

  async function apply(request: LocationRequest | null): Promise<void> {
    stopListening?.();
    keepAlive.release();
    if (request?.mode === 'background') {
      stopListening = listenInBackground(request);
      await startBackgroundTask(request);
      await keepAlive.hold();
    } else {
      stopListening = request ? watchInForeground(request) : undefined;
      await stopBackgroundTask();
    }
  }

  function run(request: LocationRequest | null): Promise<void> {
    wanted = request;
    return turns.runExclusive(() => apply(request));
  }

  // Android's activity can die while JavaScript lives on, and the background
  // library goes quiet with it. If this fails, the caller sees a stall.
  visibility.subscribe(state => {
    if (
      Platform.OS === 'android' &&
      state === 'active' &&
      wanted?.mode === 'background'
    ) {
      run(wanted).catch(() => undefined);
    }
  });

  return {
    start: run,
    stop: () => run(null),
    servicesEnabled: isLocationEnabled,
    isPrecise: isLocationPrecise,
  };
}
