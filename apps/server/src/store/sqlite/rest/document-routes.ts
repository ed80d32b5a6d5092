import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { ForbiddenWrite } from '../../apply-rules';
import { attachmentHeaders } from '../../attachment-headers';
import { RestError } from '../../rest-error';
import { canRead } from '../access';
import type { Engine } from '../engine';
import type { Revision } from '../revision';
import type { Callers } from './callers';

interface DocumentRequest {
  Params: { id: string; name: string };
  Querystring: { rev?: string };
}

const documentBody = z.looseObject({ _rev: z.string().optional() });

export function addDocumentRoutes(app: FastifyInstance, engine: Engine, callers: Callers): void {
  const { documents, access, writer } = engine;

  function read(id: string, rev: string | undefined, userId: string): Revision {
    const revision = documents.get(id);
    if (!revision || (rev && rev !== revision.rev)) throw new RestError(404, 'missing');
    if (!canRead(access.of(userId), revision)) throw new RestError(403, 'forbidden');
    return revision;
  }

  // Refusals are returned, since a throw would undo the transaction that other writes share.
  function put(document: { _id: string }, rev: string | undefined, userId: string) {
    const previous = documents.get(document._id);
    if (previous?.rev !== rev) {
      return new RestError(409, rev ? 'Document revision conflict' : 'Document exists');
    }
    const hasAccess = (channel: string) => access.of(userId).current.has(channel);
    try {
      return documents.put(document, previous, { person: { userId, hasAccess } });
    } catch (error) {
      if (error instanceof ForbiddenWrite) return new RestError(403, error.message);
      throw error;
    }
  }

  app.get<DocumentRequest>('/:id', async (request, reply) => {
    const { userId } = callers.authenticate(request, reply);
    await callers.reads.admit(userId, reply);
    const { json, rev } = read(request.params.id, request.query.rev, userId);
    callers.reads.count(userId, Buffer.byteLength(json));
    return reply.type('application/json').header('etag', `"${rev}"`).send(json);
  });

  app.get<DocumentRequest>('/:id/:name', async (request, reply) => {
    const { id, name } = request.params;
    const { userId } = callers.authenticate(request, reply);
    await callers.reads.admit(userId, reply);
    read(id, request.query.rev, userId);
    const attachment = documents.attachment(id, name);
    if (!attachment) throw new RestError(404, 'missing attachment');
    callers.reads.count(userId, attachment.data.length);
    return reply.headers(attachmentHeaders(attachment.contentType)).send(attachment.data);
  });

  app.put<DocumentRequest>('/:id', async (request, reply) => {
    const { userId } = callers.authenticate(request, reply);
    await callers.countWrite(userId);
    const { id } = request.params;
    // The rules pass over `_cv`, which is a gateway's own field, so it must not be stored.
    const { _cv, ...body } = documentBody.parse(request.body);
    if (body._id !== undefined && body._id !== id) {
      throw new RestError(400, 'The document ID in the body does not match the one in the path');
    }
    const parent = request.query.rev ?? body._rev;
    const rev = await writer.write(() => put({ ...body, _id: id }, parent, userId));
    if (rev instanceof RestError) throw rev;
    return reply.code(201).send({ id, ok: true, rev });
  });
}
