import Sqlite from 'better-sqlite3';
import { StoreUnavailableError } from '../store';
import type { Connection } from './format';

interface Write {
  work(): unknown;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * Group commit: the writes of one turn of the event loop share a transaction, and so one flush to
 * disk. The transaction is synchronous, so no reader can run before it is on disk or rolled back.
 */
export class Writer {
  /** The number of the latest change to any document. */
  seq: number;
  private readonly queue: Write[] = [];
  private readonly caches: { clear(): void }[] = [];
  private readonly transact: (writes: Write[]) => unknown[];

  constructor(private readonly sql: Connection) {
    this.seq = Number(sql.prepare('SELECT head FROM sequence').pluck().get());
    const saveSeq = sql.prepare('UPDATE sequence SET head = :seq WHERE head < :seq');
    this.transact = sql.transaction((writes: Write[]) => {
      const results = writes.map(({ work }) => work());
      saveSeq.run({ seq: this.seq });
      return results;
    }).immediate;
  }

  /** Runs `work` atomically, and resolves once it is on disk. It runs again if a neighbour fails. */
  write<T>(work: () => T): Promise<T> {
    return new Promise((resolve, reject) => {
      if (this.queue.push({ work, resolve, reject }) === 1) setImmediate(() => this.flush());
    });
  }

  /** Numbers a change. Call it inside a write. */
  nextSeq(): number {
    return ++this.seq;
  }

  /** Writes update caches as they go, so a rollback has to empty them. */
  clearOnRollback(cache: { clear(): void }): void {
    this.caches.push(cache);
  }

  /** Commits the waiting writes now. */
  flush(): void {
    if (this.queue.length > 0) this.commit(this.queue.splice(0));
  }

  private commit(writes: Write[]): void {
    const seqBefore = this.seq;
    try {
      if (!this.sql.open) throw new StoreUnavailableError('The database is closed.');
      const results = this.transact(writes);
      for (const [position, { resolve }] of writes.entries()) resolve(results[position]);
    } catch (error) {
      this.seq = seqBefore;
      for (const cache of this.caches) cache.clear();
      // One bad write must not fail those that happened to share its transaction.
      if (writes.length > 1) for (const write of writes) this.commit([write]);
      else writes[0]?.reject(toStoreError(error));
    }
  }
}

const OUT_OF_SPACE = ['SQLITE_FULL', 'SQLITE_IOERR_WRITE', 'SQLITE_IOERR_SHMSIZE'];

/** A failure of the disk becomes `StoreUnavailableError`. Any other error is a bug, and stays as it is. */
export function toStoreError(error: unknown): unknown {
  if (!(error instanceof Sqlite.SqliteError) || error.code.startsWith('SQLITE_CONSTRAINT')) {
    return error;
  }
  const cause = OUT_OF_SPACE.includes(error.code)
    ? 'its disk is full or over quota'
    : error.message;
  return new StoreUnavailableError(`The database cannot write: ${cause} (${error.code}).`);
}
