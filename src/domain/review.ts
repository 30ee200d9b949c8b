import {z} from 'zod';
import {id, ownership} from './fields';
import {calendarDate, instant} from './time';

export const reviewFlag = z.enum([
  /** The stop was cancelled, reassigned, edited or closed another way before this proof could close it. */
  'stop_changed',
  'short',
  'serial_mismatch',
  'instruction_incomplete',
  'clock_wrong',
  /** A signature or photo is missing, or its bytes do not match its hash. */
  'media_damaged',
  /** The completion does not match its own hash. */
  'record_damaged',
  /** The completion lacks the shape that the app writes. */
  'malformed',
]);
export type ReviewFlag = z.infer<typeof reviewFlag>;

/** What the server found in one completion. Written only by the server. */
export const reviewSchema = z.object({
  ...ownership,
  completionId: id,
  stopId: id,
  /** The day that the stop was planned for, which no phone's clock can get wrong. */
  stopDate: calendarDate.nullable(),
  flags: z.array(reviewFlag),
  /** Whether there are any flags, for queries. */
  flagged: z.boolean(),
  damagedMediaIds: z.array(id),
  /** The server's time of the last change to the findings. */
  reviewedAt: instant,
});
export type Review = z.infer<typeof reviewSchema>;
