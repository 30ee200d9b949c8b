import {useTranslation} from 'react-i18next';
import type {Stop} from '../../domain/stop';
import {useAppSelector} from '../../hooks';
import {selectRoute} from '../../redux/selectors';

/** "3 of 8", or the office's number alone where a gap in its numbering would make that untrue. */
export function useStopPlace({id, routeId, sequence}: Stop): string {
  const {t} = useTranslation();
  const stopIds = useAppSelector(state => selectRoute(state, routeId)?.stopIds);
  return stopIds?.[sequence - 1] === id
    ? t('stop.place', {sequence, total: stopIds.length})
    : t('stop.number', {sequence});
}
