import { onWall, PAINT, SCENE_SHEET, type Shapes } from '@junk-market/design/pictures/shapes';
import type { ReactNode } from 'react';
import { useTheme } from '../theme';
import { Drawing } from './drawing';

/** A drawing of 240 by 160. */
export function Scene({ shapes, width = 240 }: { shapes: Shapes; width?: number }): ReactNode {
  const wall = useTheme().scheme === 'dark' ? PAINT.mist : PAINT.white;

  return <Drawing shapes={onWall(shapes, wall)} sheet={SCENE_SHEET} width={width} />;
}
