import { memo, type ReactNode } from 'react';
import { useTheme } from '../theme';
import { Drawing } from './drawing';
import { MATERIAL_SHAPES } from './material-shapes';
import { box, PAINT, type Shapes } from './shapes';

const WIDTHS = { small: 32, medium: 48, large: 68 };
const SHEET = [64, 64] as const;
const BY_NAME = new Map<string, Shapes>(Object.entries(MATERIAL_SHAPES));

/** Ink outlines need something pale behind them in the dark. */
const BACKING: Shapes = [[box(0, 0, 64, 64, 8), PAINT.mist, PAINT.none]];

interface MaterialPictureProps {
  /** A built-in material's id. Any other is drawn as a sack. */
  name: string | undefined;
  size?: keyof typeof WIDTHS;
}

export const MaterialPicture = memo(function MaterialPicture({
  name = 'other',
  size = 'large',
}: MaterialPictureProps): ReactNode {
  const shapes = BY_NAME.get(name) ?? MATERIAL_SHAPES.other;
  const backed = [...BACKING, { transform: 'translate(4 4) scale(.875)', shapes }];
  const { scheme, textScale } = useTheme();
  const width = (WIDTHS[size] * (1 + textScale)) / 2;
  return <Drawing shapes={scheme === 'dark' ? backed : shapes} sheet={SHEET} width={width} />;
});
