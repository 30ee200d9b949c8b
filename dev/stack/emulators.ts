import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream} from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {stripVTControlCharacters} from 'node:util';
import {createEmitter} from '../../src/lib/signal';
import {PROJECT_ID} from './addresses';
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

export async function startEmulators(defer: Defer): Promise<Emulators> {
  const folder = await temporaryFolder(defer);
  await writeProjectFolder(folder);
  await bundleFunctions(folder);

  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
    ],
    {
      cwd: folder,
      // Out of Ctrl-C's reach: a second signal makes the CLI quit and leave Java running.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        // Java's defaults suit a large server: they spend cores on compiling and collecting.
        JAVA_TOOL_OPTIONS: '-Xmx1536m -XX:+UseSerialGC -XX:TieredStopAtLevel=1',
        // Each parallel call costs a process. Further calls wait their turn.
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        // The hub's locator file is named after the project, which every stack shares.
        TMPDIR: folder,
      },
    },
  );
  const exited = once(cli, 'exit');
  defer(() => cli.kill('SIGINT') && exited);

  const logFile = path.join(folder, 'emulators.log');
  const log = createWriteStream(logFile);
  const lines = createEmitter<string>();
  let recent: string[] = [];
  for (const input of [cli.stdout, cli.stderr]) {
    createInterface({input}).on('line', coloured => {
      const line = stripVTControlCharacters(coloured);
      log.write(`${line}\n`);
      recent = [...recent, line].slice(-LINES_IN_ERROR);
      lines.emit(line);
    });
  }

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

  let loaded = printed('All emulators ready');
  await loaded;
  return {
    logFile,
    running,
    async rebundle() {
      if (await bundleFunctions(folder)) {
        loaded = printed('Loaded functions definitions');
      }
      await loaded;
    },
  };
}
