import { channel, documentSchema, type MarketDocument, MINUTE } from '@junk-market/domain';
import { z } from 'zod';
import type { Connection } from './connection';
import { type Reply, TIMEOUT_MS } from './http';

/** Under the minute after which many proxies drop an idle request. */
const POLL_WAIT_MS = 55_000;
/**
 * On the road, pings keep the connection in use and find out if it dies. This is also how long a
 * listing that has gone may stay on show there.
 */
const OWN_NEWS_WAIT_MS = 4 * MINUTE;
const PAGE_SIZE = 500;

const pageSchema = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      doc: z.unknown().optional(),
      deleted: z.boolean().optional(),
      revoked: z.boolean().optional(),
    }),
  ),
  last_seq: z.union([z.string(), z.number()]),
});
type Row = z.infer<typeof pageSchema>['results'][number];

export interface Changes {
  documents: MarketDocument[];
  removedIds: string[];
  cursor: string;
  more: boolean;
}

/** One page of the feed, or with no cursor all of it. Undefined if it could not be had whole. */
export async function fetchChanges(
  connection: Connection,
  { since, wait, signal }: { since: string | undefined; wait: boolean; signal: AbortSignal },
): Promise<Changes | undefined> {
  const reply = await connection.send({
    url: connection.documentUrl('_changes'),
    params: {
      include_docs: true,
      // Some gateway versions lose rows when `active_only` meets `limit`.
      ...(since === undefined
        ? { active_only: true }
        : { since, limit: PAGE_SIZE, revocations: true }),
      ...(wait && { feed: 'longpoll', timeout: POLL_WAIT_MS }),
    },
    timeout: (wait || since === undefined ? POLL_WAIT_MS : 0) + TIMEOUT_MS,
    signal,
  });
  const page = pageOf(reply);
  if (!page) return undefined;

  const changes: Changes = {
    documents: [],
    removedIds: [],
    cursor: String(page.last_seq),
    more: page.results.length >= PAGE_SIZE,
  };
  const lastRows = new Map(page.results.map((row) => [row.id, row]));
  for (const row of lastRows.values()) {
    if (row.id.startsWith('_user/')) continue;
    const document = await documentOf(row, connection);
    if (!document) return undefined;
    if (document === 'gone') changes.removedIds.push(row.id);
    else changes.documents.push(document);
  }
  return changes;
}

/** Waits on the person's own channel alone, and fetches no document. False if it failed. */
export async function awaitOwnNews(
  connection: Connection,
  { since, signal }: { since: string; signal: AbortSignal },
): Promise<boolean> {
  const only = {
    filter: 'sync_gateway/bychannel',
    channels: channel.user(connection.session.userId),
  };
  const reply = await connection.send({
    url: connection.documentUrl('_changes'),
    params: {
      since,
      limit: 1,
      revocations: true,
      ...only,
      feed: 'longpoll',
      timeout: OWN_NEWS_WAIT_MS,
    },
    timeout: OWN_NEWS_WAIT_MS + TIMEOUT_MS,
    signal,
  });
  return pageOf(reply) !== undefined;
}

/** Undefined if the database did not say. */
export async function fetchDocument(
  connection: Connection,
  id: string,
): Promise<MarketDocument | 'gone' | undefined> {
  const reply = await connection.send({ url: connection.documentUrl(id) });
  if (reply?.status === 403 || reply?.status === 404) return 'gone';
  return reply?.status === 200 ? readBody(reply.data) : undefined;
}

function pageOf(reply: Reply): z.infer<typeof pageSchema> | undefined {
  return reply?.status === 200 ? pageSchema.safeParse(reply.data).data : undefined;
}

async function documentOf(
  row: Row,
  connection: Connection,
): Promise<MarketDocument | 'gone' | undefined> {
  if (row.deleted || row.revoked) return 'gone';
  return row.doc === undefined ? fetchDocument(connection, row.id) : readBody(row.doc);
}

// What is no document is a stub: of one erased, or of one that has left the reader's channels.
function readBody(body: unknown): MarketDocument | 'gone' {
  return documentSchema.safeParse(body).data ?? 'gone';
}
