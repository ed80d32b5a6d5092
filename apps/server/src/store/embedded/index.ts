import type { FastifyBaseLogger } from 'fastify';
import type { Database, IdentityProvider } from '../database';
import type { Sessions } from '../store';
import { createEmbeddedStore } from './embedded-store';
import { type Engine, openEngine } from './engine';
import { keepHouse } from './housekeeping';
import { createTokenVerifier } from './id-tokens';
import { restRoutes } from './rest/routes';

export { DataFolderError } from './format';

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
  const stopHousekeeping = keepHouse(engine, log);

  return {
    engine,
    store: createEmbeddedStore(engine),
    sessions: createSessions(engine),
    routes: restRoutes(engine, { verifyIdToken, secureCookies }),
    async close() {
      stopHousekeeping();
      await engine.filer.empty().catch(() => undefined);
      engine.close();
    },
  };
}

function createSessions({ sessions, access, writer }: Engine): Sessions {
  return {
    identify: async (sessionId) => sessions.find(sessionId)?.userId,
    revoke: (userId) => writer.write(() => sessions.endAll(userId)),
    removeUser: (userId) =>
      writer.write(() => {
        sessions.endAll(userId);
        access.forgetPerson(userId);
      }),
  };
}
