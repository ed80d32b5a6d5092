import { check, idSchema, LIMITS, photoScopeSchema, refuse } from '@junk-market/domain';
import type { FastifyError, FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { admit } from '../commands/caller';
import { photoTooLarge } from '../commands/encode-photo';
import { uploadPhoto } from '../commands/photos';
import type { Market } from '../market';
import { paymentCode } from '../queries/payment-code';
import { attachmentHeaders } from '../store/attachment-headers';
import { answer, answerError, sendRefusal } from './answers';
import { RATES, requireSession } from './require-session';
import { limitUploads } from './upload-limits';

const photoPath = z.object({
  scope: photoScopeSchema,
  photoId: idSchema,
});

const uploadRoutes: FastifyPluginAsync<{ market: Market }> = async (app, { market }) => {
  app.addHook('onRequest', requireSession(market.sessions, RATES.photos));
  limitUploads(app);
  // The bytes say what the picture is; the type that a phone declares is often wrong.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.setErrorHandler<FastifyError>((error, request, reply) =>
    error.statusCode === 413
      ? sendRefusal(reply, photoTooLarge())
      : answerError(error, request, reply),
  );

  app.put<{ Body?: Buffer }>(
    '/api/photos/:scope/:photoId',
    { bodyLimit: LIMITS.photoBytes },
    async ({ userId, params, body }, reply) => {
      const path = check(photoPath, params);
      if (!path.ok) return sendRefusal(reply, path);
      const owner = await admit(market, userId, 'uploadPhoto');
      if (!owner.ok) return sendRefusal(reply, owner);
      if (!body?.length) return sendRefusal(reply, refuse('photoUnreadable'));
      const { scope, photoId } = path.value;
      return answer(
        reply,
        await uploadPhoto(market, { album: { scope, ownerId: userId }, photoId }, body),
      );
    },
  );
};

export const photoRoutes: FastifyPluginAsync<{ market: Market }> = async (app, { market }) => {
  app.register(uploadRoutes, { market });

  app.get<{ Params: { requestId: string } }>(
    '/api/requests/:requestId/payment-code',
    { onRequest: requireSession(market.sessions, RATES.queries) },
    async ({ userId, params }, reply) => {
      const caller = await admit(market, userId, 'paymentCode');
      const picture = caller.ok
        ? await paymentCode(market, caller.value, params.requestId)
        : caller;
      if (!picture.ok) return sendRefusal(reply, picture);
      return reply
        .headers(attachmentHeaders(picture.value.contentType))
        .header('cache-control', 'no-store')
        .send(picture.value.data);
    },
  );
};
