import {DateTime} from 'luxon';
import {CellError} from './faults';

export type DateOrder = 'mdy' | 'dmy';

const NUMERIC: Record<DateOrder, string> = {mdy: 'M d yy', dmy: 'd M yy'};
const UNAMBIGUOUS = [
  'yyyy M d',
  'yyyyMMdd',
  'MMM d yy',
  'MMMM d yy',
  'd MMM yy',
  'd MMMM yy',
];

/** A year outside this century is a slip, such as 207 for 2027. */
function readAs(text: string, formats: string[]): string[] {
  const words = text
    .replace(/[T ](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? ?AM)$/i, '')
    .replace(
      /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+|(?<=\d)(st|nd|rd|th)\b/gi,
      '',
    )
    .replace(/\W+/g, ' ')
    .trim();
  return [
    ...new Set(
      formats.flatMap(
        format =>
          DateTime.fromFormat(words, format, {
            locale: 'en-US',
            zone: 'utc',
          }).toISODate() ?? [],
      ),
    ),
  ].filter(date => date.startsWith('20'));
}

/** Reads one file's dates. One that can be read only one way, such as 18/01/2027, settles the order for the rest. */
export function createDateReader(
  texts: string[],
  given?: DateOrder,
): (text: string) => string {
  const numeric = [...new Set(texts)].filter(
    text => readAs(text, Object.values(NUMERIC)).length > 0,
  );
  const orders = given
    ? [NUMERIC[given]]
    : Object.values(NUMERIC).filter(format =>
        numeric.every(text => readAs(text, [format]).length > 0),
      );

  return text => {
    const [date, other] = readAs(text, [...UNAMBIGUOUS, ...orders]);
    if (other) {
      throw new CellError(
        `is ambiguous: it may be ${date} or ${other}. Write YYYY-MM-DD, or give --date-order`,
      );
    }
    if (date) {
      return date;
    }
    throw new CellError(
      numeric.includes(text)
        ? `has its day and month in another order than ${given ?? 'other dates in the file'}`
        : 'is not a date. Write YYYY-MM-DD',
    );
  };
}
