import { refuse } from '@junk-market/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ConcurrencyLimit } from '../concurrency-limit';
import { sendRefusal } from './answers';

/** The app shrinks its photos far below `largeBytes`, so large uploads never hold it up. */
export const UPLOADS = { perPerson: 4, large: 4, largeBytes: 2 * 1024 * 1024 } as const;

/** An upload is held in memory until it is encoded. This bounds how many are. */
export function limitUploads(app: FastifyInstance): void {
  holdUntilAnswered(app, new ConcurrencyLimit(UPLOADS.perPerson), ({ userId }) => userId);
  holdUntilAnswered(app, new ConcurrencyLimit(UPLOADS.large), ({ headers }) =>
    Number(headers['content-length']) <= UPLOADS.largeBytes ? undefined : 'everyone',
  );
}

// Hanging up frees no place, since the upload may still be waiting for the encoder.
function holdUntilAnswered(
  app: FastifyInstance,
  places: ConcurrencyLimit,
  keyOf: (request: FastifyRequest) => string | undefined,
): void {
  const held = new WeakMap<FastifyRequest, string>();
  app.addHook('onRequest', async (request, reply) => {
    const key = keyOf(request);
    if (key === undefined || request.raw.destroyed) return;
    if (!places.enter(key)) return sendRefusal(reply, refuse('tooMuchAtOnce'));
    held.set(request, key);
  });
  app.addHook('onSend', async (request) => {
    const key = held.get(request);
    if (key !== undefined && held.delete(request)) places.leave(key);
  });
}
