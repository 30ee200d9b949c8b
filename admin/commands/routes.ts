import {Option, type Command} from 'commander';
import {
  getOrganization,
  importRoutes,
  timeZoneInput,
} from '../../functions/operations';
import {connect} from '../connect';
import type {DateOrder} from '../routeFile/dates';
import {describeImport} from '../routeFile/importReport';
import {readRouteFile} from '../routeFile/routeFile';
import {createProgress, say} from '../terminal';

interface Flags {
  dateOrder?: DateOrder;
}

function dateOrderOption(): Option {
  return new Option(
    '--date-order <order>',
    'how to read a date such as 03/04/2027',
  ).choices(['mdy', 'dmy']);
}

async function check(
  file: string,
  {timeZone, dateOrder}: Flags & {timeZone: string},
): Promise<void> {
  const {data, error} = timeZoneInput.safeParse(timeZone);
  if (error) {
    throw new Error(`--time-zone: ${error.issues[0]?.message}`);
  }
  const {plans} = await readRouteFile(file, {timeZone: data, dateOrder});
  const inUtc = (name: string, value: unknown): unknown =>
    name.startsWith('window') ? new Date(Number(value)).toISOString() : value;
  say(JSON.stringify(plans, inUtc, 2));
}

export function addRouteCommands(program: Command): void {
  const routes = program
    .command('routes')
    .description('check and import route files');
  routes
    .command('check <file>')
    .description(
      'print a CSV file’s routes as JSON, or its faults; needs no server',
    )
    .requiredOption(
      '--time-zone <zone>',
      'of the file’s times, such as America/Chicago',
    )
    .addOption(dateOrderOption())
    .action(check);
  routes
    .command('import <file>')
    .description('save a CSV file’s routes; a file with a fault saves nothing')
    .addOption(dateOrderOption())
    .action(async (file: string, {dateOrder}: Flags) => {
      const desk = await connect(program);
      const {timeZone} = await getOrganization(desk, desk.orgId);
      const {inputs, refuse} = await readRouteFile(file, {timeZone, dateOrder});
      const progress = createProgress();
      const reports = await importRoutes(desk, inputs, (phase, done, total) =>
        progress(`${phase} route ${done} of ${total}`),
      ).catch(refuse);
      describeImport(reports).forEach(say);
    });
}
