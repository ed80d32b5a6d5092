import { isIndex } from '@junk-market/domain';
import { LRUCache } from 'lru-cache';
import { atMost } from '../../at-most';
import type { Connection } from './format';
import type { Change } from './journal';
import type { Listeners } from './listeners';
import { joinedAt, type Membership, placeIn } from './revision';
import type { Unfiled } from './unfiled';
import type { Writer } from './writer';

export interface Member {
  id: string;
  seq: number;
}

export interface Removal extends Member {
  rev: string;
  deleted: 0 | 1;
}

interface Move extends Member {
  rev: string;
  /** Undefined when the document is deleted. */
  channels?: string[];
  at: number;
}

/** A channel's latest changes, which spare a poll that is nearly up to date any query. */
interface Latest {
  change: number;
  filed: number;
  removal: number;
}

interface Parts {
  sql: Connection;
  writer: Writer;
  listeners: Listeners;
  unfiled: Unfiled;
}

export type ChannelLog = ReturnType<typeof createChannelLog>;

/** Which documents each channel holds and which have left it, both in order of change. */
export function createChannelLog({ sql, writer, listeners, unfiled }: Parts) {
  const members = sql.prepare<[string, number], Member>(
    'SELECT id, seq FROM members WHERE channel = ? AND seq > ? ORDER BY seq',
  );
  const removals = sql.prepare<[string, number, number], Removal>(
    `SELECT id, seq, rev, deleted FROM removals
     WHERE channel = ? AND seq > ? AND seq <= ? ORDER BY seq`,
  );
  const joins = sql.prepare<[string], Member>(
    'SELECT id, joined AS seq FROM members WHERE channel = ?',
  );
  const joinsEndedFrom = sql.prepare<[string, number, number], Member>(
    'SELECT id, joined AS seq FROM removals WHERE channel = ? AND seq BETWEEN ? AND ?',
  );
  const newest = sql
    .prepare<{ channel: string }, [member: number, removal: number]>(
      `SELECT (SELECT ifnull(max(seq), 0) FROM members WHERE channel = :channel),
              (SELECT ifnull(max(seq), 0) FROM removals WHERE channel = :channel)`,
    )
    .raw();

  const latest = new LRUCache<string, Latest>({
    ...atMost(30_000),
    memoMethod(channel) {
      const [filed = 0, removal = 0] = newest.get({ channel }) ?? [];
      const lastUnfiled = unfiledIn(channel, placeIn).at(-1)?.seq ?? 0;
      return { change: Math.max(filed, removal, lastUnfiled), filed, removal };
    },
  });

  // A poll asks after some twenty channels, and `peek` is far cheaper than keeping them in order of use.
  const latestOf = (channel: string): Latest => latest.peek(channel) ?? latest.memo(channel);

  function unfiledIn(channel: string, seqOf: typeof placeIn, after = 0): Member[] {
    const found: Member[] = [];
    for (const id of unfiled.idsIn(channel)) {
      const revision = unfiled.get(id)?.revision;
      const seq = revision ? seqOf(revision, channel) : 0;
      if (seq > after) found.push({ id, seq });
    }
    return found.length > 1 ? found.sort(inOrder) : found;
  }

  function* stillFiled(rows: () => Iterable<Member>): Iterable<Member> {
    for (const member of rows()) if (!unfiled.get(member.id)) yield member;
  }

  function changed(channel: string, seq: number): Latest | undefined {
    const known = latest.peek(channel);
    if (known && known.change < seq) known.change = seq;
    listeners.touch(channel);
    return known;
  }

  function leave([channel, joined]: Membership, { id, seq, rev, at, channels }: Move): void {
    // No device follows an index, so none has to be told what has left it.
    if (isIndex(channel)) return;
    writer.ask('recordRemoval', channel, seq, id, joined, rev, channels ? 0 : 1, at);
    writer.afterCommit(() => {
      const known = changed(channel, seq);
      if (known) known.removal = seq;
    });
  }

  return {
    /** Moves a document from the channels that it was in to those of `move`, inside a write. */
    record(move: Move, before: Membership[] = []): Membership[] {
      const { channels = [], seq } = move;
      const stays = (channel: string, position: number) => before[position]?.[0] === channel;
      if (channels.length === before.length && channels.every(stays)) return before;
      const names = new Set(channels);
      for (const membership of before) if (!names.has(membership[0])) leave(membership, move);
      return [...names].map((channel) => [channel, joinedAt(before, channel) ?? seq]);
    },

    noteCommitted({ seq, revision }: Change): void {
      for (const [channel] of revision?.channels ?? []) changed(channel, seq);
    },

    noteFiled({ revision }: Change): void {
      for (const [channel] of revision?.channels ?? []) {
        const known = latest.peek(channel);
        if (known && revision) known.filed = Math.max(known.filed, placeIn(revision, channel));
      }
    },

    changedAfter: (channel: string, seq: number): boolean => latestOf(channel).change > seq,

    /** The members after a change, as lists that are each in order. */
    members(channel: string, after: number): Iterable<Member>[] {
      const recent = unfiledIn(channel, placeIn, after);
      if (latestOf(channel).filed <= after) return [recent];
      return [recent, stillFiled(() => members.iterate(channel, after))];
    },

    removals: (channel: string, after: number): Iterable<Removal> =>
      latestOf(channel).removal > after ? removals.iterate(channel, after, writer.seq) : [],

    /** What the channel held just before change `at`. Here `seq` is when each had joined. */
    heldAt: (channel: string, at: number, after: number): Member[] =>
      [
        ...stillFiled(() => joins.iterate(channel)),
        ...unfiledIn(channel, (revision) => joinedAt(revision.channels, channel) ?? 0),
        ...joinsEndedFrom.all(channel, at, writer.seq),
      ]
        .filter(({ seq }) => seq > after && seq < at)
        .sort(inOrder),
  };
}

function inOrder(a: Member, b: Member): number {
  return a.seq - b.seq;
}
