import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {createServer} from 'node:net';
import path from 'node:path';
import {listen} from './http';
import {SetupError} from './lifetime';

function findOnPath(names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap(name => folders.map(folder => path.join(folder, name)))
    .find(existsSync);
}

export function requireEmulatorTools(): void {
  if (process.versions.node.localeCompare('20.19', 'en', {numeric: true}) < 0) {
    throw new SetupError(
      `Node 20.19 or newer is needed, and this is ${process.versions.node}.`,
    );
  }
  // macOS has a `java` on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError(
      'Java is missing. The Firestore emulator needs it: install a Java runtime and put `java` on your PATH.',
    );
  }
  if (!findOnPath(['firebase'])) {
    throw new SetupError(
      'The Firebase CLI is missing. Install it with `npm install --global firebase-tools@14`.',
    );
  }
}

export function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    findOnPath(['chromium', 'chromium-browser', 'google-chrome']);
  if (!found || !existsSync(found)) {
    throw new SetupError(
      'Chromium is missing. Put `chromium` on your PATH, or set CHROMIUM_PATH to it or to Chrome.',
    );
  }
  return found;
}

/** The ports above 2500 that the Fetch standard blocks. */
const BLOCKED = [
  3659, 4045, 4190, 5060, 5061, 6000, 6566, 6665, 6666, 6667, 6668, 6669, 6679,
  6697, 10080,
];

/** Takes ports by the name of what would use them. */
export async function requireFreePorts(
  ports: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (BLOCKED.includes(port)) {
      throw new SetupError(
        `Browsers refuse port ${port} (${name}). Choose another PORCHLIGHT_PORT_OFFSET.`,
      );
    }
    const close = await listen(createServer(), port).catch(() => {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop what holds it, or move every port with PORCHLIGHT_PORT_OFFSET=10.`,
      );
    });
    await close();
  }
}
