import {THEMES, TONES, type ColorName} from './palette';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(level =>
      level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors: string[]) {
  const levels = colors.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const pairs = (inks: ColorName[], fills: ColorName[]) =>
  inks.flatMap(ink => fills.map(fill => ({ink, fill})));

/** A browser's checker cannot judge text over the summary's gradient, or a state that no test opens. */
const TEXT = [
  ...Object.values(TONES),
  ...pairs(['text', 'muted', 'link', 'danger'], ['background', 'card', 'fill']),
  ...pairs(['onPrimary', 'onPrimaryMuted'], ['primary', 'blue', 'navy']),
  ...pairs(['onPrimary'], ['green', 'red', 'brown', 'slate']),
];
const OUTLINES = pairs(['border'], ['background', 'card']);

test.each(['light', 'dark'] as const)('the %s palette meets WCAG AA', name => {
  const {colors} = THEMES[name];
  const below =
    (least: number) =>
    ({ink, fill}: (typeof TEXT)[number]) =>
      !(contrast(colors[ink], colors[fill]) >= least);
  expect(TEXT.filter(below(4.5))).toEqual([]);
  expect(OUTLINES.filter(below(3))).toEqual([]);
});
