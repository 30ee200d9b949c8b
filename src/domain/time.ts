import {z} from 'zod';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const timestamp = z.custom<{toMillis(): number}>(
  value => typeof value === 'object' && value !== null && 'toMillis' in value,
);

/** Milliseconds since 1970, UTC. Also reads a timestamp from any Firestore SDK. */
export const instant = z.union([
  z.int(),
  timestamp.transform(value => Math.floor(value.toMillis())),
]);

/** A day on the calendar, `YYYY-MM-DD`, in no time zone. */
export const calendarDate = z.iso.date('Use a date written as YYYY-MM-DD');

export function dateInZone(at: number, timeZone: string): string {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  }).formatToParts(at);
  return ['year', 'month', 'day']
    .map(type => parts.find(part => part.type === type)?.value)
    .join('-');
}

const INSTANT_FIELD = /At$|^window(Start|End)$/;

/**
 * A document as Firestore stores it: each top-level instant becomes a `Date`, which every SDK
 * writes as a timestamp. Nested instants stay numbers, so hashed content is stored as it was hashed.
 */
export function toStored(fields: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      typeof value === 'number' && INSTANT_FIELD.test(name)
        ? new Date(value)
        : value,
    ]),
  );
}
