import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import { atMost } from '../at-most';
import { nextTry, type Task } from './task';

/** `later` asks to be called again after a growing wait. So does throwing, which is also logged. */
export type Perform = (task: Task, recordId: string) => Promise<'later' | undefined>;

type Outcome = 'done' | ReturnType<typeof nextTry>;

/**
 * Runs tasks, and remembers how each went until the next commit of its record writes that down.
 * Forgetting is safe: the task is merely run again.
 */
export class TaskRunner {
  private readonly running = new Map<string, Promise<void>>();
  private readonly outcomes = new LRUCache<string, Outcome>(atMost(50_000));

  constructor(
    private readonly perform: Perform,
    private readonly now: () => number,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** The tasks that are left, with their next tries. One that was not tried is the same object. */
  remaining(tasks: readonly Task[]): Task[] {
    return tasks.flatMap((task) => {
      const outcome = this.outcomes.peek(task.key);
      if (outcome === 'done') return [];
      return outcome && outcome.attempts > task.attempts ? { ...task, ...outcome } : task;
    });
  }

  start(task: Task, recordId: string): void {
    if (this.running.has(task.key) || this.outcomes.get(task.key) === 'done') return;
    this.running.set(
      task.key,
      this.run(task, recordId).finally(() => this.running.delete(task.key)),
    );
  }

  get busy(): boolean {
    return this.running.size > 0;
  }

  async idle(): Promise<void> {
    while (this.busy) await Promise.all(this.running.values());
  }

  private async run(task: Task, recordId: string): Promise<void> {
    const result = await this.perform(task, recordId).catch((err: unknown) => {
      this.log.error(
        { err, effect: task.effect.kind, attempts: task.attempts + 1 },
        'A task failed, and will be tried again',
      );
      return 'later' as const;
    });
    this.outcomes.set(task.key, result === 'later' ? nextTry(task, this.now()) : 'done');
  }
}
