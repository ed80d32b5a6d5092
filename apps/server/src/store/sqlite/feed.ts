import { PAGE_BYTES } from '../store';
import { canRead, type Period, type Rights } from './access';
import type { Channels, Removal } from './channels';
import { comparePositions, type Position, seenUpTo } from './cursor';
import type { Documents } from './documents';
import { joinedAt, type Revision } from './revision';

export interface FeedQuery {
  since: Position;
  limit: number;
  /** Narrows the feed to those of these channels that the reader has. */
  channels?: string[];
  activeOnly?: boolean;
  revocations?: boolean;
  /** As on Sync Gateway, a person's feed opens with a row about them, which has no document. */
  ownRowId?: string;
}

interface Candidate extends Position {
  id: string;
  /** The channels that the document left with this change. */
  removed?: string[];
  removal?: Removal;
  revoked?: true;
}

export interface FeedRow extends Candidate {
  rev?: string;
  /** Present only if the reader may read the document now. */
  revision?: Revision;
}

export interface FeedPage {
  rows: FeedRow[];
  last: Position;
  /** Whether rows follow `last`. */
  more: boolean;
  /** The size of the documents that were loaded for it. */
  bytes: number;
}

export type Feed = (rights: Rights, query: FeedQuery) => FeedPage;

/**
 * Merges a reader's channels into one feed. A new grant brings in the older documents of its
 * channel, and one that has ended brings a `revoked` row for each document that the reader lost.
 */
export function createFeed(channels: Channels, documents: Documents, head: () => number): Feed {
  function* members(channel: string, granted: number, seen: number): Iterable<Candidate> {
    for (const { id, seq } of channels.members(channel, seen)) {
      yield { id, seq, at: Math.max(seq, granted) };
    }
  }

  function* removals(channel: string, granted: number, since: Position): Iterable<Candidate> {
    for (const removal of channels.removals(channel, Math.max(granted, seenUpTo(since, 0)))) {
      const { id, seq } = removal;
      const hasReturned = joinedAt(documents.header(id)?.channels ?? [], channel);
      if (!hasReturned) yield { id, seq, at: seq, removal, removed: [channel] };
    }
  }

  function* revocations(period: Period, since: Position, rights: Rights): Iterable<Candidate> {
    const { channel, until } = period;
    const isLost = (id: string) => {
      const header = documents.header(id);
      return !header || !canRead(rights, header);
    };
    for (const removal of channels.removals(channel, Math.max(period.since, seenUpTo(since, 0)))) {
      const { id, seq } = removal;
      if (seq >= until) break;
      if (isLost(id)) yield { id, seq, at: seq, removal, revoked: true };
    }
    for (const { id, seq } of channels.heldAt(channel, until, seenUpTo(since, until))) {
      if (isLost(id)) yield { id, seq, at: until, revoked: true };
    }
  }

  function sources(rights: Rights, query: FeedQuery): Iterable<Candidate>[] {
    const { since } = query;
    const all: Iterable<Candidate>[] = [];
    if (query.ownRowId && since.at === 0) all.push([{ id: query.ownRowId, at: 1, seq: 1 }]);
    const wanted = query.channels && new Set(query.channels);
    rights.current.forEach((granted, channel) => {
      if (wanted?.has(channel) === false) return;
      const seen = seenUpTo(since, granted);
      const latest = channels.latest(channel);
      if (latest.member > seen) all.push(members(channel, granted, seen));
      if (latest.removal > seen && !query.activeOnly) all.push(removals(channel, granted, since));
    });
    for (const period of query.revocations ? rights.ended : []) {
      const isNews = since.at > 0 && period.until > seenUpTo(since, 0);
      if (isNews && wanted?.has(period.channel) !== false)
        all.push(revocations(period, since, rights));
    }
    return all;
  }

  function toRow(candidate: Candidate, rights: Rights): FeedRow {
    const { id, seq, at, removed, removal, revoked } = candidate;
    // Most documents that have left a channel cannot be read, so their bodies are not loaded.
    const hasLeft = removal || revoked;
    const current = hasLeft ? documents.header(id) : documents.get(id);
    const isReadable = current && !removal?.deleted && canRead(rights, current);
    const revision = isReadable ? documents.get(id) : undefined;
    const rev = revision?.rev ?? removal?.rev ?? current?.rev;
    return { id, seq, at, removed, removal, revoked, rev, revision };
  }

  return (rights, query) => {
    // One candidate past the limit shows whether more follow.
    const candidates = merge(sources(rights, query), query.limit + 1);
    const rows: FeedRow[] = [];
    let bytes = 0;
    for (const candidate of candidates) {
      const row = toRow(candidate, rights);
      bytes += Buffer.byteLength(row.revision?.json ?? '');
      if (rows.push(row) === query.limit || bytes >= PAGE_BYTES) break;
    }
    const more = rows.length < candidates.length;
    const last = (more && rows.at(-1)) || { at: head(), seq: head() };
    return { rows, last, more, bytes };
  };
}

/** The first `limit` positions of ordered sources. One change seen in two channels is one row. */
function merge(sources: Iterable<Iterable<Candidate>>, limit: number): Candidate[] {
  const candidates: Candidate[] = [];
  for (const source of sources) {
    const full = candidates.length + limit;
    for (const candidate of source) if (candidates.push(candidate) === full) break;
  }
  const merged: Candidate[] = [];
  for (const candidate of candidates.sort(comparePositions)) {
    const last = merged.at(-1);
    if (!last || comparePositions(last, candidate) !== 0) merged.push(candidate);
    else if (candidate.removed) last.removed = [...(last.removed ?? []), ...candidate.removed];
  }
  return merged.slice(0, limit);
}
