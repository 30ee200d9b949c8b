import {useEffect, useLayoutEffect, useState} from 'react';
import {SECOND} from '../domain/time';
import {useDependencies, useSignal} from '../hooks';
import {createSignal} from '../lib/signal';

/** Long enough for the last overlay to fade away. */
const PAUSE = SECOND;

const overlaysOpen = createSignal(0);
export const overlaysClosed = createSignal(0);

function countOverlay(): () => void {
  overlaysOpen.set(overlaysOpen.get() + 1);
  return () => {
    overlaysOpen.set(overlaysOpen.get() - 1);
    overlaysClosed.set(overlaysClosed.get() + 1);
  };
}

export function useCountedOverlay(visible: boolean): void {
  useLayoutEffect(() => (visible ? countOverlay() : undefined), [visible]);
}

/** Holds back a dialog that the driver did not ask for. iOS never shows one that opens over another. */
export function useOverlayTurn(wanted: boolean): boolean {
  const {clock} = useDependencies().ports;
  const clear = useSignal(overlaysOpen) === 0;
  const [due, setDue] = useState(false);
  if (due && !wanted) {
    setDue(false);
  }
  useEffect(
    () =>
      wanted && clear ? clock.after(PAUSE, () => setDue(true)) : undefined,
    [clock, wanted, clear],
  );
  return due;
}
