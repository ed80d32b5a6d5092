import { formatCursor } from '../cursor';
import type { FeedPage, FeedRow } from '../feed';

export function changesJson(page: FeedPage, includeDocs: boolean): string {
  // `join` would copy every document once more.
  let rows = '';
  for (const row of page.rows) rows += (rows && ',') + rowJson(row, includeDocs);
  return `{"results":[${rows}],"last_seq":"${formatCursor(page.last)}","pending":${page.more}}`;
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
