import type { Change } from './journal';
import type { Filed } from './shelf';
import type { Writer } from './writer';

export interface Pending extends Change {
  /** What the tables still hold for the document. */
  filed: Filed | undefined;
}

/** The last change to each document that is only in the journal. Readers look here first. */
export class Unfiled {
  private readonly byId = new Map<string, Pending>();
  private readonly idsByChannel = new Map<string, Set<string>>();
  private undo: [id: string, before: Pending | undefined][] = [];

  constructor(writer: Writer, replayed: Iterable<Pending>) {
    for (const pending of replayed) this.place(pending.id, pending);
    writer.onCommit(() => {
      this.undo = [];
    });
    writer.onRollback(() => {
      for (const [id, before] of this.undo.splice(0).reverse()) this.place(id, before);
    });
  }

  get(id: string): Pending | undefined {
    return this.byId.get(id);
  }

  all(): Pending[] {
    return [...this.byId.values()];
  }

  idsIn(channel: string): Iterable<string> {
    return this.idsByChannel.get(channel) ?? [];
  }

  /** Belongs inside a write, and is undone if that fails. */
  set(id: string, pending: Pending | undefined): void {
    this.undo.push([id, this.place(id, pending)]);
  }

  private place(id: string, pending: Pending | undefined): Pending | undefined {
    const before = this.byId.get(id);
    if (pending) this.byId.set(id, pending);
    else this.byId.delete(id);
    const [left, joined] = [before?.revision?.channels, pending?.revision?.channels];
    if (left === joined) return before;
    for (const [channel] of left ?? []) {
      const ids = this.idsByChannel.get(channel);
      if (ids?.delete(id) && ids.size === 0) this.idsByChannel.delete(channel);
    }
    for (const [channel] of joined ?? []) {
      this.idsByChannel.set(channel, (this.idsByChannel.get(channel) ?? new Set()).add(id));
    }
    return before;
  }
}
