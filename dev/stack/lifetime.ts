import {mkdtemp, rm} from 'node:fs/promises';
import {constants, tmpdir} from 'node:os';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

/** A problem with the machine, not the code: its message is shown without a stack trace. */
export class SetupError extends Error {}

/** Registers how to stop something. When the command ends, these run newest first. */
export type Defer = (stop: () => unknown) => void;

export async function temporaryFolder(defer: Defer): Promise<string> {
  const folder = await mkdtemp(path.join(tmpdir(), 'porchlight-'));
  defer(() => rm(folder, {recursive: true, force: true}));
  return folder;
}

/** Runs a command that resolves to its exit code, and stops all that it started however it ends. */
export async function runCommand(
  command: (defer: Defer) => Promise<number>,
): Promise<never> {
  const stops: (() => unknown)[] = [];
  const report = (error: unknown): number => {
    console.error(error instanceof SetupError ? error.message : error);
    return 1;
  };
  const interrupted = new Promise<number>(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
    process.on('uncaughtException', error => resolve(report(error)));
    // Whoever read the output has gone, as after `| head`.
    [process.stdout, process.stderr].forEach(stream =>
      stream.on('error', () => resolve(1)),
    );
  });

  const code = await Promise.race([
    command(stop => stops.push(stop)),
    interrupted,
  ]).catch(report);
  for (let stop = stops.pop(); stop; stop = stops.pop()) {
    await Promise.resolve().then(stop).catch(report);
  }
  process.exit(code);
}
