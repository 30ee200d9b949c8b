import '../support/phone/wire';
import {randomInt} from 'node:crypto';
import {Command, InvalidArgumentError} from 'commander';
import {runCommand} from '../../dev/stack/lifetime';
import {ensureStack} from '../../dev/stack/stack';
import {MINUTE, SECOND} from '../../src/domain/time';
import {groupBy} from '../../src/lib/groupBy';
import {simulate} from './simulate';
import {openProject} from './world/project';

/** A day mostly waits for the emulator. */
const DAYS_AT_ONCE = 4;
const SHRINK_FOR = 2 * MINUTE;

function wholeNumber(text: string) {
  if (!/^\d{1,9}$/.test(text)) {
    throw new InvalidArgumentError('Give a whole number of up to 9 digits.');
  }
  return Number(text);
}

const options = new Command('npm run soak --')
  .description('Simulates faulty days until enough faults have fired.')
  .option('--faults <count>', 'how many must fire', wholeNumber, 10_000)
  .option('--minutes <count>', 'fail after this long', wholeNumber, 60)
  .option('--seed <seed>', 'of the first day (default: random)', wholeNumber)
  .option(
    '--replay <seed>',
    'run one day, and shorten it if it fails',
    wholeNumber,
  )
  .parse()
  .opts();

const startedAt = Date.now();
const running = new Set<number>();
const totals = {days: 0, faults: [] as string[], work: [] as string[]};

const progress = () =>
  `${totals.faults.length} faults in ${totals.days} days, after ${Math.round((Date.now() - startedAt) / SECOND)} s`;

function printTally(title: string, names: string[]) {
  console.log(`\n${title}`);
  for (const [name, all] of groupBy(names.sort(), each => each)) {
    console.log(`${String(all.length).padStart(7)}  ${name}`);
  }
}

async function replay(seed: number) {
  running.add(seed);
  const {failure} = await simulate(await openProject(), seed, {
    shrinkFor: SHRINK_FOR,
  });
  running.delete(seed);
  console.log(failure ?? `The day with seed ${seed} passed.`);
  return failure ? 1 : 0;
}

async function soak(firstSeed: number) {
  let nextSeed = firstSeed;
  let failed = false;

  async function liveDays() {
    const project = await openProject();
    while (!failed && totals.faults.length < options.faults) {
      const seed = nextSeed++;
      running.add(seed);
      const {faults, work, failure} = await simulate(project, seed);
      running.delete(seed);
      totals.days += 1;
      totals.faults.push(...faults);
      totals.work.push(...work);
      if (failure) {
        failed = true;
        console.log(failure);
      }
    }
  }

  console.log(`Starting from seed ${firstSeed}.`);
  const ticker = setInterval(() => console.error(progress()), 15 * SECOND);
  await Promise.all(Array.from({length: DAYS_AT_ONCE}, liveDays));
  clearInterval(ticker);
  if (!failed) {
    printTally('Faults that fired', totals.faults);
    printTally('Work that was checked', totals.work);
    console.log(
      `\n${progress()}, seeds ${firstSeed} to ${nextSeed - 1}. Nothing was lost or doubled.`,
    );
  }
  return failed ? 1 : 0;
}

function outOfTime() {
  return new Promise<number>(resolve =>
    setTimeout(() => {
      console.log(`Out of time: ${progress()}.`);
      resolve(1);
    }, options.minutes * MINUTE),
  );
}

runCommand(async defer => {
  await ensureStack(defer);
  // A hang or an uncaught error ends the command from outside any day.
  defer(() =>
    running.forEach(seed =>
      console.log(`Unfinished: npm run soak -- --replay ${seed}`),
    ),
  );
  return Promise.race([
    outOfTime(),
    options.replay === undefined
      ? soak(options.seed ?? randomInt(900_000_000))
      : replay(options.replay),
  ]);
});
