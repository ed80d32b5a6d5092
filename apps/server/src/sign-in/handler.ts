import type { Result } from '@junk-market/domain';
import type { SignInInput, SignInName, SignInOutput } from '@junk-market/domain/api/sign-in';
import type { Account } from '@junk-market/domain/server';
import type { Market } from '../market';

/** The device that is calling. Its key, kept in a cookie, is what buys it an ID token. */
export interface Visitor {
  deviceKey: string | undefined;
  /** An empty key clears the cookie. */
  setDeviceKey(key: string): void;
  /** Whose session the call carries, if any. */
  sessionUserId(): Promise<string | undefined>;
}

export interface SignedInVisitor extends Visitor {
  account: Account;
}

export type SignInHandler<N extends SignInName, From = SignedInVisitor> = (
  market: Market,
  visitor: From,
  input: SignInInput<N>,
) => Promise<Result<SignInOutput<N>>>;
