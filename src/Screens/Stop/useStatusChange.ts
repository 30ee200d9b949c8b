import {AccessibilityInfo} from 'react-native';
import {useAction, useDependencies} from '../../hooks';
import type {Action} from '../../hooks/useAction';

/** Confirms a saved status to a driver who is not looking: a haptic, and `status` read aloud. */
export function useStatusChange<Args extends unknown[]>(
  save: (...args: Args) => Promise<void>,
  status: string,
): Action<Args> {
  const {haptics} = useDependencies().ports;
  return useAction(async (...args: Args) => {
    await save(...args);
    haptics.play('success');
    AccessibilityInfo.announceForAccessibility(status);
  });
}
