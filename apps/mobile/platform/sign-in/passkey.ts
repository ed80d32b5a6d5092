import type { Passkeys } from './types';

/** Passkeys are for browsers. The phone app keeps its key in the keychain, and joins by a code. */
export const passkeys: Passkeys | undefined = undefined;
