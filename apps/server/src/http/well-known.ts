import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

/** Apple asks for JSON under a name that has no extension. */
const APPLE_LINKS = 'apple-app-site-association';

export const wellKnownRoutes: FastifyPluginAsync<{ root: string }> = async (app, { root }) => {
  await app.register(fastifyStatic, {
    root,
    prefix: '/.well-known/',
    suppressWarning: true,
    setHeaders: (reply, path) => {
      if (path.endsWith(APPLE_LINKS)) reply.type('application/json');
    },
  });
};
