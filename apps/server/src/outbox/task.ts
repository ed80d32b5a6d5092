import { HOUR } from '@junk-market/domain';
import type { Effect } from '@junk-market/domain/server';

/** The server that commits runs its own tasks. After this long, any worker checks that it did. */
export const GRACE_MS = 5000;
const LONGEST_RETRY_WAIT_MS = HOUR;

/** An effect that has been committed, and is not yet known to be done. */
export interface Task {
  /** Unique for all time and all kinds of record, so that it can serve as an idempotency key. */
  key: string;
  effect: Effect;
  /** When any server's worker may take it up. */
  dueAt: number;
  attempts: number;
}

export function newTask(key: string, effect: Effect, now: number): Task {
  return { key, effect, dueAt: now + (effect.delayMs ?? GRACE_MS), attempts: 0 };
}

export function nextTry({ attempts }: Task, now: number): Pick<Task, 'dueAt' | 'attempts'> {
  const wait = Math.min(GRACE_MS * 2 ** attempts, LONGEST_RETRY_WAIT_MS);
  return { dueAt: now + wait, attempts: attempts + 1 };
}

/** A task that was timed by a clock that ran ahead must not wait for that time to come. */
export function withinLongestWait(task: Task, now: number): Task {
  const latest = now + Math.max(task.effect.delayMs ?? 0, LONGEST_RETRY_WAIT_MS);
  return task.dueAt > latest ? { ...task, dueAt: latest } : task;
}
