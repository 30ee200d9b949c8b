import {createServer} from 'node:http';
import {startTranslationStandIn} from '../translation/standIn';
import {addresses, stackPorts} from './addresses';
import {startEmulators, type Emulators} from './emulators';
import {listen, serve} from './http';
import {ROOT, SetupError, type Defer} from './lifetime';
import type {CaughtMail} from './mail';
import {startMailCatcher} from './mailCatcher';
import {requireEmulatorTools, requireFreePorts} from './prerequisites';
import {request} from './request';

interface Stack extends Emulators {
  mail: readonly CaughtMail[];
}

export interface StackInfo {
  checkout: string;
  logFile: string;
}

/** Starts the Auth, Firestore and Functions emulators, the mail catcher and the translation stand-in. */
export async function startStack(defer: Defer): Promise<Stack> {
  requireEmulatorTools();
  await requireFreePorts(stackPorts);
  console.error('Starting the Firebase emulators…');

  const mail = await startMailCatcher(defer);
  defer((await startTranslationStandIn(stackPorts.translation)).close);
  const emulators = await startEmulators(defer);

  // Tests run in other processes, and reach the stack through this.
  const control = serve({
    'GET /': (): StackInfo => ({checkout: ROOT, logFile: emulators.logFile}),
    'GET /mail': () => mail,
    'POST /rebundle': emulators.rebundle,
  });
  defer(await listen(createServer(control), stackPorts.control));
  return {...emulators, mail};
}

/** Uses this checkout's running stack, with its functions brought up to date, or else starts one. */
export async function ensureStack(defer: Defer): Promise<void> {
  const found = await request<StackInfo>(addresses.control).catch(() => null);
  if (found?.checkout === ROOT) {
    await request(`${addresses.control}/rebundle`, {}).catch((error: Error) => {
      throw new SetupError(error.message);
    });
  } else {
    await startStack(defer);
  }
}
