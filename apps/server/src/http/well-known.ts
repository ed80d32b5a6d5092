import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { APPLE_LINKS } from '../sign-in/phone-apps';

export const wellKnownRoutes: FastifyPluginAsync<{ root: string }> = async (app, { root }) => {
  await app.register(fastifyStatic, {
    root,
    prefix: '/.well-known/',
    suppressWarning: true,
    setHeaders: (reply, path) => {
      // Apple asks for JSON under a name that has no extension.
      if (path.endsWith(APPLE_LINKS)) reply.type('application/json');
    },
  });
};
