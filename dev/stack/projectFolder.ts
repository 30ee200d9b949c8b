import {execFile} from 'node:child_process';
import {copyFile, mkdir, readFile, symlink, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import firebaseConfig from '../../firebase.json';
import {HOST, stackPorts} from './addresses';
import {functionParams, functionSecrets} from './functionSettings';
import {ROOT, SetupError} from './lifetime';

function dotenv(settings: Record<string, string | number>): string {
  return Object.entries(settings)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join('');
}

function localConfig(): object {
  const at = (port: number): object => ({host: HOST, port});
  return {
    firestore: {rules: path.join(ROOT, firebaseConfig.firestore.rules)},
    functions: firebaseConfig.functions,
    emulators: {
      ...firebaseConfig.emulators,
      auth: at(stackPorts.auth),
      firestore: {
        ...at(stackPorts.firestore),
        websocketPort: stackPorts.websocket,
      },
      functions: at(stackPorts.functions),
      hub: at(stackPorts.hub),
      logging: at(stackPorts.logging),
      eventarc: at(stackPorts.eventarc),
      tasks: at(stackPorts.tasks),
      // The rules tests load their rules into projects of their own.
      singleProjectMode: false,
    },
  };
}

/** Lays out a Firebase project in `folder`, so that local settings and secrets never enter the checkout. */
export async function writeProjectFolder(folder: string): Promise<void> {
  const functions = path.join(folder, 'functions');
  await mkdir(functions);
  await Promise.all([
    writeFile(
      path.join(folder, 'firebase.json'),
      JSON.stringify(localConfig()),
    ),
    writeFile(path.join(functions, '.env.local'), dotenv(functionParams)),
    writeFile(path.join(functions, '.secret.local'), dotenv(functionSecrets)),
    copyFile(
      path.join(ROOT, 'functions/package.json'),
      path.join(functions, 'package.json'),
    ),
    symlink(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules')),
  ]);
}

/** Resolves whether the bundle differs from the one that was there. */
export async function bundleFunctions(folder: string): Promise<boolean> {
  const bundle = path.join(folder, 'functions/lib/index.js');
  const before = await readFile(bundle, 'utf8').catch(() => null);
  await promisify(execFile)(
    'npm',
    ['run', '-s', 'bundle', '-w', 'functions', '--', `--outfile=${bundle}`],
    {cwd: ROOT},
  ).catch((error: {stderr: string}) => {
    throw new SetupError(`The functions did not bundle:\n${error.stderr}`);
  });
  return before !== (await readFile(bundle, 'utf8'));
}
