import { expect, test } from 'vitest';
import { httpClient, onEveryDatabase, unique } from './harness';

onEveryDatabase((db) => {
  const logIn = (token: string) =>
    httpClient(db.url).post('/_session', undefined, {
      headers: { authorization: `Bearer ${token}` },
    });

  test('an ID token buys a session, whose id is only in the cookie', async () => {
    const { login, userId, sessionId, http } = await db.signIn();
    expect(login.status).toBe(200);
    expect(login.data).toMatchObject({ ok: true, userCtx: { name: userId } });
    expect(JSON.stringify(login.data)).not.toContain(sessionId);
    expect(Object.keys((await http.get('/_session')).data.userCtx.channels)).toEqual(['!']);
    expect(await db.sessions.identify(sessionId)).toBe(userId);
  });

  test.each([
    ['that has expired', { exp: Math.floor(Date.now() / 1000) - 3600 }],
    ['for another audience', { aud: 'another-app' }],
    ['from another issuer', { iss: 'http://127.0.0.1/another' }],
  ])('a token %s is refused', async (_name, claims) => {
    const { status, data, headers } = await logIn(await db.issuer.idToken('mallory', claims));
    expect([status, data]).toEqual([401, { error: 'Unauthorized', reason: 'Invalid login' }]);
    expect(headers['set-cookie']).toBeUndefined();
  });

  test('a forged, unsigned or meaningless token is refused', async () => {
    const [header, , signature] = (await db.issuer.idToken('mallory')).split('.');
    const [, claims] = (await db.issuer.idToken('victim')).split('.');
    const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
    for (const token of [
      `${header}.${claims}.${signature}`,
      `${unsigned}.${claims}.`,
      'nonsense',
    ]) {
      expect((await logIn(token)).status).toBe(401);
    }
  });

  test('signing in follows the provider to a new key', async () => {
    await db.signIn();
    await db.issuer.rotateKey();
    const token = await db.issuer.idToken(unique('person'));
    await expect.poll(async () => (await logIn(token)).status, { interval: 250 }).toBe(200);
  });

  test.each([{}, { cookie: 'SyncGatewaySession=unknown' }])(
    'without a session (%o), _session has no name and the rest answers 401',
    async (headers) => {
      const http = httpClient(db.url, headers);
      const { status, data } = await http.get('/_session');
      expect([status, data.userCtx.name]).toEqual([200, null]);
      for (const path of ['/_changes', '/site', '/photo:a:b/full']) {
        expect((await http.get(path)).status).toBe(401);
      }
      expect((await http.put('/ping:a', {})).status).toBe(401);
      expect(await db.sessions.identify('unknown')).toBeUndefined();
    },
  );

  test('signing out ends that session and no other', async () => {
    const phone = await db.signIn();
    const laptop = await db.signIn(phone.userId);
    const { status, headers } = await phone.http.delete('/_session');
    expect(status).toBe(200);
    expect(headers['set-cookie']?.at(-1)).toMatch(/^SyncGatewaySession=;/);
    expect((await phone.http.get('/_changes')).status).toBe(401);
    expect((await laptop.http.get('/_changes')).status).toBe(200);
  });

  test.each(['revoke', 'removeUser'] as const)(
    "%s ends all of a person's sessions",
    async (end) => {
      const phone = await db.signIn();
      const laptop = await db.signIn(phone.userId);
      const other = await db.signIn();
      await db.sessions[end](phone.userId);
      await db.sessions[end](unique('nobody'));
      for (const { http, sessionId } of [phone, laptop]) {
        expect((await http.get('/_changes')).status).toBe(401);
        expect(await db.sessions.identify(sessionId)).toBeUndefined();
      }
      expect(await db.sessions.identify(other.sessionId)).toBe(other.userId);
    },
  );
});
