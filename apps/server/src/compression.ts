import { gzip } from 'node:zlib';
import type { onSendHookHandler } from 'fastify';

/** Gzips each text reply of at least `shortest` characters, for a caller who accepts that. */
export function compressFrom(shortest: number): onSendHookHandler {
  return ({ headers }, reply, payload, done) => {
    const worthIt = typeof payload === 'string' && payload.length >= shortest;
    if (!worthIt || !headers['accept-encoding']?.includes('gzip')) return done(null, payload);
    reply.header('content-encoding', 'gzip');
    gzip(payload, (error, bytes) => (error ? done(error) : done(null, bytes)));
  };
}
