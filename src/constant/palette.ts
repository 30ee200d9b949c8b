/** The same in light and dark: the mark, the summary card, map pins and paper. */
const FIXED = {
  navy: '#152D5E',
  blue: '#2563EB',
  green: '#15803D',
  red: '#B91C1C',
  brown: '#92400E',
  slate: '#64748B',
  lamp: '#FBBF24',
  paper: '#FFFFFF',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#EFF6FF',
  onPrimaryTrack: 'rgba(255, 255, 255, 0.25)',
  scrim: 'rgba(2, 6, 23, 0.6)',
};

const light = {
  ...FIXED,
  background: '#F5F6FA',
  card: '#FFFFFF',
  fill: '#EEF2F7',
  text: '#0F172A',
  muted: '#475569',
  divider: '#E2E8F0',
  border: '#8190A5',
  primary: '#152D5E',
  link: '#1D4ED8',
  info: '#1D4ED8',
  infoFill: '#DBEAFE',
  success: '#166534',
  successFill: '#DCFCE7',
  warning: '#92400E',
  warningFill: '#FEF3C7',
  danger: '#B91C1C',
  dangerFill: '#FEE2E2',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...FIXED,
  background: '#0B1320',
  card: '#1A2438',
  fill: '#24314A',
  text: '#FFFFFF',
  muted: '#A8B5C7',
  divider: '#2E3B52',
  border: '#8190A5',
  primary: '#2563EB',
  link: '#93C5FD',
  info: '#BFDBFE',
  infoFill: '#1B3260',
  success: '#86EFAC',
  successFill: '#14392A',
  warning: '#FCD34D',
  warningFill: '#43300E',
  danger: '#FCA5A5',
  dangerFill: '#481B1F',
};

export interface Theme {
  dark: boolean;
  colors: Colors;
}

export const THEMES: Record<'light' | 'dark', Theme> = {
  light: {dark: false, colors: light},
  dark: {dark: true, colors: dark},
};

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, {ink: ColorName; fill: ColorName}> = {
  neutral: {ink: 'muted', fill: 'fill'},
  info: {ink: 'info', fill: 'infoFill'},
  success: {ink: 'success', fill: 'successFill'},
  warning: {ink: 'warning', fill: 'warningFill'},
  danger: {ink: 'danger', fill: 'dangerFill'},
};
