import {DateTime} from 'luxon';
import {CellError} from './faults';

const TIME =
  /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::([0-5]\d)(?:\.0+)?)?)? ?(?:([ap])\.? ?(?:m\.?)?)?$/i;

/** Someone who types 2:00 more likely means the afternoon, and a program more likely the night. */
const FIRST_MORNING_HOUR = 6;

function readClock(
  text: string,
  fileHasMeridiem: boolean,
): {hour: number; minute: number; second: number} {
  const [, hours, minutes, seconds, half] = TIME.exec(text) ?? [];
  const [hour, minute, second] = [
    Number(hours),
    Number(minutes ?? 0),
    Number(seconds ?? 0),
  ];
  if (
    !(minutes || half) ||
    (half
      ? hour < 1 || hour > 12
      : hour * 3600 + minute * 60 + second > 24 * 3600)
  ) {
    throw new CellError('is not a time. Write 14:30 or 2:30 PM');
  }
  if (half) {
    return {
      hour: (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0),
      minute,
      second,
    };
  }
  if (
    !text.startsWith('0') &&
    hour < (fileHasMeridiem ? 12 : FIRST_MORNING_HOUR)
  ) {
    throw new CellError('is ambiguous. Add AM or PM');
  }
  return {hour, minute, second};
}

/** Reads one file's times of day as instants. */
export function createTimeReader(
  texts: string[],
  zone: string,
): (date: string, text: string) => number {
  const hasMeridiem = texts.some(text => TIME.exec(text)?.[4]);
  return (date, text) => {
    const clock = readClock(text, hasMeridiem);
    const at = DateTime.fromISO(date, {zone}).set(clock);
    if (at.hour !== clock.hour % 24 || at.minute !== clock.minute) {
      throw new CellError(
        `does not exist on ${date}, when the clocks go forward`,
      );
    }
    if (at.getPossibleOffsets().length > 1) {
      throw new CellError(
        `is ambiguous: it comes twice on ${date}, when the clocks go back`,
      );
    }
    return at.toMillis();
  };
}
