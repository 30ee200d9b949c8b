import {findGaps, isHarmless} from './hermesGaps';

const names = (code: string) => findGaps(code).map(gap => gap.name);

test('finds a missing global, static member and method', () => {
  expect(
    names('new TextDecoder(); new Intl.Segmenter(); stops.toSorted();'),
  ).toEqual(['TextDecoder', 'Intl.Segmenter', '.toSorted']);
});

test('passes over local names, other objects’ members and text', () => {
  expect(
    names(
      'var Buffer; Buffer.from(); lib.groupBy(); a.Temporal; "TextDecoder"',
    ),
  ).toEqual([]);
});

test('a use is excused only in the library that it was reviewed for', () => {
  expect(isHarmless('Intl.PluralRules', 'node_modules/i18next/index.js')).toBe(
    true,
  );
  expect(isHarmless('Intl.PluralRules', 'src/i18n/index.ts')).toBe(false);
});
