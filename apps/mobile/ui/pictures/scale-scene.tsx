import { SCALE_SHAPES } from '@junk-market/design/pictures/scale-shapes';
import type { ReactNode } from 'react';
import { Scene } from './scene';

export function ScaleScene(): ReactNode {
  return <Scene shapes={SCALE_SHAPES} width={330} />;
}
