import type Stripe from 'stripe';
import { z } from 'zod';
import type { CardNotice } from './cards';

export const INTENT_EVENTS = [
  'payment_intent.succeeded',
  'payment_intent.payment_failed',
  'payment_intent.canceled',
];

const intentEvent = z.object({
  type: z.enum(INTENT_EVENTS),
  data: z.object({
    object: z.object({
      id: z.string(),
      metadata: z.object({ requestId: z.string(), paymentId: z.string() }),
    }),
  }),
});

const thinAccountEvent = z.object({
  related_object: z.object({ type: z.literal('v2.core.account'), id: z.string() }),
});

function noticeOf(event: unknown): CardNotice {
  const intent = intentEvent.safeParse(event).data?.data.object;
  if (intent) return { about: 'intent', intentId: intent.id, ...intent.metadata };
  const account = thinAccountEvent.safeParse(event).data?.related_object;
  return account ? { about: 'account', accountId: account.id } : { about: 'other' };
}

function unlessRefused(verify: () => unknown): unknown {
  try {
    return verify();
  } catch {
    return undefined;
  }
}

/** Snapshot and thin events come from separate webhooks, each with its own secret and parser. */
export function webhookReader(
  stripe: Stripe,
  secrets: { snapshot: string; thin: string },
): (body: Buffer, signature: string) => CardNotice | undefined {
  return (body, signature) => {
    const event =
      unlessRefused(() => stripe.webhooks.constructEvent(body, signature, secrets.snapshot)) ??
      unlessRefused(() => stripe.parseEventNotification(body, signature, secrets.thin));
    return event ? noticeOf(event) : undefined;
  };
}
