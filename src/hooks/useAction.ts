import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDependencies} from './useDependencies';
import {showToast} from './toast';

export interface Action<Args extends unknown[]> {
  /** Resolves whether it ran and succeeded. Never rejects. */
  run(...args: Args): Promise<boolean>;
  busy: boolean;
}

/** Runs `task` once however often it is tapped meanwhile, and shows `failure` (by default, "could not save") if it rejects. */
export function useAction<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
  failure?: string,
): Action<Args> {
  const {t} = useTranslation();
  const {haptics} = useDependencies().ports;
  const [busy, setBusy] = useState(false);
  // State alone would let a second tap through before the next render.
  const running = useRef(false);

  async function run(...args: Args): Promise<boolean> {
    if (running.current) {
      return false;
    }
    running.current = true;
    setBusy(true);
    try {
      await task(...args);
      return true;
    } catch {
      haptics.play('warning');
      showToast(failure ?? t('common.saveFailed'), 'danger');
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {run, busy};
}
