import { refuse } from '@junk-market/domain';
import { decideAccountForSystem } from '@junk-market/domain/server';
import type { Market } from '../../market';
import type { Handler } from '.';

/** Each credit adds one key and clears up to this many, so the list stays short. */
const KEYS_CHECKED = 3;

/**
 * Adds a deal to a person's record exactly once. The account keeps the debt's key for as long as the
 * deal still lists the debt. The deal is read after the account, so a slow worker either finds the
 * debt gone or loses the account's compare-and-swap.
 */
export const credit: Handler<'credit'> = async (market, { key, effect }) => {
  await market.accounts.change(effect.userId, async (account, now) => {
    if (!account || !(await isOwed(market, key))) return refuse('notFound');
    const oldest = account.credited.slice(0, KEYS_CHECKED);
    const owed = await Promise.all(oldest.map((earlier) => isOwed(market, earlier)));
    const settled = oldest.filter((_, position) => !owed[position]);
    return decideAccountForSystem(
      account,
      { type: 'credit', key, delta: effect.delta, settled },
      now,
    );
  });
  return undefined;
};

async function isOwed({ deals }: Market, key: string): Promise<boolean> {
  const entry = await deals.entry(key.slice(0, key.indexOf('.')));
  return entry?.owed.debts.some((debt) => debt.key === key) ?? false;
}
