import {getTimeZone} from 'react-native-localize';
import type {Dependencies} from '../context/dependencies';
import {systemClock} from '../lib/systemClock';
import {createFirestoreMediaStore} from '../services/firebase/mediaStore';
import type {Ports} from '../services/ports';
import {appInfo} from './appInfo';
import {files} from './files';
import {haptics} from './haptics';
import {links} from './links';
import {createLocationSource} from './location/locationSource';
import {permissions} from './permissions';
import {photos} from './photos';
import {secrets} from './secrets';
import {canDrawMap} from './settings';
import {watchConnection, watchVisibility} from './signals';
import {sql} from './sql';
import {BarcodeCamera} from './views/BarcodeCamera';
import {RouteMap} from './views/RouteMap';
import {SignaturePad} from './views/SignaturePad';

/** The phone's own parts, joined to whichever server the entry chose. */
export function createPhoneDependencies(
  server: Pick<Ports, 'backend' | 'push'>,
): Dependencies {
  const visibility = watchVisibility();
  return {
    ports: {
      ...server,
      sql,
      secrets,
      files,
      // Asked of the system, so that it follows a drive into another zone.
      clock: {...systemClock, timeZone: getTimeZone},
      connected: watchConnection(),
      visibility,
      permissions,
      location: createLocationSource(visibility),
      photos,
      haptics,
      links,
      appInfo,
      createMediaStore: createFirestoreMediaStore,
    },
    views: {
      RouteMap: canDrawMap() ? RouteMap : null,
      SignaturePad,
      BarcodeCamera,
    },
  };
}
