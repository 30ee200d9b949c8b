import {taskType} from '../../src/domain/stop';
import {bare, type Column} from './columns';
import {createDateReader, type DateOrder} from './dates';
import {CellError, type FileFault} from './faults';
import type {Row} from './table';
import {createTimeReader} from './times';

export interface ReadOptions {
  timeZone: string;
  dateOrder?: DateOrder;
}

type Value = string | number | boolean | undefined;

export interface ParsedRow {
  number: number;
  /** Without the cells that are blank or at fault. */
  values: Partial<Record<Column, Value>>;
}

type Reader = (text: string, row: ParsedRow) => Value;

function refuse(message: string): never {
  throw new CellError(message);
}

/** Undoes the two ways in which a spreadsheet is made to keep leading zeros. */
function code(text: string): string {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(text)) {
    refuse(
      'is a number that a spreadsheet has rounded. Format the column as text, and enter it again',
    );
  }
  return text.replace(/^="(.*)"$|^'(.*)$/, '$1$2');
}

function optionalCode(text: string): string | undefined {
  return /^(n\/?a|none|null|[-–—]+)$/i.test(text)
    ? undefined
    : code(text) || undefined;
}

function degrees(text: string): number {
  const plain = text
    .replace(/^'|°$/g, '')
    .replace(/^[−–]/, '-')
    .replace(',', '.');
  return /^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i.test(plain)
    ? Number(plain)
    : refuse('is not a number of degrees, such as -89.6437');
}

function wholeNumber(text: string): number {
  if (/^\d+[.,]\d{3}$/.test(text)) {
    refuse(
      'is ambiguous: the mark may separate thousands or decimals. Write digits only',
    );
  }
  return /^\+?\d+([.,]0+)?$/.test(text)
    ? parseInt(text, 10)
    : refuse('is not a whole number');
}

function yesOrNo(text: string): boolean {
  return (
    /^(y|yes|t|true|1|x|s[ií])$/i.test(text) ||
    (/^(n|no|f|false|0)$/i.test(text) ? false : refuse('is not yes or no'))
  );
}

/** A file repeats a few dates and times thousands of times, and they are slow to work out. */
function remembering(read: Reader): Reader {
  const known = new Map<string, Value>();
  return (text, row) => {
    const key = `${row.values.date} ${text}`;
    const value = known.get(key) ?? read(text, row);
    known.set(key, value);
    return value;
  };
}

function readersFor(
  rows: Row[],
  {timeZone, dateOrder}: ReadOptions,
): Partial<Record<Column, Reader>> {
  const all = (column: Column): string[] =>
    rows.flatMap(({cells}) => cells[column] ?? []);
  const readTime = createTimeReader(
    [...all('window_start'), ...all('window_end')],
    timeZone,
  );
  const time = remembering(
    (text, {values: {date}}) => date && readTime(String(date), text),
  );
  return {
    date: remembering(createDateReader(all('date'), dateOrder)),
    window_start: time,
    window_end: time,
    sequence: wholeNumber,
    quantity: wholeNumber,
    lat: degrees,
    lng: degrees,
    order_ref: code,
    phone: optionalCode,
    serial: optionalCode,
    hcpcs: text => optionalCode(text)?.toUpperCase(),
    photo_required: yesOrNo,
    task: text =>
      taskType.safeParse(bare(text)).data ??
      refuse(`is not one of ${taskType.options.join(', ')}`),
  };
}

export function readCells(
  rows: Row[],
  options: ReadOptions,
  report: (fault: FileFault) => void,
): ParsedRow[] {
  const readers = readersFor(rows, options);
  return rows.map(({number, cells: {date, ...others}}) => {
    const row: ParsedRow = {number, values: {}};
    // The date comes first, since the times need it.
    for (const [column, text] of Object.entries({date, ...others}) as [
      Column,
      string?,
    ][]) {
      try {
        row.values[column] = text && (readers[column] ?? String)(text, row);
      } catch (error) {
        if (!(error instanceof CellError)) {
          throw error;
        }
        report({row: number, column, message: `"${text}" ${error.message}`});
      }
    }
    return row;
  });
}
