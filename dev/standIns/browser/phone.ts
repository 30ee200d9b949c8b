import type {Dependencies} from '../../../src/context/dependencies';
import {systemClock} from '../../../src/lib/systemClock';
import {createFirestoreMediaStore} from '../../../src/services/firebase/mediaStore';
import type {SqlDriver} from '../../../src/services/ports/storage';
import {DEPOT} from '../../seed/visits';
import {createEmulatedBackend} from '../backend';
import {createDevice, type Device} from '../device';
import {keychainPersistence} from '../tokenPersistence';
import {BarcodeCamera} from './BarcodeCamera';
import {withExpiry} from './expiry';
import {scaleText} from './largeText';
import {eraseLastRun} from './lastRun';
import {localStore} from './localStore';
import {createNetwork} from './network';
import {createPhotoSource} from './photoSource';
import {RouteMap} from './RouteMap';
import {SignaturePad} from './SignaturePad';
import {toggleOnSpace} from './spaceKey';
import {createBrowserSqlDriver} from './sqlDriver';
import {showHandOffs} from './handOffs';

/** How the dev panel and the acceptance tests reach the phone. */
export interface PhoneControls {
  device: Device;
  sql: SqlDriver;
  /** The server refuses this phone's tokens from its next request on. */
  expireSession(): void;
}

declare global {
  interface Window {
    porchlight: PhoneControls;
  }
  interface WindowEventMap {
    phonelaunch: CustomEvent<PhoneControls>;
  }
}

/** Its settings and its keychain survive a reload, which stands for a restart of the app. It starts parked. */
function restoreDevice(): Device {
  const device = createDevice(systemClock, localStore('keychain'));
  const saved = localStore('device');
  device.change({
    languages: [...navigator.languages],
    ...JSON.parse(saved.get('settings') ?? '{}'),
    visibility: 'active',
  });
  device.settings.subscribe(settings =>
    saved.set('settings', JSON.stringify(settings)),
  );
  document.addEventListener('visibilitychange', () =>
    device.change({visibility: document.hidden ? 'background' : 'active'}),
  );
  device.ports.location.drive([DEPOT]);
  return device;
}

export async function createBrowserPhone(): Promise<{
  dependencies: Dependencies;
  controls: PhoneControls;
}> {
  const sql = createBrowserSqlDriver();
  await eraseLastRun(sql);
  const device = restoreDevice();
  const network = createNetwork(device.settings, window.fetch.bind(window));
  const session = withExpiry(network.fetch);
  // Every Firebase SDK sends through `fetch`, the listeners' stream included.
  window.fetch = session.fetch;
  showHandOffs(device);
  toggleOnSpace();
  scaleText(Number(new URLSearchParams(location.search).get('text') ?? 1));

  return {
    controls: {device, sql, expireSession: session.expire},
    dependencies: {
      views: {RouteMap, SignaturePad, BarcodeCamera},
      ports: {
        ...device.ports,
        connected: network.connected,
        sql,
        photos: createPhotoSource(device),
        backend: createEmulatedBackend({
          persistence: keychainPersistence(device.ports.secrets),
        }),
        createMediaStore: createFirestoreMediaStore,
      },
    },
  };
}
