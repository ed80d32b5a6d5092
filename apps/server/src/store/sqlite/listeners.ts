import { type Wake, WakeQueue } from './wake-queue';

/** A topic with more listeners than this is an area. */
const CROWD = 100;
/**
 * Most of a crowd are about to get an inbox entry for the same listing. Waiting for it gives each
 * of them one reply in place of two.
 */
const CROWD_WAIT_MS = 750;

/** Stands among a poll's topics for the person's own grants and sessions. */
export const personTopic = (userId: string): string => `_user/${userId}`;

/** Wakes held long polls by topic. */
export class Listeners {
  readonly queue = new WakeQueue();
  private readonly byTopic = new Map<string, Set<Wake>>();
  private readonly crowdsWaiting = new Set<string>();

  touch(topic: string): void {
    const waiting = this.byTopic.get(topic)?.size ?? 0;
    if (waiting > CROWD) this.wakeLater(topic);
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
    this.queue.add(this.byTopic.get(topic) ?? []);
  }
}
