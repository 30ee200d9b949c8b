import {execFileSync} from 'node:child_process';

/** Where the checks leave what they generate. */
export const OUTPUT = 'build/phone';

/** Runs React Native's command line and returns what it printed. Throws if it fails. */
export function reactNative(
  command: string,
  options: Record<string, string> = {},
): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return execFileSync('npx', ['react-native', command, ...flags], {
    encoding: 'utf8',
  });
}
