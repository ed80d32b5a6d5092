import { createHmac, randomUUID } from 'node:crypto';

export const WEBHOOK_SECRET = 'whsec_standin_snapshot';
export const THIN_WEBHOOK_SECRET = 'whsec_standin_thin';

export interface StripeEvent {
  id: string;
  object: 'event' | 'v2.core.event';
  type: string;
  [field: string]: unknown;
}

export function stripeId(prefix: string) {
  return `${prefix}_${randomUUID().replaceAll('-', '').slice(0, 24)}`;
}

export function signature(body: string, secret: string, at = Date.now()) {
  const seconds = Math.floor(at / 1000);
  return `t=${seconds},v1=${createHmac('sha256', secret).update(`${seconds}.${body}`).digest('hex')}`;
}

/** Stripe's outbox. While `held`, events pile up, for a test to deliver in any order or never. */
export class Webhooks {
  url: string | undefined;
  held = false;
  readonly events: StripeEvent[] = [];

  intentChanged(type: string, intent: object) {
    this.emit({ id: stripeId('evt'), object: 'event', type, data: { object: { ...intent } } });
  }

  accountChanged(id: string) {
    this.emit({
      id: stripeId('evt'),
      object: 'v2.core.event',
      type: 'v2.core.account[configuration.recipient].capability_status_updated',
      related_object: { id, type: 'v2.core.account', url: `/v2/core/accounts/${id}` },
    });
  }

  /** Resolves to the status that the product answered. */
  async deliver(event: StripeEvent) {
    if (!this.url) throw new Error('Set the webhook address first');
    // Indented as Stripe's are, so that a signature checked on re-encoded JSON fails.
    const body = JSON.stringify(event, null, 2);
    const secret = event.object === 'event' ? WEBHOOK_SECRET : THIN_WEBHOOK_SECRET;
    const response = await fetch(this.url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json; charset=utf-8',
        'stripe-signature': signature(body, secret),
      },
      body,
    });
    return response.status;
  }

  private emit(event: StripeEvent) {
    this.events.push(event);
    // A delivery that fails is a webhook that never arrived.
    if (this.url && !this.held) this.deliver(event).catch(() => undefined);
  }
}
