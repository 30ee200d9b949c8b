import Geolocation from 'react-native-geolocation-service';
import type {Unsubscribe} from '../../lib/signal';
import type {LocationRequest} from '../../services/ports/location';
import {FIX_INTERVAL_MS, toFix} from './fix';

/** Errors go unheard: the caller notices when fixes stop coming. */
export function watchInForeground({onFix}: LocationRequest): Unsubscribe {
  const watch = Geolocation.watchPosition(
    position => onFix(toFix(position)),
    undefined,
    {
      accuracy: {android: 'high', ios: 'best'},
      distanceFilter: 0,
      interval: FIX_INTERVAL_MS,
      fastestInterval: FIX_INTERVAL_MS,
      showLocationDialog: false,
      // GPS alone will do when Google Location Accuracy is off.
      forceRequestLocation: true,
    },
  );
  return () => Geolocation.clearWatch(watch);
}
