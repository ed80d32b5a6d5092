import type { Readable } from 'node:stream';
import axios, { type AxiosResponse } from 'axios';
import { parseSetCookie, stringifyCookie } from 'cookie';
import type { FastifyPluginAsync, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { attachmentHeaders } from '../attachment-headers';
import { changesParameters } from '../changes-parameters';
import { useRestConventions } from '../rest-conventions';
import { RestError } from '../rest-error';
import { readSessionCookie, SIGNED_OUT_HEADERS, sessionCookie } from '../session-cookie';
import { SESSION_COOKIE, StoreUnavailableError } from '../store';
import { pathOf } from './gateway';

const PATIENCE_MS = 20_000;
const JSON_TYPE = 'application/json';

interface Forwarded {
  path: string;
  params?: object;
  data?: object;
  authorization?: string;
  /** How long the gateway may hold the request on purpose. */
  waitMs?: number;
  isAttachment?: boolean;
}

type DocumentRequest = { Params: { id: string; name: string }; Querystring: { rev?: string } };

const documentBody = z.looseObject({});

/** Gives browsers the REST subset on this server's origin, and nothing else of the gateway. */
export function proxyRoutes(url: string, secureCookies: boolean): FastifyPluginAsync {
  return async (app) => {
    useRestConventions(app);
    const { forward, hangUpAll } = createForwarder(url, secureCookies);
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
      return forward(reply, { path: '/_changes', params, waitMs });
    });

    // `rev` is left out, because the gateway serves earlier revisions from its cache.
    app.get<DocumentRequest>('/:id', ({ params }, reply) =>
      forward(reply, { path: documentPath(params.id) }),
    );

    // A sync function cannot stop people attaching files to their own pings and inbox entries.
    app.get<DocumentRequest>('/:id/:name', ({ params: { id, name } }, reply) => {
      if (!id.startsWith('photo:')) throw new RestError(404, 'missing attachment');
      return forward(reply, { path: documentPath(id, name), isAttachment: true });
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

function createForwarder(baseURL: string, secureCookies: boolean) {
  const http = axios.create({
    baseURL,
    responseType: 'stream',
    decompress: false,
    maxRedirects: 0,
    validateStatus: null,
  });
  const held = new Set<AbortController>();

  async function forward(reply: FastifyReply, call: Forwarded): Promise<FastifyReply> {
    const { path, params, data, authorization, waitMs = 0 } = call;
    const controller = new AbortController();
    if (waitMs > 0) held.add(controller);
    reply.raw.once('close', () => {
      held.delete(controller);
      if (!reply.raw.writableFinished) controller.abort();
    });
    const response = await http
      .request<Readable>({
        method: reply.request.method,
        url: path,
        params,
        data,
        headers: { ...callerHeaders(reply.request), authorization, 'content-type': JSON_TYPE },
        timeout: waitMs + PATIENCE_MS,
        signal: controller.signal,
      })
      .catch((error: Error) => {
        reply.header('connection', 'close');
        throw new StoreUnavailableError(`App Services cannot be reached: ${error.message}`);
      });
    return relay(reply, response, call);
  }

  function relay(reply: FastifyReply, response: AxiosResponse<Readable>, call: Forwarded) {
    const { status, headers, data } = response;
    const cookies = headers['set-cookie']?.map((header) => parseSetCookie(header));
    const session = cookies?.findLast(({ name }) => name === SESSION_COOKIE);
    if (session) reply.header('set-cookie', sessionCookie(session.value ?? '', secureCookies));
    if (reply.request.method === 'DELETE' && status === 200) reply.headers(SIGNED_OUT_HEADERS);
    if (headers['content-encoding']) reply.header('content-encoding', headers['content-encoding']);
    if (call.isAttachment && status === 200) {
      reply.headers(attachmentHeaders(String(headers['content-type'])));
    } else reply.type(JSON_TYPE);
    return reply.code(status).send(data);
  }

  function hangUpAll(): void {
    for (const controller of held) controller.abort();
  }

  return { forward, hangUpAll };
}

function callerHeaders({ headers }: FastifyRequest): Record<string, string | undefined> {
  const sessionId = readSessionCookie(headers.cookie);
  return {
    accept: `${JSON_TYPE}, */*`,
    'accept-encoding': headers['accept-encoding'] ?? 'identity',
    cookie: sessionId && stringifyCookie({ [SESSION_COOKIE]: sessionId }),
  };
}
