import moment from 'moment';
import 'moment/locale/es';
import type {Language} from '../domain/fields';

/** An instant, or a calendar date (`YYYY-MM-DD`), which reads the same in every zone. */
type When = number | string;

/** Times in the phone's zone and clock format. */
export interface TimeFormat {
  /** 9:42 AM */
  time(at: number): string;
  /** 9:00–10:00 AM */
  window(start: number, end: number): string;
  /** Thu, Jan 7 */
  day(when: When): string;
  /** Jan 7, 2027 */
  date(when: When): string;
  /** The time, with its day unless that is the day of `now`. */
  recent(at: number, now: When): string;
  /** 7 and Jan */
  tile(when: When): {day: string; month: string};
}

const PATTERNS: Record<Language, {day: string; date: string}> = {
  en: {day: 'ddd, MMM D', date: 'MMM D, YYYY'},
  es: {day: 'ddd D MMM', date: 'D MMM YYYY'},
};

export function createTimeFormat(
  language: Language,
  uses24HourClock: boolean,
): TimeFormat {
  const format = (when: When, pattern: string): string =>
    moment(when).locale(language).format(pattern);
  const time = (at: number): string =>
    format(at, uses24HourClock ? 'HH:mm' : 'h:mm A');
  const day = (when: When): string => format(when, PATTERNS[language].day);
  const recent = (at: number, now: When): string =>
    moment(at).isSame(now, 'day') ? time(at) : `${day(at)}, ${time(at)}`;
  const halfDay = (at: number): string => format(at, 'YYYY-MM-DD A');

  return {
    time,
    day,
    recent,
    date: when => format(when, PATTERNS[language].date),
    tile: when => ({day: format(when, 'D'), month: format(when, 'MMM')}),
    window(start, end) {
      const sharesMeridiem =
        !uses24HourClock && halfDay(start) === halfDay(end);
      return `${sharesMeridiem ? format(start, 'h:mm') : time(start)}–${time(end)}`;
    },
  };
}

export function partOfDay(at: number): 'morning' | 'afternoon' | 'evening' {
  const hour = moment(at).hour();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}
