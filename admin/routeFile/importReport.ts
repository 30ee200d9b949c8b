import type {RouteReport, StopOutcome} from '../../functions/operations';
import {groupBy} from '../../src/lib/groupBy';
import {counted} from '../terminal';

/** Where the server and the file still differ after an import. */
const DIFFERENCES: Partial<Record<StopOutcome, string>> = {
  kept_started: 'was not changed: another driver has started it',
  kept_finished: 'was not changed: it is finished',
  kept_cancelled: 'was not changed: it is cancelled',
  kept_moved: 'was not changed: dispatch moved it to another route',
  left_out:
    'is not in the file. It stays on the route until dispatch cancels it',
};

function describeRoute({date, name, stops}: RouteReport): string[] {
  const tally = [
    ...groupBy(stops, ({outcome}) =>
      outcome.replace(/^kept.*/, 'kept').replace('_', ' '),
    ),
  ];
  return [
    `${date} ${name}: ${tally.map(([outcome, {length}]) => `${length} ${outcome}`).join(', ')}`,
    ...stops.flatMap(({orderRef, taskType, outcome}) =>
      DIFFERENCES[outcome]
        ? `  ${orderRef} (${taskType}) ${DIFFERENCES[outcome]}.`
        : [],
    ),
  ];
}

export function describeImport(reports: RouteReport[]): string[] {
  const saved = reports.filter(({changed}) => changed).length;
  return [
    ...reports.flatMap(describeRoute),
    saved > 0 ? `Saved ${counted(saved, 'route')}.` : 'Nothing changed.',
  ];
}
