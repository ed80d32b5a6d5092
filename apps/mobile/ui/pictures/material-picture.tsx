import { MATERIAL_SHEET, shapesOfMaterial } from '@junk-market/design/pictures/material-shapes';
import { box, PAINT, type Shapes } from '@junk-market/design/pictures/shapes';
import { memo, type ReactNode } from 'react';
import { useTheme } from '../theme';
import { Drawing } from './drawing';

const WIDTHS = { small: 32, medium: 48, large: 68 };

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
  const shapes = shapesOfMaterial(name);
  const backed = [...BACKING, { transform: 'translate(4 4) scale(.875)', shapes }];
  const { scheme, textScale } = useTheme();
  const width = (WIDTHS[size] * (1 + textScale)) / 2;
  return (
    <Drawing shapes={scheme === 'dark' ? backed : shapes} sheet={MATERIAL_SHEET} width={width} />
  );
});
