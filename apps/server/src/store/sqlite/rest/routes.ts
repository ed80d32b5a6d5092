import type { FastifyPluginAsync } from 'fastify';
import { useRestConventions } from '../../rest-conventions';
import type { Engine } from '../engine';
import type { VerifyIdToken } from '../id-tokens';
import { createCallers } from './callers';
import { addChangesRoute } from './changes-route';
import { addDocumentRoutes } from './document-routes';
import { addSessionRoutes } from './session-routes';

interface Options {
  verifyIdToken: VerifyIdToken;
  secureCookies: boolean;
}

/** The part of Sync Gateway's public REST API that the app uses, and nothing else. */
export function restRoutes(engine: Engine, options: Options): FastifyPluginAsync {
  return async (app) => {
    useRestConventions(app);
    const callers = createCallers(engine, options.secureCookies);
    addSessionRoutes(app, engine, { callers, verifyIdToken: options.verifyIdToken });
    addChangesRoute(app, engine, callers);
    addDocumentRoutes(app, engine, callers);
  };
}
