import {syncAccess} from '../functions/operations';
import {SECOND} from '../src/domain/time';
import {officeEndpoints} from './office/endpoints';
import {emulatedServer} from './office/server';
import {LOGINS} from './seed/logins';
import {seed} from './seed/seed';
import {addresses, webPorts} from './stack/addresses';
import {runCommand} from './stack/lifetime';
import {requireFreePorts} from './stack/prerequisites';
import {startStack} from './stack/stack';
import {serveWeb} from './web';

const ACCESS_SYNC_EVERY = 15 * SECOND;

function welcome(logFile: string): string {
  const logins = Object.values(LOGINS).map(
    ({email, about}) => `  ${email.padEnd(22)}${about}`,
  );
  return `
Porchlight is running.

  Phone and dev panel   ${addresses.dev}/
  The app alone         ${addresses.dev}/app/
  Caught mail           ${addresses.dev}/dev/mail
  Server log            ${logFile}

Sign in as one of these. The code appears in the dev panel.

${logins.join('\n')}

Ctrl-C stops everything. The next run starts with new data, signed out.`;
}

runCommand(async defer => {
  await requireFreePorts({web: webPorts.dev});
  const stack = await startStack(defer);
  const desk = await seed(emulatedServer());

  // The emulators never run a scheduled function.
  const schedule = setInterval(
    () => syncAccess(desk).catch(console.error),
    ACCESS_SYNC_EVERY,
  );
  defer(() => clearInterval(schedule));

  await serveWeb(defer, {
    'GET /mail': () => stack.mail,
    ...officeEndpoints(desk),
  });
  console.log(welcome(stack.logFile));
  return stack.running;
});
