import {Platform, type TextStyle} from 'react-native';

/** `lg` is the gutter. */
export const SPACE = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export type Space = keyof typeof SPACE;

export const RADIUS = {
  tight: 4,
  control: 12,
  card: 16,
  chip: 20,
  sheet: 24,
  round: 999,
} as const;

export const SIZE = {
  line: 1,
  /** The smallest thing that can be tapped. */
  target: 48,
  field: 52,
  mainAction: 56,
  /** The widest that a dialog or a toast grows. */
  dialog: 400,
} as const;

export const ICON_SIZE = {sm: 14, md: 20, lg: 24, xl: 36} as const;

export const OPACITY = {pressed: 0.6, disabled: 0.45} as const;

/** How far the system's text size enlarges text that is large already, or that never scrolls away. */
export const LARGEST_SCALE = 1.4;

const FONT = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  mono: Platform.select({ios: 'Menlo', default: 'monospace'}),
};

export const TYPE = {
  brand: {fontFamily: FONT.bold, fontSize: 36, lineHeight: 44},
  title: {fontFamily: FONT.bold, fontSize: 26, lineHeight: 34},
  heading: {fontFamily: FONT.semiBold, fontSize: 20, lineHeight: 26},
  /** For a signer to read at arm's length. */
  large: {fontFamily: FONT.regular, fontSize: 20, lineHeight: 26},
  action: {fontFamily: FONT.semiBold, fontSize: 18, lineHeight: 24},
  strong: {fontFamily: FONT.semiBold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: FONT.regular, fontSize: 16, lineHeight: 22},
  notice: {fontFamily: FONT.medium, fontSize: 14, lineHeight: 19},
  detail: {fontFamily: FONT.regular, fontSize: 14, lineHeight: 19},
  mono: {fontFamily: FONT.mono, fontSize: 14, lineHeight: 19},
  label: {fontFamily: FONT.semiBold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONT.regular, fontSize: 13, lineHeight: 18},
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPE;
