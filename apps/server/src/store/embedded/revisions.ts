import type { RawDocument } from '@junk-market/domain';
import type { Routing } from '../apply-rules';
import type { Placement } from './channel-log';
import type { Connection } from './format';
import type { Slot, Slots } from './slots';

interface Header extends Placement, Pick<Routing, 'grants' | 'expiresAt'> {
  rev: string;
}

/** The current revision of a document. No earlier one is kept. */
export interface Revision extends Header {
  slot: Slot;
  /** The whole document with `_id` and `_rev`, ready to splice into a reply. */
  json: string;
  parsed: RawDocument | undefined;
}

export interface Revisions {
  load(id: string): Revision | undefined;
  save(id: string, header: Header, body: RawDocument, previous: Revision | undefined): Revision;
  remove(id: string, revision: Revision): void;
  /** Every id, in order. */
  ids(): string[];
  expired(now: number, limit: number): string[];
}

/**
 * A slot holds two lines of JSON, the header and the document. Its row only says where the slot is
 * and when it expires, so most changes leave the row's page alone.
 */
export function createRevisions(sql: Connection, slots: Slots): Revisions {
  const place = sql.prepare('REPLACE INTO documents VALUES (?, ?, ?, ?)');
  const remove = sql.prepare('DELETE FROM documents WHERE key = ?');
  const select = sql
    .prepare<[string], [slot: number, size: number, expiresAt: number | null, lines: string]>(
      `SELECT slot, size, expires_at, CAST(bytes AS TEXT)
       FROM documents JOIN slots USING (slot) WHERE key = ?`,
    )
    .raw();
  const keys = sql.prepare<[], string>('SELECT key FROM documents').pluck();
  const expired = sql
    .prepare<[number, number], string>('SELECT key FROM documents WHERE expires_at <= ? LIMIT ?')
    .pluck();

  return {
    load(id) {
      const row = select.get(keyOf(id));
      if (!row) return undefined;
      const [slot, size, expiresAt, lines] = row;
      const [header = '', json = ''] = lines.split('\n');
      const [rev, seq, memberships, grants] = JSON.parse(header);
      const channels = new Map<string, number>(memberships);
      return {
        rev,
        seq,
        channels,
        grants,
        expiresAt,
        slot: { slot, size },
        json,
        parsed: undefined,
      };
    },

    save(id, { rev, seq, channels, grants, expiresAt }, body, previous) {
      const json = JSON.stringify(body);
      const header = JSON.stringify([rev, seq, [...channels], grants]);
      const slot = slots.write(`${header}\n${json}\n`, previous?.slot);
      if (slot !== previous?.slot || expiresAt !== previous.expiresAt) {
        place.run(keyOf(id), slot.slot, slot.size, expiresAt);
      }
      return { rev, seq, channels, grants, expiresAt, slot, json, parsed: body };
    },

    remove(id, { slot }) {
      slots.release(slot);
      remove.run(keyOf(id));
    },

    ids: () => keys.all().map(idOf).sort(),
    expired: (now, limit) => expired.all(now, limit).map(idOf),
  };
}

// `quote:abc:3` is kept as `abc:3:quote`, so that one request's rows share a page of the table.
function keyOf(id: string): string {
  const colon = id.indexOf(':');
  return colon < 0 ? id : `${id.slice(colon + 1)}:${id.slice(0, colon)}`;
}

function idOf(key: string): string {
  const colon = key.lastIndexOf(':');
  return colon < 0 ? key : `${key.slice(colon + 1)}:${key.slice(0, colon)}`;
}
