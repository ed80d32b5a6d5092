import Sqlite from 'better-sqlite3';
import { StoreUnavailableError } from '../store';
import type { Connection } from './format';

interface Job {
  /** Does the work, and returns what announces its result. */
  run(): () => void;
  reject(error: unknown): void;
}

/** Group commit: the writes asked for in one turn of the event loop share a transaction. */
export class Writer {
  private queue: Job[] = [];
  private head: number;
  private readonly lastInTransaction: (() => void)[] = [];
  private readonly afterCommit: (() => void)[] = [];
  private readonly afterRollback: (() => void)[] = [];
  private readonly transact: (jobs: Job[]) => (() => void)[];

  constructor(private readonly sql: Connection) {
    const head = 'SELECT max(head, (SELECT ifnull(max(seq), 0) FROM journal)) FROM sequence';
    this.head = Number(sql.prepare(head).pluck().get());
    this.transact = sql.transaction((jobs: Job[]) => {
      const results = jobs.map((job) => job.run());
      for (const listener of this.lastInTransaction) listener();
      return results;
    });
  }

  /** The number of the latest change. */
  get seq(): number {
    return this.head;
  }

  nextSeq(): number {
    return ++this.head;
  }

  beforeCommit(listener: () => void): void {
    this.lastInTransaction.push(listener);
  }

  onCommit(listener: () => void): void {
    this.afterCommit.push(listener);
  }

  /** Caches are written inside the transaction, so they must be dropped when it fails. */
  onRollback(listener: () => void): void {
    this.afterRollback.push(listener);
  }

  /** Runs `work` atomically, and resolves once it is on disk. */
  write<T>(work: () => T): Promise<T> {
    return new Promise((resolve, reject) => {
      const run = () => {
        const result = work();
        return () => resolve(result);
      };
      if (this.queue.push({ run, reject }) === 1) setImmediate(() => this.flush());
    });
  }

  flush(): void {
    const jobs = this.queue;
    this.queue = [];
    if (jobs.length > 0) this.commit(jobs);
  }

  private commit(jobs: Job[]): void {
    const headBefore = this.head;
    try {
      if (!this.sql.open) throw new StoreUnavailableError('The database is closed.');
      for (const announce of this.transact(jobs)) announce();
    } catch (error) {
      this.head = headBefore;
      for (const listener of this.afterRollback) listener();
      // One bad write must not fail those that happened to share its transaction.
      if (jobs.length > 1) for (const job of jobs) this.commit([job]);
      else jobs[0]?.reject(explain(error));
      return;
    }
    for (const listener of this.afterCommit) listener();
  }
}

/** Turns a failure of the disk into the port's error, and leaves any other as it is. */
export function explain(error: unknown): unknown {
  if (!(error instanceof Sqlite.SqliteError) || error.code.startsWith('SQLITE_CONSTRAINT')) {
    return error;
  }
  const outOfSpace = ['SQLITE_FULL', 'SQLITE_IOERR_WRITE', 'SQLITE_IOERR_SHMSIZE'];
  const cause = outOfSpace.includes(error.code) ? 'its disk is full or over quota' : error.message;
  return new StoreUnavailableError(`The database cannot write: ${cause} (${error.code}).`, {
    cause: error,
  });
}
