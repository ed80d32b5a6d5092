import { fillRandomly } from './fill';

const RADIX = 36;

/** Unguessable text of [a-z0-9]. */
export function randomId(length = 20): string {
  const values = fillRandomly(new Uint32Array(length));
  return Array.from(values, (value) => (value % RADIX).toString(RADIX)).join('');
}
