import type { IdentityProvider } from '../../store/database';

export const ISSUER_PATH = '/auth';
export const KEYS_PATH = `${ISSUER_PATH}/keys`;
export const CLIENT_ID = 'junk-market';

/**
 * The server at `origin`, as an OpenID provider. A token's subject is the whole user id, so a card
 * or a passkey can also open an account that began at Google or Apple.
 */
export function ownProvider(origin: string): IdentityProvider {
  return {
    name: 'market',
    issuers: [origin + ISSUER_PATH],
    clientId: CLIENT_ID,
    jwksUrl: origin + KEYS_PATH,
  };
}
