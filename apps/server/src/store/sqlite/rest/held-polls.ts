import type { FastifyReply } from 'fastify';
import { RestError } from '../../rest-error';
import type { Rights } from '../access';
import { DATABASE_LIMITS } from '../limits';
import { type Listeners, personTopic } from '../listeners';
import type { Wake } from '../wake-queue';

const FORGET_IDLE_EVERY_MS = 60_000;

interface Poll {
  reply: FastifyReply;
  end(hasNews: boolean): void;
}

/** It listens on between two polls, since joining some twenty topics costs as much as a reply. */
interface Watcher {
  rights: Rights;
  polls: Poll[];
  wake: Wake;
}

/** The long polls now waiting, by person. */
export class HeldPolls {
  private readonly byPerson = new Map<string, Watcher>();
  private forgotIdleAt = performance.now();
  private released = false;

  constructor(private readonly listeners: Listeners) {}

  /** Resolves to true when a channel has news, and to false when the poll should end without. */
  wait(
    reply: FastifyReply,
    { userId, rights, timeoutMs }: { userId: string; rights: Rights; timeoutMs: number },
  ): Promise<boolean> {
    // Either may have happened while the poll was giving way.
    if (this.released) reply.header('connection', 'close');
    if (this.released || reply.raw.destroyed) return Promise.resolve(false);
    if (performance.now() - this.forgotIdleAt > FORGET_IDLE_EVERY_MS) this.forgetIdle();
    const watcher = this.watch(userId, rights);
    if (watcher.polls.length >= DATABASE_LIMITS.heldPolls) {
      throw new RestError(429, `One person may hold ${DATABASE_LIMITS.heldPolls} long polls`);
    }
    return new Promise((resolve) => {
      const end = (hasNews = false) => {
        clearTimeout(timer);
        reply.raw.off('close', end);
        watcher.polls = watcher.polls.filter((poll) => poll.end !== end);
        resolve(hasNews);
      };
      const timer = setTimeout(end, timeoutMs);
      reply.raw.on('close', end);
      watcher.polls = [...watcher.polls, { reply, end }];
    });
  }

  /** Answers every poll and hangs up, so that the server can stop. */
  releaseAll(): void {
    this.released = true;
    for (const { reply, end } of [...this.byPerson.values()].flatMap(({ polls }) => polls)) {
      reply.header('connection', 'close');
      end(false);
    }
  }

  private watch(userId: string, rights: Rights): Watcher {
    const known = this.byPerson.get(userId);
    if (known?.rights === rights) return known;
    const watcher: Watcher = known ?? {
      rights,
      polls: [],
      wake() {
        const { polls } = watcher;
        for (const { end } of polls) end(true);
        return polls.length > 0;
      },
    };
    const topics = topicsOf(userId, rights);
    const lost = topicsOf(userId, watcher.rights).filter((topic) => !topics.includes(topic));
    this.listeners.remove(lost, watcher.wake);
    this.listeners.add(topics, watcher.wake);
    watcher.rights = rights;
    this.byPerson.set(userId, watcher);
    return watcher;
  }

  private forgetIdle(): void {
    this.forgotIdleAt = performance.now();
    for (const [userId, { rights, polls, wake }] of this.byPerson) {
      if (polls.length > 0) continue;
      this.listeners.remove(topicsOf(userId, rights), wake);
      this.byPerson.delete(userId);
    }
  }
}

function topicsOf(userId: string, rights: Rights): string[] {
  return [personTopic(userId), ...rights.current.keys()];
}
