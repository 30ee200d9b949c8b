import {customAlphabet} from 'nanoid';

const generate = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
);

/** Random letters and digits: 125 bits at the default length. */
export function newId(length: number = 21): string {
  return generate(length);
}
