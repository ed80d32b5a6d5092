import { isIndex } from '@junk-market/domain';
import { LRUCache } from 'lru-cache';
import type { Connection } from './format';
import { headerOf, type Revision, storedRevision } from './revision';
import type { Slot, Slots } from './slots';
import type { Writer } from './writer';

const CACHED_JSON_BYTES = 8_000_000;

export interface Filed {
  revision: Revision;
  slot: Slot;
}

/** The revisions that have been filed. A later one may be waiting in the journal. */
export interface Shelf {
  get(id: string): Filed | undefined;
  /** As `get`, for scans, which would push the busy documents out of the cache. */
  peek(id: string): Filed | undefined;
  save(id: string, revision: Revision, previous: Filed | undefined): void;
  remove(id: string, previous: Filed): void;
  ids(): string[];
  expired(now: number, limit: number): string[];
}

/**
 * A slot holds two lines of JSON, the header and the document. Its row only says where the slot is
 * and when it expires, so most changes leave the row's page alone.
 */
export function createShelf(sql: Connection, writer: Writer, slots: Slots): Shelf {
  const place = sql.prepare('REPLACE INTO documents VALUES (?, ?, ?, ?)');
  const remove = sql.prepare('DELETE FROM documents WHERE key = ?');
  const select = sql
    .prepare<[string], [slot: number, size: number, expiresAt: number | null, lines: string]>(
      `SELECT slot, size, expires_at, CAST(bytes AS TEXT)
       FROM documents JOIN slots USING (slot) WHERE key = ?`,
    )
    .raw();
  const keys = sql.prepare<[], string>('SELECT key FROM documents').pluck();
  const expired = sql
    .prepare<[number, number], string>('SELECT key FROM documents WHERE expires_at <= ? LIMIT ?')
    .pluck();

  const cache = new LRUCache<string, Filed>({
    maxSize: CACHED_JSON_BYTES,
    sizeCalculation: ({ slot }) => slot.size,
  });
  writer.onRollback(() => cache.clear());

  function load(id: string): Filed | undefined {
    const row = select.get(keyOf(id));
    if (!row) return undefined;
    const [slot, size, expiresAt, lines] = row;
    const [header = '', json = ''] = lines.split('\n');
    return { revision: storedRevision(JSON.parse(header), expiresAt, json), slot: { slot, size } };
  }

  return {
    get(id) {
      const cached = cache.get(id);
      if (cached) return cached;
      const loaded = load(id);
      if (loaded) cache.set(id, loaded);
      return loaded;
    },

    peek: (id) => cache.peek(id) ?? load(id),

    save(id, revision, previous) {
      const { json, expiresAt } = revision;
      const slot = slots.write(`${JSON.stringify(headerOf(revision))}\n${json}\n`, previous?.slot);
      if (slot !== previous?.slot || expiresAt !== previous.revision.expiresAt) {
        place.run(keyOf(id), slot.slot, slot.size, expiresAt);
      }
      // What only devices read would push out what the server's indexes lead it to.
      if (cache.has(id) || revision.channels.some(([name]) => isIndex(name))) cache.set(id, { revision, slot });
    },

    remove(id, { slot }) {
      slots.release(slot);
      remove.run(keyOf(id));
      cache.delete(id);
    },

    ids: () => keys.all().map(idOf),
    expired: (now, limit) => expired.all(now, limit).map(idOf),
  };
}

/** Saving documents in this order touches the fewest pages. */
export function inShelfOrder(ids: string[]): string[] {
  return ids.map(keyOf).sort().map(idOf);
}

// `quote:abc:3` is kept as `abc:3:quote`, so that one request's rows share a page of the table.
function keyOf(id: string): string {
  const colon = id.indexOf(':');
  return colon < 0 ? id : `${id.slice(colon + 1)}:${id.slice(0, colon)}`;
}

function idOf(key: string): string {
  const colon = key.lastIndexOf(':');
  return colon < 0 ? key : `${key.slice(colon + 1)}:${key.slice(0, colon)}`;
}
