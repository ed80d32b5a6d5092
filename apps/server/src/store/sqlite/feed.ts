import { canRead, type Period, type Rights } from './access';
import type { ChannelLog, Member, Removal } from './channel-log';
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
}

export type Feed = (rights: Rights, query: FeedQuery) => FeedPage;

/** Merges a reader's channels into one feed, with back-fill and revocation. */
export function createFeed(log: ChannelLog, documents: Documents, head: () => number): Feed {
  function* members(list: Iterable<Member>, granted: number): Iterable<Candidate> {
    for (const { id, seq } of list) yield { id, seq, at: Math.max(seq, granted) };
  }

  function* removals(channel: string, granted: number, since: Position): Iterable<Candidate> {
    for (const removal of log.removals(channel, Math.max(granted, seenUpTo(since, 0)))) {
      const { id, seq } = removal;
      const hasReturned = joinedAt(documents.peek(id)?.channels ?? [], channel);
      if (!hasReturned) yield { id, seq, at: seq, removal, removed: [channel] };
    }
  }

  function* revocations(period: Period, since: Position, rights: Rights): Iterable<Candidate> {
    const { channel, until } = period;
    const isLost = (id: string) => {
      const revision = documents.peek(id);
      return !revision || !canRead(rights, revision);
    };
    for (const removal of log.removals(channel, Math.max(period.since, seenUpTo(since, 0)))) {
      const { id, seq } = removal;
      if (seq >= until) break;
      if (isLost(id)) yield { id, seq, at: seq, removal, revoked: true };
    }
    for (const { id, seq } of log.heldAt(channel, until, seenUpTo(since, until))) {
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
      if (!log.changedAfter(channel, seen)) return;
      for (const list of log.members(channel, seen)) all.push(members(list, granted));
      if (!query.activeOnly) all.push(removals(channel, granted, since));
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
    const current = removal?.deleted ? undefined : documents.peek(id);
    const revision = current && canRead(rights, current) ? current : undefined;
    const rev = revision?.rev ?? removal?.rev ?? current?.rev;
    return { id, seq, at, removed, removal, revoked, rev, revision };
  }

  return (rights, query) => {
    const page = merge(sources(rights, query), query.limit);
    const end = { at: head(), seq: head() };
    return {
      rows: page.map((candidate) => toRow(candidate, rights)),
      last: page[query.limit - 1] ?? end,
    };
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
