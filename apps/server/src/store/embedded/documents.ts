import type { RawDocument } from '@junk-market/domain';
import { dequal } from 'dequal';
import { LRUCache } from 'lru-cache';
import { applyRules, type Person, type Routing } from '../apply-rules';
import type { Attachment } from '../store';
import type { Access } from './access';
import { createAttachments } from './attachments';
import type { ChannelLog, Placement } from './channel-log';
import type { Connection } from './format';
import { createSlots, type Slot } from './slots';
import type { Writer } from './writer';

const CACHED_JSON_BYTES = 4_000_000;

/** The current revision of a document. No earlier one is kept. */
export interface Revision extends Placement {
  rev: string;
  grants: Routing['grants'];
  slot: Slot;
  /** The whole document with `_id` and `_rev`, ready to splice into a reply. */
  json: string;
  parsed?: RawDocument;
}

interface Row extends Slot {
  rev: string;
  seq: number;
  routing: string;
  json: string;
}

interface PutOptions {
  /** Absent when a server function writes. */
  person?: Person;
  attachments?: Record<string, Attachment>;
}

export interface Documents {
  get(id: string): Revision | undefined;
  /** As `get`, for scans, which would push the busy documents out of the cache. */
  peek(id: string): Revision | undefined;
  /** Every id, in order. */
  ids(): string[];
  attachment(id: string, name: string): Attachment | undefined;
  /** Replaces `previous`, the current revision. Throws `ForbiddenWrite` before changing anything. */
  put(document: { _id: string }, previous: Revision | undefined, options?: PutOptions): string;
  remove(id: string): void;
  removeExpired(limit: number): number;
}

interface Parts {
  sql: Connection;
  writer: Writer;
  channels: ChannelLog;
  access: Access;
  now(): number;
}

export function bodyOf(revision: Revision): RawDocument {
  revision.parsed ??= JSON.parse(revision.json) as RawDocument;
  return revision.parsed;
}

export function createDocuments({ sql, writer, channels, access, now }: Parts): Documents {
  const slots = createSlots(sql);
  const attachments = createAttachments(sql, slots);
  const rows = prepareRows(sql);
  const cache = new LRUCache<string, Revision>({
    maxSize: CACHED_JSON_BYTES,
    sizeCalculation: (revision) => revision.slot.size,
  });
  writer.onRollback(() => cache.clear());

  function get(id: string): Revision | undefined {
    const cached = cache.get(id);
    if (cached) return cached;
    const loaded = rows.load(id);
    if (loaded) cache.set(id, loaded);
    return loaded;
  }

  function stubsAfter(body: RawDocument, previous?: Revision, added?: PutOptions['attachments']) {
    if (added) return attachments.add(body._id, added);
    const stubs = previous && bodyOf(previous)._attachments;
    if (!stubs || body.type !== 'erased') return stubs;
    attachments.removeAll(body._id);
    return undefined;
  }

  function put(document: { _id: string }, previous?: Revision, options: PutOptions = {}): string {
    const { _id: id } = document;
    const { person } = options;
    const at = now();
    const body: RawDocument = { ...document };
    const by = person && { person, oldDoc: previous ? bodyOf(previous) : null };
    const { grants, expiresAt, channels: names } = applyRules(body, at, by);

    const seq = writer.nextSeq();
    const rev = nextRev(previous, seq);
    const stubs = stubsAfter(body, previous, options.attachments);
    body._rev = rev;
    if (stubs || body._attachments) body._attachments = stubs;
    const json = JSON.stringify(body);
    const revision: Revision = {
      rev,
      seq,
      grants,
      json,
      parsed: body,
      slot: slots.write(json, previous?.slot),
      channels: channels.record({ id, seq, rev, at, channels: names }, previous),
    };
    const granted = previous?.grants ?? [];
    if (!dequal(granted, grants)) access.replace(granted, grants, seq, at);
    rows.save(previous ? 'update' : 'insert', id, revision, expiresAt);
    cache.set(id, revision);
    return rev;
  }

  function remove(id: string): void {
    const previous = get(id);
    if (!previous) return;
    const seq = writer.nextSeq();
    const at = now();
    channels.record({ id, seq, at, rev: nextRev(previous, seq) }, previous);
    access.replace(previous.grants, [], seq, at);
    attachments.removeAll(id);
    slots.release(previous.slot);
    rows.remove.run(keyOf(id));
    cache.delete(id);
  }

  return {
    get,
    put,
    remove,
    peek: (id) => cache.peek(id) ?? rows.load(id),
    ids: () => rows.ids.all().map(idOf).sort(),
    attachment: attachments.get,
    removeExpired(limit) {
      const ids = rows.expired.all(now(), limit).map(idOf);
      for (const id of ids) remove(id);
      return ids.length;
    },
  };
}

// The change's number keeps a revision unique even when a deleted id is used again.
function nextRev(previous: Revision | undefined, seq: number): string {
  return `${Number.parseInt(previous?.rev ?? '0', 10) + 1}-${seq.toString(16)}`;
}

// `quote:abc:3` is kept as `abc:3:quote`, so that one request's rows share a page of the table and
// a commit writes one page where it would write a dozen.
function keyOf(id: string): string {
  const colon = id.indexOf(':');
  return colon < 0 ? id : `${id.slice(colon + 1)}:${id.slice(0, colon)}`;
}

function idOf(key: string): string {
  const colon = key.lastIndexOf(':');
  return colon < 0 ? key : `${key.slice(colon + 1)}:${key.slice(0, colon)}`;
}

function prepareRows(sql: Connection) {
  const COLUMNS = 'rev, seq, routing, expires_at, slot, size, length';
  const VALUES = '?, ?, ?, ?, ?, ?, ?';
  const writes = {
    insert: sql.prepare(`INSERT INTO documents (${COLUMNS}, key) VALUES (${VALUES}, ?)`),
    update: sql.prepare(`UPDATE documents SET (${COLUMNS}) = (${VALUES}) WHERE key = ?`),
  };
  const select = sql.prepare<[string], Row>(
    `SELECT rev, seq, routing, slot, size, length, CAST(substr(bytes, 1, length) AS TEXT) AS json
     FROM documents JOIN slots USING (slot) WHERE key = ?`,
  );

  return {
    remove: sql.prepare('DELETE FROM documents WHERE key = ?'),
    ids: sql.prepare<[], string>('SELECT key FROM documents').pluck(),
    expired: sql
      .prepare<[number, number], string>('SELECT key FROM documents WHERE expires_at <= ? LIMIT ?')
      .pluck(),

    load(id: string): Revision | undefined {
      const row = select.get(keyOf(id));
      if (!row) return undefined;
      const { rev, seq, json, slot, size, length } = row;
      const [memberships, grants] = JSON.parse(row.routing);
      const channels = new Map<string, number>(memberships);
      return { rev, seq, grants, json, parsed: undefined, slot: { slot, size, length }, channels };
    },

    save(how: keyof typeof writes, id: string, revision: Revision, expiresAt: number | null): void {
      const { rev, seq, slot } = revision;
      const routing = JSON.stringify([[...revision.channels], revision.grants]);
      writes[how].run(rev, seq, routing, expiresAt, slot.slot, slot.size, slot.length, keyOf(id));
    },
  };
}
