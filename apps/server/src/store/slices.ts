import { setImmediate as nextTurn } from 'node:timers/promises';

export function* slices<T>(items: Iterable<T>, size: number): Iterable<T[]> {
  let slice: T[] = [];
  for (const item of items) {
    if (slice.push(item) < size) continue;
    yield slice;
    slice = [];
  }
  if (slice.length > 0) yield slice;
}

/** As `slices`, and other people's commands run after each full one. */
export async function* slicesInTurns<T>(items: T[], size: number): AsyncIterable<T[]> {
  for (const slice of slices(items, size)) {
    yield slice;
    if (slice.length === size) await nextTurn();
  }
}
