import { randomUUID } from 'node:crypto';
import { LIMITS, MINUTE, ok, refuse, userIdSchema } from '@junk-market/domain';
import { noCredentials, type Passkey } from '@junk-market/domain/server';
import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import { base64url, jwtVerify } from 'jose';
import type { Market } from '../market';
import { signInDevice } from './devices';
import type { SignInHandler, Visitor } from './handler';
import { sign } from './issuer';
import { androidOrigins } from './phone-apps';

const CHALLENGE_LIFETIME_MS = 5 * MINUTE;
const SIGNING_IN = 'passkey';
const addingFor = (userId: string) => `passkey:${userId}`;

/** Loaded at the first use, so that it slows no start. */
const webAuthn = () => import('@simplewebauthn/server');

const textOf = (encoded: string) => Buffer.from(encoded, 'base64url').toString();
const relyingPartyId = ({ origin }: Market) => new URL(origin).hostname;

/** A challenge is a signed token, so any server can check it and strangers cause no writes. */
function newChallenge(market: Market, aud: string): Promise<string> {
  return sign(market, { aud, at: market.now(), jti: randomUUID() }, CHALLENGE_LIFETIME_MS);
}

/** When the challenge was made. Rejects if it is not this market's, or is too old. */
async function challengeTime(market: Market, challenge: string, audience: string): Promise<number> {
  const { publicJwk } = await market.signingKey();
  const options = { audience, currentDate: new Date(market.now()) };
  return Number((await jwtVerify(textOf(challenge), { ...publicJwk }, options)).payload.at);
}

async function expectations(market: Market) {
  const expectedOrigin = [market.origin, ...(await androidOrigins(market))];
  return { expectedOrigin, expectedRPID: relyingPartyId(market) };
}

export const passkeyOptions: SignInHandler<'passkeyOptions'> = async (market, { account }) => {
  const { id, preferences } = account;
  const held = (await market.credentials.read(id)) ?? noCredentials(id);
  const options = await (await webAuthn()).generateRegistrationOptions({
    rpID: relyingPartyId(market),
    rpName: relyingPartyId(market),
    userID: new TextEncoder().encode(id),
    userName: preferences.displayName,
    userDisplayName: preferences.displayName,
    challenge: await newChallenge(market, addingFor(id)),
    excludeCredentials: held.passkeys.map(({ id }) => ({ id })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return ok({ ...options });
};

export const addPasskey: SignInHandler<'addPasskey'> = async (market, { account }, input) => {
  const { id: userId } = account;
  const verified = await (await webAuthn())
    .verifyRegistrationResponse({
      ...(await expectations(market)),
      response: input.answer as unknown as RegistrationResponseJSON,
      expectedChallenge: async (given) => !!(await challengeTime(market, given, addingFor(userId))),
    })
    .catch(() => undefined);
  if (!verified?.verified) return refuse('passkeyRefused');
  const { id, publicKey, counter } = verified.registrationInfo.credential;
  const saved = await market.credentials.change(userId, (held = noCredentials(userId), now) => {
    if (held.passkeys.some((each) => each.id === id)) return ok({ state: held });
    if (held.passkeys.length >= LIMITS.devices) return refuse('tooMany', { max: LIMITS.devices });
    const passkey: Passkey = {
      id,
      name: input.deviceName,
      publicKey: base64url.encode(publicKey),
      counter,
      createdAt: now,
      usedAt: now,
    };
    return ok({ state: { ...held, passkeys: [...held.passkeys, passkey] } });
  });
  return saved.ok ? ok({}) : saved;
};

export const removePasskey: SignInHandler<'removePasskey'> = async (
  market,
  { account },
  { id },
) => {
  const removed = await market.credentials.change(account.id, (held = noCredentials(account.id)) =>
    ok({ state: { ...held, passkeys: held.passkeys.filter((each) => each.id !== id) } }),
  );
  return removed.ok ? ok({}) : removed;
};

export const passkeyRequest: SignInHandler<'passkeyRequest', Visitor> = async (market) => {
  const options = await (await webAuthn()).generateAuthenticationOptions({
    rpID: relyingPartyId(market),
    challenge: await newChallenge(market, SIGNING_IN),
    userVerification: 'required',
  });
  return ok({ ...options });
};

export const usePasskey: SignInHandler<'usePasskey', Visitor> = async (market, visitor, input) => {
  const { answer, deviceName } = input;
  const userId = textOf(answer.response.userHandle ?? '');
  if (!userIdSchema.safeParse(userId).success) return refuse('passkeyRefused');
  const used = await market.credentials.change(userId, async (held, now) => {
    const passkey = held?.passkeys.find(({ id }) => id === answer.id);
    if (!held || !passkey) return refuse('passkeyRefused');
    let askedAt = 0;
    const verified = await (await webAuthn())
      .verifyAuthenticationResponse({
        ...(await expectations(market)),
        response: answer as unknown as AuthenticationResponseJSON,
        credential: { ...passkey, publicKey: new Uint8Array(base64url.decode(passkey.publicKey)) },
        // Only a challenge made since the passkey's last use counts, so no answer works twice.
        async expectedChallenge(given) {
          askedAt = await challengeTime(market, given, SIGNING_IN);
          return askedAt > passkey.usedAt || passkey.usedAt > now + CHALLENGE_LIFETIME_MS;
        },
      })
      .catch(() => undefined);
    if (!verified?.verified) return refuse('passkeyRefused');
    const { newCounter: counter } = verified.authenticationInfo;
    const latest = { ...passkey, counter, usedAt: Math.max(now, askedAt) };
    const passkeys = held.passkeys.map((each) => (each === passkey ? latest : each));
    return ok({ state: { ...held, passkeys } });
  });
  return used.ok ? signInDevice(market, visitor, { userId, deviceName }) : used;
};
