import BackgroundGeolocation, {
  DesiredAccuracy,
  LocationFilterPolicy,
  LogLevel,
  PersistMode,
  type Config,
} from 'react-native-background-geolocation';
import type {Unsubscribe} from '../../lib/signal';
import type {LocationRequest} from '../../services/ports/location';
import {FIX_INTERVAL_MS, toFix} from './fix';

/** Approximate location is good to a few kilometres, and still counts. */
const WORST_ACCURACY_M = 20_000;

/** A plain source of fixes: it stores, logs, uploads and asks for nothing. */
function configFor(notification?: LocationRequest['notification']): Config {
  return {
    geolocation: {
      desiredAccuracy: DesiredAccuracy.High,
      distanceFilter: 0,
      disableElasticity: true,
      locationUpdateInterval: FIX_INTERVAL_MS,
      fastestLocationUpdateInterval: FIX_INTERVAL_MS,
      allowIdenticalLocations: true,
      pausesLocationUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      locationAuthorizationRequest: 'Any',
      disableLocationAuthorizationAlert: true,
      filter: {
        policy: LocationFilterPolicy.PassThrough,
        trackingAccuracyThreshold: WORST_ACCURACY_M,
      },
    },
    activity: {disableStopDetection: true, disableMotionActivityUpdates: true},
    app: {
      stopOnTerminate: true,
      startOnBoot: false,
      notification: {...notification, smallIcon: 'drawable/ic_notification'},
    },
    persistence: {
      persistMode: PersistMode.None,
      disableProviderChangeRecord: true,
    },
    logger: {logLevel: LogLevel.Off},
  };
}

export function listenInBackground({onFix}: LocationRequest): Unsubscribe {
  const subscription = BackgroundGeolocation.onLocation(
    location => {
      if (!location.sample) {
        onFix(toFix(location));
      }
    },
    // Without this, the library hands its errors to the callback above.
    () => undefined,
  );
  return () => subscription.remove();
}

export async function startBackgroundTask({
  notification,
}: LocationRequest): Promise<void> {
  // Not once per launch: Android drops the library's listeners with the
  // activity, and only `ready` restores them. A repeat acts as `setConfig`.
  await BackgroundGeolocation.ready(configFor(notification));
  await BackgroundGeolocation.start();
  // It starts out stationary, with the GPS off. This also waits for a first
  // fix, which may never come indoors, and the GPS stays on either way.
  BackgroundGeolocation.changePace(true).catch(() => undefined);
}

export async function stopBackgroundTask(): Promise<void> {
  await BackgroundGeolocation.ready(configFor());
  await BackgroundGeolocation.stop();
  await BackgroundGeolocation.destroyLocations();
  await BackgroundGeolocation.logger.destroyLog();
}
