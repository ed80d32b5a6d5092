import { objectWith, readStored } from '@junk-market/client/stored';
import { accountStore } from '@/platform/storage';

const KEY = 'identity';

/** What the sign-in service said of a person. */
export interface Identity {
  /** The name of one of `SIGN_IN_PROVIDERS`, or `try-out`. */
  provider: string;
  name?: string | undefined;
  picture?: string | undefined;
}

export function storedIdentity(userId: string): Identity | undefined {
  return readStored(accountStore(userId), KEY, objectWith<Identity>({ provider: 'string' }));
}

export function storeIdentity(userId: string, identity: Identity): void {
  accountStore(userId).set(KEY, JSON.stringify(identity));
}
