import { objectWith, readStored } from '@junk-market/client/stored';
import { accountStore } from '@/platform/storage';

const KEY = 'identity';

/** What the sign-in service said of a person. */
export interface Identity {
  provider: 'google' | 'apple' | 'try-out';
  name?: string | undefined;
  picture?: string | undefined;
}

export function storedIdentity(userId: string): Identity | undefined {
  return readStored(accountStore(userId), KEY, objectWith<Identity>({ provider: 'string' }));
}

export function storeIdentity(userId: string, identity: Identity): void {
  accountStore(userId).set(KEY, JSON.stringify(identity));
}
