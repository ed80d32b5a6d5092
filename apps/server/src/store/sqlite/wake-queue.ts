const WAKES_PER_TURN = 50;
/** A queue that has not emptied for this long is no passing crowd, and the oldest in it go first. */
const PATIENCE_MS = 1000;
const OVERDUE_WAKES_PER_TURN = 500;

/** Returns false if nobody was waiting after all. */
export type Wake = () => boolean;

/** A listing can wake thousands, and other people's commands get a turn in between. */
export class WakeQueue {
  /** The latest is woken first, so that one person's news does not wait behind a crowd's. */
  private readonly due: Wake[] = [];
  private readonly givingWay: (() => void)[] = [];
  private drainingSince: number | undefined;

  /** Some people have news and are still waiting for their turn. */
  get isBusy(): boolean {
    return this.due.length > 0;
  }

  add(wakes: Iterable<Wake>): void {
    for (const wake of wakes) this.due.push(wake);
    this.start();
  }

  /** Resolves once everyone who has news has had it, or is overdue. */
  giveWay(): Promise<void> {
    return new Promise((go) => {
      this.givingWay.push(go);
      this.start();
    });
  }

  private start(): void {
    if (this.drainingSince !== undefined) return;
    const since = performance.now();
    this.drainingSince = since;
    queueMicrotask(() => this.drain(since));
  }

  private drain(since: number): void {
    const { due, givingWay } = this;
    if (performance.now() - since > PATIENCE_MS) {
      for (const queue of [due, givingWay]) {
        for (const wake of queue.splice(0, OVERDUE_WAKES_PER_TURN)) wake();
      }
    } else if (this.isBusy) {
      for (let woken = 0; woken < WAKES_PER_TURN && this.isBusy; ) if (due.pop()?.()) woken++;
    } else for (const go of givingWay.splice(0, WAKES_PER_TURN)) go();

    if (due.length + givingWay.length > 0) setImmediate(() => this.drain(since));
    else this.drainingSince = undefined;
  }
}
