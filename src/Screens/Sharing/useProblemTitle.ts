import {useTranslation} from 'react-i18next';
import {useAppSelector, useTimeFormat} from '../../hooks';
import type {SharingWarning} from '../../services/tracking/types';

/** Names a warning in a few words. */
export function useProblemTitle(): (warning: SharingWarning) => string {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const today = useAppSelector(state => state.day.today);
  const stalledSince = useAppSelector(({tracking}) =>
    tracking.position ? null : tracking.lastFixAt,
  );
  return warning =>
    warning === 'stalled' && stalledSince !== null
      ? t('sharing.stalledSince', {time: format.recent(stalledSince, today)})
      : t(`sharing.warning.${warning}.title`);
}
