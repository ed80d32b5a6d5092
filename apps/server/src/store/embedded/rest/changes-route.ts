import type { FastifyInstance } from 'fastify';
import { changesParameters } from '../../changes-parameters';
import { parseCursor } from '../cursor';
import type { Engine } from '../engine';
import type { FeedQuery } from '../feed';
import { personTopic } from '../listeners';
import { sendChanges } from './changes-reply';
import type { Gate } from './gate';
import { HeldPolls } from './held-polls';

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

export function addChangesRoute(app: FastifyInstance, engine: Engine, gate: Gate): void {
  const polls = new HeldPolls(engine.listeners);
  app.addHook('preClose', async () => polls.releaseAll());

  app.get('/_changes', async (request, reply) => {
    let { userId, rights } = gate.admit(request, reply);
    const query = toFeedQuery(request.query, userId);
    const deadline = performance.now() + query.waitMs;
    let page = engine.feed(rights, query);
    while (page.rows.length === 0 && query.waitMs > 0) {
      const timeoutMs = Math.max(1, Math.ceil(deadline - performance.now()));
      if (!(await polls.wait(reply, { userId, rights, timeoutMs }))) break;
      // The session or its grants may have ended during the wait.
      ({ rights } = gate.admit(request, reply));
      page = engine.feed(rights, query);
    }
    if (page.rows.length > 0) gate.countReply(userId, reply);
    return sendChanges(reply, page, query.includeDocs);
  });
}
