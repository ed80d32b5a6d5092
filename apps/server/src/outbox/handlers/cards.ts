import { closeUnsent, readPayment, recordIntent } from '../../commands/card-intents';
import type { Handler, Market } from '../../market';
import type { Cards } from '../../providers/cards/cards';
import { ServiceError } from '../../providers/service';

/** Money that is under way keeps its task, and is logged, until the keys are back. */
function cardsOf({ providers }: Market): Cards {
  if (!providers.cards) throw new ServiceError('Stripe', 'STRIPE_SECRET_KEY is no longer set');
  return providers.cards;
}

export const watchIntent: Handler<'watchIntent'> = async (market, { id, effect }) => {
  const ref = { requestId: id, paymentId: effect.paymentId };
  const payment = await readPayment(market, ref);
  if (!payment || payment.intent === 'closed') return;
  const { providerRef, intent } = payment;
  if (providerRef) {
    const cards = cardsOf(market);
    const latest = intent === 'open' ? cards.intent(providerRef) : cards.cancelIntent(providerRef);
    await recordIntent(market, ref, await latest);
  } else {
    await closeUnsent(market, ref);
  }
  return (await readPayment(market, ref))?.intent === 'closed' ? undefined : 'later';
};

export const refund: Handler<'refund'> = async (market, { id, effect: { paymentId } }) => {
  const payment = await readPayment(market, { requestId: id, paymentId });
  if (payment?.refund !== 'owed' || !payment.providerRef) return;
  await cardsOf(market).refund(payment.providerRef);
  await market.tellDeal(id, { type: 'refunded', paymentId });
};
