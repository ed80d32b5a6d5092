import { ok, type Result } from '@junk-market/domain';
import type { Decision } from '@junk-market/domain/server';
import { LRUCache } from 'lru-cache';
import { atMost } from '../at-most';
import { KeyedMutex } from '../keyed-mutex';
import type { Debts } from '../outbox/runner';
import { type Document, type Store, type Stored, StoreUnavailableError } from '../store/store';
import { nextEntry, projectionOf, stamped } from './next-record';
import { type Entry, erased, type Kind, type Owed } from './record';

/** A conflict means that another server's commit went through, so this many is a fault. */
const MOST_CONFLICTS = 100;

export type Decide<State> = (
  state: State | undefined,
  now: number,
) => Result<Decision<State>> | Promise<Result<Decision<State>>>;

export interface Outcome<State> {
  state: State;
  /** Those that changed; or all of them, when a command is repeated and nothing does. */
  documents(): Document[];
}

interface Options<State> {
  kind: Kind<State>;
  store: Store;
  debts: Debts;
  now(): number;
  /** Adds to or trims a decision's effects, to suit the services that are set up. */
  amend(decision: Decision<State>): Decision<State>;
}

/** Keeps deals, or accounts: one compare-and-swap for each change, then whatever that change owes. */
export class Repository<State extends object> {
  private readonly mutex = new KeyedMutex();
  /** For each record, the version whose documents this server saw written. */
  private readonly written = new LRUCache<string, number>(atMost(50_000));

  constructor(private readonly options: Options<State>) {}

  async read(id: string): Promise<State | undefined> {
    return (await this.entry(id))?.state;
  }

  async readMany(ids: readonly string[]): Promise<State[]> {
    const entries = await this.options.store.getMany<Entry<State>>(
      ids.map((id) => this.documentId(id)),
    );
    return entries.flatMap(({ state }) => state ?? []);
  }

  async entry(id: string): Promise<Stored<Entry<State>> | undefined> {
    const stored = await this.load(id);
    return stored?.type === this.options.kind.type ? stored : undefined;
  }

  /** `decide` is called again whenever another server commits first. */
  change(id: string, decide: Decide<State>): Promise<Result<Outcome<State>>> {
    return this.mutex.run(id, async () => {
      for (let conflicts = 0; conflicts < MOST_CONFLICTS; conflicts++) {
        const stored = await this.load(id);
        const now = this.options.now();
        const decided = await decide(stored?.state, now);
        if (!decided.ok) return decided;
        const outcome = await this.commit({ id, stored, now }, this.options.amend(decided.value));
        if (outcome) return ok(outcome);
      }
      throw new StoreUnavailableError('too many changes to one record at once');
    });
  }

  /** Starts the debts that are due. Resolves to when the record next needs a worker. */
  async collect(id: string): Promise<number | undefined> {
    const { debts, now } = this.options;
    const entry = await this.entry(id);
    for (const debt of debts.remaining(entry?.owed.debts ?? [])) {
      if (debt.dueAt <= now()) debts.start(debt, id);
    }
    return entry?.dueAt;
  }

  /** Replaces a record and its documents with stubs. The version goes on rising if it is made again. */
  erase(id: string): Promise<void> {
    const { kind, store } = this.options;
    return this.mutex.run(id, async () => {
      for (let entry = await this.entry(id); entry; entry = await this.entry(id)) {
        const version = entry.version + 1;
        const ids = new Set([...projectionOf(kind, entry.state).keys(), ...entry.owed.documentIds]);
        await store.putNewer([...ids].map((documentId) => erased(documentId, version)));
        await store.commit(erased(entry._id, version), entry._rev);
      }
    });
  }

  private async commit(
    { id, stored, now }: { id: string; stored: Stored<Entry<State>> | undefined; now: number },
    decision: Decision<State>,
  ): Promise<Outcome<State> | undefined> {
    const { kind, store, debts } = this.options;
    const { state } = decision;
    const owed = this.stillOwed(stored);
    const unchanged = stored !== undefined && state === stored.state;
    const all = (version: number) =>
      [...projectionOf(kind, state).values()].map((document) => stamped(document, version));
    if (unchanged && !needsTidying(stored, owed, now))
      return { state, documents: () => all(stored.version) };

    const version = (stored?.version ?? 0) + 1;
    const { entry, derived, urgent } = nextEntry(kind, {
      id,
      version,
      before: stored?.state,
      decision,
      owed,
      atomic: store.commitsAtomically,
      now,
    });
    const committed = await store.commit(entry, stored?._rev, derived);
    if (!committed) return undefined;
    if (committed.complete) this.written.set(id, version);
    for (const debt of urgent) debts.start(debt, id);
    return { state, documents: () => (unchanged ? all(version) : derived) };
  }

  // What this server has seen done is struck off with the next commit, which saves a write.
  private stillOwed(stored: Entry<State> | undefined): Owed {
    if (!stored?.owed) return { documentIds: [], inbox: [], debts: [] };
    const debts = this.options.debts.remaining(stored.owed.debts);
    const allWritten = this.written.get(stored.id) === stored.version;
    return allWritten ? { documentIds: [], inbox: [], debts } : { ...stored.owed, debts };
  }

  /** A stub has the envelope of an entry and none of its other fields. */
  private load(id: string): Promise<Stored<Entry<State>> | undefined> {
    return this.options.store.get<Entry<State>>(this.documentId(id));
  }

  private documentId(id: string): string {
    return `${this.options.kind.type}:${id}`;
  }
}

function needsTidying({ dueAt, owed: recorded }: Entry<unknown>, owed: Owed, now: number): boolean {
  if (dueAt === undefined || dueAt > now) return false;
  const debtsTried = recorded.debts.some((debt, position) => debt !== owed.debts[position]);
  return debtsTried || recorded.documentIds.length + recorded.inbox.length > 0;
}
