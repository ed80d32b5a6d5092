export { type ColorName, type Colors, palettes } from '@junk-market/design/colors';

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
