import axios, { type AxiosResponse } from 'axios';
import { parseSetCookie, stringifyCookie } from 'cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { attachmentHeaders } from '../attachment-headers';
import { RestError } from '../rest-error';
import { readSessionCookie, SIGNED_OUT_HEADERS, sessionCookie } from '../session-cookie';
import { SESSION_COOKIE, StoreUnavailableError } from '../store';

const PATIENCE_MS = 20_000;
const JSON_TYPE = 'application/json';
const SIGNED_OUT = new RestError(401, 'Login required');
const INTERRUPTED = new RestError(503, 'The request was interrupted');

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
  hangUpAll(): void;
}

export function createForwarder(baseURL: string, secureCookies: boolean): Forwarder {
  const http = axios.create({
    baseURL,
    // Not streamed: a gateway sends a long poll's status at once, before it is known to end well.
    responseType: 'arraybuffer',
    decompress: false,
    maxRedirects: 0,
    validateStatus: null,
  });
  /** Long polls, each with its session. */
  const held = new Map<AbortController, string | undefined>();

  async function forward(reply: FastifyReply, call: Forwarded): Promise<FastifyReply> {
    const { path, params, data, authorization, waitMs = 0 } = call;
    const controller = new AbortController();
    if (waitMs > 0) held.set(controller, sessionOf(reply.request));
    reply.raw.once('close', () => {
      held.delete(controller);
      if (!reply.raw.writableFinished) controller.abort(INTERRUPTED);
    });
    const response = await http
      .request<Buffer>({
        method: reply.request.method,
        url: path,
        params,
        data,
        headers: { ...callerHeaders(reply.request), authorization, 'content-type': JSON_TYPE },
        timeout: waitMs + PATIENCE_MS,
        signal: controller.signal,
      })
      .catch((error: Error) => {
        if (controller.signal.aborted) return undefined;
        throw new StoreUnavailableError(`App Services cannot be reached: ${error.message}`);
      });
    if (!response) return hangUp(reply, controller.signal.reason);
    return relay(reply, response, call);
  }

  function relay(reply: FastifyReply, response: AxiosResponse<Buffer>, call: Forwarded) {
    const { status, headers, data } = response;
    const cookies = headers['set-cookie']?.map((header) => parseSetCookie(header));
    const session = cookies?.findLast(({ name }) => name === SESSION_COOKIE);
    if (session) reply.header('set-cookie', sessionCookie(session.value ?? '', secureCookies));
    if (reply.request.method === 'DELETE' && status === 200) {
      reply.headers(SIGNED_OUT_HEADERS);
      endPollsOf(reply.request);
    }
    if (headers['content-encoding']) reply.header('content-encoding', headers['content-encoding']);
    if (call.isAttachment && status === 200) {
      reply.headers(attachmentHeaders(String(headers['content-type'])));
    } else reply.type(JSON_TYPE);
    return reply.code(status).send(data);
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

  return { forward, hangUpAll };
}

function hangUp(reply: FastifyReply, reason: RestError): FastifyReply {
  return reply.header('connection', 'close').code(reason.statusCode).send(reason.body);
}

function sessionOf(request: FastifyRequest): string | undefined {
  return readSessionCookie(request.headers.cookie);
}

function callerHeaders(request: FastifyRequest): Record<string, string | undefined> {
  const sessionId = sessionOf(request);
  return {
    accept: `${JSON_TYPE}, */*`,
    'accept-encoding': request.headers['accept-encoding'] ?? 'identity',
    cookie: sessionId && stringifyCookie({ [SESSION_COOKIE]: sessionId }),
  };
}
