import type { FastifyInstance } from 'fastify';
import { compressFrom } from '../../../compression';
import { changesParameters } from '../../changes-parameters';
import { parseCursor } from '../cursor';
import type { Engine } from '../engine';
import type { FeedQuery } from '../feed';
import { personTopic } from '../listeners';
import type { Callers } from './callers';
import { changesJson } from './changes-json';
import { HeldPolls } from './held-polls';

const COMPRESS_FROM_LENGTH = 1000;

function toFeedQuery(
  query: unknown,
  userId: string,
): FeedQuery & { waitMs: number; includeDocs: boolean } {
  const given = changesParameters.parse(query);
  return {
    since: parseCursor(given.since),
    limit: given.limit,
    channels: given.filter && given.channels?.split(','),
    activeOnly: given.active_only,
    revocations: given.revocations,
    ownRowId: personTopic(userId),
    includeDocs: given.include_docs,
    waitMs: given.feed === 'longpoll' ? given.timeout : 0,
  };
}

export function addChangesRoute(app: FastifyInstance, engine: Engine, callers: Callers): void {
  const polls = new HeldPolls(engine);
  app.addHook('preClose', async () => polls.releaseAll());

  const onSend = compressFrom(COMPRESS_FROM_LENGTH);
  app.get('/_changes', { onSend }, async (request, reply) => {
    const { userId } = callers.authenticate(request, reply);
    await callers.reads.admit(userId, reply);
    const query = toFeedQuery(request.query, userId);
    const deadline = performance.now() + query.waitMs;
    const readPage = () => {
      // The session may have ended while the poll waited.
      callers.authenticate(request, reply);
      return engine.feed(engine.access.of(userId), query);
    };

    // Whoever has just had a reply polls again at once. Those still waiting for theirs go first.
    if (query.waitMs > 0) await engine.listeners.afterDue();
    let page = readPage();
    while (page.rows.length === 0 && query.waitMs > 0) {
      const timeoutMs = Math.max(1, Math.ceil(deadline - performance.now()));
      if (!(await polls.wait(reply, userId, timeoutMs))) break;
      page = readPage();
    }
    callers.reads.count(userId, page.bytes);
    // The body is sent and not returned: an old promise would keep it in memory until a full collection.
    reply.type('application/json').send(changesJson(page, query.includeDocs));
    if (!reply.sent) await reply;
  });
}
