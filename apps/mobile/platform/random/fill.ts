import { getRandomValues } from 'expo-crypto';

export function fillRandomly(values: Uint32Array<ArrayBuffer>): Uint32Array {
  return getRandomValues(values);
}
