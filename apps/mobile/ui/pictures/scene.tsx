import type { ReactNode } from 'react';
import { useTheme } from '../theme';
import { Drawing } from './drawing';
import { box, PAINT, type Shapes } from './shapes';

const SHEET = [240, 160] as const;

/** A drawing of 240 by 160 on a pale wall, which keeps its ink outline clear in the dark. */
export function Scene({ shapes, width = 240 }: { shapes: Shapes; width?: number }): ReactNode {
  const wall = useTheme().scheme === 'dark' ? PAINT.mist : PAINT.white;
  const backed: Shapes = [
    ['M8 148C-4 70 44 4 120 4s124 66 112 144z', wall, PAINT.none],
    [box(0, 147, 240, 5, 2.5), PAINT.darkSteel, PAINT.none],
    ...shapes,
  ];
  return <Drawing shapes={backed} sheet={SHEET} width={width} />;
}
