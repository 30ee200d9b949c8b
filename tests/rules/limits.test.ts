import {edges} from './cases/limits';

// rules.test.ts holds the rules to the same verdicts.
describe("the app's schemas agree with the rules", () => {
  test.each(edges)('$title', ({schema, value, allowed}) => {
    expect(schema.safeParse(value).success).toBe(allowed.owner);
  });
});
