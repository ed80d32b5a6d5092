import { copyFileSync, mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listSettings } from '../../apps/server/src/cli/list-settings';
import { freePort, gatewayEnv, startTryOutGateway } from '../support/gateway';
import { Person } from '../support/person';
import { newSeller } from '../support/sale';
import { newFolder, REAL_SERVICE, ROOT, refusal } from './harness';

describe('starting', () => {
  it('needs no arguments, explains try-out mode, and works under both of its addresses', async () => {
    const server = await newFolder().start();
    expect(server.printed.stdout).toContain('try-out mode');
    const addresses = server.printed.stdout.match(/http:\S+/g);
    expect(addresses).toEqual([server.url, `http://localhost:${server.port}`]);
    for (const url of addresses) {
      const person = await Person.signIn({ url }, 'Malee');
      const reply = await person.call('POST', '/api/queries/me', {}, { origin: url });
      expect(reply.body.userId).toBe(person.id);
    }
  });

  it('reads .env, as an editor saves it, and lets the environment win', async () => {
    const folder = newFolder();
    const lines = Object.entries(REAL_SERVICE).map(([name, value]) => `${name} = "${value}" # set`);
    writeFileSync(folder.path('.env'), `\ufeff${lines.join('\r\n')}`);
    const server = await folder.start({ CURRENCY: 'EUR' });
    expect(server.printed.stdout).toContain(REAL_SERVICE.PUBLIC_URL);
    const config = await (await fetch(`${server.url}/api/config`)).json();
    expect(config).toMatchObject({ tryOut: false, currency: 'EUR' });
  });

  it('names every wrong or missing setting at once, each once', async () => {
    const { PUBLIC_URL } = REAL_SERVICE;
    const { code, stderr } = await newFolder().run([], { PUBLIC_URL, PORT: 'x', CURRENCY: 'baht' });
    expect(code).toBe(78);
    expect(stderr.trim().split('\n')).toEqual([
      expect.stringMatching(/^CURRENCY: must be/),
      expect.stringMatching(/^PORT: must be/),
    ]);
  });

  it('is refused on a folder or a port in use, and on newer data, with the reason', async () => {
    const folder = newFolder();
    const first = await folder.start();
    expect(await folder.run()).toEqual(refusal(1, /Another server is already using/));
    expect(await folder.run([], { PORT: first.port })).toEqual(refusal(78, /PORT: cannot listen/));
    expect((await folder.run(['operators', 'list'])).code).toBe(0);
    await first.stop();

    const sql = new Sqlite(folder.path('data/try-out/market.sqlite'));
    sql.pragma('user_version = 999');
    sql.close();
    expect(await folder.run()).toEqual(refusal(1, /written by a newer version \(format 999/));
  });

  it('says plainly that a folder or .env cannot be used', async () => {
    const folder = newFolder();
    writeFileSync(folder.path('data'), '');
    expect(await folder.run()).toEqual(refusal(1, /not a directory.*data/));
    mkdirSync(folder.path('odd/market.lock'), { recursive: true });
    expect(await folder.run([], { DATA_DIR: 'odd' })).toEqual(refusal(1, /may write to DATA_DIR/));
    mkdirSync(folder.path('.env'));
    expect(await folder.run()).toEqual(refusal(78, /\.env cannot be read/));
  });
});

describe('usage', () => {
  it('docs/cli.md has every command that --help lists', async () => {
    const { code, stdout } = await newFolder().run(['--help'], { PORT: 'wrong' });
    const names = stdout.match(/(?<=^ {2})(?!help)[a-z][\w-]+/gm);
    expect([code, names]).toEqual([0, expect.arrayContaining(['backup', 'doctor', 'move'])]);
    const page = readFileSync(join(ROOT, 'docs/cli.md'), 'utf8');
    for (const name of names) expect(page).toContain(`| \`${name}`);
  });

  it('a mistake exits with 2 and starts nothing', async () => {
    const folder = newFolder();
    expect(await folder.run(['bakup'])).toEqual(refusal(2, /Did you mean backup/));
    expect(await folder.run(['operators', 'add'])).toEqual(refusal(2, /missing required argument/));
  });

  it('docs/settings.md holds the schemas’ table (`vitest --update` rewrites it)', async () => {
    const path = join(ROOT, 'docs/settings.md');
    const rows = listSettings().map(({ name, fallback, description }) => {
      expect(description, name).not.toBe('');
      return `| \`${name}\` | ${fallback && `\`${fallback}\``} | ${description} |\n`;
    });
    const page = readFileSync(path, 'utf8').replace(/(^\| `.*\n)+/m, () => rows.join(''));
    await expect(page).toMatchFileSnapshot(path);
  });
});

describe('a command that changes data', () => {
  const operatorsIn = async (folder, env?) => (await folder.run(['operators', 'list'], env)).stdout;

  it('goes through a running server’s private socket, and works without one after a crash', async () => {
    const folder = newFolder();
    const server = await folder.start();
    const person = await newSeller(server, 'Malee');
    expect(statSync(folder.path('data/try-out/control')).mode & 0o777).toBe(0o700);
    expect((await folder.run(['operators', 'add', person.id])).code).toBe(0);
    expect(await person.documents('user')).toMatchObject([{ isOperator: true }]);
    expect(await folder.run(['operators', 'add', 'nobody'])).toEqual(refusal(1, /Nobody here/));

    await server.stop('SIGKILL');
    expect(await operatorsIn(folder)).toBe(`Malee (${person.id})\n`);
    await folder.run(['operators', 'remove', person.id, '--reason', 'Moved away']);
    await folder.start();
    expect(await operatorsIn(folder)).toContain('no operator');
  });

  it('works on App Services', async () => {
    const PORT = await freePort();
    const gateway = await startTryOutGateway([PORT]);
    onTestFinished(gateway.close);
    const [env, folder] = [{ PORT, ...gatewayEnv(gateway) }, newFolder()];
    const person = await newSeller(await folder.start(env));
    expect((await folder.run(['operators', 'add', person.id], env)).code).toBe(0);
    await expect.poll(() => person.documents('user')).toMatchObject([{ isOperator: true }]);
    expect(await folder.run(['backup'], env)).toEqual(refusal(78, /Couchbase’s own backups/));
  });

  it('makes no database in the wrong folder, while checking prices needs none', async () => {
    const folder = newFolder();
    copyFileSync(join(ROOT, 'docs/examples/prices.csv'), folder.path('prices.csv'));
    const prices = (verb) => folder.run(['prices', verb, 'prices.csv']);
    expect((await prices('check')).stdout).toContain('Newspaper');
    expect(await prices('import')).toEqual(refusal(78, /there is no database/));
    await folder.start();
    expect((await prices('import')).stdout).toContain('Prices imported');
  });
});
