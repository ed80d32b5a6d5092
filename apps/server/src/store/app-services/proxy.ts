import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { changesParameters } from '../changes-parameters';
import { useRestConventions } from '../rest-conventions';
import { RestError } from '../rest-error';
import { createForwarder } from './forwarder';
import { pathOf } from './gateway';

type DocumentRequest = { Params: { id: string; name: string }; Querystring: { rev?: string } };

const documentBody = z.looseObject({});

/** Gives browsers the REST subset on this server's origin, and nothing else of the gateway. */
export function proxyRoutes(url: string, secureCookies: boolean): FastifyPluginAsync {
  return async (app) => {
    useRestConventions(app);
    const { forward, forwardRead, hangUpAll } = createForwarder(url, secureCookies);
    app.addHook('preClose', async () => hangUpAll());

    app.route({
      method: ['GET', 'DELETE'],
      url: '/_session',
      handler: (_request, reply) => forward(reply, { path: '/_session' }),
    });

    // Only an ID token passes, so the server's own password cannot be guessed at from here.
    app.post('/_session', ({ headers: { authorization } }, reply) => {
      if (!authorization?.startsWith('Bearer ')) throw new RestError(401, 'Invalid login');
      return forward(reply, { path: '/_session', authorization });
    });

    app.get<{ Querystring: { limit?: string } }>('/_changes', ({ query }, reply) => {
      const given = changesParameters.parse(query);
      // No limit is added, since some versions lose rows when one meets `active_only`.
      const params = { ...given, limit: query.limit && given.limit };
      const waitMs = params.feed === 'longpoll' ? params.timeout : 0;
      return forwardRead(reply, { path: '/_changes', params, waitMs });
    });

    // `rev` is left out, because the gateway serves earlier revisions from its cache.
    app.get<DocumentRequest>('/:id', ({ params }, reply) =>
      forwardRead(reply, { path: documentPath(params.id) }),
    );

    // A sync function cannot stop people attaching files to their own pings and inbox entries.
    app.get<DocumentRequest>('/:id/:name', ({ params: { id, name } }, reply) => {
      if (!id.startsWith('photo:')) throw new RestError(404, 'missing attachment');
      return forwardRead(reply, { path: documentPath(id, name), isAttachment: true });
    });

    app.put<DocumentRequest>('/:id', ({ params, query, body }, reply) => {
      const data = documentBody.parse(body);
      if ('_attachments' in data) throw new RestError(403, 'attachments are not written directly');
      return forward(reply, { path: documentPath(params.id), params: { rev: query.rev }, data });
    });
  };
}

/** Anything else of this shape is another part of the gateway's API. */
function documentPath(...segments: string[]): string {
  if (segments.some((segment) => /^([_.]|$)/.test(segment))) throw new RestError(404, 'missing');
  return pathOf(...segments);
}
