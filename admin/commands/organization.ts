import {readFileSync} from 'node:fs';
import {InvalidArgumentError, Option, type Command} from 'commander';
import {
  createOrganization,
  getOrganization,
  updateOrganization,
  type NewOrganization,
} from '../../functions/operations';
import type {ChecklistPoint, Organization} from '../../src/domain/people';
import {connect} from '../connect';
import {say} from '../terminal';

interface Flags {
  name: string;
  timeZone: string;
  dispatchPhone?: string;
  translation?: 'on' | 'off';
  checklist?: ChecklistPoint[];
}

/** The server checks its shape. */
function readChecklist(file: string): ChecklistPoint[] {
  const bytes = readFileSync(file);
  try {
    return JSON.parse(new TextDecoder('utf-8', {fatal: true}).decode(bytes));
  } catch (error) {
    throw new InvalidArgumentError(`It is not JSON in UTF-8. ${error}`);
  }
}

function withFlags(command: Command, isNew: boolean): Command {
  return command
    .addOption(
      new Option('--name <name>', 'as it appears on proof').makeOptionMandatory(
        isNew,
      ),
    )
    .addOption(
      new Option(
        '--time-zone <zone>',
        'of its route files, such as America/Chicago',
      ).makeOptionMandatory(isNew),
    )
    .option('--dispatch-phone <number>', 'what drivers call; "" for none')
    .addOption(
      new Option('--translation <state>', 'message translation').choices([
        'on',
        'off',
      ]),
    )
    .option(
      '--checklist <file>',
      'the fitting checklist, as JSON: [{id, en, es}]',
      readChecklist,
    );
}

function settingsOf({
  dispatchPhone,
  translation,
  checklist,
  ...named
}: Flags): Omit<NewOrganization, 'id'> {
  return {
    ...named,
    dispatchPhone: dispatchPhone === '' ? null : dispatchPhone,
    features: translation && {translation: translation === 'on'},
    fittingChecklist: checklist,
  };
}

function show(organization: Organization): void {
  say(JSON.stringify(organization, null, 2));
}

export function addOrganizationCommands(program: Command): void {
  const org = program
    .command('org')
    .description('create an organization, or change its settings');

  withFlags(org.command('create'), true)
    .description('create the organization named by --org')
    .action(async (flags: Flags) => {
      const desk = await connect(program);
      show(
        await createOrganization(desk, {id: desk.orgId, ...settingsOf(flags)}),
      );
    });
  withFlags(org.command('set'), false)
    .description('change only the settings given')
    .action(async (flags: Flags) =>
      show(await updateOrganization(await connect(program), settingsOf(flags))),
    );
  org
    .command('show')
    .description('print its settings')
    .action(async () => {
      const desk = await connect(program);
      show(await getOrganization(desk, desk.orgId));
    });
}
