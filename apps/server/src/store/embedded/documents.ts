import type { RawDocument } from '@junk-market/domain';
import { dequal } from 'dequal';
import { LRUCache } from 'lru-cache';
import { applyRules, type Person } from '../apply-rules';
import type { Attachment } from '../store';
import type { Access } from './access';
import { createAttachments } from './attachments';
import type { ChannelLog } from './channel-log';
import type { Connection } from './format';
import { createRevisions, type Revision } from './revisions';
import { createSlots } from './slots';
import type { Writer } from './writer';

const CACHED_JSON_BYTES = 4_000_000;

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
  const revisions = createRevisions(sql, slots);
  const cache = new LRUCache<string, Revision>({
    maxSize: CACHED_JSON_BYTES,
    sizeCalculation: (revision) => revision.slot.size,
  });
  writer.onRollback(() => cache.clear());

  function get(id: string): Revision | undefined {
    const cached = cache.get(id);
    if (cached) return cached;
    const loaded = revisions.load(id);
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
    const memberships = channels.record({ id, seq, rev, at, channels: names }, previous);
    const content = { rev, seq, channels: memberships, grants, expiresAt };
    const revision = revisions.save(id, content, body, previous);
    const granted = previous?.grants ?? [];
    if (!dequal(granted, grants)) access.replace(granted, grants, seq, at);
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
    revisions.remove(id, previous);
    cache.delete(id);
  }

  return {
    get,
    put,
    remove,
    peek: (id) => cache.peek(id) ?? revisions.load(id),
    ids: revisions.ids,
    attachment: attachments.get,
    removeExpired(limit) {
      const ids = revisions.expired(now(), limit);
      for (const id of ids) remove(id);
      return ids.length;
    },
  };
}

// The change's number keeps a revision unique even when a deleted id is used again.
function nextRev(previous: Revision | undefined, seq: number): string {
  return `${Number.parseInt(previous?.rev ?? '0', 10) + 1}-${seq.toString(16)}`;
}
