import type { RawDocument } from '@junk-market/domain';
import type { Routing } from '../apply-rules';
import type { Slot } from './slots';

/** A channel, and the change at which a document joined it. */
export type Membership = [channel: string, joined: number];

/** What is stored about a document besides its body. */
export interface Header {
  rev: string;
  /** The change that wrote this revision. */
  seq: number;
  channels: Membership[];
  grants: Routing['grants'];
}

/** The current revision of a document. No earlier one is kept. */
export interface Revision extends Header, Slot {
  expiresAt: number | null;
  /** The whole document with `_id` and `_rev`, ready to splice into a reply. */
  json: string;
  /** Filled in by `bodyOf`. */
  parsed: RawDocument | undefined;
}

export function bodyOf(revision: Revision): RawDocument {
  revision.parsed ??= JSON.parse(revision.json) as RawDocument;
  return revision.parsed;
}

export function joinedAt(channels: Membership[], channel: string): number | undefined {
  return channels.find(([name]) => name === channel)?.[1];
}

// The change's number keeps a revision unique even when a deleted id is used again.
export function nextRev(previous: Header | undefined, seq: number): string {
  return `${Number.parseInt(previous?.rev ?? '0', 10) + 1}-${seq.toString(16)}`;
}
