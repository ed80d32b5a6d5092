import { startTransition, useEffect, useState } from 'react';

const STEPS_PER_SCREENFUL = 3;

/**
 * How many of a long page's rows to draw. It opens on one screenful and gains a few rows at a time,
 * so that no step holds up a tap. Once it has caught up, a new row is drawn at once.
 */
export function useDrawnCount(total: number, screenful: number): number {
  const [count, setCount] = useState(total > screenful ? screenful : Infinity);
  useEffect(() => {
    const next = count + Math.ceil(screenful / STEPS_PER_SCREENFUL);
    if (count < Infinity) startTransition(() => setCount(next < total ? next : Infinity));
  }, [count, total, screenful]);
  return count;
}
