import { readFileSync } from 'node:fs';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';

export interface Call {
  method: string;
  path: string;
  /** The query and the body together, with form keys such as `metadata[id]` left flat. */
  // biome-ignore lint/suspicious/noExplicitAny: whatever the caller sent
  params: Record<string, any>;
  headers: Record<string, string | string[] | undefined>;
}

export type Fault =
  /** Answers this instead, without acting. */
  | { status: number; body?: unknown; headers?: Record<string, string> }
  /** Never answers. */
  | 'hang'
  /** Acts, then drops the connection before the answer. */
  | 'loseReply';

export interface StandIn {
  url: string;
  calls: Call[];
  /** Calls whose path ends this way. */
  callsTo(ending: string): Call[];
  /** Breaks the next `times` calls whose path contains `part`; all of them, until `mend`, by default. */
  fail(part: string, fault: Fault, times?: number): void;
  mend(): void;
  close(): Promise<void>;
}

declare module 'fastify' {
  interface FastifyRequest {
    call: Call;
  }
}

/** Serves `routes` on loopback, recording each call and injecting the faults asked for. */
export async function startStandIn(routes: (app: FastifyInstance) => void): Promise<StandIn> {
  const app = Fastify({ forceCloseConnections: true });
  const calls: Call[] = [];
  const losing = new WeakSet<object>();
  let faults: { part: string; fault: Fault; times: number }[] = [];

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );

  app.addHook('preHandler', (request, reply, done) => {
    const { method, headers } = request;
    const [path = ''] = request.url.split('?');
    const params = Object.assign({}, request.query, request.body);
    request.call = { method, path, params, headers };
    calls.push(request.call);
    reply.header('access-control-allow-origin', '*');

    const broken = faults.find(({ part, times }) => times > 0 && path.includes(part));
    if (!broken) return done();
    broken.times -= 1;
    const { fault } = broken;
    if (fault === 'hang') return;
    if (fault === 'loseReply') {
      losing.add(request);
      return done();
    }
    reply
      .code(fault.status)
      .headers(fault.headers ?? {})
      .send(fault.body ?? { message: 'Something went wrong' });
  });

  app.addHook('onSend', async (request) => {
    if (losing.has(request)) request.raw.socket.destroy();
  });

  routes(app);
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    calls,
    callsTo: (ending) => calls.filter((call) => call.path.endsWith(ending)),
    fail(part, fault, times = Number.POSITIVE_INFINITY) {
      faults.push({ part, fault, times });
    },
    mend() {
      faults = [];
    },
    close: () => app.close(),
  };
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function sendPage(reply: FastifyReply, title: string, html: string) {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en"><meta name="viewport" content="width=device-width"><title>${title}</title>
<style>
  body { font: 17px/1.5 system-ui; max-width: 44rem; margin: 2rem auto; padding: 0 1rem }
  button { font: inherit; padding: .7rem 1.2rem }
  td, th { padding: .3rem .8rem .3rem 0; text-align: start; vertical-align: top }
</style>
<h1>${title}</h1>${html}`);
}

export function sendScript(reply: FastifyReply, file: string) {
  return reply.type('text/javascript').send(readFileSync(new URL(file, import.meta.url)));
}
