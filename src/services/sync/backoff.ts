import {MINUTE, SECOND} from '../../domain/time';

export const MAX_ATTEMPTS = 10;

/** How long to wait after this many failures in a row. */
export function backoffAfter(failures: number): number {
  return [5 * SECOND, 30 * SECOND, 2 * MINUTE][failures - 1] ?? 10 * MINUTE;
}
