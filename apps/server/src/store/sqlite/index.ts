import type { FastifyBaseLogger } from 'fastify';
import type { Database, IdentityProvider } from '../database';
import type { Sessions } from '../store';
import { createEmbeddedStore } from './embedded-store';
import { type Engine, openEngine } from './engine';
import { keepHouse } from './housekeeping';
import { createTokenVerifier } from './id-tokens';
import { restRoutes } from './rest/routes';
import { startScribeThread } from './scribe/thread';

export { DataFolderError } from './format';

export interface EmbeddedOptions {
  dataDir: string;
  identityProviders: IdentityProvider[];
  secureCookies: boolean;
  /** The built `scribe/main.ts`. Without it, every commit runs on the caller's thread. */
  scribeProgram?: URL;
  now(): number;
  log: Pick<FastifyBaseLogger, 'error'>;
}

export interface EmbeddedDatabase extends Database {
  /** For what goes beyond the ports, such as a move, or a sweep ahead of its time. */
  engine: Engine;
}

/** Throws `DataFolderError` if the folder is in use, damaged, or from a newer version. */
export function openEmbeddedDatabase(options: EmbeddedOptions): EmbeddedDatabase {
  const { now, log, secureCookies, scribeProgram } = options;
  const verifyIdToken = createTokenVerifier(options.identityProviders, now);
  const engine = openEngine(
    options.dataDir,
    now,
    scribeProgram && ((sql) => startScribeThread(scribeProgram, sql)),
  );
  const stopHousekeeping = keepHouse(engine, log);

  return {
    engine,
    store: createEmbeddedStore(engine),
    sessions: createSessions(engine),
    routes: restRoutes(engine, { verifyIdToken, secureCookies }),
    async close() {
      stopHousekeeping();
      // This only shortens the next start, which reads whatever is left in the journal.
      await engine.filer.empty().catch(() => undefined);
      await engine.close();
    },
  };
}

function createSessions({ sessions, access }: Engine): Sessions {
  return {
    identify: async (sessionId) => sessions.find(sessionId)?.userId,
    revoke: sessions.endAll,
    async removeUser(userId) {
      await Promise.all([sessions.endAll(userId), access.forgetPerson(userId)]);
    },
  };
}
