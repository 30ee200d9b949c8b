import {isUtf8} from 'node:buffer';
import {readFile, stat} from 'node:fs/promises';
import {CsvError, parse, type Options} from 'csv-parse/sync';
import {counted} from '../terminal';
import {ALL_COLUMNS, columnHeaded, isOptional, type Column} from './columns';
import {refuseFile, type FileFault} from './faults';

const MAX_MEGABYTES = 30;
const MAX_ROWS = 100_000;
const HEADER_WITHIN = 50;
const SEPARATORS = [',', ';', '\t', '|'];

const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

export interface Row {
  number: number;
  /** Only the cells that are filled in. */
  cells: Partial<Record<Column, string>>;
}

async function readText(file: string): Promise<string> {
  if ((await stat(file)).size > MAX_MEGABYTES * 1e6) {
    throw new Error(
      `The file is larger than ${MAX_MEGABYTES} MB. Split it by date.`,
    );
  }
  const bytes = await readFile(file);
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new Error(
      'The file is not UTF-8 text. Save it again as "CSV UTF-8".',
    );
  }
  return new TextDecoder().decode(bytes);
}

function clean(cell: string): string {
  return cell
    .normalize()
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

function isHeader(record: string[]): boolean {
  return new Set(record.map(columnHeaded)).size > 5;
}

/** The separator is the one under which a header row appears. */
function split(text: string): string[][] {
  const top = text.split(/\r\n?|\n/, HEADER_WITHIN);
  const delimiter = SEPARATORS.find(separator =>
    top.some(line => isHeader(line.split(separator))),
  );
  if (!delimiter) {
    throw new Error(
      `No header row was found. It should name these columns: ${ALL_COLUMNS.join(', ')}.`,
    );
  }
  try {
    return parse(text, {...LENIENT, delimiter}).map(record =>
      record.map(clean),
    );
  } catch (error) {
    if (error instanceof CsvError) {
      refuseFile([
        {
          row: Number(error.records) + 1,
          message: 'A cell opens with a quotation mark that is never closed',
        },
      ]);
    }
    throw error;
  }
}

function headerFaults(
  headings: string[],
  row: number,
  below: string[][],
): FileFault[] {
  const columns = headings.map(columnHeaded);
  const missing = ALL_COLUMNS.filter(column => !columns.includes(column));
  // An unknown heading beside a missing column may be its misspelling, whose cells would be lost.
  const strangers =
    missing.length > 0
      ? headings
          .map(
            (heading, place) =>
              heading ||
              (below.some(cells => cells[place])
                ? `${place + 1} (no heading)`
                : ''),
          )
          .filter(heading => heading && !columnHeaded(heading))
      : [];
  return [
    ...missing
      .filter(column => !isOptional(column))
      .map(column => ({row, column, message: 'Is missing from the header'})),
    ...columns
      .filter((column, index) => column && columns.indexOf(column) < index)
      .map(column => ({row, column, message: 'Appears twice'})),
    ...strangers.map(column => ({
      row,
      column,
      message: `Is not known. Rename it if it is one of ${missing.join(', ')}, or remove it`,
    })),
  ];
}

/** The rows below the header, without blank ones and repeats of the header. */
export async function readTable(
  file: string,
): Promise<{rows: Row[]; faults: FileFault[]}> {
  const records = split(await readText(file));
  const start = records.findIndex(isHeader);
  const headings = records[start] ?? [];
  const faults = headerFaults(headings, start + 1, records.slice(start + 1));
  if (faults.length > 0) {
    refuseFile(faults);
  }

  const filled = [...records.entries()].filter(
    ([index, record]) =>
      index > start &&
      record.some(Boolean) &&
      record.join() !== headings.join(),
  );
  if (filled.length === 0 || filled.length > MAX_ROWS) {
    throw new Error(
      `The file has ${counted(filled.length, 'row')} below its header. It may have from 1 to ${counted(MAX_ROWS, 'row')}.`,
    );
  }

  const columns = headings.map(columnHeaded);
  const rows: Row[] = [];
  for (const [index, record] of filled) {
    if (record.slice(headings.length).some(Boolean)) {
      faults.push({
        row: index + 1,
        message:
          'Has more cells than the header. Put quotation marks around text that holds the separator',
      });
    } else {
      const cells = record.flatMap((cell, place) =>
        cell && columns[place] ? [[columns[place], cell]] : [],
      );
      rows.push({number: index + 1, cells: Object.fromEntries(cells)});
    }
  }
  return {rows, faults};
}
