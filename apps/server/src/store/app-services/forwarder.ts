import type { Readable } from 'node:stream';
import axios, { type AxiosResponse } from 'axios';
import { parseSetCookie, stringifyCookie } from 'cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { atMost } from '../../at-most';
import { attachmentHeaders } from '../attachment-headers';
import { ReadLimiter } from '../read-limiter';
import { RestError } from '../rest-error';
import { readSessionCookie, SIGNED_OUT_HEADERS, sessionCookie } from '../session-cookie';
import { SESSION_COOKIE, StoreUnavailableError } from '../store';
import { bufferIfShort } from './buffer-if-short';

const TIMEOUT_MS = 20_000;
const JSON_TYPE = 'application/json';
const SIGNED_OUT = new RestError(401, 'Login required');
const INTERRUPTED = new RestError(503, 'The request was interrupted');
const TIMED_OUT = new Error('it did not answer in time');

interface Forwarded {
  path: string;
  params?: object;
  data?: object;
  authorization?: string;
  /** How long the gateway may hold the request on purpose. */
  waitMs?: number;
  isAttachment?: boolean;
}

export interface Forwarder {
  /** Makes a call to the gateway with the caller's session, and relays its answer. */
  forward(reply: FastifyReply, call: Forwarded): Promise<FastifyReply>;
  /** As `forward`, within the caller's limits on reading. */
  forwardRead(reply: FastifyReply, call: Forwarded): Promise<FastifyReply>;
  hangUpAll(): void;
}

export function createForwarder(baseURL: string, secureCookies: boolean): Forwarder {
  const http = axios.create({ baseURL, maxRedirects: 0, validateStatus: null });
  const reads = new ReadLimiter();
  /** Says only whose reads to count. The gateway still checks the session on every call. */
  const usersBySession = new LRUCache<string, string>({ ...atMost(20_000), ttl: 60_000 });
  /** Long polls, each with its session. */
  const held = new Map<AbortController, string | undefined>();

  async function identify(reply: FastifyReply): Promise<string> {
    const sessionId = sessionOf(reply.request);
    if (!sessionId) throw SIGNED_OUT;
    const known = usersBySession.get(sessionId);
    if (known) return known;
    const response = await http
      .get('/_session', { headers: { cookie: cookieOf(reply.request) }, timeout: TIMEOUT_MS })
      .catch(unreachable);
    if (response.status >= 500) unreachable(new Error(`it answered ${response.status}`));
    const userId: string | undefined = response.data?.userCtx?.name;
    if (!userId) throw SIGNED_OUT;
    // The gateway may have renewed the session with this call.
    relayCookie(reply, response);
    usersBySession.set(sessionId, userId);
    return userId;
  }

  async function forward(reply: FastifyReply, call: Forwarded, count = (_bytes: number) => {}) {
    const { request } = reply;
    const { path, params, data, authorization, waitMs = 0 } = call;
    const controller = new AbortController();
    const { signal } = controller;
    if (waitMs > 0) held.set(controller, sessionOf(request));
    reply.raw.once('close', () => {
      held.delete(controller);
      if (!reply.raw.writableFinished) controller.abort(INTERRUPTED);
    });
    const timer = setTimeout(() => controller.abort(TIMED_OUT), waitMs + TIMEOUT_MS);
    try {
      const response = await http.request<Readable>({
        method: request.method,
        url: path,
        params,
        data,
        headers: {
          accept: `${JSON_TYPE}, */*`,
          'accept-encoding': request.headers['accept-encoding'] ?? 'identity',
          'content-type': JSON_TYPE,
          cookie: cookieOf(request),
          authorization,
        },
        responseType: 'stream',
        decompress: false,
        signal,
      });
      const body = await bufferIfShort(response.data, count);
      return relayHeaders(reply, response, call).send(body);
    } catch (error) {
      if (signal.reason instanceof RestError) return hangUp(reply, signal.reason);
      return unreachable(signal.reason ?? error);
    } finally {
      clearTimeout(timer);
    }
  }

  async function forwardRead(reply: FastifyReply, call: Forwarded): Promise<FastifyReply> {
    const userId = await identify(reply);
    await reads.admit(userId, reply);
    // The caller may have hung up meanwhile.
    if (reply.raw.destroyed) return hangUp(reply, INTERRUPTED);
    return forward(reply, call, (bytes) => reads.count(userId, bytes));
  }

  function relayCookie(reply: FastifyReply, { headers }: AxiosResponse): void {
    const cookies = headers['set-cookie']?.map((header) => parseSetCookie(header));
    const session = cookies?.findLast(({ name }) => name === SESSION_COOKIE);
    if (session) reply.header('set-cookie', sessionCookie(session.value ?? '', secureCookies));
  }

  function relayHeaders(reply: FastifyReply, response: AxiosResponse, call: Forwarded) {
    const { status, headers } = response;
    relayCookie(reply, response);
    if (reply.request.method === 'DELETE' && status === 200) {
      reply.headers(SIGNED_OUT_HEADERS);
      endPollsOf(reply.request);
    }
    if (headers['content-encoding']) reply.header('content-encoding', headers['content-encoding']);
    if (call.isAttachment && status === 200) {
      reply.headers(attachmentHeaders(String(headers['content-type'])));
    } else reply.type(JSON_TYPE);
    return reply.code(status);
  }

  // A gateway leaves them waiting, and the browser's other tabs would stay signed in meanwhile.
  function endPollsOf(signOut: FastifyRequest): void {
    const ended = sessionOf(signOut);
    for (const [controller, sessionId] of held) {
      if (sessionId === ended) controller.abort(SIGNED_OUT);
    }
  }

  function hangUpAll(): void {
    for (const controller of held.keys()) controller.abort(INTERRUPTED);
  }

  return { forward, forwardRead, hangUpAll };
}

function unreachable(error: Error): never {
  throw new StoreUnavailableError(`App Services cannot be reached: ${error.message}`);
}

function hangUp(reply: FastifyReply, reason: RestError): FastifyReply {
  return reply.header('connection', 'close').code(reason.statusCode).send(reason.body);
}

function sessionOf(request: FastifyRequest): string | undefined {
  return readSessionCookie(request.headers.cookie);
}

function cookieOf(request: FastifyRequest): string | undefined {
  const sessionId = sessionOf(request);
  return sessionId && stringifyCookie({ [SESSION_COOKIE]: sessionId });
}
