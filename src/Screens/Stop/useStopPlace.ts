import {useTranslation} from 'react-i18next';
import type {Stop} from '../../domain/stop';
import {useAppSelector} from '../../hooks';
import {selectRoute} from '../../redux/selectors';

interface StopPlace {
  /** Such as "3 of 8". */
  place: string;
  /** False after a gap in the office's numbering, where the second stop may be stop 3. */
  isItsNumber: boolean;
}

export function useStopPlace({id, routeId, sequence}: Stop): StopPlace {
  const {t} = useTranslation();
  const stopIds = useAppSelector(
    state => selectRoute(state, routeId)?.stopIds,
  ) ?? [id];
  const position = stopIds.indexOf(id) + 1;
  return {
    place: t('stop.place', {position, total: stopIds.length}),
    isItsNumber: position === sequence,
  };
}
