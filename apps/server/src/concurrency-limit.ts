import type { ServerResponse } from 'node:http';

/** Counts what each person has under way, so that a slow sender or reader holds little memory. */
export class ConcurrencyLimit {
  private readonly counts = new Map<string, number>();

  constructor(private readonly most: number) {}

  /** False if every place is taken. Otherwise the caller must `leave`. */
  enter(key: string): boolean {
    const count = this.counts.get(key) ?? 0;
    if (count >= this.most) return false;
    this.counts.set(key, count + 1);
    return true;
  }

  leave(key: string): void {
    const count = this.counts.get(key) ?? 0;
    if (count > 1) this.counts.set(key, count - 1);
    else this.counts.delete(key);
  }

  /** As `enter`, and leaves when the reply has gone out or its connection has closed. */
  enterUntilSent(key: string, reply: ServerResponse): boolean {
    // A reply queued behind another on its connection is never told that this has closed.
    const ending = reply.socket ? reply : reply.req;
    if (ending.destroyed) return true;
    if (!this.enter(key)) return false;
    ending.on('close', () => this.leave(key));
    return true;
  }
}
