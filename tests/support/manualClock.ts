import {setImmediate as nextTurn} from 'node:timers/promises';
import {TIME_ZONE} from './morning';

/** A clock that stands still, and runs no timer, until it is told to move. */
export function createManualClock(start = Date.now(), zone = TIME_ZONE) {
  const timers = new Set<{due: number; task: () => void}>();
  let elapsed = 0;
  let offset = start;

  return {
    now: () => offset + elapsed,
    timeZone: () => zone,
    after(ms: number, task: () => void) {
      const timer = {due: elapsed + Math.ceil(ms), task};
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    /** Lets time pass. After each timer, whatever needs no network gets to finish. */
    async advance(ms: number) {
      const end = elapsed + ms;
      for (;;) {
        await nextTurn();
        const [next] = [...timers].sort((a, b) => a.due - b.due);
        if (!next || next.due > end) {
          break;
        }
        elapsed = Math.max(elapsed, next.due);
        timers.delete(next);
        next.task();
      }
      elapsed = Math.max(elapsed, end);
    },
    /** Sets the time, as in the phone's settings. Timers are not affected. */
    jump(ms: number) {
      offset += ms;
    },
    setTimeZone(name: string) {
      zone = name;
    },
  };
}
