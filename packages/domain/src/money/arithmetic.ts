/** Quantity times unit price in minor units, with halves rounded up. */
export function lineAmount(thousandths: number, unitPrice: number): number {
  // The product can pass 2^53 before it is divided.
  return Number((BigInt(thousandths) * BigInt(unitPrice) + 500n) / 1000n);
}

/** The nearest multiple of `step`, with halves rounded up. Something never becomes nothing. */
export function roundToStep(amount: number, step: number): number {
  return amount && Math.max(1, Math.floor((2 * amount + step) / (2 * step))) * step;
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Strictly more than 20% away, in either direction. */
export function isFarFrom(actual: number, expected: number): boolean {
  return Math.abs(actual - expected) * 5 > expected;
}
