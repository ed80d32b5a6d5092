import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { CURSOR_PATTERN, parseCursor } from '../cursor';
import type { Engine } from '../engine';
import type { FeedQuery } from '../feed';
import { DATABASE_LIMITS } from '../limits';
import { personTopic } from '../listeners';
import { sendChanges } from './changes-reply';
import type { Gate } from './gate';
import { HeldPolls } from './held-polls';

const DEFAULT_TIMEOUT_MS = 300_000;
const LONGEST_TIMEOUT_MS = 900_000;

const flag = z.stringbool().default(false);
/** As on Sync Gateway, zero asks for the most there is. */
const upTo = (most: number) =>
  z.coerce
    .number()
    .int()
    .nonnegative()
    .transform((value) => Math.min(value || most, most));

const parameters = z
  .object({
    feed: z.enum(['normal', 'longpoll']).default('normal'),
    since: z.string().regex(CURSOR_PATTERN, 'Invalid sequence').default('0'),
    limit: upTo(DATABASE_LIMITS.rowsPerReply).default(DATABASE_LIMITS.rowsPerReply),
    timeout: upTo(LONGEST_TIMEOUT_MS).default(DEFAULT_TIMEOUT_MS),
    filter: z.literal('sync_gateway/bychannel').optional(),
    channels: z.string().optional(),
    include_docs: flag,
    active_only: flag,
    revocations: flag,
  })
  .refine(({ filter, channels }) => !filter || channels, "Missing 'channels' filter parameter");

export function toFeedQuery(query: unknown): FeedQuery & { waitMs: number; includeDocs: boolean } {
  const given = parameters.parse(query);
  return {
    since: parseCursor(given.since),
    limit: given.limit,
    channels: given.filter && given.channels?.split(','),
    activeOnly: given.active_only,
    revocations: given.revocations,
    includeDocs: given.include_docs,
    waitMs: given.feed === 'longpoll' ? given.timeout : 0,
  };
}

export function addChangesRoute(app: FastifyInstance, engine: Engine, gate: Gate): void {
  const polls = new HeldPolls(engine.listeners);
  app.addHook('preClose', async () => polls.releaseAll());

  app.get('/_changes', async (request, reply) => {
    let { userId, rights } = gate.admit(request, reply);
    const query = toFeedQuery(request.query);
    const deadline = performance.now() + query.waitMs;
    let page = engine.feed(rights, query);
    while (page.rows.length === 0 && query.waitMs > 0) {
      const topics = [personTopic(userId), ...rights.current.keys()];
      const timeoutMs = Math.max(1, Math.ceil(deadline - performance.now()));
      if (!(await polls.wait(reply, { userId, topics, timeoutMs }))) break;
      // The session or its grants may have ended during the wait.
      ({ rights } = gate.admit(request, reply));
      page = engine.feed(rights, query);
    }
    return sendChanges(reply, page, query.includeDocs);
  });
}
