import { resolve } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { pino } from 'pino';
import { createApp } from './http/app';
import { listen } from './http/listener';
import { openInstallation } from './installation';
import { createMarket, type Market } from './market';
import { identityProviders } from './providers/identity/identity';
import { tryOutProvider } from './providers/identity/try-out';
import { loadProviders } from './providers/providers';
import type { Settings } from './settings';
import { openAppServices } from './store/app-services';
import { appServicesConnection } from './store/app-services/settings';
import type { Database } from './store/database';
import { openEmbeddedDatabase } from './store/embedded';
import { Worker } from './workers/worker';

export interface RunningServer {
  /** Where it listens on this computer. */
  url: string;
  market: Market;
  database: Database;
  worker: Worker;
  close(): Promise<void>;
}

interface Surroundings {
  /** The built web app, unless `WEB_DIR` names another. */
  webDir: string;
  now?: () => number;
  log?: FastifyBaseLogger;
}

/** Picks the adapters that the settings ask for, and starts serving. */
export async function startServer(
  settings: Settings,
  surroundings: Surroundings,
): Promise<RunningServer> {
  const { PUBLIC_URL, LISTEN_ADDRESS, PORT, WEB_DIR, LOG_LEVEL } = settings;
  const { now = Date.now, log = pino({ level: LOG_LEVEL }) } = surroundings;
  const providers = await loadProviders(settings);
  const listener = await listen(PUBLIC_URL ? LISTEN_ADDRESS : '127.0.0.1', PORT);
  const url = `http://127.0.0.1:${listener.port}`;
  let database: Database | undefined;
  try {
    const opened = await openDatabase(settings, { url, now, log });
    database = opened;
    const { store, sessions } = opened;
    const installation = await openInstallation(store, settings, now());
    const market = createMarket({
      settings,
      origin: PUBLIC_URL ?? url,
      store,
      sessions,
      providers,
      log,
      now,
    });
    const webDir = resolve(WEB_DIR ?? surroundings.webDir);
    const app = await createApp({
      market,
      database: opened,
      installation,
      webDir,
      server: listener.server,
    });
    listener.serve(app.routing);
    const worker = new Worker(market);
    void worker.start();
    const close = async (): Promise<void> => {
      await Promise.all([listener.drain(), app.close()]);
      await worker.stop();
      await opened.close();
    };
    return { url, market, database: opened, worker, close };
  } catch (error) {
    await Promise.all([listener.drain(), database?.close()]);
    throw error;
  }
}

async function openDatabase(
  settings: Settings,
  { url, now, log }: Pick<Market, 'now' | 'log'> & { url: string },
): Promise<Database> {
  const { PUBLIC_URL, DATA_DIR } = settings;
  const secureCookies = PUBLIC_URL?.startsWith('https:') ?? false;
  const connection = appServicesConnection(settings);
  if (connection) return openAppServices({ ...connection, secureCookies });
  return openEmbeddedDatabase({
    dataDir: DATA_DIR,
    identityProviders: [
      ...identityProviders(settings),
      ...(PUBLIC_URL ? [] : [tryOutProvider(url)]),
    ],
    secureCookies,
    now,
    log,
  });
}
