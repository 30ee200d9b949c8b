import {MINUTE} from '../../src/domain/time';
import {FAULTS} from './report';
import {simulate} from './simulate';
import {openProject, type Project} from './world/project';

/** Between them each fault fires several times, so a change in the app is unlikely to leave one out. */
const SEEDS = [6, 15, 21];

jest.setTimeout(5 * MINUTE);

let project: Project;
beforeAll(async () => (project = await openProject()));
afterAll(() => project.close());

test('nothing is lost or doubled in days that meet every fault', async () => {
  const fired = new Set<string>();
  for (const seed of SEEDS) {
    const {faults, failure} = await simulate(project, seed);
    expect(failure).toBeNull();
    faults.forEach(fault => fired.add(fault));
  }

  expect(fired).toEqual(new Set(FAULTS));
});
