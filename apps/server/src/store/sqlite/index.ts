import type { FastifyBaseLogger } from 'fastify';
import type { Database, IdentityProvider } from '../database';
import type { Sessions } from '../store';
import { createEmbeddedStore } from './embedded-store';
import { type Engine, openEngine } from './engine';
import { createTokenVerifier } from './id-tokens';
import { restRoutes } from './rest/routes';

export { DataFolderError } from './format';

const SWEEP_EVERY_MS = 60_000;

export interface EmbeddedOptions {
  dataDir: string;
  identityProviders: IdentityProvider[];
  secureCookies: boolean;
  now(): number;
  log: Pick<FastifyBaseLogger, 'error'>;
}

export interface EmbeddedDatabase extends Database {
  /** For what goes beyond the ports, such as a move, or a sweep ahead of its time. */
  engine: Engine;
}

/** Throws `DataFolderError` if the folder is in use, damaged, or from a newer version. */
export function openEmbeddedDatabase(options: EmbeddedOptions): EmbeddedDatabase {
  const { now, log, secureCookies } = options;
  const verifyIdToken = createTokenVerifier(options.identityProviders, now);
  const engine = openEngine(options.dataDir, now);
  const sweeper = setInterval(() => {
    engine.sweep().catch((err) => {
      if (engine.sql.open) log.error({ err }, 'The database could not be tidied');
    });
  }, SWEEP_EVERY_MS).unref();

  return {
    engine,
    store: createEmbeddedStore(engine),
    sessions: createSessions(engine),
    routes: restRoutes(engine, { verifyIdToken, secureCookies }),
    async close() {
      clearInterval(sweeper);
      await engine.close();
    },
  };
}

function createSessions({ sessions, access, writer }: Engine): Sessions {
  return {
    identify: async (sessionId) => sessions.find(sessionId)?.userId,
    revoke: sessions.endAll,
    async removeUser(userId) {
      await Promise.all([sessions.endAll(userId), writer.write(() => access.forgetPerson(userId))]);
    },
  };
}
