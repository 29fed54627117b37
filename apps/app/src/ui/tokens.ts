export const LIGHT = {
  page: '#FAF7F2',
  card: '#FFFFFF',
  line: '#E7E1D6',
  outline: '#7C847F',
  text: '#1E2622',
  muted: '#57625C',
  mutedTint: '#ECE7DD',
  primary: '#14573F',
  primaryTint: '#E3F0E8',
  onPrimary: '#FFFFFF',
  warning: '#7A4700',
  warningTint: '#FDEFD2',
  danger: '#A32A1B',
  dangerTint: '#FCE6E2',
  hero: '#14573F',
  onHero: '#FFFFFF',
  picture: '#F4E7D3',
  scrim: '#121614A6',
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

export const DARK: Colors = {
  page: '#121614',
  card: '#1C221F',
  line: '#313A35',
  outline: '#85908A',
  text: '#F1EEE7',
  muted: '#AAB4AE',
  mutedTint: '#2B332F',
  primary: '#86D3AC',
  primaryTint: '#1A3529',
  onPrimary: '#0B2419',
  warning: '#F3C672',
  warningTint: '#3A2C10',
  danger: '#FFA99B',
  dangerTint: '#43201A',
  hero: '#174A37',
  onHero: '#FFFFFF',
  picture: '#F4E7D3',
  scrim: '#000000B3',
};

/** Each tone is a text colour with a tint to set it on. */
export type Tone = 'muted' | 'primary' | 'warning' | 'danger';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { card: 16, control: 14, picture: 12, round: 999 } as const;
export const TARGET = { least: 44, button: 54, staff: 64 } as const;
export const WIDTH = { column: 600, page: 1180 } as const;
