import { ok, type Result, refuse } from '@junk-market/domain';
import type { Account } from '@junk-market/domain/server';
import type { Market } from '../market';
import type { Cards } from '../providers/cards/cards';
import type { CommandHandler } from './caller';

type Payout = NonNullable<Account['payout']>;

/** Asks Stripe whether the person can receive money now, and keeps the answer. */
export async function refreshPayout(market: Market, userId: string): Promise<Payout | undefined> {
  const { cards } = market.providers;
  const known = (await market.accounts.read(userId))?.payout;
  if (!cards || !known) return undefined;
  const payout = { ...known, ready: (await cards.account(known.accountId)).ready };
  if (payout.ready !== known.ready)
    await market.tellAccount(userId, { type: 'setPayout', ...payout });
  return payout;
}

async function openPayout(
  market: Market,
  cards: Cards,
  { userId, email }: { userId: string; email: string | undefined },
): Promise<Result<Payout>> {
  if (!email) return refuse('emailInvalid', undefined, 'email');
  const { id: accountId, ready } = await cards.createAccount({ userId, email });
  const saved = await market.tellAccount(userId, { type: 'setPayout', accountId, ready });
  return saved.ok ? ok({ accountId, ready }) : saved;
}

/** Gives the address of Stripe's onboarding, or of the seller's dashboard once that is done. */
export const startPayouts: CommandHandler<'startPayouts'> = async (
  market,
  { actor },
  { email },
) => {
  const { cards } = market.providers;
  if (!cards) return refuse('cardOff');
  const known = await refreshPayout(market, actor.id);
  const payout = known ? ok(known) : await openPayout(market, cards, { userId: actor.id, email });
  if (!payout.ok) return payout;
  const { accountId, ready } = payout.value;
  const url = ready
    ? await cards.dashboardLink(accountId)
    : await cards.onboardingLink(accountId, `${market.origin}/payouts`);
  return ok({ documents: [], url });
};

/** For a seller who comes back from Stripe ahead of its webhook. */
export const checkPayouts: CommandHandler<'checkPayouts'> = async (market, { actor }) => {
  await refreshPayout(market, actor.id);
  return ok({ documents: [] });
};
