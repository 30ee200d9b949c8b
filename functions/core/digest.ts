import {createHash} from 'node:crypto';
import stableStringify from 'fast-json-stable-stringify';

/** 128 bits that depend only on the value. Safe as a document's id. */
export function digest(value: unknown): string {
  return createHash('sha256')
    .update(stableStringify(value))
    .digest('hex')
    .slice(0, 32);
}

/** Whether two pieces of plain data are equal, whatever the order of their keys. */
export function isSame(a: unknown, b: unknown): boolean {
  return stableStringify(a) === stableStringify(b);
}
