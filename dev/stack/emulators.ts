import {createWriteStream} from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {stripVTControlCharacters} from 'node:util';
import {createEmitter} from '../../src/lib/signal';
import {addresses} from './addresses';
import {runFirebaseCli} from './firebaseCli';
import {SetupError, temporaryFolder, type Defer} from './lifetime';
import {bundleFunctions, writeProjectFolder} from './projectFolder';

export interface Emulators {
  /** The file that holds the emulators' and the functions' output. */
  logFile: string;
  /** Rejects if the emulators end. */
  running: Promise<never>;
  /** Bundles the functions again, and resolves once the emulator serves the new code. */
  rebundle(): Promise<void>;
}

/** A line that begins with "?" is the CLI asking, for ever, for a parameter that has no value. */
const LOAD_FAILED = /Failed to load function definition|^\? /;
const LINES_IN_ERROR = 25;

/** A function's first call starts a process, which on a busy machine outlasts the phone's patience. */
async function warmUp(): Promise<void> {
  const calledByPhone = [
    'requestSignInCode',
    'verifySignInCode',
    'translateMessage',
  ];
  await Promise.all(
    calledByPhone.map(name =>
      fetch(`${addresses.functions}/${name}`, {method: 'OPTIONS'}),
    ),
  );
}

export async function startEmulators(defer: Defer): Promise<Emulators> {
  const folder = await temporaryFolder(defer);
  await writeProjectFolder(folder);
  await bundleFunctions(folder);

  const {output, exited} = runFirebaseCli(defer, folder);

  const logFile = path.join(folder, 'emulators.log');
  const log = createWriteStream(logFile);
  const lines = createEmitter<string>();
  let recent: string[] = [];
  createInterface({input: output}).on('line', coloured => {
    const line = stripVTControlCharacters(coloured);
    log.write(`${line}\n`);
    recent = [...recent, line].slice(-LINES_IN_ERROR);
    lines.emit(line);
  });

  const failure = (what: string): SetupError =>
    new SetupError([what, ...recent].join('\n'));
  const running = exited.then(() =>
    Promise.reject(failure('The Firebase emulators stopped:')),
  );

  function printed(text: string): Promise<void> {
    const seen = new Promise<void>((resolve, reject) => {
      const unsubscribe = lines.subscribe(line => {
        if (line.includes(text)) {
          unsubscribe();
          resolve();
        } else if (LOAD_FAILED.test(line)) {
          unsubscribe();
          reject(failure('The functions did not load:'));
        }
      });
    });
    return Promise.race([seen, running]);
  }

  let loaded = printed('All emulators ready').then(warmUp);
  await loaded;
  return {
    logFile,
    running,
    async rebundle() {
      if (await bundleFunctions(folder)) {
        loaded = printed('Loaded functions definitions').then(warmUp);
      }
      await loaded;
    },
  };
}
