import {inspect} from 'node:util';
import fc from 'fast-check';
import type {Interceptor} from '../support/phone/link';
import {anyDay} from './commands';
import type {Command} from './commands/command';
import {endDay} from './evening';
import {createReport, type Report} from './report';
import type {Project} from './world/project';
import {createWorld} from './world/world';

interface Options {
  /** Weakens the app from outside, to show that the checks notice. */
  tamper?: Interceptor;
  /** For how long to look for a shorter day that fails too. */
  shrinkFor?: number;
}

async function live(
  commands: Iterable<Command>,
  project: Project,
  report: Report,
  tamper?: Interceptor,
) {
  const {model, real} = await createWorld(project, report, tamper);
  try {
    await real.handsets[0].open();
    await real.flow();
    await fc.asyncModelRun(() => ({model, real}), commands);
    if (report.violations.length === 0) {
      await endDay(model, real);
    }
  } finally {
    await real.close();
  }
  if (report.violations.length > 0) {
    throw new Error(
      report.violations
        .map(({check, detail}) => `${check}: ${detail}`)
        .join('\n'),
    );
  }
}

/** Lives the day that `seed` stands for. `failure` is `null` if every check held. */
export async function simulate(
  project: Project,
  seed: number,
  {tamper, shrinkFor}: Options = {},
) {
  const reports: Report[] = [];
  const result = await fc.check(
    fc.asyncProperty(anyDay, commands => {
      reports.push(createReport());
      return live(commands, project, reports.at(-1), tamper);
    }),
    {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: !shrinkFor,
      skipAllAfterTimeLimit: shrinkFor,
    },
  );
  const failure = result.failed
    ? [
        `The day with seed ${seed} failed.`,
        ...(shrinkFor ? [`Its commands:${result.counterexample}`] : []),
        inspect(result.errorInstance),
        `To live it again: npm run soak -- --replay ${seed}`,
      ].join('\n')
    : null;
  return {...reports[0], failure};
}
