import { filedReader, keyOf, slotContent } from '../filed';
import type { Connection } from '../format';
import { parseChanges } from '../journal';
import type { MoveMember } from './channels';
import type { Slots } from './slots';

export function documentWrites(sql: Connection, slots: Slots, moveMember: MoveMember) {
  const read = filedReader(sql);
  const place = sql.prepare('REPLACE INTO documents VALUES (?, ?, ?, ?)');
  const remove = sql.prepare('DELETE FROM documents WHERE key = ?');

  return {
    /** Puts changes, given as in the journal, in their places. */
    file(changes: string): void {
      for (const { id, revision } of parseChanges(changes)) {
        const filed = read(id);
        moveMember(id, filed?.revision, revision);
        if (revision) {
          const kept = slots.write(slotContent(revision), filed);
          const isSame = kept === filed && revision.expiresAt === filed.revision.expiresAt;
          if (!isSame) place.run(keyOf(id), kept.slot, kept.size, revision.expiresAt);
        } else if (filed) {
          slots.release(filed);
          remove.run(keyOf(id));
        }
      }
    },
  };
}
