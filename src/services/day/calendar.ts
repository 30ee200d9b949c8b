import {dateInZone, MINUTE} from '../../domain/time';
import {createSignal, type Signal, type Unsubscribe} from '../../lib/signal';
import type {Core} from '../workspace/types';

/** The date in the phone's zone. It looks each minute, since the clock and the zone can both be changed. */
export function followToday({
  ports: {clock, visibility},
  onClose,
}: Core): Signal<string> {
  const today = createSignal('');
  let cancel: Unsubscribe | undefined;

  function look(): void {
    cancel?.();
    cancel = clock.after(MINUTE, look);
    today.set(dateInZone(clock.now(), clock.timeZone()));
  }

  look();
  onClose(visibility.subscribe(look));
  onClose(() => cancel?.());
  return today;
}
