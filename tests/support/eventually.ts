import {setTimeout as pause} from 'node:timers/promises';

const GIVE_UP_AFTER = 45_000;

/** Repeats `check` until it stops throwing. */
export async function eventually<T>(check: () => T | Promise<T>): Promise<T> {
  const deadline = Date.now() + GIVE_UP_AFTER;
  for (let wait = 5; ; wait = Math.min(wait * 1.5, 250)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await pause(wait);
    }
  }
}
