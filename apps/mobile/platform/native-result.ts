import type { Permission } from './types';

/** Native modules name the cause of a rejection in its `code`. */
export function errorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

export function permissionOf(response: { granted: boolean; canAskAgain: boolean }): Permission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
