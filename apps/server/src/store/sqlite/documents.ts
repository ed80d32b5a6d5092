import type { RawDocument } from '@junk-market/domain';
import { applyRules, type Person } from '../apply-rules';
import type { Attachment } from '../store';
import type { Access } from './access';
import type { Attachments } from './attachments';
import type { ChannelLog } from './channel-log';
import { bodyOf, type Revision } from './revision';
import type { Shelf } from './shelf';
import type { Unfiled } from './unfiled';
import type { Writer } from './writer';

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
  /** Finds only those that are filed. */
  removeExpired(limit: number): number;
}

interface Parts {
  writer: Writer;
  unfiled: Unfiled;
  shelf: Shelf;
  attachments: Attachments;
  channels: ChannelLog;
  access: Access;
  now(): number;
}

export function createDocuments(parts: Parts): Documents {
  const { writer, unfiled, shelf, attachments, channels, access, now } = parts;

  writer.onCommit((changes) => {
    for (const change of changes) {
      unfiled.add(change);
      channels.noteCommitted(change);
    }
  });

  const unfiledChange = (id: string) => writer.drafted(id) ?? unfiled.get(id);

  function get(id: string): Revision | undefined {
    const change = unfiledChange(id);
    return change ? change.revision : shelf.get(id);
  }

  function peek(id: string): Revision | undefined {
    const change = unfiledChange(id);
    return change ? change.revision : shelf.peek(id);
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
    const seq = writer.nextSeq();
    const rev = nextRev(previous, seq);
    // Adding a field after a spread is slow in V8, so `_rev` takes its place first.
    const body: RawDocument = { _rev: rev, ...document };
    const by = person && { person, oldDoc: previous ? bodyOf(previous) : null };
    const { grants, expiresAt, channels: names } = applyRules(body, at, by);

    const stubs = stubsAfter(body, previous, options.attachments);
    body._rev = rev;
    if (stubs || body._attachments) body._attachments = stubs;
    const json = JSON.stringify(body);
    const joined = channels.record({ id, seq, rev, at, channels: names }, previous?.channels);
    const revision = { rev, seq, channels: joined, grants, expiresAt, json, parsed: body };
    writer.add({ id, seq, revision });
    access.replace(previous?.grants ?? [], grants, seq, at);
    return rev;
  }

  function remove(id: string): void {
    const previous = get(id);
    if (!previous) return;
    const seq = writer.nextSeq();
    const at = now();
    channels.record({ id, seq, at, rev: nextRev(previous, seq) }, previous.channels);
    access.replace(previous.grants, [], seq, at);
    attachments.removeAll(id);
    writer.add({ id, seq, revision: undefined });
  }

  return {
    get,
    put,
    remove,
    peek,
    ids: () =>
      [
        ...shelf.ids().filter((id) => !unfiled.get(id)),
        ...unfiled.all().flatMap(({ id, revision }) => (revision ? id : [])),
      ].sort(),
    attachment: attachments.get,
    removeExpired(limit) {
      const ids = shelf.expired(now(), limit).filter((id) => !unfiledChange(id));
      for (const id of ids) remove(id);
      return ids.length;
    },
  };
}

// The change's number keeps a revision unique even when a deleted id is used again.
function nextRev(previous: Revision | undefined, seq: number): string {
  return `${Number.parseInt(previous?.rev ?? '0', 10) + 1}-${seq.toString(16)}`;
}
