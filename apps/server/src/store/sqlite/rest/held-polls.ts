import type { FastifyReply } from 'fastify';
import { ConcurrencyLimit } from '../../../concurrency-limit';
import { RestError } from '../../rest-error';
import type { Engine } from '../engine';
import { DATABASE_LIMITS } from '../limits';
import { personTopic } from '../listeners';

/** The long polls that are waiting for a change. */
export class HeldPolls {
  private readonly perPerson = new ConcurrencyLimit(DATABASE_LIMITS.heldPolls);
  /** Each reply, with the function that ends its wait. */
  private readonly waiting = new Map<FastifyReply, () => void>();
  private stopping = false;

  constructor(private readonly engine: Engine) {}

  /** Resolves to true when something may have changed for the person, and to false if the poll is over. */
  wait(reply: FastifyReply, userId: string, timeoutMs: number): Promise<boolean> {
    if (this.stopping) reply.header('connection', 'close');
    if (this.stopping || reply.raw.destroyed) return Promise.resolve(false);
    if (!this.perPerson.enter(userId)) {
      throw new RestError(429, `One person may hold ${DATABASE_LIMITS.heldPolls} long polls`);
    }
    const { listeners, access } = this.engine;
    const topics = [personTopic(userId), ...access.of(userId).current.keys()];
    return new Promise((resolve) => {
      const end = (changed = false) => {
        clearTimeout(timer);
        reply.raw.off('close', end);
        listeners.remove(topics, wake);
        this.waiting.delete(reply);
        this.perPerson.leave(userId);
        resolve(changed);
      };
      const wake = () => end(true);
      const timer = setTimeout(end, timeoutMs);
      reply.raw.on('close', end);
      listeners.add(topics, wake);
      this.waiting.set(reply, end);
    });
  }

  /** Answers every poll and closes its connection, so that the server can stop. */
  releaseAll(): void {
    this.stopping = true;
    for (const [reply, end] of this.waiting) {
      reply.header('connection', 'close');
      end();
    }
  }
}
