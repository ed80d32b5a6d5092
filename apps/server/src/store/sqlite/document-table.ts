// A document's row says only which slot holds it and when it expires, so most changes leave the row
// alone. The slot holds two lines of JSON: the header, then the body.
import { LRUCache } from 'lru-cache';
import type { Connection } from './format';
import type { Header, Revision } from './revision';
import type { Slot, Slots } from './slots';
import type { Writer } from './writer';

const CACHED_BYTES = 6_000_000;

export type DocumentTable = ReturnType<typeof createDocumentTable>;

export function createDocumentTable(sql: Connection, writer: Writer, slots: Slots) {
  const select = sql
    .prepare<[string], [slot: number, size: number, expiresAt: number | null, lines: string]>(
      `SELECT slot, size, expires_at, CAST(bytes AS TEXT)
       FROM documents JOIN slots USING (slot) WHERE id = ?`,
    )
    .raw();
  const selectHeader = sql
    .prepare<[string], string>(
      `SELECT CAST(substr(bytes, 1, instr(bytes, x'0a')) AS TEXT)
       FROM documents JOIN slots USING (slot) WHERE id = ?`,
    )
    .pluck();
  const selectIds = sql
    .prepare<[string, string, number], string>(
      'SELECT id FROM documents WHERE id >= ? AND id < ? ORDER BY id LIMIT ?',
    )
    .pluck();
  const selectExpired = sql
    .prepare<[number, number], string>('SELECT id FROM documents WHERE expires_at <= ? LIMIT ?')
    .pluck();
  const replace = sql.prepare('REPLACE INTO documents VALUES (?, ?, ?, ?)');
  const remove = sql.prepare('DELETE FROM documents WHERE id = ?');

  const cache = new LRUCache<string, Revision>({
    maxSize: CACHED_BYTES,
    sizeCalculation: ({ size }) => size,
  });
  writer.clearOnRollback(cache);

  function load(id: string): Revision | undefined {
    const found = select.get(id);
    if (!found) return undefined;
    const [slot, size, expiresAt, lines] = found;
    const [header = '', json = ''] = lines.split('\n');
    const { rev, seq, channels, grants } = parseHeader(header);
    return { rev, seq, channels, grants, expiresAt, json, parsed: undefined, slot, size };
  }

  return {
    get(id: string): Revision | undefined {
      const cached = cache.get(id);
      if (cached) return cached;
      const loaded = load(id);
      cache.set(id, loaded);
      return loaded;
    },

    /** As `get`, but adds nothing to the cache. Most documents are overwritten without being read. */
    peek: (id: string): Revision | undefined => cache.peek(id) ?? load(id),

    /** Reads who may see a document, without loading its body. */
    header(id: string): Header | undefined {
      const line = selectHeader.get(id);
      return line === undefined ? undefined : parseHeader(line);
    },

    /** The ids that start with `prefix`, in order. By default, all of them. */
    ids: (prefix = '', { from = prefix, limit = -1 } = {}): string[] =>
      selectIds.all(from, `${prefix}\u{10ffff}`, limit),

    expiredIds: (now: number, limit: number): string[] => selectExpired.all(now, limit),

    save(id: string, next: Omit<Revision, keyof Slot>, previous: Revision | undefined): void {
      const { rev, seq, channels, grants, expiresAt, json, parsed } = next;
      const { slot, size } = slots.write(`${formatHeader(next)}\n${json}\n`, previous);
      if (slot !== previous?.slot || expiresAt !== previous.expiresAt) {
        replace.run(id, slot, size, expiresAt);
      }
      cache.set(id, { rev, seq, channels, grants, expiresAt, json, parsed, slot, size });
    },

    remove(id: string, slot: Slot): void {
      slots.release(slot);
      remove.run(id);
      cache.delete(id);
    },
  };
}

function formatHeader({ rev, seq, channels, grants }: Header): string {
  return JSON.stringify([rev, seq, channels, grants]);
}

function parseHeader(line: string): Header {
  const [rev, seq, channels, grants] = JSON.parse(line);
  return { rev, seq, channels, grants };
}
