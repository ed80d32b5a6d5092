import { can, type DealCommand, ok, type Payment, type Result, refuse } from '@junk-market/domain';
import {
  type Account,
  type Caller,
  confirmedBill,
  type Deal,
  isDone,
  partyOf,
  stateOf,
} from '@junk-market/domain/server';
import type { Market } from '../market';
import { type CardIntent, type Cards, ChargeRefusedError } from '../providers/cards/cards';
import { amountObstacle } from '../providers/cards/stripe-amounts';
import { logged } from '../providers/service';
import { type CommandHandler, type Reply, replyTo } from './caller';
import { closeUnsent, openCardPayment, recordIntent } from './card-intents';
import { refreshPayout } from './card-payouts';
import { changeDeal, dealCommand } from './deal';

/** The deal, if the command can go ahead on it. Only then is Stripe asked anything. */
async function payableDeal(
  { deals }: Market,
  { actor }: Caller,
  { requestId, type }: DealCommand,
): Promise<Deal | undefined> {
  const deal = await deals.read(requestId);
  return deal && can(stateOf(deal), partyOf(deal, actor.id), type) ? deal : undefined;
}

/** Records where the open card payment stands at Stripe after `act`, if there is one. */
async function settleOpenIntent(
  market: Market,
  deal: Deal,
  act: (intentId: string) => Promise<CardIntent>,
): Promise<CardIntent | undefined> {
  const payment = openCardPayment(deal);
  if (!payment?.providerRef) return undefined;
  const intent = await act(payment.providerRef);
  await recordIntent(market, { requestId: deal.id, paymentId: payment.id }, intent);
  return intent;
}

export const startCardPayment: CommandHandler<'startCardPayment'> = async (
  market,
  caller,
  command,
) => {
  const { cards } = market.providers;
  if (!cards) return refuse('cardOff');
  const deal = await payableDeal(market, caller, command);
  if (!deal) return dealCommand(market, caller, command);

  const obstacle = amountObstacle(confirmedBill(deal)?.total ?? 0, deal.currency);
  if (obstacle) return refuse(obstacle);
  const [payout] = await Promise.all([
    refreshPayout(market, deal.seller.id),
    // Its webhook may be late: it may have been paid, or cancelled after too many tries.
    settleOpenIntent(market, deal, (intentId) => cards.intent(intentId)),
  ]);
  if (!payout?.ready) return refuse('cardSellerNotReady');

  const started = await changeDeal(market, caller, command);
  if (!started.ok) return started;
  const payment = openCardPayment(started.value.state);
  if (!payment) return refuse('changed');
  return handOutIntent(market, {
    cards,
    actor: caller.actor,
    deal,
    payment,
    destination: payout.accountId,
  });
};

interface Attempt {
  cards: Cards;
  actor: Account;
  deal: Deal;
  payment: Payment;
  destination: string;
}

async function handOutIntent(market: Market, attempt: Attempt): Promise<Result<Reply>> {
  const intent = await intentFor(market, attempt);
  if (!intent.ok) return intent;
  const { actor, deal, payment } = attempt;
  const recorded = await market.tellDeal(deal.id, {
    type: 'cardIntentCreated',
    paymentId: payment.id,
    providerRef: intent.value.id,
  });
  if (recorded.ok && openCardPayment(recorded.value.state)?.providerRef !== intent.value.id) {
    return refuse('changed');
  }
  const reply = replyTo(actor.id, recorded);
  return reply.ok ? ok({ ...reply.value, clientSecret: intent.value.clientSecret }) : reply;
}

async function intentFor(
  market: Market,
  { cards, deal, payment, destination }: Attempt,
): Promise<Result<CardIntent>> {
  if (payment.providerRef) return ok(await cards.intent(payment.providerRef));
  const ref = { requestId: deal.id, paymentId: payment.id };
  const { currency } = deal;
  try {
    return ok(await cards.createIntent({ ...ref, amount: payment.amount, currency, destination }));
  } catch (error) {
    if (!(error instanceof ChargeRefusedError)) throw error;
    await closeUnsent(market, ref);
    return refuse(error.obstacle);
  }
}

/** Cancels the card first. If Stripe is down, cash goes ahead and the worker cancels it later. */
export const markPaid: CommandHandler<'markPaid'> = async (market, caller, command) => {
  const { cards } = market.providers;
  const deal = cards && (await payableDeal(market, caller, command));
  if (cards && deal && !isDone(deal, caller.actor.id, command.commandId)) {
    const card = await settleOpenIntent(market, deal, (id) => cards.cancelIntent(id)).catch(
      logged(market.log),
    );
    if (card?.status === 'waiting') return refuse('cardUnderWay');
  }
  return dealCommand(market, caller, command);
};
