import {utf8ToBytes} from '@noble/hashes/utils.js';
import stableStringify from 'fast-json-stable-stringify';
import {z} from 'zod';
import {
  epoch,
  id,
  language,
  latitude,
  longitude,
  ownership,
  sha256Hex,
  text,
} from './fields';
import {LIMITS} from './limits';
import {hashBytes, mediaRefSchema, photoOrigin} from './media';
import {stopItemSchema, stopPlanSchema} from './stop';
import {calendarDate, instant} from './time';

export const shortReason = z.enum([
  'refused',
  'damaged',
  'missing',
  'wrong_item',
  'other',
]);
export type ShortReason = z.infer<typeof shortReason>;

export const serialCheck = z.enum(['matched', 'mismatch', 'unchecked']);
export type SerialCheck = z.infer<typeof serialCheck>;

export const itemCondition = z.enum([
  'good',
  'worn',
  'damaged',
  'parts_missing',
]);
export type ItemCondition = z.infer<typeof itemCondition>;

export const signerRole = z.enum(['patient', 'family', 'caregiver', 'other']);
export type SignerRole = z.infer<typeof signerRole>;

/** `quantity` and `serial` are what was ordered; the rest is what happened. */
export const recordedItemSchema = stopItemSchema.extend({
  /** How many were delivered, or for a pickup collected. */
  actualQuantity: z.int().min(0).max(LIMITS.quantity),
  shortReason: shortReason.nullable(),
  /** The driver's words, when the reason is `other`. */
  shortNote: text(1, LIMITS.reason).nullable(),
  actualSerial: text(1, LIMITS.serial).nullable(),
  /** `null` when no serial was expected, or none of the item changed hands. */
  serialCheck: serialCheck.nullable(),
  /** Pickups only. */
  condition: itemCondition.nullable(),
});
export type RecordedItem = z.infer<typeof recordedItemSchema>;

/** What the signer saw, frozen. */
export const signedRecordSchema = z.object({
  organizationName: text(1, LIMITS.name),
  driverName: text(1, LIMITS.name),
  ...stopPlanSchema.pick({
    orderRef: true,
    recipientName: true,
    address: true,
    taskType: true,
  }).shape,
  items: z.array(recordedItemSchema).min(1).max(LIMITS.itemsPerStop),
  /** Fittings only, in the signer's language. */
  instruction: z
    .array(z.object({id, text: text(1, LIMITS.reason), given: z.boolean()}))
    .max(LIMITS.checklistPoints),
  signer: z.object({
    name: text(LIMITS.signerNameMin, LIMITS.signerName),
    role: signerRole,
    /** Such as "daughter". Required when the role is `other`. */
    relationship: text(1, LIMITS.reason).nullable(),
    /** Why the patient did not sign. */
    reason: text(1, LIMITS.reason).nullable(),
  }),
  language,
  statement: text(1, LIMITS.note),
  localDate: calendarDate,
  timeZone: text(1, LIMITS.name),
  signedAt: instant,
});
export type SignedRecord = z.infer<typeof signedRecordSchema>;

const hashedSchema = z.object({
  id,
  ...ownership,
  stopId: id,
  routeId: id,
  /** The stop's epoch when it was signed. */
  epoch,
  record: signedRecordSchema,
  signature: mediaRefSchema,
  photos: z
    .array(mediaRefSchema.extend({origin: photoOrigin}))
    .max(LIMITS.photos),
  note: text(1, LIMITS.note).nullable(),
  /** The phone's time at Submit. */
  capturedAt: instant,
  /** Only while location sharing is on. */
  lat: latitude.nullable(),
  lng: longitude.nullable(),
});
type CompletionContent = z.infer<typeof hashedSchema>;

export const completionSchema = hashedSchema.extend({sha256: sha256Hex});
export type Completion = z.infer<typeof completionSchema>;

/** As the server holds it. Far-apart `sentAt` (the phone's clock) and `receivedAt` show a wrong clock. */
export const receivedCompletionSchema = completionSchema.extend({
  sentAt: instant,
  receivedAt: instant,
});
export type ReceivedCompletion = z.infer<typeof receivedCompletionSchema>;

/** SHA-256 of the content as JSON with sorted keys. It covers the media through their own hashes. */
export function hashCompletion(content: CompletionContent): string {
  return hashBytes(utf8ToBytes(stableStringify(hashedSchema.parse(content))));
}
