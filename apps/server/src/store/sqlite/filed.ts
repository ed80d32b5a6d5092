// Where a filed document is kept. Its slot holds two lines of JSON, the header and the document. Its
// row only says where the slot is and when it expires, so most changes leave the row's page alone.
import type { Connection } from './format';
import { headerOf, type Revision, storedRevision } from './revision';

export interface Filed {
  revision: Revision;
  slot: number;
  size: number;
}

export function slotContent(revision: Revision): string {
  return `${JSON.stringify(headerOf(revision))}\n${revision.json}\n`;
}

export function filedReader(sql: Connection): (id: string) => Filed | undefined {
  const select = sql
    .prepare<[string], [slot: number, size: number, expiresAt: number | null, lines: string]>(
      `SELECT slot, size, expires_at, CAST(bytes AS TEXT)
       FROM documents JOIN slots USING (slot) WHERE key = ?`,
    )
    .raw();
  return (id) => {
    const row = select.get(keyOf(id));
    if (!row) return undefined;
    const [slot, size, expiresAt, lines] = row;
    const [header = '', json = ''] = lines.split('\n');
    return { revision: storedRevision(JSON.parse(header), expiresAt, json), slot, size };
  };
}

/** `quote:abc:3` is kept as `abc:3:quote`, so that one request's rows share a page of the table. */
export function keyOf(id: string): string {
  const colon = id.indexOf(':');
  return colon < 0 ? id : `${id.slice(colon + 1)}:${id.slice(0, colon)}`;
}

export function idOf(key: string): string {
  const colon = key.lastIndexOf(':');
  return colon < 0 ? key : `${key.slice(colon + 1)}:${key.slice(0, colon)}`;
}
