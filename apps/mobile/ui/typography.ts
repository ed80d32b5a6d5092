import { Platform, type TextStyle } from 'react-native';
import type { Theme } from './theme';
import { fontSizes, type TextVariant } from './tokens';

export const FIGURE_FONT = 'AtkinsonHyperlegibleMono';

export const figureStyle: TextStyle = Platform.select({
  web: { fontFamily: `${FIGURE_FONT}, system-ui, sans-serif`, fontWeight: '700' },
  // The face is already bold, and Android drops a loaded face that is asked for a weight.
  default: { fontFamily: FIGURE_FONT, fontWeight: 'normal' },
});

const FIGURE_WIDTH_EM = 0.64;

export function figureWidth(figure: string, size: number): number {
  // Marks of direction take no room.
  return figure.replace(/[\u200e\u200f\u061c\u2066-\u2069]/g, '').length * FIGURE_WIDTH_EM * size;
}

/** Sizes above body grow by as much as body does, so that a title still fits a small phone. */
export function fontSize(variant: TextVariant, textScale: number): number {
  const base = fontSizes[variant];
  return Math.round(base + Math.min(base, fontSizes.body) * (textScale - 1));
}

export function typeStyle(variant: TextVariant, textScale: number): TextStyle {
  const size = fontSize(variant, textScale);
  const leading = fontSizes[variant] > fontSizes.heading ? 1.25 : 1.4;
  return { fontSize: size, lineHeight: Math.round(size * leading) };
}

/** Phones mirror `left` by themselves; a browser would align each text by its own script. */
export function alignTo(edge: 'start' | 'end', { rtl }: Theme): TextStyle {
  const mirrored = rtl && Platform.OS === 'web';
  return { textAlign: (edge === 'start') === mirrored ? 'right' : 'left' };
}
