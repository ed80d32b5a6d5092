import { Children, type ReactNode } from 'react';
import { useDrawnCount } from './drawn-count';

interface GraduallyProps {
  /** How many children to draw at first. */
  screenful: number;
  children: ReactNode;
}

/** For a part of a page that is usually short, and can be long. */
export function Gradually({ screenful, children }: GraduallyProps): ReactNode {
  const all = Children.toArray(children);
  return all.slice(0, useDrawnCount(all.length, screenful));
}
