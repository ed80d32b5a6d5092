import type { FastifyInstance } from 'fastify';
import { RestError } from '../../rest-error';
import { SIGNED_OUT_HEADERS } from '../../session-cookie';
import type { Engine } from '../engine';
import type { VerifyIdToken } from '../id-tokens';
import type { Gate } from './gate';

export function addSessionRoutes(
  app: FastifyInstance,
  { sessions, access }: Engine,
  { gate, verifyIdToken }: { gate: Gate; verifyIdToken: VerifyIdToken },
): void {
  const describe = (userId?: string) => ({
    ok: true,
    authentication_handlers: ['default', 'cookie'],
    userCtx: {
      name: userId ?? null,
      channels: userId ? Object.fromEntries(access.of(userId).current) : {},
    },
  });

  app.get('/_session', async (request, reply) => describe(gate.identify(request, reply)?.userId));

  app.post('/_session', async (request, reply) => {
    const token = /^Bearer (.+)$/.exec(request.headers.authorization ?? '')?.[1];
    const userId = token && (await verifyIdToken(token));
    if (!userId) throw new RestError(401, 'Invalid login');
    await gate.countWrite(userId);
    gate.setCookie(reply, await sessions.create(userId));
    return describe(userId);
  });

  app.delete('/_session', async (request, reply) => {
    const { sessionId, userId } = gate.admit(request, reply);
    await sessions.end(sessionId, userId);
    gate.setCookie(reply, '');
    return reply.headers(SIGNED_OUT_HEADERS).send();
  });
}
