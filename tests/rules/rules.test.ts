import {CASES} from './cases';
import type {Who} from './support/cast';
import {openRulesProject, type RulesProject} from './support/emulator';

let project: RulesProject;

beforeAll(async () => {
  project = await openRulesProject();
});
afterAll(() => project.close());

describe.each(Object.entries(CASES))('%s', (_topic, cases) => {
  test.each(cases)('$title', async attempt => {
    const outcomes: typeof attempt.allowed = {};
    for (const who of Object.keys(attempt.allowed) as Who[]) {
      outcomes[who] = await project.isAllowed(who, attempt);
    }
    expect(outcomes).toEqual(attempt.allowed);
  });
});
