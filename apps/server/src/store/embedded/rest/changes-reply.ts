import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { formatCursor } from '../cursor';
import type { FeedPage, FeedRow } from '../feed';

/** A new listing with its inbox entry is shorter, as thousands are sent that at once. */
const COMPRESS_FROM_LENGTH = 1600;

const compress = promisify(gzip);

export async function sendChanges(
  reply: FastifyReply,
  page: FeedPage,
  includeDocs: boolean,
): Promise<FastifyReply> {
  const rows = page.rows.map((row) => rowJson(row, includeDocs));
  const json = `{"results":[${rows.join(',')}],"last_seq":"${formatCursor(page.last)}"}`;
  reply.type('application/json');
  const worthIt = json.length >= COMPRESS_FROM_LENGTH;
  if (worthIt && reply.request.headers['accept-encoding']?.includes('gzip')) {
    return reply.header('content-encoding', 'gzip').send(await compress(json));
  }
  return reply.send(json);
}

function rowJson(row: FeedRow, includeDocs: boolean): string {
  const { id, rev, removed, revoked } = row;
  const deleted = row.removal?.deleted;
  const seq = row.at === row.seq ? row.seq : `"${formatCursor(row)}"`;
  const head =
    `"seq":${seq},"id":${JSON.stringify(id)},"changes":[${rev ? `{"rev":"${rev}"}` : ''}]` +
    (deleted ? ',"deleted":true' : '') +
    (removed ? `,"removed":${JSON.stringify(removed)}` : '') +
    (revoked ? ',"revoked":true' : '');
  if (!includeDocs || !rev) return `{${head}}`;
  const doc =
    row.revision?.json ??
    JSON.stringify({ _id: id, _rev: rev, [deleted ? '_deleted' : '_removed']: true });
  return `{${head},"doc":${doc}}`;
}
