// Which phone apps are told that they can use passkeys. `npm run test:native` adds and uses one.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../support/server';

const APPLE = JSON.stringify({ webcredentials: { apps: ['TEAM.org.example.junkmarket'] } });
const android = (certificate = Array(32).fill('A1').join(':')) =>
  JSON.stringify([
    { include: 'https://example.org/more.json' },
    {
      relation: ['delegate_permission/common.get_login_creds'],
      target: { namespace: 'android_app', sha256_cert_fingerprints: [certificate] },
    },
  ]);

async function marketAt(PUBLIC_URL) {
  const folder = mkdtempSync(join(tmpdir(), 'junk-market-links-'));
  const env = { PUBLIC_URL, CURRENCY: 'USD', WELL_KNOWN_DIR: folder };
  const server = await startTestServer({ env });
  onTestFinished(() => server.close().finally(() => rmSync(folder, { recursive: true })));
  return {
    publish: (name, text) => writeFileSync(join(folder, name), text),
    offered: async () => (await (await fetch(`${server.url}/api/config`)).json()).appPasskeys,
    warnings: () => server.logs.map(({ msg }) => msg).filter((msg) => /no app passkeys/.test(msg)),
  };
}

test('an app has passkeys while its file names it, and a broken file is logged', async () => {
  const { publish, offered, warnings } = await marketAt('https://market.example.org');
  expect(await offered()).toEqual({ ios: false, android: false });
  publish('apple-app-site-association', APPLE);
  expect(await offered()).toEqual({ ios: true, android: false });
  publish('assetlinks.json', android());
  expect(await offered()).toEqual({ ios: true, android: true });
  expect(warnings()).toEqual([]);

  publish('apple-app-site-association', '{');
  publish('assetlinks.json', android('<from eas-cli credentials>'));
  expect(await offered()).toEqual({ ios: false, android: false });
  expect(warnings()).toEqual([
    expect.stringMatching(/^apple-app-site-association .*SyntaxError/),
    expect.stringMatching(/^assetlinks.json .*32 pairs of hex digits/),
  ]);
});

test.each([undefined, 'https://market.example.org:8443'])(
  'no app has passkeys when PUBLIC_URL is %s, where phones would not find the files',
  async (address) => {
    const { publish, offered } = await marketAt(address);
    publish('apple-app-site-association', APPLE);
    publish('assetlinks.json', android());
    expect(await offered()).toEqual({ ios: false, android: false });
  },
);
