// The server is an OpenID issuer, whose tokens both databases trade for a session.
import { ID_TOKEN_LIFETIME_MS } from '@junk-market/domain/server';
import type { FastifyPluginAsync } from 'fastify';
import { type JWTPayload, SignJWT } from 'jose';
import type { Market } from '../market';
import { CLIENT_ID, ISSUER_PATH, KEYS_PATH } from '../providers/identity/own';
import { ALGORITHM } from './signing-key';

export async function sign(
  { origin, now, signingKey }: Market,
  claims: JWTPayload & { aud: string },
  lifetimeMs: number,
): Promise<string> {
  const { privateKey, publicJwk } = await signingKey();
  return new SignJWT(claims)
    .setProtectedHeader({ alg: ALGORITHM, kid: publicJwk.kid })
    .setIssuer(origin + ISSUER_PATH)
    .setIssuedAt(new Date(now()))
    .setExpirationTime(new Date(now() + lifetimeMs))
    .sign(privateKey);
}

export function idTokenFor(market: Market, userId: string, name?: string): Promise<string> {
  return sign(market, { aud: CLIENT_ID, sub: userId, name }, ID_TOKEN_LIFETIME_MS);
}

export const issuerRoutes: FastifyPluginAsync<{ market: Market }> = async (app, { market }) => {
  const { origin, signingKey } = market;

  app.get(`${ISSUER_PATH}/.well-known/openid-configuration`, async () => ({
    issuer: origin + ISSUER_PATH,
    authorization_endpoint: `${origin}/sign-in`,
    token_endpoint: `${origin}/api/sign-in/resume`,
    jwks_uri: origin + KEYS_PATH,
    response_types_supported: ['id_token'],
    subject_types_supported: ['public'],
    id_token_signing_alg_values_supported: [ALGORITHM],
  }));

  app.get(KEYS_PATH, async () => ({ keys: [(await signingKey()).publicJwk] }));
};
