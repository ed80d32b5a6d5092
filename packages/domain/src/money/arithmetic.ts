/** Quantity times unit price in minor units, with halves rounded up. */
export function lineAmount(thousandths: number, unitPrice: number): number {
  // The product can pass 2^53 before it is divided.
  return Number((BigInt(thousandths) * BigInt(unitPrice) + 500n) / 1000n);
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Strictly more than 20% away, in either direction. */
export function isFarFrom(actual: number, expected: number): boolean {
  return Math.abs(actual - expected) * 5 > expected;
}
