import {SECOND} from '../../domain/time';
import {createSignal, type Signal, type Unsubscribe} from '../../lib/signal';
import type {Day} from '../day/types';
import type {Clock} from '../ports/device';
import {hasWorkLeft} from './workday';

/** Lets the sheet that closed the last stop leave first: iOS presents one modal at a time. */
const PAUSE = SECOND;

/** Whether to offer turning sharing off, because the day's work has just ended. */
export interface DayEndOffer extends Signal<boolean> {
  withdraw(): void;
  close(): void;
}

export function createDayEndOffer(
  day: Signal<Day>,
  clock: Clock,
  isOn: () => boolean,
): DayEndOffer {
  const offered = createSignal(false);
  let hadWork = hasWorkLeft(day.get());
  let cancelPause: Unsubscribe | undefined;

  function withdraw(): void {
    cancelPause?.();
    offered.set(false);
  }

  const close = day.subscribe(current => {
    if (hasWorkLeft(current) === hadWork) {
      return;
    }
    hadWork = !hadWork;
    withdraw();
    if (!hadWork && isOn()) {
      cancelPause = clock.after(PAUSE, () => offered.set(true));
    }
  });

  return {get: offered.get, subscribe: offered.subscribe, withdraw, close};
}
