import {counted} from '../terminal';

/** Rows are numbered as a spreadsheet shows them. */
export interface FileFault {
  row: number;
  column?: string;
  message: string;
}

/** Why one cell cannot be read. */
export class CellError extends Error {}

export function refuseFile(faults: FileFault[]): never {
  const lines = [...faults]
    .sort((a, b) => a.row - b.row)
    .map(
      ({row, column, message}) =>
        `Row ${row}${column ? `, column ${column}` : ''}: ${message}`,
    );
  throw new Error(
    [...lines, `${counted(faults.length, 'fault')}. Nothing was saved.`].join(
      '\n',
    ),
  );
}
