import type {Permission, Visibility} from '../../src/services/ports/device';

/** What a driver, or their surroundings, can change about a phone. */
export interface DeviceSettings {
  /** `silent` is Wi-Fi that accepts connections and never answers. */
  network: 'online' | 'offline' | 'silent';
  visibility: Visibility;
  /** As in the system's settings. */
  granted: Record<Permission, boolean>;
  /** What the driver answers when the system asks. */
  answers: Record<Permission, boolean>;
  /** The system's gallery needs no permission, but a device policy can block it. */
  galleryAllowed: boolean;
  locationServices: boolean;
  preciseLocation: boolean;
  /** The keychain rejects this many reads, then works again. */
  keychainFailures: number;
  languages: string[];
  uses24HourClock: boolean;
}

export type SettingsChange = Partial<
  Omit<DeviceSettings, 'granted' | 'answers'>
> &
  Partial<Record<'granted' | 'answers', Partial<Record<Permission, boolean>>>>;

export const NEW_PHONE: DeviceSettings = {
  network: 'online',
  visibility: 'active',
  granted: {camera: false, location: false, backgroundLocation: false},
  answers: {camera: true, location: true, backgroundLocation: true},
  galleryAllowed: true,
  locationServices: true,
  preciseLocation: true,
  keychainFailures: 0,
  languages: ['en-US'],
  uses24HourClock: false,
};

export function applyChange(
  settings: DeviceSettings,
  change: SettingsChange,
): DeviceSettings {
  return {
    ...settings,
    ...change,
    granted: {...settings.granted, ...change.granted},
    answers: {...settings.answers, ...change.answers},
  };
}

/** Something that the app asked of the system, which a real phone would show or play. */
export interface DeviceEvent {
  type: 'prompt' | 'settings' | 'haptic' | 'navigate' | 'call';
  detail: string;
}

/** What the stand-ins of one phone share. */
export interface DeviceState {
  get(): DeviceSettings;
  change(change: SettingsChange): void;
  record(event: DeviceEvent): void;
}
