import {createSignal, type Signal} from '../../lib/signal';
import type {Day} from '../day/types';
import {hasWorkLeft} from './workday';

/** Whether to offer turning sharing off, because the day's work has just ended. */
interface DayEndOffer extends Signal<boolean> {
  withdraw(): void;
  close(): void;
}

export function createDayEndOffer(
  day: Signal<Day>,
  isOn: () => boolean,
): DayEndOffer {
  const offered = createSignal(false);
  let hadWork = hasWorkLeft(day.get());
  const withdraw = (): void => offered.set(false);

  const close = day.subscribe(current => {
    if (hasWorkLeft(current) === hadWork) {
      return;
    }
    hadWork = !hadWork;
    offered.set(!hadWork && isOn());
  });

  return {get: offered.get, subscribe: offered.subscribe, withdraw, close};
}
