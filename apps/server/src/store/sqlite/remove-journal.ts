// The migration from format 2 to 3. In format 2, a commit went to the table `journal`, and reached
// the other tables seconds later. A server that was killed left its last commits there.
import type { Database } from 'better-sqlite3';
import { createSlots, type Slot } from './slots';

export function removeJournal(sql: Database): void {
  keyDocumentsById(sql);
  applyJournal(sql);
  rebuildMembers(sql);
}

/** The id `quote:abc:3` was stored under the key `abc:3:quote`. */
function keyDocumentsById(sql: Database): void {
  sql.function('id_of', (key) => String(key).replace(/^(.*):([^:]*)$/s, '$2:$1'));
  sql.exec(`
    ALTER TABLE documents RENAME TO documents_by_key;
    CREATE TABLE documents (
      id TEXT PRIMARY KEY, slot INTEGER NOT NULL, size INTEGER NOT NULL, expires_at INTEGER
    ) STRICT, WITHOUT ROWID;
    INSERT INTO documents SELECT id_of(key), slot, size, expires_at FROM documents_by_key ORDER BY 1;
    DROP TABLE documents_by_key;
    CREATE INDEX documents_by_expiry ON documents (expires_at) WHERE expires_at IS NOT NULL;`);
}

/** Each change is two lines: `[id, seq, expiresAt, header]` and the body. A deletion has no header. */
function applyJournal(sql: Database): void {
  const slots = createSlots(sql);
  const insert = sql.prepare('INSERT INTO documents VALUES (?, ?, ?, ?)');
  const remove = sql.prepare<[string], Slot>(
    'DELETE FROM documents WHERE id = ? RETURNING slot, size',
  );
  const commits = sql.prepare<[], string>('SELECT changes FROM journal ORDER BY seq').pluck();
  for (const commit of commits.all()) {
    for (const [, heading = '', body] of commit.matchAll(/([^\n]+)\n([^\n]*)\n/g)) {
      const [id, , expiresAt, header] = JSON.parse(heading);
      const previous = remove.get(id);
      if (previous) slots.release(previous);
      if (!header) continue;
      const { slot, size } = slots.write(`${JSON.stringify(header)}\n${body}\n`);
      insert.run(id, slot, size, expiresAt);
    }
  }
  sql.exec(`
    UPDATE sequence SET head = max(head, (SELECT ifnull(max(seq), 0) FROM journal));
    DROP TABLE journal;`);
}

/** Adds the journal's documents, and reorders the channels that were kept in order of joining. */
function rebuildMembers(sql: Database): void {
  sql.exec(`
    DELETE FROM members;
    INSERT INTO members
    SELECT membership.value ->> 0, header ->> 1, document, membership.value ->> 1
    FROM (
      SELECT id AS document, CAST(substr(bytes, 1, instr(bytes, x'0a')) AS TEXT) AS header
      FROM documents JOIN slots USING (slot)
    ), json_each(header, '$[2]') AS membership;`);
}
