import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {Command} from 'commander';
import {emulatorEnvironment} from '../dev/stack/addresses';
import {
  ROOT,
  runCommand,
  temporaryFolder,
  type Defer,
} from '../dev/stack/lifetime';
import {findChromium} from '../dev/stack/prerequisites';
import {ensureStack} from '../dev/stack/stack';

interface Tally {
  passed: number;
  failed: number;
}

const program = new Command('npm test --')
  .description(
    'Runs the tests, and starts the local stack if they need it and it is not running.',
  )
  .argument('[paths...]', 'test files or folders; all of them by default')
  .option('-t, --title <pattern>', 'only tests whose title matches')
  .option(
    '-w, --workers <count>',
    'test files to run at once (default: 2, or 1 with paths)',
  )
  .parse();
const paths = program.args.map(given => path.relative(ROOT, given));
const {title, workers = paths.length ? '1' : '2'} = program.opts();

const inBrowser = (file: string): boolean =>
  file.startsWith('tests/acceptance');
const onStack = (file: string): boolean => /^tests(?!\/native)/.test(file);

/** A runner that fails without a failed test, as when a file will not load, counts as one failure. */
async function tally<Report>(
  defer: Defer,
  commandFor: (reportFile: string) => string[],
  count: (report: Report) => Tally,
): Promise<Tally> {
  const reportFile = path.join(await temporaryFolder(defer), 'report.json');
  const runner = spawn(process.execPath, commandFor(reportFile), {
    cwd: ROOT,
    stdio: 'inherit',
    env: {
      ...process.env,
      ...emulatorEnvironment,
      PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile,
    },
  });
  const exited = once(runner, 'exit');
  defer(() => runner.kill('SIGINT') && exited);
  const [code] = await exited;
  const {passed, failed} = await readFile(reportFile, 'utf8').then(
    report => count(JSON.parse(report)),
    () => ({passed: 0, failed: 1}),
  );
  return {passed, failed: Math.max(failed, code === 0 ? 0 : 1)};
}

function runJest(defer: Defer, files: string[]): Promise<Tally> {
  return tally<Record<string, number>>(
    defer,
    reportFile => [
      require.resolve('jest/bin/jest'),
      // Jest reads each as a pattern, to be found anywhere in a full path.
      ...files.map(file => path.join(ROOT, file).replace(/[^\w/-]/g, '\\$&')),
      ...(title ? [`--testNamePattern=${title}`] : []),
      `--maxWorkers=${workers}`,
      '--json',
      `--outputFile=${reportFile}`,
      // The Firebase SDKs keep idle connections open.
      '--forceExit',
    ],
    report => ({
      passed: report.numPassedTests,
      failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    }),
  );
}

function runPlaywright(defer: Defer, files: string[]): Promise<Tally> {
  return tally<{stats: Record<string, number>}>(
    defer,
    () => [
      require.resolve('@playwright/test/cli'),
      'test',
      ...files,
      ...(title ? [`--grep=${title}`, '--pass-with-no-tests'] : []),
      `--workers=${workers}`,
      '--reporter=list,json',
    ],
    ({stats}) => ({
      passed: stats.expected,
      failed: stats.unexpected + stats.flaky,
    }),
  );
}

runCommand(async defer => {
  const everything = paths.length === 0;
  const specs = paths.filter(inBrowser);
  const others = paths.filter(file => !inBrowser(file));
  const needsBrowser = everything || specs.length > 0;

  if (needsBrowser) {
    findChromium();
  }
  if (everything || paths.some(onStack)) {
    await ensureStack(defer);
  }

  const tallies = [
    ...(everything || others.length ? [await runJest(defer, others)] : []),
    ...(needsBrowser ? [await runPlaywright(defer, specs)] : []),
  ];
  const total = (kind: keyof Tally): number =>
    tallies.reduce((sum, each) => sum + each[kind], 0);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  return total('failed') === 0 && total('passed') > 0 ? 0 : 1;
});
