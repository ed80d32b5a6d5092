import { setImmediate as nextTurn } from 'node:timers/promises';

export function* slices<T>(items: T[], size: number): Iterable<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** As `slices`, and other people's commands run after each full one. */
export async function* slicesInTurns<T>(items: T[], size: number): AsyncIterable<T[]> {
  for (const slice of slices(items, size)) {
    yield slice;
    if (slice.length === size) await nextTurn();
  }
}
