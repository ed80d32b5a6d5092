export function fillRandomly(values: Uint32Array<ArrayBuffer>): Uint32Array {
  return crypto.getRandomValues(values);
}
