import {useMemo} from 'react';
import {createTimeFormat, type TimeFormat} from '../lib/timeFormat';
import {useDependencies} from './useDependencies';
import {useLanguage} from './useLanguage';

export function useTimeFormat(): TimeFormat {
  const language = useLanguage();
  const uses24HourClock = useDependencies().ports.appInfo.uses24HourClock();
  return useMemo(
    () => createTimeFormat(language, uses24HourClock),
    [language, uses24HourClock],
  );
}
