// The embedded database dressed as a gateway, with faults on demand. The calls of the server's role
// and of the admin API exist only here, so no installation serves them.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  type AppServicesConnection,
  SERVER_USER,
} from '../../apps/server/src/store/app-services/gateway';
import type { IdentityProvider } from '../../apps/server/src/store/database';
import { type EmbeddedDatabase, openEmbeddedDatabase } from '../../apps/server/src/store/sqlite';
import { parseCursor } from '../../apps/server/src/store/sqlite/cursor';
import type { Engine } from '../../apps/server/src/store/sqlite/engine';
import { bodyOf } from '../../apps/server/src/store/sqlite/revision';

const PASSWORD = 'stand-in';
const ADMIN_USER = 'junk-market-admin';
const basic = (user: string) => `Basic ${btoa(`${user}:${PASSWORD}`)}`;

export interface GatewayFaults {
  /** Channel queries withhold changes younger than this. */
  lagMs?: number;
  /** Fails one document's row of a bulk read or write. */
  failRow?(id: string, call: '_all_docs' | '_bulk_docs'): boolean;
  /** Acts on a call by a server function, then drops the connection before answering. */
  loseReply?(method: string, url: string): boolean;
  /** Ends a channel query after its first row, as if that were all. */
  cutFeed?(since: string): boolean;
}

interface Written {
  _id: string;
  _rev?: string;
  _deleted?: boolean;
  _attachments?: Record<string, { content_type: string; data?: string }>;
}

export async function startGatewayStandIn(identityProviders: IdentityProvider[]) {
  const dataDir = mkdtempSync(join(tmpdir(), 'gateway-'));
  const options = { dataDir, identityProviders, secureCookies: false, now: Date.now, log: console };
  const database = openEmbeddedDatabase(options);
  const faults: GatewayFaults = {};
  const app = Fastify({
    forceCloseConnections: true,
    bodyLimit: 20 * 1024 * 1024,
    routerOptions: { maxParamLength: 250 },
    rewriteUrl: ({ url = '', headers: { authorization } }) => {
      if (authorization === basic(SERVER_USER)) return `/server${url}`;
      return authorization === basic(ADMIN_USER) ? `/admin${url}` : url;
    },
  });

  app.addHook('onSend', async ({ method, url, raw }, reply) => {
    if (url.startsWith('/server') && faults.loseReply?.(method, url)) raw.socket.destroy();
    const cookie = String(reply.getHeader('set-cookie') ?? '').split(';')[0];
    if (cookie) reply.removeHeader('set-cookie').header('set-cookie', `${cookie}; Path=/market`);
  });
  app.register(database.routes, { prefix: '/market' });
  app.register(async (scope) => addAdminApi(scope, database), { prefix: '/admin/market' });
  app.register(
    async (scope) => {
      addDocumentCalls(scope, database.engine, faults);
      addChannelQuery(scope, database.engine, faults);
    },
    { prefix: '/server/market' },
  );

  const url = `${await app.listen({ host: '127.0.0.1', port: 0 })}/market`;
  const admin = { url, username: ADMIN_USER, password: PASSWORD };
  const connection: AppServicesConnection = { url, password: PASSWORD, admin };
  return {
    connection,
    faults,
    async close() {
      await app.close();
      await database.close();
      rmSync(dataDir, { recursive: true });
    },
  };
}

/** Trouble that a correct adapter rides out without its caller noticing more than a delay. */
export function everydayFaults(): GatewayFaults {
  const failedBefore = new Set<string>();
  let rows = 0;
  let replies = 0;
  return {
    lagMs: 20,
    cutFeed: (since) => since === '0',
    failRow(id, call) {
      if (call === '_all_docs' || ++rows % 4 !== 0 || failedBefore.has(id)) return false;
      failedBefore.add(id);
      return true;
    },
    loseReply: (method) => method !== 'PUT' && ++replies % 17 === 0,
  };
}

function addAdminApi(app: FastifyInstance, { sessions }: EmbeddedDatabase) {
  type Named = { Params: { name: string } };
  app.delete<Named>('/_user/:name/_session', ({ params }) => sessions.revoke(params.name));
  app.delete<Named>('/_user/:name', ({ params }) => sessions.removeUser(params.name));
}

function addDocumentCalls(app: FastifyInstance, engine: Engine, faults: GatewayFaults) {
  const { documents, writer } = engine;
  const broken = { status: 503, error: 'Service Unavailable', reason: 'injected fault' };

  function write({ _deleted, _attachments, ...doc }: Written) {
    const id = doc._id;
    const previous = documents.get(id);
    if (previous?.rev !== doc._rev)
      return { id, status: 409, error: 'conflict', reason: 'conflict' };
    if (_deleted) {
      documents.remove(id);
      return { id, rev: 'deleted' };
    }
    // A gateway drops the attachments that a new revision does not list.
    const dropsAttachments = previous && bodyOf(previous)._attachments && !_attachments;
    const base = dropsAttachments ? documents.put({ _id: id, ...ERASED }, previous) : undefined;
    const inline = Object.entries(_attachments ?? {}).flatMap(([name, { content_type, data }]) =>
      data ? [[name, { contentType: content_type, data: Buffer.from(data, 'base64') }]] : [],
    );
    const attachments = inline.length > 0 ? Object.fromEntries(inline) : undefined;
    return { id, rev: documents.put(doc, base ? documents.get(id) : previous, { attachments }) };
  }

  app.put<{ Body: Written }>('/:id', async ({ body }, reply) => {
    const result = await writer.write(() => write(body));
    return reply.code(result.status ?? 201).send(result);
  });

  app.post<{ Body: { docs: Written[] } }>('/_bulk_docs', async ({ body }, reply) => {
    const row = (doc: Written) =>
      faults.failRow?.(doc._id, '_bulk_docs') ? { id: doc._id, ...broken } : write(doc);
    return reply.code(201).send(await writer.write(() => body.docs.map(row)));
  });

  app.get<{ Querystring: Record<string, string> }>('/_all_docs', async ({ query }) => {
    const [from, to] = [JSON.parse(query.startkey), JSON.parse(query.endkey)];
    const ids = documents.ids().filter((id) => id >= from && id <= to);
    return { rows: ids.slice(0, Number(query.limit)).map((id) => ({ id })) };
  });

  app.post<{ Body: { keys: string[] } }>('/_all_docs', async ({ body }) => ({
    rows: body.keys.map((key) => {
      if (faults.failRow?.(key, '_all_docs')) return { key, ...broken };
      const revision = documents.get(key);
      return revision ? { key, doc: bodyOf(revision) } : { key, error: 'not_found', status: 404 };
    }),
  }));

  app.get<{ Params: { id: string; name: string } }>('/:id/:name', async ({ params }, reply) => {
    const attachment = documents.attachment(params.id, params.name);
    if (!attachment) return reply.code(404).send({ error: 'not_found' });
    return reply.type(attachment.contentType).send(attachment.data);
  });
}

const ERASED = { type: 'erased' };

function addChannelQuery(app: FastifyInstance, { writer, feed }: Engine, faults: GatewayFaults) {
  const commits: { at: number; seq: number }[] = [];
  let caughtUpAt = 0;
  const flush = writer.flush.bind(writer);
  writer.flush = () => {
    flush();
    commits.push({ at: performance.now(), seq: writer.seq });
  };

  app.post<{ Body: { channels: string; since: string; limit: number; request_plus: boolean } }>(
    '/_changes',
    async ({ body: { channels, since, limit, request_plus } }) => {
      if (request_plus) {
        if (channels !== '*') throw new Error('a busy gateway would never answer this');
        caughtUpAt = performance.now();
        return { results: [], last_seq: since };
      }
      const horizon = Math.max(caughtUpAt, performance.now() - (faults.lagMs ?? 0));
      const visible = commits.findLast(({ at }) => at <= horizon)?.seq ?? 0;
      const rights = { current: new Map(channels.split(',').map((name) => [name, 0])), ended: [] };
      // A gateway's page is bounded in rows only.
      let page = feed(rights, { since: parseCursor(since.replace(/^0::/, '')), limit });
      const all = [...page.rows];
      while (page.more && all.length < limit) {
        page = feed(rights, { since: page.last, limit: limit - all.length });
        all.push(...page.rows);
      }
      const rows = all
        .filter(({ seq }) => seq <= visible)
        .slice(0, faults.cutFeed?.(since) ? 1 : undefined)
        .map(({ id, seq, removed }) => ({ id, seq: `0::${seq}`, removed }));
      const ownRow = since === '0' ? [{ id: `_user/${SERVER_USER}`, seq: '0::0' }] : [];
      const results = [...ownRow, ...rows];
      return { results, last_seq: results.at(-1)?.seq ?? since };
    },
  );
}
