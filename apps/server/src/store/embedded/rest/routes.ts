import type { FastifyError, FastifyPluginAsync } from 'fastify';
import { ZodError } from 'zod';
import { RestError } from '../../rest-error';
import { StoreUnavailableError } from '../../store';
import type { Engine } from '../engine';
import type { VerifyIdToken } from '../id-tokens';
import { DATABASE_LIMITS } from '../limits';
import { addChangesRoute } from './changes-route';
import { addDocumentRoutes } from './document-routes';
import { createGate } from './gate';
import { addSessionRoutes } from './session-routes';

interface Options {
  verifyIdToken: VerifyIdToken;
  secureCookies: boolean;
}

/** The part of Sync Gateway's public REST API that the app uses, and nothing else. */
export function restRoutes(engine: Engine, options: Options): FastifyPluginAsync {
  return async (app) => {
    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.removeAllContentTypeParsers();
    // `POST _session` has no body, whatever type an HTTP client declares for it.
    app.addContentTypeParser<string>(
      '*',
      { parseAs: 'string', bodyLimit: DATABASE_LIMITS.bodyBytes },
      (request, body, done) => (body ? parseJson(request, body, done) : done(null)),
    );
    app.addHook('onRequest', (_request, reply, done) => {
      reply.header('cache-control', 'no-store');
      done();
    });
    app.setErrorHandler((error: FastifyError, request, reply) => {
      const refusal = toRefusal(error);
      if (refusal.statusCode >= 500) request.log.error({ err: error }, 'The database failed');
      return reply.code(refusal.statusCode).send(refusal.body);
    });
    app.setNotFoundHandler(() => {
      throw new RestError(404, 'unknown URL');
    });

    const gate = createGate(engine, options.secureCookies);
    addSessionRoutes(app, engine, { gate, verifyIdToken: options.verifyIdToken });
    addChangesRoute(app, engine, gate);
    addDocumentRoutes(app, engine, gate);
  };
}

function toRefusal(error: Error & { statusCode?: number }): RestError {
  if (error instanceof RestError) return error;
  if (error instanceof StoreUnavailableError) return new RestError(503, error.message);
  if (error instanceof ZodError) {
    const causes = error.issues.map(({ path, message }) => [...path, message].join(': '));
    return new RestError(400, causes.join('; '));
  }
  const { statusCode = 500 } = error;
  return new RestError(statusCode, statusCode < 500 ? error.message : 'Internal error');
}
