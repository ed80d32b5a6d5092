import { EventEmitter } from 'node:events';
import { refuse } from '@junk-market/domain';
import { answerError, sendRefusal } from '../../apps/server/src/http/answers';
import { readSessionCookie } from '../../apps/server/src/store/session-cookie';

/**
 * Calls the product's route handlers as Fastify would. Fastify's own `inject` turns the event loop,
 * which the scheduler cannot control, and would cost more than all the rest of a run.
 */
export class Router {
  private readonly routes = new Map();

  constructor(private readonly world) {}

  register(plugin, options, prefix = '') {
    const scope = { onError: answerError };
    const add = (method) => (path, given, handler) =>
      this.routes.set(`${method} ${prefix}${path}`, {
        scope,
        needsSession: !!given.onRequest,
        handler: handler ?? given,
      });
    const app = {
      get: add('GET'),
      put: add('PUT'),
      post: add('POST'),
      delete: add('DELETE'),
      setErrorHandler: (onError) => Object.assign(scope, { onError }),
    };
    // Body parsers and shutdown hooks have no part here.
    void plugin(new Proxy(app, { get: (known, name) => known[name] ?? (() => {}) }), options);
    return this;
  }

  /** Resolves to `{ status, headers, data }`, with the body as JSON text. */
  async handle({ method, path, query = {}, headers = {}, body }) {
    const [, prefix, id] = path.split('/');
    const route =
      this.routes.get(`${method} ${path}`) ?? this.routes.get(`${method} /${prefix}/:id`);
    const params = { id: decodeURIComponent(id) };
    const request = {
      raw: {},
      headers,
      query,
      params,
      body,
      log: this.world.log,
      routeOptions: { url: path },
    };
    const reply = new Reply(request);
    try {
      if (route.needsSession) await this.identify(request, reply);
      const value = reply.sent ? reply : await route.handler(request, reply);
      if (!reply.sent) reply.send(value);
    } catch (error) {
      route.scope.onError(error, request, reply);
    }
    reply.raw.emit('close');
    return reply.response;
  }

  /** Takes the place of `requireSession`, whose rate limits run on the real clock. */
  private async identify(request, reply) {
    request.userId = await this.world.sessions.identify(readSessionCookie(request.headers.cookie));
    if (!request.userId) sendRefusal(reply, refuse('signInRequired'));
  }
}

class Reply {
  sent = false;
  readonly raw = Object.assign(new EventEmitter(), { socket: {} });
  readonly response = { status: 200, headers: {}, data: '' };

  constructor(readonly request) {}

  code(status) {
    this.response.status = status;
    return this;
  }

  header(name, value) {
    this.response.headers[name] = value;
    return this;
  }

  removeHeader(name) {
    delete this.response.headers[name];
    return this;
  }

  type(contentType) {
    return this.header('content-type', contentType);
  }

  send(body = '') {
    this.sent = true;
    this.response.data = typeof body === 'string' ? body : JSON.stringify(body);
    return this;
  }
}
