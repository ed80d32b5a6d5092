import { createHash } from 'node:crypto';
import { HOUR, LIMITS } from '@junk-market/domain';
import type { FastifyPluginAsync } from 'fastify';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { IdentityProvider } from '../../store/database';
import { ALGORITHM, loadSigningKey, type SigningKey } from './try-out-key';

const CLIENT_ID = 'junk-market';
const USER_PREFIX = 'tryout';

const tokenRequest = z.object({ name: z.string().trim().min(1).max(LIMITS.nameLength) });

function issuerAt(origin: string): string {
  return `${origin}/try-out`;
}

function subjectOf(name: string): string {
  return createHash('sha256').update(name.normalize().toLowerCase()).digest('hex').slice(0, 20);
}

/** The id that signing in under a name gives. */
export function tryOutUserId(name: string): string {
  return `${USER_PREFIX}_${subjectOf(name)}`;
}

/** Try-out mode's provider, as served by `tryOutRoutes` at `origin`. */
export function tryOutProvider(origin: string): IdentityProvider {
  const issuer = issuerAt(origin);
  return {
    name: 'tryout',
    issuers: [issuer],
    clientId: CLIENT_ID,
    jwksUrl: `${issuer}/keys`,
    userPrefix: USER_PREFIX,
  };
}

interface TryOutOptions {
  /** Where this server listens, such as `http://127.0.0.1:3000`. */
  origin: string;
  dataDir: string;
  /** The clock by which the database judges a token. */
  now?: () => number;
}

/** A local OpenID provider that vouches for any name. */
export const tryOutRoutes: FastifyPluginAsync<TryOutOptions> = async (app, options) => {
  const { origin, dataDir, now = Date.now } = options;
  const issuer = issuerAt(origin);
  let loading: Promise<SigningKey> | undefined;

  // Making a key is slow, so it waits for the first sign-in; a failure is tried again.
  function signingKey(): Promise<SigningKey> {
    loading ??= loadSigningKey(dataDir).catch((error) => {
      loading = undefined;
      throw error;
    });
    return loading;
  }

  app.get('/try-out/.well-known/openid-configuration', async () => ({
    issuer,
    authorization_endpoint: origin,
    token_endpoint: `${issuer}/token`,
    jwks_uri: tryOutProvider(origin).jwksUrl,
    response_types_supported: ['id_token'],
    subject_types_supported: ['public'],
    id_token_signing_alg_values_supported: [ALGORITHM],
  }));

  app.get('/try-out/keys', async () => ({ keys: [(await signingKey()).publicJwk] }));

  app.post('/try-out/token', async (request, reply) => {
    const body = tokenRequest.safeParse(request.body);
    if (!body.success) {
      const reason = `Give a name of 1 to ${LIMITS.nameLength} characters`;
      return reply.code(400).send({ error: 'invalid_request', reason });
    }
    const { privateKey, publicJwk } = await signingKey();
    const idToken = await new SignJWT({ name: body.data.name })
      .setProtectedHeader({ alg: ALGORITHM, kid: publicJwk.kid })
      .setIssuer(issuer)
      .setAudience(CLIENT_ID)
      .setSubject(subjectOf(body.data.name))
      .setIssuedAt(new Date(now()))
      .setExpirationTime(new Date(now() + HOUR))
      .sign(privateKey);
    return { idToken };
  });
};
