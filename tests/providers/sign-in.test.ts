import { createRemoteJWKSet, jwtVerify } from 'jose';
import { afterAll, describe, expect, it } from 'vitest';
import { googleSubject, startApple, startGoogle } from '../stand-ins/sign-in';
import { Person } from '../support/person';
import { startTestServer } from '../support/server';

const [google, apple] = await Promise.all([startGoogle(), startApple()]);
const service = { PUBLIC_URL: 'https://market.example.org', CURRENCY: 'EUR' };
const [server, tryOut] = await Promise.all([
  startTestServer({ env: { ...service, ...google.env, ...apple.env } }),
  startTestServer(),
]);
afterAll(() => Promise.all([server, tryOut, google, apple].map((part) => part.close())));

const signIn = async (token) => Person.withToken(server, await token, '');
const nobodyAt = (site) => new Person(site, '', '', '');

async function statusFor(token) {
  const headers = { authorization: `Bearer ${await token}` };
  return (await nobodyAt(server).call('POST', '/market/_session', undefined, headers)).status;
}

describe('Google', () => {
  it('is offered to the app', async () => {
    expect((await nobodyAt(server).call('GET', '/api/config')).body).toMatchObject({
      google: { clientId: google.env.GOOGLE_CLIENT_ID, scriptUrl: `${google.url}/gsi/client` },
      apple: true,
      tryOut: false,
    });
  });

  it('being unreachable is told apart from a bad token', async () => {
    google.fail('/certs', { status: 503 }, 1);
    await server.restart();
    expect(await statusFor(google.idToken('Malee'))).toBe(503);
    expect(await statusFor(google.idToken('Malee'))).toBe(200);
  });

  it('gives its subject as the user’s id, under either spelling of its issuer', async () => {
    for (const iss of [google.url, new URL(google.url).host]) {
      const person = await signIn(google.idToken('Malee', { iss }));
      expect((await person.query('me')).userId).toBe(googleSubject('Malee'));
    }
  });

  it.each([
    ['another audience', { aud: 'other.apps.googleusercontent.com' }],
    ['another issuer', { iss: 'https://example.org' }],
    ['an expiry in the past', { exp: Math.floor(Date.now() / 1000) - 600 }],
    ['Apple’s names and Google’s signature', { iss: apple.url, aud: apple.env.APPLE_CLIENT_ID }],
  ])('refuses a token with %s', async (_name, claims) => {
    expect(await statusFor(google.idToken('Malee', claims))).toBe(401);
  });

  it('follows a rotation of its keys', async () => {
    const before = await google.idToken('Malee');
    expect(await statusFor(before)).toBe(200);
    await google.rotateKey();
    await expect.poll(() => statusFor(google.idToken('Malee')), { timeout: 20_000 }).toBe(200);
    expect(await statusFor(before)).toBe(401);
  });

  it('signing out ends the session on the server', async () => {
    const person = await signIn(google.idToken('Malee'));
    await person.call('DELETE', '/market/_session');
    expect((await person.call('POST', '/api/queries/me', {})).status).toBe(401);
  });
});

it('Apple’s ids cannot collide with Google’s', async () => {
  const subject = googleSubject('Malee');
  expect((await signIn(apple.idToken(subject))).id).toBe(`apple_${subject}`);
  expect((await signIn(apple.idToken('001234.0a1b.0912'))).id).toBe('apple_001234.0a1b.0912');
});

describe('try-out mode’s provider', () => {
  const tokenFor = (name, site = tryOut) => nobodyAt(site).call('POST', '/try-out/token', { name });

  it('gives one id for one name, however it is typed', async () => {
    const names = ['Tomás', '  TOMÁS ', 'Toma\u0301s', 'Tomas'];
    const [first, ...others] = await Promise.all(names.map((name) => Person.signIn(tryOut, name)));
    expect(first.id).toMatch(/^tryout_[a-z0-9]+$/);
    expect(others.map(({ id }) => id === first.id)).toEqual([true, true, false]);
  });

  it('can be used through discovery, with a key that outlives a restart', async () => {
    const { idToken } = (await tokenFor('Malee')).body;
    await tryOut.restart();
    const discovery = await nobodyAt(tryOut).call('GET', '/auth/.well-known/openid-configuration');
    const { issuer, jwks_uri } = discovery.body;
    const { payload } = await jwtVerify(idToken, createRemoteJWKSet(new URL(jwks_uri)), { issuer });
    expect(payload.name).toBe('Malee');
  });

  it('needs a name', async () => {
    expect((await tokenFor('  ')).status).toBe(400);
  });

  it('has no place in real service', async () => {
    expect((await tokenFor('Malee', server)).status).toBe(404);
    expect(await statusFor((await tokenFor('Malee')).body.idToken)).toBe(401);
  });
});
