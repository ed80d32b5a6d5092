import { isIndex } from '@junk-market/domain';
import { LRUCache } from 'lru-cache';
import { atMost } from '../../at-most';
import type { Connection } from './format';
import type { Listeners } from './listeners';
import { type Header, joinedAt, type Membership } from './revision';
import type { Writer } from './writer';

export interface Member {
  id: string;
  seq: number;
}

export interface Removal extends Member {
  rev: string;
  deleted: 0 | 1;
}

interface Change extends Member {
  rev: string;
  /** Undefined when the document is deleted. */
  channels?: string[];
  at: number;
}

/** The last change of each kind in a channel. */
interface Latest {
  member: number;
  removal: number;
}

export type Channels = ReturnType<typeof createChannels>;

/** Which documents each channel holds and which have left it, both in order of change. */
export function createChannels(sql: Connection, writer: Writer, listeners: Listeners) {
  const selectMembers = sql.prepare<[string, number], Member>(
    'SELECT id, seq FROM members WHERE channel = ? AND seq > ? ORDER BY seq',
  );
  const selectRemovals = sql.prepare<[string, number], Removal>(
    'SELECT id, seq, rev, deleted FROM removals WHERE channel = ? AND seq > ? ORDER BY seq',
  );
  const selectHeld = sql.prepare<{ channel: string; at: number; after: number }, Member>(
    `SELECT id, joined AS seq FROM (
       SELECT id, joined FROM members WHERE channel = :channel
       UNION ALL SELECT id, joined FROM removals WHERE channel = :channel AND seq >= :at
     ) WHERE joined > :after AND joined < :at ORDER BY joined`,
  );
  const selectLatest = sql.prepare<{ channel: string }, Latest>(
    `SELECT (SELECT ifnull(max(seq), 0) FROM members WHERE channel = :channel) AS member,
            (SELECT ifnull(max(seq), 0) FROM removals WHERE channel = :channel) AS removal`,
  );
  const insertMember = sql.prepare('INSERT INTO members VALUES (?, ?, ?, ?)');
  const moveMember = sql.prepare('UPDATE members SET seq = ? WHERE channel = ? AND seq = ?');
  const deleteMember = sql.prepare('DELETE FROM members WHERE channel = ? AND seq = ?');
  const insertRemoval = sql.prepare('INSERT INTO removals VALUES (?, ?, ?, ?, ?, ?, ?)');
  const deleteRemovals = sql.prepare('DELETE FROM removals WHERE removed_at < ? LIMIT ?');

  // A poll covers about twenty channels. This saves it the queries of those that have not changed.
  const latest = new LRUCache<string, Latest>({
    ...atMost(30_000),
    memoMethod: (channel) => selectLatest.get({ channel }) as Latest,
  });
  writer.clearOnRollback(latest);

  function changed(channel: string, kind: keyof Latest, seq: number): void {
    const known = latest.peek(channel);
    if (known) known[kind] = seq;
    listeners.notify(channel);
  }

  return {
    /** Moves a document from the channels of its previous revision to those of `change`. */
    record(change: Change, previous: Header | undefined): Membership[] {
      const { id, seq, rev, at } = change;
      const names = new Set(change.channels);
      const before = previous?.channels ?? [];
      for (const [channel, joined] of before) {
        if (names.has(channel)) continue;
        deleteMember.run(channel, previous?.seq);
        // No device follows an index, so none has to be told what has left it.
        if (isIndex(channel)) continue;
        insertRemoval.run(channel, seq, id, joined, rev, change.channels ? 0 : 1, at);
        changed(channel, 'removal', seq);
      }
      return [...names].map((channel) => {
        const joined = joinedAt(before, channel);
        if (joined) moveMember.run(seq, channel, previous?.seq);
        else insertMember.run(channel, seq, id, seq);
        changed(channel, 'member', seq);
        return [channel, joined ?? seq];
      });
    },

    latest: (channel: string): Latest => latest.peek(channel) ?? latest.memo(channel),

    members: (channel: string, after: number): Iterable<Member> =>
      selectMembers.iterate(channel, after),

    removals: (channel: string, after: number): Iterable<Removal> =>
      selectRemovals.iterate(channel, after),

    /** What the channel held just before change `at`. Here `seq` is when each had joined. */
    heldAt: (channel: string, at: number, after: number): Iterable<Member> =>
      selectHeld.iterate({ channel, at, after }),

    forgetRemovals: (before: number, limit: number): number =>
      deleteRemovals.run(before, limit).changes,
  };
}
