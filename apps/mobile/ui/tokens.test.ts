import { describe, expect, it } from 'vitest';
import { palettes, TONES } from './tokens';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const level = Number.parseInt(hex.slice(at, at + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const SURFACES = ['paper', 'ground'];
const TEXT_ON = [
  ...TONES.flatMap((tone) => SURFACES.map((surface) => [tone, surface])),
  ['digits', 'display'],
  ['onDisplay', 'display'],
  ['onDigits', 'digits'],
];

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s palette', (_, colors) => {
  it.each(TEXT_ON)('keeps %s at 7:1 on %s', (text, surface) => {
    expect(contrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(7);
  });

  it.each(SURFACES)('keeps outlines at 3:1 on %s', (surface) => {
    expect(contrast(colors.rule, colors[surface])).toBeGreaterThanOrEqual(3);
  });
});
