import {Command, Option} from 'commander';
import {addOrganizationCommands} from './commands/organization';
import {addPeopleCommands} from './commands/people';
import {addProofCommands} from './commands/proof';
import {addRouteCommands} from './commands/routes';
import {warn} from './terminal';

export async function runAdmin(): Promise<void> {
  // npm runs a script in the project's root, but paths are typed from where the operator stands.
  process.chdir(process.env.INIT_CWD ?? '.');
  const program = new Command('npm run admin --')
    .description(
      'Sets up an organization, gets its routes in and its proof out.',
    )
    .addOption(
      new Option('--project <id>', 'the Firebase project').env(
        'GCLOUD_PROJECT',
      ),
    )
    .addOption(
      new Option('--org <id>', 'the organization').env('PORCHLIGHT_ORG'),
    )
    .configureHelp({showGlobalOptions: true});
  addOrganizationCommands(program);
  addPeopleCommands(program);
  addRouteCommands(program);
  addProofCommands(program);

  await program.parseAsync().catch((error: Error) => {
    warn(error.message);
    process.exitCode = 1;
  });
}
