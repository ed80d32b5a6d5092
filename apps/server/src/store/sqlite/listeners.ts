/** A new listing can wake thousands of polls. Other people's commands run between two batches. */
const WAKES_PER_TURN = 50;

type Listener = () => void;

/** The topic for a change to a person's grants or sessions. Every other topic is a channel. */
export const personTopic = (userId: string): string => `_user/${userId}`;

/** Tells long polls that a topic has changed. They hear on a later turn, and so after the commit. */
export class Listeners {
  private readonly byTopic = new Map<string, Set<Listener>>();
  private readonly due = new Set<Listener>();
  private nextBatch: NodeJS.Immediate | undefined;

  add(topics: string[], listener: Listener): void {
    for (const topic of topics) {
      this.byTopic.set(topic, (this.byTopic.get(topic) ?? new Set()).add(listener));
    }
  }

  remove(topics: string[], listener: Listener): void {
    this.due.delete(listener);
    for (const topic of topics) {
      const listeners = this.byTopic.get(topic);
      if (listeners?.delete(listener) && listeners.size === 0) this.byTopic.delete(topic);
    }
  }

  notify(topic: string): void {
    for (const listener of this.byTopic.get(topic) ?? []) this.due.add(listener);
    this.schedule();
  }

  /** Resolves once the listeners that are due now have been woken. */
  async afterDue(): Promise<void> {
    if (this.due.size > 0) await new Promise<void>((resolve) => this.due.add(resolve));
  }

  private schedule(): void {
    if (this.due.size > 0) this.nextBatch ??= setImmediate(() => this.wakeBatch());
  }

  private wakeBatch(): void {
    this.nextBatch = undefined;
    let woken = 0;
    for (const listener of this.due) {
      this.due.delete(listener);
      listener();
      if (++woken === WAKES_PER_TURN) break;
    }
    this.schedule();
  }
}
