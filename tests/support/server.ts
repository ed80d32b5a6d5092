import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { startServer } from '../../apps/server/src/server';
import { readSettings } from '../../apps/server/src/settings';

const WEB_DIR = process.env.WEB_DIR ?? fileURLToPath(new URL('../../dist/web', import.meta.url));

/** The real server, in this process, on a fresh data folder and a clock that a test can move on. */
export async function startTestServer({ env = {} } = {}) {
  const dataDir = env.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'junk-market-'));
  const logs = [];
  const log = pino({ level: 'info' }, { write: (line) => logs.push(JSON.parse(line)) });
  let skipped = 0;
  const now = () => Date.now() + skipped;
  const start = (PORT) =>
    startServer(readSettings({ MAP_PROVIDER: 'none', PORT, ...env, DATA_DIR: dataDir }), {
      webDir: WEB_DIR,
      now,
      log,
    });
  let running = await start('0');

  const server = {
    url: running.url,
    dataDir,
    logs,
    now,
    get market() {
      return running.market;
    },
    get database() {
      return running.database;
    },

    /** Waits until all that is due has been done, and all that this set off in turn. */
    async settle() {
      do {
        await running.market.debts.idle();
        await running.worker.round();
      } while (running.market.debts.busy);
    },

    async advance(ms) {
      skipped += ms;
      await server.settle();
    },

    /** Comes back at the same address. `meanwhile` runs while it is down. */
    async restart(meanwhile = async () => {}) {
      await running.close();
      await meanwhile();
      running = await start(new URL(server.url).port);
    },

    async close() {
      await running.close();
      if (!env.DATA_DIR) rmSync(dataDir, { recursive: true });
    },
  };
  return server;
}
