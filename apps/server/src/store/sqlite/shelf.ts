import { isIndex, isReadOften } from '@junk-market/domain';
import { LRUCache } from 'lru-cache';
import { filedReader, idOf } from './filed';
import type { Connection } from './format';
import type { Change } from './journal';
import type { Revision } from './revision';

const CACHED_JSON_BYTES = 6_000_000;

/** Reads the revisions that have been filed. A later one may be waiting in the journal. */
export interface Shelf {
  get(id: string): Revision | undefined;
  /** As `get`, for scans, which would push the busy documents out of the cache. */
  peek(id: string): Revision | undefined;
  noteFiled(change: Change): void;
  ids(): string[];
  expired(now: number, limit: number): string[];
}

export function createShelf(sql: Connection): Shelf {
  const read = filedReader(sql);
  const keys = sql.prepare<[], string>('SELECT key FROM documents').pluck();
  const expired = sql
    .prepare<[number, number], string>('SELECT key FROM documents WHERE expires_at <= ? LIMIT ?')
    .pluck();

  const cache = new LRUCache<string, Revision>({
    maxSize: CACHED_JSON_BYTES,
    sizeCalculation: ({ json }) => json.length,
  });

  return {
    get(id) {
      const cached = cache.get(id);
      if (cached) return cached;
      const loaded = read(id)?.revision;
      if (loaded) cache.set(id, loaded);
      return loaded;
    },

    peek(id) {
      const cached = cache.peek(id);
      if (cached) return cached;
      const loaded = read(id)?.revision;
      if (loaded?.channels.some(([name]) => isReadOften(name))) cache.set(id, loaded);
      return loaded;
    },

    noteFiled({ id, revision }) {
      // What only devices read would push out what the server's indexes lead it to.
      const isWanted = cache.has(id) || revision?.channels.some(([name]) => isIndex(name));
      if (isWanted) cache.set(id, revision);
    },

    ids: () => keys.all().map(idOf),
    expired: (now, limit) => expired.all(now, limit).map(idOf),
  };
}
