const WAKES_PER_TURN = 50;

export type Wake = () => void;

/** A listing can wake thousands, and other people's commands get a turn in between. */
export class WakeQueue {
  /** The latest is woken first, so that one person's news does not wait behind a crowd's. */
  private readonly due: Wake[] = [];
  private readonly givingWay: Wake[] = [];
  private draining = false;

  add(wakes: Iterable<Wake>): void {
    for (const wake of wakes) this.due.push(wake);
    this.start();
  }

  /** Some people have news and are still waiting for their turn. */
  get isBusy(): boolean {
    return this.due.length > 0;
  }

  /** Resolves once everyone who has news has had it. */
  giveWay(): Promise<void> {
    return new Promise((wake) => {
      this.givingWay.push(wake);
      this.start();
    });
  }

  private start(): void {
    if (!this.draining) queueMicrotask(() => this.drain());
    this.draining = true;
  }

  private drain(): void {
    const next = this.due.length > 0 ? this.due : this.givingWay;
    for (const wake of next.splice(-WAKES_PER_TURN)) wake();
    this.draining = this.due.length + this.givingWay.length > 0;
    if (this.draining) setImmediate(() => this.drain());
  }
}
