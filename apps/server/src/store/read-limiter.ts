import { setImmediate as nextTurn } from 'node:timers/promises';
import type { FastifyReply } from 'fastify';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { ConcurrencyLimit } from '../concurrency-limit';
import { RestError } from './rest-error';
import { PAGE_BYTES } from './store';

/** What one person may read through this server, on either database. */
export const READ_LIMITS = {
  /** Counts held long polls, and replies that are being read slowly. */
  atOnce: 48,
  bytesPerMinute: 32_000_000,
  /** What a call counts for on top of its reply, so that small calls are limited too. */
  bytesPerCall: 16_000,
} as const;

export class ReadLimiter {
  private readonly underWay = new ConcurrencyLimit(READ_LIMITS.atOnce);
  /** Who has had a full page on this turn of the event loop. Their next read lets others go first. */
  private readonly servedThisTurn = new Set<string>();
  private readonly bytes = new RateLimiterMemory({
    points: READ_LIMITS.bytesPerMinute,
    duration: 60,
  });

  /** Call it before reading anything. Rejects with 429 if the person is over a limit. */
  async admit(userId: string, reply: FastifyReply): Promise<void> {
    if (!this.underWay.enterUntilSent(userId, reply.raw)) {
      throw new RestError(429, `One person may have ${READ_LIMITS.atOnce} reads under way`);
    }
    while (this.servedThisTurn.has(userId)) await nextTurn();
    await this.bytes.consume(userId, READ_LIMITS.bytesPerCall).catch((spent: RateLimiterRes) => {
      reply.header('retry-after', Math.ceil(spent.msBeforeNext / 1000));
      throw new RestError(
        429,
        `One person may read ${READ_LIMITS.bytesPerMinute / 1e6} MB a minute`,
      );
    });
  }

  /** Counts what an admitted call has read. */
  count(userId: string, bytes: number): void {
    void this.bytes.penalty(userId, bytes);
    if (bytes < PAGE_BYTES) return;
    this.servedThisTurn.add(userId);
    setImmediate(() => this.servedThisTurn.delete(userId));
  }
}
