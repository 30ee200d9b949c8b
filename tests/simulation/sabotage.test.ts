import type {Interceptor} from '../support/phone/link';
import {RULES} from '../support/rules';
import type {Check} from './report';
import {simulate} from './simulate';
import {openProject} from './world/project';

/** Each goes red today. The spares are for a change in the app that moves where the faults land. */
const SEEDS = [2, 6, 10, 11];

async function isCaughtBy(wanted: Check, rules: string, tamper?: Interceptor) {
  const project = await openProject(rules);
  try {
    for (const seed of SEEDS) {
      const {violations, failure} = await simulate(project, seed, {tamper});
      if (failure && violations.some(({check}) => check === wanted)) {
        return true;
      }
    }
    return false;
  } finally {
    await project.close();
  }
}

test('without receipts, work is doubled', async () => {
  const dropReceipts: Interceptor = (request, send) => {
    if (request.op === 'commit') {
      const {writes} = request;
      const kept = writes.filter(({path}) => !path.includes('/receipts/'));
      writes.splice(0, writes.length, ...kept);
    }
    return send();
  };

  expect(await isCaughtBy('doubled', RULES, dropReceipts)).toBe(true);
});

test('without the epoch check, a stop moves backwards', async () => {
  const rules = RULES.replaceAll('after.epoch == before.epoch', 'true');

  expect(await isCaughtBy('moved backwards', rules)).toBe(true);
});
