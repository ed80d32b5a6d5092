import { createRemoteJWKSet, decodeJwt, errors, jwtVerify } from 'jose';
import type { IdentityProvider } from '../database';
import { StoreUnavailableError } from '../store';

const CLOCK_TOLERANCE_SECONDS = 30;

/** Resolves to the user that an ID token proves, or to undefined if it proves nobody. */
export type VerifyIdToken = (token: string) => Promise<string | undefined>;

export function createTokenVerifier(all: IdentityProvider[], now: () => number): VerifyIdToken {
  // A key set is fetched again when a token names a key it lacks, which follows a rotation.
  const providers = all.map((provider) => ({
    ...provider,
    keys: createRemoteJWKSet(new URL(provider.jwksUrl), { cooldownDuration: 1000 }),
  }));

  async function verify(token: string): Promise<string | undefined> {
    const { iss = '', aud } = decodeJwt(token);
    const provider = providers.find(
      ({ issuers, clientId }) => issuers.includes(iss) && [aud].flat().includes(clientId),
    );
    if (!provider) return undefined;
    const { payload } = await jwtVerify(token, provider.keys, {
      issuer: provider.issuers,
      audience: provider.clientId,
      requiredClaims: ['exp', 'sub'],
      currentDate: new Date(now()),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    if (typeof payload.sub !== 'string' || payload.sub === '') return undefined;
    const subject = encodeURIComponent(payload.sub);
    return provider.userPrefix ? `${provider.userPrefix}_${subject}` : subject;
  }

  return (token) =>
    verify(token).catch((error: unknown) => {
      if (isFaultOfToken(error)) return undefined;
      throw new StoreUnavailableError("The sign-in provider's keys cannot be fetched.", {
        cause: error,
      });
    });
}

function isFaultOfToken(error: unknown): boolean {
  const keyFaults = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];
  return error instanceof errors.JOSEError && !keyFaults.includes(error.code);
}
