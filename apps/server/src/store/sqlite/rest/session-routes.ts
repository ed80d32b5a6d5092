import type { FastifyInstance } from 'fastify';
import { RestError } from '../../rest-error';
import { SIGNED_OUT_HEADERS } from '../../session-cookie';
import type { Engine } from '../engine';
import type { VerifyIdToken } from '../id-tokens';
import type { Callers } from './callers';

export function addSessionRoutes(
  app: FastifyInstance,
  { sessions, access }: Engine,
  { callers, verifyIdToken }: { callers: Callers; verifyIdToken: VerifyIdToken },
): void {
  const describe = (userId?: string) => ({
    ok: true,
    authentication_handlers: ['default', 'cookie'],
    userCtx: {
      name: userId ?? null,
      channels: userId ? Object.fromEntries(access.of(userId).current) : {},
    },
  });

  app.get('/_session', async (request, reply) =>
    describe(callers.identify(request, reply)?.userId),
  );

  app.post('/_session', async (request, reply) => {
    const token = /^Bearer (.+)$/.exec(request.headers.authorization ?? '')?.[1];
    const userId = token && (await verifyIdToken(token));
    if (!userId) throw new RestError(401, 'Invalid login');
    await callers.countWrite(userId);
    callers.setCookie(reply, await sessions.create(userId));
    return describe(userId);
  });

  app.delete('/_session', async (request, reply) => {
    const { sessionId, userId } = callers.authenticate(request, reply);
    await sessions.end(sessionId, userId);
    callers.setCookie(reply, '');
    return reply.headers(SIGNED_OUT_HEADERS).send();
  });
}
