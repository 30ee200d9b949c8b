import {z} from 'zod';
import {LIMITS} from '../../src/domain/limits';
import {routeSchema} from '../../src/domain/route';
import {emailInput} from '../../src/domain/signIn';
import {
  needsPhotoByDefault,
  stopItemSchema,
  stopPlanSchema,
  type StopItem,
  type StopPlan,
} from '../../src/domain/stop';
import {digest} from '../core/digest';
import {typed} from '../core/typed';

/** Letter case, spacing and the way an accent is encoded make no new route or stop. */
function folded(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

export function routeIdOf(
  orgId: string,
  {date, name}: {date: string; name: string},
): string {
  return digest([orgId, date, folded(name)]);
}

export function stopIdOf(
  orgId: string,
  date: string,
  stop: Pick<StopPlan, 'orderRef' | 'taskType'>,
): string {
  return digest([orgId, date, folded(stop.orderRef), stop.taskType]);
}

const item = stopItemSchema.shape;
const itemInput = z.strictObject({
  name: typed(item.name),
  serial: typed(item.serial.unwrap()).nullable().default(null),
  hcpcs: typed(item.hcpcs.unwrap()).nullable().default(null),
  quantity: item.quantity,
});

/** An id follows the item and not its position, so that a driver's ticks survive a reordered list. */
function withIds(items: z.output<typeof itemInput>[]): StopItem[] {
  const occurrences = new Map<string, number>();
  return items.map(one => {
    const key = digest([folded(one.name), one.serial]).slice(0, 12);
    occurrences.set(key, (occurrences.get(key) ?? 0) + 1);
    return {id: `${key}-${occurrences.get(key)}`, ...one};
  });
}

const TIME_FORMAT = 'Use milliseconds since 1970, or ISO 8601 with an offset';

/** The range catches seconds and microseconds given for milliseconds. */
const moment = z
  .union(
    [z.int(), z.iso.datetime({offset: true}).transform(Date.parse)],
    TIME_FORMAT,
  )
  .refine(
    at => at >= Date.UTC(2000, 0) && at < Date.UTC(2200, 0),
    `${TIME_FORMAT}, in the years 2000 to 2199`,
  );

const plan = stopPlanSchema.shape;
const stopInput = z
  .strictObject({
    ...plan,
    orderRef: typed(plan.orderRef),
    sequence: plan.sequence.optional(),
    recipientName: typed(plan.recipientName),
    contactPhone: typed(plan.contactPhone.unwrap()).nullable().default(null),
    address: typed(plan.address),
    windowStart: moment,
    windowEnd: moment,
    photoRequired: plan.photoRequired.optional(),
    instructions: typed(plan.instructions).default(''),
    items: z
      .array(itemInput)
      .min(1)
      .max(LIMITS.itemsPerStop)
      .transform(withIds),
  })
  .refine(stop => stop.windowEnd >= stop.windowStart, {
    path: ['windowEnd'],
    error: 'Must not be before the start of the window',
  });
export type StopInput = z.input<typeof stopInput>;

function withDefaults(stops: z.output<typeof stopInput>[]): StopPlan[] {
  let sequence = 0;
  return stops.map(stop => {
    sequence = stop.sequence ?? sequence + 1;
    return {
      ...stop,
      sequence,
      photoRequired: stop.photoRequired ?? needsPhotoByDefault(stop.taskType),
    };
  });
}

/** Checks each field. Whether routes and stops repeat one another is for `findRepeats`. */
export const routeInput = z.strictObject({
  name: typed(routeSchema.shape.name),
  date: routeSchema.shape.date,
  driverEmail: emailInput,
  stops: z
    .array(stopInput)
    .min(1)
    .max(LIMITS.stopsPerRoute)
    .transform(withDefaults),
});
export type RouteInput = z.input<typeof routeInput>;
export type RoutePlan = z.output<typeof routeInput>;
