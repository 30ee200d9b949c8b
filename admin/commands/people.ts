import type {Command} from 'commander';
import {
  addDriver,
  disableDriver,
  enableDriver,
  grantDispatch,
  listDrivers,
} from '../../functions/operations';
import type {Driver} from '../../src/domain/people';
import {connect} from '../connect';
import {counted, say} from '../terminal';

function show({active, displayName, email, locale}: Driver): void {
  say(
    `${active ? 'active  ' : 'disabled'}  ${locale.padEnd(5)}  ${displayName} <${email}>`,
  );
}

export function addPeopleCommands(program: Command): void {
  const drivers = program
    .command('drivers')
    .description('add, disable, enable and list drivers');
  drivers
    .command('add <email>')
    .description('issue an account, or adopt one made in Firebase’s console')
    .requiredOption('--name <name>', 'as it appears on proof')
    .option('--locale <tag>', 'such as en-US or es-MX')
    .action(
      async (email: string, {name, locale}: {name: string; locale?: string}) =>
        show(
          await addDriver(await connect(program), {
            email,
            displayName: name,
            locale,
          }),
        ),
    );
  drivers
    .command('disable <email>')
    .description('cut off access at once; unsent work stays on the phone')
    .action(async (email: string) =>
      show(await disableDriver(await connect(program), {email})),
    );
  drivers
    .command('enable <email>')
    .description('restore access')
    .action(async (email: string) =>
      show(await enableDriver(await connect(program), {email})),
    );
  drivers
    .command('list')
    .description('list every driver')
    .action(async () => {
      const all = await listDrivers(await connect(program));
      all.forEach(show);
      say(counted(all.length, 'driver'));
    });

  program
    .command('dispatch')
    .description('grant the dispatch role')
    .command('grant <email>')
    .description(
      'let an account read the organization and call the dispatch functions',
    )
    .action(async (email: string) => {
      const granted = await grantDispatch(await connect(program), {email});
      say(`${granted.email} has the dispatch role.`);
    });
}
