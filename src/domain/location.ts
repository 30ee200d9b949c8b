import {z} from 'zod';
import {id, latitude, longitude} from './fields';
import {LIMITS} from './limits';
import {DAY, instant} from './time';

/** How long the server keeps a batch of pings. */
export const PING_RETENTION = 30 * DAY;

export const consentSchema = z.object({
  enabled: z.boolean(),
  /** The sharing period that is running, or that ended last. */
  periodId: id,
  /** When the driver agreed, on the phone that made this change. */
  consentedAt: instant,
  lastChangedAt: instant,
});
export type Consent = z.infer<typeof consentSchema>;

/**
 * One stretch from "on" to "off", on one phone. An ended period never opens again, so an "on"
 * that arrives after its own "off" is refused without trusting any clock.
 */
export const sharingPeriodSchema = z.object({
  startedAt: instant,
  endedAt: instant.nullable(),
});
export type SharingPeriod = z.infer<typeof sharingPeriodSchema>;

export const pingSchema = z.object({
  routeId: id.nullable(),
  lat: latitude,
  lng: longitude,
  accuracyM: z.number().nonnegative(),
  speedMps: z.number().nonnegative().nullable(),
  recordedAt: instant,
});
export type Ping = z.infer<typeof pingSchema>;

/** A driver's latest ping, or `null` from each change of consent until the next ping. */
export const positionSchema = z.object({ping: pingSchema.nullable()});

export const pingBatchSchema = z.object({
  /** Accepted only while the consent names this period. */
  periodId: id,
  pings: z.array(pingSchema).min(1).max(LIMITS.pingsPerBatch),
  /** When Firestore's expiry policy deletes it. */
  expiresAt: instant,
});
export type PingBatch = z.infer<typeof pingBatchSchema>;
