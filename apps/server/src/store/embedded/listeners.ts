const WAKES_PER_TURN = 100;

/**
 * A topic with more listeners than one turn wakes is an area, and most of them are about to get an
 * inbox entry for the same listing. Waiting for it gives each of them one reply in place of two.
 */
const CROWD_WAIT_MS = 750;

type Wake = () => void;

/** Stands among a poll's topics for the person's own grants and sessions. */
export const personTopic = (userId: string): string => `_user/${userId}`;

/** Wakes held long polls by topic. */
export class Listeners {
  private readonly byTopic = new Map<string, Set<Wake>>();
  private readonly due = new Set<Wake>();
  private readonly crowdsWaiting = new Set<string>();
  private draining = false;

  touch(topic: string): void {
    const waiting = this.byTopic.get(topic)?.size ?? 0;
    if (waiting > WAKES_PER_TURN) this.wakeLater(topic);
    else if (waiting > 0) this.wake(topic);
  }

  add(topics: string[], wake: Wake): void {
    for (const topic of topics) {
      this.byTopic.set(topic, (this.byTopic.get(topic) ?? new Set()).add(wake));
    }
  }

  remove(topics: string[], wake: Wake): void {
    for (const topic of topics) {
      const wakes = this.byTopic.get(topic);
      if (wakes?.delete(wake) && wakes.size === 0) this.byTopic.delete(topic);
    }
  }

  private wakeLater(topic: string): void {
    if (this.crowdsWaiting.has(topic)) return;
    this.crowdsWaiting.add(topic);
    setTimeout(() => {
      this.crowdsWaiting.delete(topic);
      this.wake(topic);
    }, CROWD_WAIT_MS).unref();
  }

  private wake(topic: string): void {
    for (const wake of this.byTopic.get(topic) ?? []) this.due.add(wake);
    if (!this.draining) queueMicrotask(() => this.drain());
    this.draining = true;
  }

  // A listing can wake thousands, and other people's commands get a turn in between.
  private drain(): void {
    let budget = WAKES_PER_TURN;
    for (const wake of this.due) {
      if (budget-- === 0) break;
      this.due.delete(wake);
      wake();
    }
    this.draining = this.due.size > 0;
    if (this.draining) setImmediate(() => this.drain());
  }
}
