/** Bounds an `LRUCache` by its entries. Its own `max` would set aside room for them all at start. */
export function atMost(entries: number): { maxSize: number; sizeCalculation(): number } {
  return { maxSize: entries, sizeCalculation: () => 1 };
}
