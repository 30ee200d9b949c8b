import type {Unsubscribe} from './signal';

export const systemClock = {
  now: (): number => Date.now(),
  timeZone: (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  after(ms: number, task: () => void): Unsubscribe {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};
