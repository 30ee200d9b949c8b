import stableStringify from 'fast-json-stable-stringify';
import {z} from 'zod';
import {epoch, id, latitude, longitude, ownership, text} from './fields';
import {LIMITS} from './limits';
import {calendarDate, instant} from './time';

export const taskType = z.enum(['delivery', 'fitting', 'pickup']);
export type TaskType = z.infer<typeof taskType>;

export const stopStatus = z.enum([
  'pending',
  'en_route',
  'arrived',
  'completed',
  'failed',
  'cancelled',
]);
export type StopStatus = z.infer<typeof stopStatus>;

export const failReason = z.enum([
  'not_home',
  'refused',
  'wrong_address',
  'equipment_issue',
  'other',
]);
export type FailReason = z.infer<typeof failReason>;

export const stopItemSchema = z.object({
  id,
  name: text(1, LIMITS.name),
  serial: text(1, LIMITS.serial).nullable(),
  /** The billing code. */
  hcpcs: text(1, LIMITS.serial).nullable(),
  quantity: z.int().min(1).max(LIMITS.quantity),
});
export type StopItem = z.infer<typeof stopItemSchema>;

/** What the office decides about a stop. */
export const stopPlanSchema = z.object({
  orderRef: text(1, LIMITS.serial),
  sequence: z.int().min(1),
  recipientName: text(1, LIMITS.name),
  contactPhone: text(1, LIMITS.phone).nullable(),
  address: text(1, LIMITS.address),
  lat: latitude,
  lng: longitude,
  windowStart: instant,
  windowEnd: instant,
  taskType,
  photoRequired: z.boolean(),
  instructions: text(0, LIMITS.instructions),
  items: z.array(stopItemSchema).min(1).max(LIMITS.itemsPerStop),
});
export type StopPlan = z.infer<typeof stopPlanSchema>;

/** The only fields of a stop that its driver may change. */
export const stopProgressSchema = z.object({
  status: stopStatus,
  arrivedAt: instant.nullable(),
  /** When it was completed, or failed. */
  completedAt: instant.nullable(),
  completionId: id.nullable(),
  failReason: failReason.nullable(),
  failNote: text(1, LIMITS.note).nullable(),
});
export type StopProgress = z.infer<typeof stopProgressSchema>;

export const NO_PROGRESS: StopProgress = {
  status: 'pending',
  arrivedAt: null,
  completedAt: null,
  completionId: null,
  failReason: null,
  failNote: null,
};

export const stopSchema = z.object({
  id,
  ...ownership,
  routeId: id,
  date: calendarDate,
  /** A copy of its route's `open`. */
  open: z.boolean(),
  epoch,
  /** Every driver who has held it. They may still send proof and notes for it. */
  holders: z.array(id),
  ...stopPlanSchema.shape,
  ...stopProgressSchema.shape,
  /** The server's time. */
  updatedAt: instant,
});
export type Stop = z.infer<typeof stopSchema>;

const RANK: Record<StopStatus, number> = {
  pending: 0,
  en_route: 1,
  arrived: 2,
  completed: 3,
  failed: 3,
  cancelled: 4,
};

export function isAhead(status: StopStatus, of: StopStatus): boolean {
  return RANK[status] > RANK[of];
}

export function isClosed({status}: Pick<Stop, 'status'>): boolean {
  return isAhead(status, 'arrived');
}

/** The window has ended and the driver is not there yet. */
export function isOverdue(
  stop: Pick<Stop, 'status' | 'windowEnd'>,
  now: number,
): boolean {
  return isAhead('arrived', stop.status) && now > stop.windowEnd;
}

type Order = Pick<StopPlan, 'recipientName' | 'address' | 'items'>;

function spell({recipientName, address, items}: Order): string {
  const byId = items.map(item => [item.id, stopItemSchema.parse(item)]);
  return stableStringify([recipientName, address, Object.fromEntries(byId)]);
}

/** The same items, however they are listed, for the same person and address. */
export function isSameOrder(a: Order, b: Order): boolean {
  return spell(a) === spell(b);
}

export function needsPhotoByDefault(task: TaskType): boolean {
  return task !== 'delivery';
}
