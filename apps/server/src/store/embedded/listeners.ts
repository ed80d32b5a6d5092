import type { Writer } from './writer';

const WAKES_PER_TURN = 100;

/**
 * A topic with more listeners than one turn wakes is an area, and most of them are about to get an
 * inbox entry for the same listing. Waiting for it gives each of them one reply in place of two.
 */
const CROWD_WAIT_MS = 750;

type Wake = () => void;

/** Stands among a poll's topics for the person's own grants and sessions. */
export const personTopic = (userId: string): string => `_user/${userId}`;

/** Wakes held long polls by topic, once what they wait for is on disk. */
export class Listeners {
  private readonly byTopic = new Map<string, Set<Wake>>();
  private readonly touched = new Set<string>();
  private readonly due = new Set<Wake>();
  private readonly crowdsWaiting = new Set<string>();
  private draining = false;

  constructor(writer: Writer) {
    writer.onRollback(() => this.touched.clear());
    writer.onCommit(() => this.collect());
  }

  /** Notes, inside a transaction, that a topic has news. */
  touch(topic: string): void {
    if (this.byTopic.has(topic)) this.touched.add(topic);
  }

  add(topics: string[], wake: Wake): void {
    for (const topic of topics) {
      this.byTopic.set(topic, (this.byTopic.get(topic) ?? new Set()).add(wake));
    }
  }

  remove(topics: string[], wake: Wake): void {
    this.due.delete(wake);
    for (const topic of topics) {
      const wakes = this.byTopic.get(topic);
      if (wakes?.delete(wake) && wakes.size === 0) this.byTopic.delete(topic);
    }
  }

  private collect(): void {
    const topics = [...this.touched];
    this.touched.clear();
    for (const topic of topics) {
      if ((this.byTopic.get(topic)?.size ?? 0) > WAKES_PER_TURN) this.wakeLater(topic);
      else this.wake(topic);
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
    if (!this.draining) this.drain();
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
