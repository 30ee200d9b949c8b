import {
  InvalidInput,
  parseRoutes,
  routeIdOf,
  stopIdOf,
  type Fault,
  type RouteInput,
} from '../../functions/operations';
import type {TaskType} from '../../src/domain/stop';
import {groupBy} from '../../src/lib/groupBy';
import {readCells, type ParsedRow, type ReadOptions} from './cells';
import {
  COLUMNS,
  columnsOf,
  isOptional,
  type Column,
  type Level,
} from './columns';
import {refuseFile, type FileFault} from './faults';
import {readTable} from './table';

/** These say which stop a row belongs to, so every row needs them. */
const IDENTITY: Column[] = ['route', 'date', 'order_ref', 'task'];

/** A route's rows, by stop. */
type RouteRows = ParsedRow[][];
type Report = (fault: FileFault) => void;

interface RouteFile {
  inputs: RouteInput[];
  /** The inputs with their defaults filled in. */
  plans: ReturnType<typeof parseRoutes>;
  /** Throws the server's refusal of `inputs` again, as rows and columns. */
  refuse(error: unknown): never;
}

/** Routes by date, and stops by sequence. Otherwise they keep the file's order. */
function arrange(rows: ParsedRow[], report: Report): RouteRows[] {
  const placed = rows.filter(({number, values}) => {
    const blank = IDENTITY.filter(column => values[column] === undefined);
    blank.forEach(column => report({row: number, column, message: 'Is empty'}));
    return blank.length === 0;
  });
  const sequenceOf = (stop: ParsedRow[]): number =>
    Number(
      stop.find(({values}) => values.sequence)?.values.sequence ??
        Number.MAX_SAFE_INTEGER,
    );
  const byDate = placed.sort((a, b) =>
    String(a.values.date).localeCompare(String(b.values.date)),
  );
  const routes = groupBy(byDate, ({values}) =>
    routeIdOf('', {date: String(values.date), name: String(values.route)}),
  );
  return [...routes.values()].map(route => {
    const stops = groupBy(route, ({values}) =>
      stopIdOf('', '', {
        orderRef: String(values.order_ref),
        taskType: values.task as TaskType,
      }),
    );
    return [...stops.values()].sort((a, b) => sequenceOf(a) - sequenceOf(b));
  });
}

/** The fields that these rows share. One row may speak for the others, but none may disagree. */
function fieldsOf(level: Level, rows: ParsedRow[], report: Report): object {
  const fields = columnsOf(level).map(column => {
    const [first, ...others] = rows.filter(
      ({values}) => values[column] !== undefined,
    );
    if (!first && !isOptional(column)) {
      rows.forEach(({number}) =>
        report({row: number, column, message: 'Is empty'}),
      );
    }
    const spelling = (row?: ParsedRow): string =>
      String(row?.values[column]).toLowerCase();
    for (const {number} of others.filter(
      row => spelling(row) !== spelling(first),
    )) {
      report({
        row: number,
        column,
        message: `Differs from row ${first?.number}, which is the same ${level}`,
      });
    }
    return [COLUMNS[column].field, first?.values[column]];
  });
  return Object.fromEntries(fields);
}

/** `path` runs `[route, 'stops', stop, 'items', item, field]`, or ends in a field sooner. */
function locate(routes: RouteRows[], {path, message}: Fault): FileFault {
  const [route = 0, stop = 0, item = 0] = path.filter(
    step => typeof step === 'number',
  );
  const level = path.length > 4 ? 'item' : path.length > 2 ? 'stop' : 'route';
  const column = columnsOf(level).find(
    candidate => COLUMNS[candidate].field === path.at(-1),
  );
  return {
    row: routes[route]?.[stop]?.[item]?.number ?? 0,
    column,
    message: column
      ? message
      : `This ${level}’s ${String(path.at(-1))}: ${message}`,
  };
}

/** Rejects with every fault in the file that can be found without a server. */
export async function readRouteFile(
  file: string,
  options: ReadOptions,
): Promise<RouteFile> {
  const {rows, faults} = await readTable(file);
  const atFault = new Set<string>();

  // The first fault in a cell is the cause of any others.
  function report(fault: FileFault): void {
    const cell = `${fault.row} ${fault.column}`;
    if (!atFault.has(cell)) {
      atFault.add(cell);
      faults.push(fault);
    }
  }

  const routes = arrange(readCells(rows, options, report), report);
  const inputs = routes.map(stops => ({
    ...fieldsOf('route', stops.flat(), report),
    stops: stops.map(items => ({
      ...fieldsOf('stop', items, report),
      items: items.map(item => fieldsOf('item', [item], report)),
    })),
  })) as RouteInput[];

  function refuse(error: unknown): never {
    if (!(error instanceof InvalidInput)) {
      throw error;
    }
    error.faults.forEach(fault => report(locate(routes, fault)));
    refuseFile(faults);
  }

  const plans = await Promise.resolve(inputs).then(parseRoutes).catch(refuse);
  return faults.length > 0 ? refuseFile(faults) : {inputs, plans, refuse};
}
