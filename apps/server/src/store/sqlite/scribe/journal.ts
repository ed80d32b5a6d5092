import type { Connection } from '../format';
import { LATEST_CHANGE } from '../journal';

export function journalWrites(sql: Connection) {
  const insert = sql.prepare('INSERT INTO journal VALUES (?, ?)');
  const drop = sql.prepare('DELETE FROM journal WHERE seq <= ?');
  const clear = sql.prepare('DELETE FROM journal');
  const saveHead = sql.prepare(`UPDATE sequence SET head = ${LATEST_CHANGE}`);

  return {
    appendJournal(lastSeq: number, changes: string): void {
      insert.run(lastSeq, changes);
    },

    dropJournal(upTo: number): void {
      saveHead.run();
      drop.run(upTo);
    },

    /** Unlike dropping rows one by one, this leaves no copies in the unused space of pages. */
    clearJournal(): void {
      saveHead.run();
      clear.run();
    },
  };
}
