import { type Doc, documentId, MINUTE, type Point } from '@junk-market/domain';
import type { Cache } from './cache';
import { fetchDocument } from './changes';
import type { Connection } from './connection';
import type { Outbox } from './outbox';

/** A little under 30 s, so that a device that reports every 30 s is never skipped. */
const SHORTEST_PING_GAP = 25_000;
const OLDEST_PING = 2 * MINUTE;

interface Parts {
  connection: Connection;
  cache: Cache;
  outbox: Outbox;
  onNoAnswer(): void;
}

/** Shares the buyer's position with the one job that they are travelling to. */
export class LocationSharing {
  /** Only the latest position is worth sending. */
  private queued: (Point & { at: number }) | undefined;
  private sent: { requestId: string; at: number; rev: string | undefined } | undefined;

  constructor(private readonly parts: Parts) {}

  /** The job that they set out for last. Tracking should run exactly while there is one. */
  job(): Doc<'request'> | undefined {
    const { cache, connection, outbox } = this.parts;
    return cache
      .ofType('request')
      .filter(
        ({ stage, buyer }) => stage === 'travelling' && buyer?.id === connection.session.userId,
      )
      .filter(({ requestId }) => !outbox.holds(requestId, 'arrive'))
      .sort((a, b) => (b.reachedAt.travelling ?? 0) - (a.reachedAt.travelling ?? 0))[0];
  }

  /** Resolves to whether tracking should go on. It needs no feed, so it works in a background task. */
  async report({ lat, lng }: Point, ageMs = 0): Promise<boolean> {
    this.queued = { lat, lng, at: Math.round(this.parts.connection.now() - ageMs) };
    await this.flush();
    return this.parts.connection.isCurrent() && this.job() !== undefined;
  }

  async flush(): Promise<void> {
    const { queued } = this;
    const requestId = this.job()?.requestId;
    const { cache, connection } = this.parts;
    if (!queued || !requestId || connection.now() - queued.at > OLDEST_PING) return;
    const last = this.sent?.requestId === requestId ? this.sent : undefined;
    if (last && queued.at - last.at < SHORTEST_PING_GAP) return;

    const contact = cache.ofRequest(requestId).find((doc) => doc.type === 'contact');
    if (!contact) return;
    const url = connection.documentUrl(contact.pingId);
    const ping = {
      type: 'locationPing',
      requestId,
      buyerId: connection.session.userId,
      ...queued,
    };
    const put = (_rev: string | undefined) =>
      connection.send({ method: 'PUT', url, data: { ...ping, _rev } });
    let reply = await put(last?.rev);
    if (reply?.status === 409) {
      const stored = await connection.send({ url });
      reply = await put((stored?.data as { _rev?: string } | undefined)?._rev);
    }
    if (!reply) this.parts.onNoAnswer();
    else if (reply.status === 201)
      this.sent = { requestId, at: queued.at, rev: (reply.data as { rev: string }).rev };
    else if (reply.status === 403 || reply.status === 409) await this.rereadJob(requestId);
  }

  // A refused ping is how a phone in a pocket learns that the seller has cancelled.
  private async rereadJob(requestId: string): Promise<void> {
    const id = documentId.request(requestId);
    const request = await fetchDocument(this.parts.connection, id);
    if (request === 'gone') this.parts.cache.apply([], [id]);
    else if (request) this.parts.cache.apply([request]);
  }
}
