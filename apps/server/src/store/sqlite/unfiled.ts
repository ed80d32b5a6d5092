import type { Connection } from './format';
import { type Change, parseChanges } from './journal';

/** The last change to each document that is only in the journal. Readers look here first. */
export class Unfiled {
  private readonly byId = new Map<string, Change>();
  private readonly idsByChannel = new Map<string, Set<string>>();

  /** Some of the journal may have been filed already, and filing it again does no harm. */
  constructor(sql: Connection) {
    const rows = sql.prepare<[], string>('SELECT changes FROM journal ORDER BY seq').pluck();
    for (const row of rows.iterate()) for (const change of parseChanges(row)) this.add(change);
  }

  get(id: string): Change | undefined {
    return this.byId.get(id);
  }

  all(): Change[] {
    return [...this.byId.values()];
  }

  idsIn(channel: string): Iterable<string> {
    return this.idsByChannel.get(channel) ?? [];
  }

  add(change: Change): void {
    const { id, revision } = change;
    const earlier = this.byId.get(id);
    this.byId.set(id, change);
    if (earlier?.revision?.channels === revision?.channels) return;
    if (earlier) this.unlist(earlier);
    for (const [channel] of revision?.channels ?? []) {
      this.idsByChannel.set(channel, (this.idsByChannel.get(channel) ?? new Set()).add(id));
    }
  }

  /** Does nothing if a later change to the document is waiting. */
  noteFiled(change: Change): void {
    if (this.byId.get(change.id) !== change) return;
    this.byId.delete(change.id);
    this.unlist(change);
  }

  private unlist({ id, revision }: Change): void {
    for (const [channel] of revision?.channels ?? []) {
      const ids = this.idsByChannel.get(channel);
      if (ids?.delete(id) && ids.size === 0) this.idsByChannel.delete(channel);
    }
  }
}
