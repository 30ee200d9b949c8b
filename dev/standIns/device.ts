import packageJson from '../../package.json';
import {createSignal, type Signal} from '../../src/lib/signal';
import type {Ports} from '../../src/services/ports';
import type {Clock} from '../../src/services/ports/device';
import {
  applyChange,
  NEW_PHONE,
  type DeviceEvent,
  type DeviceSettings,
  type DeviceState,
} from './deviceSettings';
import {createLocation, type LocationStandIn} from './location';
import {createPermissions} from './permissions';
import {createPushFake, type PushFake} from './push';
import {createSecrets, type SecretStore} from './secrets';
import {createMemoryFiles, type MemoryFiles} from './temporaryFiles';

/** The parts of a phone that can be simulated alike in a browser and in Node. */
export interface Device {
  ports: Omit<Ports, 'sql' | 'photos' | 'backend' | 'createMediaStore'> & {
    files: MemoryFiles;
    location: LocationStandIn;
    push: PushFake;
  };
  settings: Signal<DeviceSettings>;
  change: DeviceState['change'];
  /** Oldest first. */
  events: Signal<DeviceEvent[]>;
}

export function createDevice(
  clock: Clock,
  keychain: SecretStore = new Map(),
): Device {
  const settings = createSignal(NEW_PHONE);
  const connected = createSignal(true);
  const visibility = createSignal(NEW_PHONE.visibility);
  const events = createSignal<DeviceEvent[]>([]);

  const state: DeviceState = {
    get: settings.get,
    change(change) {
      settings.set(applyChange(settings.get(), change));
      connected.set(settings.get().network !== 'offline');
      visibility.set(settings.get().visibility);
    },
    record: event => events.set([...events.get(), event]),
  };

  return {
    settings,
    change: state.change,
    events,
    ports: {
      clock,
      connected,
      visibility,
      secrets: createSecrets(state, keychain),
      files: createMemoryFiles(),
      permissions: createPermissions(state),
      location: createLocation(state, clock),
      push: createPushFake(),
      haptics: {play: feel => state.record({type: 'haptic', detail: feel})},
      links: {
        navigateTo: async ({address}) =>
          state.record({type: 'navigate', detail: address}),
        call: async phone => state.record({type: 'call', detail: phone}),
      },
      appInfo: {
        version: packageJson.version,
        build: 'dev',
        languages: () => settings.get().languages,
        uses24HourClock: () => settings.get().uses24HourClock,
      },
    },
  };
}
