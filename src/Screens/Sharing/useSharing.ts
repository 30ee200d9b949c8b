import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../hooks';
import type {TrackingState} from '../../services/tracking/types';

/** One field at a time, since the position beside them changes every second. */
export function useSharing<Field extends keyof TrackingState>(
  field: Field,
): TrackingState[Field] {
  return useAppSelector(state => state.tracking[field], shallowEqual);
}
