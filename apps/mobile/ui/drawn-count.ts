import { startTransition, useEffect, useState } from 'react';

const STEPS_PER_SCREENFUL = 3;
/** Each step lays the whole page out, so on a very long page it adds a 25th of what is there. */
const ROWS_PER_ADDED_ROW = 25;

/**
 * How many of a long page's rows to draw. It opens on one screenful and gains a few rows at a time,
 * so that no step holds up a tap. Once it has caught up, a new row is drawn at once.
 */
export function useDrawnCount(total: number, screenful: number): number {
  const [count, setCount] = useState(total > screenful ? screenful : Infinity);
  useEffect(() => {
    const next =
      count +
      Math.max(Math.ceil(screenful / STEPS_PER_SCREENFUL), Math.floor(count / ROWS_PER_ADDED_ROW));
    if (count < Infinity) startTransition(() => setCount(next < total ? next : Infinity));
  }, [count, total, screenful]);
  return count;
}
