import type {Signal} from '../../lib/signal';
import type {Fix, LocationRequest} from '../ports/location';

/** The switch is on only for `on`. */
export type SharingStatus = 'off' | 'on' | 'permission_missing';

/** Something that keeps dispatch from seeing all that the driver agreed to share. */
export type SharingWarning =
  | 'services_off'
  | 'permission_missing'
  | 'stalled'
  | 'foreground_only'
  | 'approximate';

/** Why sharing ended without the driver turning it off on this phone. */
export type Interruption =
  'permission_revoked' | 'other_phone' | 'session_ended';

export interface TrackingState {
  status: SharingStatus;
  /** Whether the driver has agreed on this phone. Until then, the switch opens the consent screen. */
  consented: boolean;
  /** The system's permission prompts are up. */
  asking: boolean;
  /** The most serious first. */
  warnings: SharingWarning[];
  /** Kept until dismissed, or until sharing is on again. */
  interruption: Interruption | null;
  /** The day's last route was just finished with sharing on. */
  offerOff: boolean;
  /** `null` unless sharing is on and fixes are arriving. */
  position: Fix | null;
  /** By the phone's clock, since sharing was last turned on. */
  lastFixAt: number | null;
  lastSentAt: number | null;
}

/** Nothing here waits for the network. A change that could not be saved rejects. */
export interface TrackingService {
  state: Signal<TrackingState>;
  /** Records the driver's consent, then turns sharing on. */
  agree(): Promise<void>;
  /** Asks for foreground and then background permission, and starts only with both. Rejects without consent. */
  turnOn(): Promise<void>;
  /**
   * Stops at once, deletes unsent pings, and queues a `consent` action that clears the server's
   * consent and position. Even if it rejects, sharing has stopped. If it was on, `why` is shown to
   * the driver when they return.
   */
  turnOff(why?: 'session_ended'): Promise<void>;
  declineOffer(): void;
  dismissInterruption(): Promise<void>;
  /** Words Android's ongoing notification in the driver's language. */
  setNotification(notification: LocationRequest['notification']): void;
}
