import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {useAppSelector, useTimeFormat} from '../../hooks';

/** Names the day of an instant or a calendar date: Today, Yesterday, or the date. */
export function useDayName(): (when: number | string) => string {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const today = useAppSelector(state => state.day.today);
  return when => {
    const day = moment(when);
    if (day.isSame(today, 'day')) {
      return t('common.today');
    }
    if (day.isSame(moment(today).subtract(1, 'day'), 'day')) {
      return t('common.yesterday');
    }
    return day.isSame(today, 'year') ? format.day(when) : format.date(when);
  };
}
