import { StoreUnavailableError } from '../store';
import type { Connection } from './format';
import { type Change, formatChanges, LATEST_CHANGE } from './journal';
import type { Call, Fault, Outcome, Scribe, Tables } from './scribe/scribe';

/** With this many writes waiting, the disk starts on them while the turn's others are decided. */
const ENOUGH_TO_START = 8;

interface Job {
  /** Drafts its changes, and returns what announces its result. */
  draft(): () => void;
  reject(error: unknown): void;
}

/** One transaction, while it is being put together. */
class Draft {
  readonly changes = new Map<string, Change>();
  readonly calls: Call[] = [];
  readonly effects: (() => void)[] = [];
  results: unknown[] = [];
}

/**
 * Group commit. Writes are drafted in memory, the scribe commits them together, and only then do
 * readers get to see them. Those that arrive meanwhile share the next transaction.
 */
export class Writer {
  private head: number;
  private lastDrafted: number;
  private draft = new Draft();
  private queue: Job[] = [];
  private readonly toRetry: Job[] = [];
  private writesThisTurn = 0;
  private closed = false;
  private underWay: Promise<void> | undefined;
  private readonly draftAll: (jobs: Job[]) => void;
  private readonly listeners: ((changes: Iterable<Change>) => void)[] = [];

  constructor(
    sql: Connection,
    private readonly scribe: Scribe,
  ) {
    this.head = Number(sql.prepare(`SELECT ${LATEST_CHANGE} FROM sequence`).pluck().get());
    this.lastDrafted = this.head;
    // It only reads. The transaction saves taking a lock for each lookup.
    this.draftAll = sql.transaction((jobs: Job[]) => {
      for (const job of jobs) this.afterCommit(job.draft());
    });
  }

  /** The latest change that readers may see. The tables can be one commit ahead of it. */
  get seq(): number {
    return this.head;
  }

  onCommit(listener: (changes: Iterable<Change>) => void): void {
    this.listeners.push(listener);
  }

  /** Drafts `work` atomically, and resolves once it is on disk. It may be drafted more than once. */
  write<T>(work: () => T): Promise<T> {
    return new Promise((resolve, reject) => {
      const draft = () => {
        const result = work();
        return () => resolve(result);
      };
      this.queue.push({ draft, reject });
      this.scheduleFlush();
    });
  }

  /** A write that is one call to the scribe. */
  async call<N extends keyof Tables>(
    name: N,
    ...args: Parameters<Tables[N]>
  ): Promise<ReturnType<Tables[N]>> {
    const [draft, position] = await this.write(() => {
      this.ask(name, ...args);
      return [this.draft, this.draft.calls.length - 1] as const;
    });
    return draft.results[position] as ReturnType<Tables[N]>;
  }

  // The next six belong inside a write.

  nextSeq(): number {
    return ++this.lastDrafted;
  }

  add(change: Change): void {
    this.draft.changes.set(change.id, change);
  }

  drafted(id: string): Change | undefined {
    return this.draft.changes.get(id);
  }

  ask<N extends keyof Tables>(name: N, ...args: Parameters<Tables[N]>): void {
    this.draft.calls.push([name, args]);
  }

  /** Whether the draft holds a call that starts with these arguments. */
  hasAsked(name: keyof Tables, ...first: unknown[]): boolean {
    return this.draft.calls.some(
      ([asked, args]) => asked === name && first.every((arg, position) => arg === args[position]),
    );
  }

  afterCommit(effect: () => void): void {
    this.draft.effects.push(effect);
  }

  flush(): void {
    while (!this.underWay && this.toRetry.length + this.queue.length > 0) {
      this.commit(this.toRetry.length > 0 ? this.toRetry.splice(0, 1) : this.queue.splice(0));
    }
  }

  /** Commits what is waiting, and refuses whatever comes later. */
  async close(): Promise<void> {
    for (this.flush(); this.underWay; ) await this.underWay;
    this.closed = true;
  }

  // Only one flush in a turn comes early, or a long job would never let the next turn begin.
  private scheduleFlush(): void {
    this.writesThisTurn += 1;
    if (this.writesThisTurn === ENOUGH_TO_START) queueMicrotask(() => this.flush());
    if (this.writesThisTurn > 1) return;
    setImmediate(() => {
      this.writesThisTurn = 0;
      this.flush();
    });
  }

  private commit(jobs: Job[]): void {
    const { draft } = this;
    let outcome: Outcome | Promise<Outcome>;
    try {
      if (this.closed) throw new StoreUnavailableError('The database is closed.');
      this.draftAll(jobs);
      if (draft.changes.size > 0) {
        this.ask('appendJournal', this.lastDrafted, formatChanges(draft.changes.values()));
      }
      outcome = this.scribe.commit(draft.calls);
    } catch (error) {
      this.fail(jobs, error);
      return;
    } finally {
      this.draft = new Draft();
    }
    if (!(outcome instanceof Promise)) this.settle(jobs, draft, outcome);
    else {
      this.underWay = outcome.then((answered) => {
        this.underWay = undefined;
        this.settle(jobs, draft, answered);
        this.flush();
      });
    }
  }

  private settle(jobs: Job[], draft: Draft, outcome: Outcome): void {
    if ('fault' in outcome) {
      this.fail(jobs, explain(outcome.fault));
      return;
    }
    draft.results = outcome.results;
    if (draft.changes.size > 0) this.head = this.lastDrafted;
    for (const listener of this.listeners) listener(draft.changes.values());
    for (const effect of draft.effects) effect();
  }

  // One bad write must not fail those that happened to share its transaction.
  private fail(jobs: Job[], error: unknown): void {
    if (jobs.length > 1) this.toRetry.push(...jobs);
    else jobs[0]?.reject(error);
  }
}

/** Turns a failure of the disk into the port's error. */
export function explain({ code, message }: Fault): Error {
  if (!code?.startsWith('SQLITE_') || code.startsWith('SQLITE_CONSTRAINT'))
    return new Error(message);
  const outOfSpace = ['SQLITE_FULL', 'SQLITE_IOERR_WRITE', 'SQLITE_IOERR_SHMSIZE'];
  const cause = outOfSpace.includes(code) ? 'its disk is full or over quota' : message;
  return new StoreUnavailableError(`The database cannot write: ${cause} (${code}).`);
}
