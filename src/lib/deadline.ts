import {CodedError} from './codedError';
import type {Unsubscribe} from './signal';

interface Timers {
  after(ms: number, task: () => void): Unsubscribe;
}

/** Stops waiting after `ms`. The work itself goes on, so a request may still arrive. */
export function withDeadline<T>(
  clock: Timers,
  ms: number,
  work: Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ms, () =>
      reject(new CodedError('deadline-exceeded', 'No answer in time')),
    );
    work.then(resolve, reject).finally(cancel);
  });
}
