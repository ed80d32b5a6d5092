import type { FastifyReply } from 'fastify';
import { RestError } from '../../rest-error';
import { DATABASE_LIMITS } from '../limits';
import type { Listeners } from '../listeners';

interface Poll {
  reply: FastifyReply;
  stop(): void;
}

/** The long polls now waiting, by person. */
export class HeldPolls {
  private readonly byPerson = new Map<string, Poll[]>();

  constructor(private readonly listeners: Listeners) {}

  /** Resolves to true when a topic has news, and to false when the poll should end without. */
  wait(
    reply: FastifyReply,
    { userId, topics, timeoutMs }: { userId: string; topics: string[]; timeoutMs: number },
  ): Promise<boolean> {
    const others = this.byPerson.get(userId) ?? [];
    if (others.length >= DATABASE_LIMITS.heldPolls) {
      throw new RestError(429, `One person may hold ${DATABASE_LIMITS.heldPolls} long polls`);
    }
    return new Promise((resolve) => {
      const end = (hasNews: boolean) => {
        clearTimeout(timer);
        reply.raw.off('close', poll.stop);
        this.listeners.remove(topics, wake);
        this.forget(userId, poll);
        resolve(hasNews);
      };
      const wake = () => end(true);
      const poll = { reply, stop: () => end(false) };
      const timer = setTimeout(poll.stop, timeoutMs);
      reply.raw.on('close', poll.stop);
      this.listeners.add(topics, wake);
      this.byPerson.set(userId, [...others, poll]);
    });
  }

  /** Answers every poll and hangs up, so that the server can stop. */
  releaseAll(): void {
    for (const poll of [...this.byPerson.values()].flat()) {
      poll.reply.header('connection', 'close');
      poll.stop();
    }
  }

  private forget(userId: string, poll: Poll): void {
    const others = this.byPerson.get(userId)?.filter((each) => each !== poll) ?? [];
    if (others.length > 0) this.byPerson.set(userId, others);
    else this.byPerson.delete(userId);
  }
}
