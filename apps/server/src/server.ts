import { resolve } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { steadyClock } from './clock';
import { createApp } from './http/app';
import { listen } from './http/listener';
import type { Metrics } from './http/metrics';
import { createLog } from './log';
import type { Market } from './market';
import { openMarket } from './open-market';
import { Worker } from './outbox/worker';
import type { Settings } from './settings';
import type { Database } from './store/database';

export interface RunningServer {
  /** Where it listens on this computer. */
  url: string;
  market: Market;
  database: Database;
  worker: Worker;
  close(): Promise<void>;
}

export interface Surroundings {
  /** The built web app, unless `WEB_DIR` names another. */
  webDir: string;
  now?: () => number;
  log?: FastifyBaseLogger;
}

export async function startServer(
  settings: Settings,
  surroundings: Surroundings,
): Promise<RunningServer> {
  const { PUBLIC_URL, LISTEN_ADDRESS, PORT, METRICS_PORT, WEB_DIR, LOG_LEVEL } = settings;
  const { now = steadyClock(), log = createLog(LOG_LEVEL) } = surroundings;
  const listener = await listen(PUBLIC_URL ? LISTEN_ADDRESS : '127.0.0.1', PORT);
  const { url } = listener;
  let opened: Database | undefined;
  let metrics: Metrics | undefined;
  try {
    const { market, database, installation } = await openMarket(settings, { url, now, log });
    opened = database;
    const worker = new Worker(market);
    if (METRICS_PORT) {
      metrics = await (await import('./http/metrics')).serveMetrics(METRICS_PORT, worker);
    }
    const app = await createApp({
      market,
      database,
      installation,
      webDir: resolve(WEB_DIR ?? surroundings.webDir),
      server: listener.server,
      onResponse: metrics?.onResponse,
    });
    listener.serve(app.routing);
    void worker.start();
    const close = async (): Promise<void> => {
      await Promise.all([listener.drain(), app.close()]);
      await worker.stop();
      metrics?.close();
      await database.close();
    };
    return { url, market, database, worker, close };
  } catch (error) {
    metrics?.close();
    await Promise.all([listener.drain(), opened?.close()]);
    throw error;
  }
}
