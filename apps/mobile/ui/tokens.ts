const light = {
  ground: '#E6E9E8',
  paper: '#FFFFFF',
  ink: '#14181A',
  faded: '#41484C',
  rule: '#70797D',
  red: '#93140C',
  green: '#0A522F',
  carbon: '#2C3592',
  display: '#14181A',
  /** Words on the readout. */
  onDisplay: '#F3F5F2',
  digits: '#FFC53D',
  /** Words and marks on a chosen tile or a map pin. */
  onDigits: '#14181A',
  scrim: '#14181AB3',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  ground: '#101314',
  paper: '#1F2426',
  ink: '#F3F5F2',
  faded: '#BCC4C5',
  rule: '#869092',
  red: '#FFA69B',
  green: '#86DFAE',
  carbon: '#B4BCFF',
  display: '#050606',
  scrim: '#000000CC',
};

export const palettes = { light, dark };

/** The colours that words and icons may take on `paper` and `ground`. */
export const TONES = ['ink', 'faded', 'red', 'green', 'carbon'] as const;
export type Tone = (typeof TONES)[number];

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const fontSizes = { caption: 15, body: 18, heading: 21, title: 28, readout: 40 } as const;
export type TextVariant = keyof typeof fontSizes;

export const sizes = {
  target: 48,
  primaryTarget: 56,
  corner: 4,
  stroke: 2,
  icon: 22,
  column: 640,
  twoColumns: 1040,
  rail: 208,
  wideScreen: 900,
} as const;

export const TEXT_SIZES = [1, 1.25, 1.5, 2] as const;
export type TextSize = (typeof TEXT_SIZES)[number];
