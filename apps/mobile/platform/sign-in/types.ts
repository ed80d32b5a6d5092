export type SignInResult =
  /** Apple gives `name` once, at the first sign-in, and never in its token. */
  | { status: 'signed-in'; idToken: string; name?: string }
  | { status: 'cancelled' }
  | { status: 'failed' };

export interface GoogleSetup {
  /** The web client, which is the audience of the token on every platform. */
  clientId: string;
  /** Where a browser gets Google Identity Services. */
  scriptUrl: string;
}

export interface AppleButtonProps {
  onResult(result: SignInResult): void;
}

export interface GoogleButtonProps extends AppleButtonProps {
  setup: GoogleSetup;
  label: string;
  language: string;
}

export function tokenResult(idToken: string | null, name?: string): SignInResult {
  return idToken ? { status: 'signed-in', idToken, name } : { status: 'failed' };
}
