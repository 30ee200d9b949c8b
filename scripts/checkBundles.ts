import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {SourceMap, type SourceMapping} from 'node:module';
import path from 'node:path';
import {findGaps, isHarmless} from './hermesGaps';
import {OUTPUT, reactNative} from './reactNative';

const HERMESC = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;
const NOT_SHIPPED = /^(admin|bench|dev|functions|scripts|tests)\//;

/** Unminified, as Gradle and Xcode make it for Hermes. */
function bundle(platform: string, entry: string, file: string): void {
  reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': entry,
    'bundle-output': file,
    'sourcemap-output': `${file}.map`,
    'assets-dest': `${OUTPUT}/assets`,
  });
}

function compile(file: string): string {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    return 'not compiled, since hermesc for Linux needs an x64 processor';
  }
  const bytecode = `${file}.hbc`;
  execFileSync(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, file]);
  return `${(statSync(bytecode).size / 1e6).toFixed(1)} MB of bytecode`;
}

function faultsIn(file: string): string[] {
  const map = new SourceMap(JSON.parse(readFileSync(`${file}.map`, 'utf8')));
  const strays = map.payload.sources
    .map(source => path.relative('.', source))
    .filter(source => NOT_SHIPPED.test(source))
    .map(source => `${source} must not ship.`);
  const gaps = findGaps(readFileSync(file, 'utf8')).flatMap(
    ({name, line, column}) => {
      const {originalSource} = map.findEntry(line, column) as SourceMapping;
      const source = path.relative('.', originalSource);
      return isHarmless(name, source)
        ? []
        : [`${source} uses ${name}, which Hermes lacks.`];
    },
  );
  return [...strays, ...new Set(gaps)];
}

mkdirSync(OUTPUT, {recursive: true});
for (const platform of ['android', 'ios']) {
  const file = `${OUTPUT}/${platform}.bundle`;
  bundle(platform, 'index.js', file);
  console.log(`${platform}: ${compile(file)}`);
  for (const fault of faultsIn(file)) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}

// Fails if a stand-in that debug builds share comes to need Node or a browser.
bundle('android', 'dev/phone/index.tsx', `${OUTPUT}/debug.bundle`);
