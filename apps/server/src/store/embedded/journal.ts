import type { Connection } from './format';
import { type Header, headerOf, type Revision, storedRevision } from './revision';
import type { Writer } from './writer';

export interface Change {
  id: string;
  seq: number;
  /** Undefined if the document was deleted. */
  revision: Revision | undefined;
}

export interface Journal {
  /** Becomes durable with the transaction under way. */
  append(change: Change): void;
  /** Oldest first. The first few may have been filed already. */
  read(): Iterable<Change>;
  /** Says that the changes up to `seq` are filed. Their rows are gone by the next call. */
  release(seq: number): void;
  /** Unlike dropping rows one by one, this leaves no copies in the unused space of pages. */
  clear(): void;
}

type Heading = [id: string, seq: number, expiresAt?: number | null, header?: Header];

/**
 * A commit appends one row here, which costs a few neighbouring pages, where putting each document
 * and channel in its place would cost one page apiece. A change is a heading line and a body line.
 */
export function createJournal(sql: Connection, writer: Writer): Journal {
  const insert = sql.prepare('INSERT INTO journal VALUES (?, ?)');
  const rows = sql.prepare<[], string>('SELECT changes FROM journal ORDER BY seq').pluck();
  const drop = sql.prepare('DELETE FROM journal WHERE seq <= ? ORDER BY seq LIMIT ?');
  const clear = sql.prepare('DELETE FROM journal');
  const saveHead = sql.prepare('UPDATE sequence SET head = ?');

  let lines = '';
  let released = 0;
  writer.beforeCommit(() => {
    if (!lines) return;
    // Freed pages are blanked. Taking them at once for the new row saves writing them twice.
    drop.run(released, 1);
    insert.run(writer.seq, lines);
    lines = '';
  });
  writer.onRollback(() => {
    lines = '';
  });

  return {
    append({ id, seq, revision }) {
      const heading: Heading = revision
        ? [id, seq, revision.expiresAt, headerOf(revision)]
        : [id, seq];
      lines += `${JSON.stringify(heading)}\n${revision?.json ?? ''}\n`;
    },

    *read() {
      for (const row of rows.all()) {
        for (const [, heading = '', json = ''] of row.matchAll(/([^\n]+)\n([^\n]*)\n/g)) {
          const [id, seq, expiresAt = null, header] = JSON.parse(heading) as Heading;
          yield { id, seq, revision: header && storedRevision(header, expiresAt, json) };
        }
      }
    },

    release(seq) {
      saveHead.run(writer.seq);
      drop.run(released, -1);
      released = Math.max(released, seq);
    },

    clear() {
      saveHead.run(writer.seq);
      clear.run();
    },
  };
}
