import {runCommand} from '../../../dev/stack/lifetime';
import {ensureStack} from '../../../dev/stack/stack';
import {CASES} from '../cases';
import {RULES} from '../../support/rules';
import {openRulesProject} from '../support/emulator';
import {mutate} from './mutate';
import {trialsFor, trialsOf, type Trial} from './trials';

const REPORT_EVERY = 50;

runCommand(async defer => {
  await ensureStack(defer);
  const project = await openRulesProject();
  defer(project.close);

  async function firstToFail(trials: Iterable<Trial>): Promise<Trial | null> {
    for (const trial of trials) {
      if (
        (await project.isAllowed(trial.who, trial.attempt)) !== trial.expected
      ) {
        return trial;
      }
    }
    return null;
  }

  const trials = Object.values(CASES).flat().flatMap(trialsOf);
  const mutants = mutate(RULES);
  const killers = new Set<Trial>();
  let survivors = 0;

  for (const [index, mutant] of mutants.entries()) {
    if (index % REPORT_EVERY === 0) {
      console.error(`${index} of ${mutants.length} conditions tried`);
    }
    await project.load(mutant.rules);
    const killer = await firstToFail(trialsFor(mutant, trials));
    if (killer) {
      killers.add(killer);
    } else {
      survivors += 1;
      console.log(
        `firestore.rules:${mutant.line}: no test fails without ${mutant.removed}`,
      );
    }
  }

  // A test that fails anyway would seem to notice every mutant.
  await project.load(RULES);
  const broken = await firstToFail(killers);
  if (broken) {
    console.log(`This fails with the rules unchanged: ${broken.attempt.title}`);
    return 1;
  }
  console.log(`${mutants.length} mutants, ${survivors} survived`);
  return survivors === 0 ? 0 : 1;
});
