import type { RawDocument } from '@junk-market/domain';
// The scribe's thread loads this file, and has no need of the rest of the domain.
import { isReadWhole } from '@junk-market/domain/access/channels';
import type { Routing } from '../apply-rules';

/** A channel, and the change at which a document joined it. */
export type Membership = [channel: string, joined: number];

/** The current revision of a document. No earlier one is kept. */
export interface Revision extends Pick<Routing, 'grants' | 'expiresAt'> {
  rev: string;
  seq: number;
  channels: Membership[];
  /** The whole document with `_id` and `_rev`, ready to splice into a reply. */
  json: string;
  parsed: RawDocument | undefined;
}

/** How a revision's routing is stored, in a slot and in the journal alike. */
export type Header = [rev: string, seq: number, channels: Membership[], grants: Routing['grants']];

export function headerOf({ rev, seq, channels, grants }: Revision): Header {
  return [rev, seq, channels, grants];
}

export function storedRevision(header: Header, expiresAt: number | null, json: string): Revision {
  const [rev, seq, channels, grants] = header;
  return { rev, seq, channels, grants, expiresAt, json, parsed: undefined };
}

export function bodyOf(revision: Revision): RawDocument {
  revision.parsed ??= JSON.parse(revision.json) as RawDocument;
  return revision.parsed;
}

export function joinedAt(channels: Membership[], channel: string): number | undefined {
  return channels.find(([name]) => name === channel)?.[1];
}

/** Where a revision stands in one of its channels. */
export function placeIn({ seq, channels }: Revision, channel: string): number {
  return isReadWhole(channel) ? (joinedAt(channels, channel) ?? 0) : seq;
}
