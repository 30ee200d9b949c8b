import {spawn} from 'node:child_process';
import {once} from 'node:events';
import type {Readable} from 'node:stream';
import {PROJECT_ID} from './addresses';
import type {Defer} from './lifetime';

/**
 * Interrupts the CLI when its input closes, which happens however this process ends, even by
 * `kill -9`. The second `cat` then takes its last words, since a broken pipe would cut its clean-up short.
 */
const UNTIL_INPUT_ENDS = `
  exec 3<&0
  sh -c '(read -r _ <&3; kill -INT $$) >/dev/null 2>&1 & exec "$@" </dev/null' sh "$@" 2>&1 | (cat; cat >/dev/null)
`;

/** Runs the emulators of the Firebase project in `folder`. */
export function runFirebaseCli(
  defer: Defer,
  folder: string,
): {output: Readable; exited: Promise<unknown>} {
  const command = `firebase emulators:start --only auth,firestore,functions --project ${PROJECT_ID}`;
  const cli = spawn(
    'sh',
    ['-c', UNTIL_INPUT_ENDS, 'sh', ...command.split(' ')],
    {
      cwd: folder,
      // Out of Ctrl-C's reach: a second signal makes the CLI quit and leave Java running.
      detached: true,
      stdio: ['pipe', 'pipe', 'ignore'],
      env: {
        // Java's defaults suit a large server: they spend cores on compiling and collecting.
        // The emulator leaks pooled network buffers, which a long run would exhaust.
        JAVA_TOOL_OPTIONS:
          '-Xmx1536m -XX:+UseSerialGC -XX:TieredStopAtLevel=1 -Dio.netty.allocator.type=unpooled',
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
  const exited = once(cli, 'close');
  defer(() => cli.stdin.destroy() && exited);
  return {output: cli.stdout, exited};
}
