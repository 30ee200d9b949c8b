import {createServer} from 'node:http';
import path from 'node:path';
import {syncAccess} from '../functions/operations';
import {SECOND} from '../src/domain/time';
import {officeEndpoints} from './office/endpoints';
import {emulatedServer} from './office/server';
import {LOGINS} from './seed/logins';
import {seed} from './seed/seed';
import {addresses, webPorts} from './stack/addresses';
import {listen, serve, type Endpoints} from './stack/http';
import {ROOT, runCommand, type Defer} from './stack/lifetime';
import {requireFreePorts} from './stack/prerequisites';
import {startStack} from './stack/stack';

const ACCESS_SYNC_EVERY = 15 * SECOND;

/** Vite runs as middleware, since on a server of its own it would exit on a signal before the emulators stop. */
async function serveWeb(defer: Defer, endpoints: Endpoints): Promise<void> {
  const server = createServer();
  const vite = await (
    await import('vite')
  ).createServer({
    configFile: path.join(ROOT, 'dev/browser/vite.config.mts'),
    server: {middlewareMode: true, hmr: {server}},
    plugins: [
      {
        name: 'dev-endpoints',
        configureServer({middlewares}) {
          middlewares.use('/dev', serve(endpoints));
        },
      },
    ],
  });
  defer(() => vite.close());
  defer(await listen(server.on('request', vite.middlewares), webPorts.dev));
}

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

Ctrl-C stops everything, and discards the server's data.`;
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
