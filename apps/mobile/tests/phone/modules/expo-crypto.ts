import { randomFillSync } from 'node:crypto';
import type * as Library from 'expo-crypto';

export const getRandomValues: typeof Library.getRandomValues = (values) => randomFillSync(values);
