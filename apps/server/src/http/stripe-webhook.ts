import { refuse } from '@junk-market/domain';
import type { FastifyPluginAsync } from 'fastify';
import { readPayment, recordIntent } from '../commands/card-intents';
import { refreshPayout } from '../commands/card-payouts';
import type { Market } from '../market';
import { type CardNotice, type Cards, WEBHOOK_PATH } from '../providers/cards/cards';
import { sendRefusal } from './answers';

/** Asks Stripe how things stand now, so neither the order of events nor a repeat matters. */
async function follow(market: Market, cards: Cards, notice: CardNotice): Promise<void> {
  if (notice.about === 'account') {
    const { userId } = await cards.account(notice.accountId);
    if (userId) await refreshPayout(market, userId);
  } else if (notice.about === 'intent') {
    const { intentId } = notice;
    if ((await readPayment(market, notice))?.providerRef === intentId) {
      await recordIntent(market, notice, await cards.intent(intentId));
    } else {
      market.log.warn({ intentId }, 'Stripe told of a payment that no bill here has');
    }
  }
}

export const stripeWebhookRoutes: FastifyPluginAsync<{ market: Market }> = async (
  app,
  { market },
) => {
  const { cards } = market.providers;
  if (!cards) return;

  // The signature covers the exact bytes.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  // A failure answers 5xx, and Stripe then sends the event again.
  app.post<{ Body: Buffer }>(WEBHOOK_PATH, async ({ body, headers }, reply) => {
    const notice = cards.readWebhook(body, String(headers['stripe-signature']));
    if (!notice) {
      market.log.warn('A webhook had a wrong signature; check STRIPE_WEBHOOK_SECRET');
      return sendRefusal(reply, refuse('invalidField', { field: 'Stripe-Signature' }));
    }
    await follow(market, cards, notice);
    return { received: true };
  });
};
