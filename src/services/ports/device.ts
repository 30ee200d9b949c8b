import type {Unsubscribe} from '../../lib/signal';

export interface Clock {
  /** Milliseconds since 1970 by the phone's clock, which may jump either way. */
  now(): number;
  /** An IANA name, such as `America/Chicago`. */
  timeZone(): string;
  /** Runs `task` once `ms` have elapsed, whatever the clock is set to meanwhile. */
  after(ms: number, task: () => void): Unsubscribe;
}

/** `inactive` is on screen but covered, as in the app switcher or under a system prompt. */
export type Visibility = 'active' | 'inactive' | 'background';

export type Permission = 'camera' | 'location' | 'backgroundLocation';

export interface Permissions {
  /** Never prompts. */
  isGranted(permission: Permission): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves whether it is now granted. */
  request(permission: Permission): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface Haptics {
  play(feel: 'success' | 'warning' | 'selection'): void;
}

/** Each rejects when the phone has no app for the job. */
export interface Links {
  navigateTo(place: {address: string; lat: number; lng: number}): Promise<void>;
  call(phone: string): Promise<void>;
}

export interface AppInfo {
  version: string;
  build: string;
  /** The phone's languages as BCP 47 tags, favourite first. */
  languages(): string[];
  uses24HourClock(): boolean;
}

/** A nudge from the server. It carries no patient data: the app answers by refreshing. */
export interface PushEvent {
  topic: 'routes' | 'messages';
}

export interface PushService {
  register(): Promise<void>;
  onMessage(listener: (event: PushEvent) => void): Unsubscribe;
}
