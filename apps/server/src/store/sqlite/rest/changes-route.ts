import type { FastifyInstance } from 'fastify';
import { compressFrom } from '../../../compression';
import { changesParameters } from '../../changes-parameters';
import { parseCursor } from '../cursor';
import type { Engine } from '../engine';
import type { FeedQuery } from '../feed';
import { personTopic } from '../listeners';
import { changesJson } from './changes-json';
import type { Gate } from './gate';
import { HeldPolls } from './held-polls';

/** A new listing with its inbox entry goes to a crowd as it is, so that the last of them hears sooner. */
const COMPRESS_FROM_LENGTH = { usually: 1000, inACrowd: 2000 };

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

  const { queue } = engine.listeners;
  const onSend = compressFrom(() => COMPRESS_FROM_LENGTH[queue.isBusy ? 'inACrowd' : 'usually']);

  app.get<{ Querystring: { feed?: string } }>('/_changes', { onSend }, async (request, reply) => {
    // The first of a crowd poll again while the last are still waiting to hear.
    if (queue.isBusy && request.query.feed === 'longpoll') await queue.giveWay();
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
    // Returned, the body would be kept alive by this long-lived promise until a full collection.
    reply.type('application/json').send(changesJson(page, query.includeDocs));
    if (!reply.sent) await reply;
  });
}
