import type { RawDocument } from '@junk-market/domain';
import { applyRules, type Person } from '../apply-rules';
import type { Attachment } from '../store';
import type { Access } from './access';
import type { Attachments } from './attachments';
import type { Channels } from './channels';
import type { DocumentTable } from './document-table';
import { bodyOf, nextRev, type Revision } from './revision';
import type { Writer } from './writer';

interface PutOptions {
  /** Absent when a server function writes. */
  person?: Person;
  attachments?: Record<string, Attachment>;
}

/** `put`, `remove` and `removeExpired` are called inside a write. */
export interface Documents extends Pick<DocumentTable, 'get' | 'peek' | 'header' | 'ids'> {
  attachment(id: string, name: string): Attachment | undefined;
  /**
   * Replaces `previous`, which must be the current revision, and returns the new `_rev`. Throws
   * `ForbiddenWrite` before changing anything.
   */
  put(document: { _id: string }, previous: Revision | undefined, options?: PutOptions): string;
  remove(id: string): void;
  removeExpired(limit: number): number;
}

interface Parts {
  writer: Writer;
  table: DocumentTable;
  attachments: Attachments;
  channels: Channels;
  access: Access;
  now(): number;
}

/** Writes a document together with its attachments, its channels and what it grants. */
export function createDocuments(parts: Parts): Documents {
  const { writer, table, attachments, channels, access, now } = parts;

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
    const seq = writer.nextSeq();
    const rev = nextRev(previous, seq);
    // `_rev` comes first because V8 is slow to add a field after a spread. It is then set again,
    // since the rules must see the new revision and never one from the caller.
    const body: RawDocument = { _rev: rev, ...document };
    body._rev = rev;
    const by = person && { person, oldDoc: previous ? bodyOf(previous) : null };
    const { grants, expiresAt, channels: names } = applyRules(body, at, by);

    const stubs = stubsAfter(body, previous, options.attachments);
    if (stubs || body._attachments) body._attachments = stubs;
    const json = JSON.stringify(body);
    const memberships = channels.record({ id, seq, rev, at, channels: names }, previous);
    access.replace(previous?.grants ?? [], grants, seq, at);
    const next = { rev, seq, channels: memberships, grants, expiresAt, json, parsed: body };
    table.save(id, next, previous);
    return rev;
  }

  function remove(id: string): void {
    const previous = table.peek(id);
    if (!previous) return;
    const seq = writer.nextSeq();
    const at = now();
    channels.record({ id, seq, at, rev: nextRev(previous, seq) }, previous);
    access.replace(previous.grants, [], seq, at);
    attachments.removeAll(id);
    table.remove(id, previous);
  }

  return {
    get: table.get,
    peek: table.peek,
    header: table.header,
    ids: table.ids,
    attachment: attachments.get,
    put,
    remove,
    removeExpired(limit) {
      const ids = table.expiredIds(now(), limit);
      for (const id of ids) remove(id);
      return ids.length;
    },
  };
}
