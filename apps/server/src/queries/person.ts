import { ok, type QueryOutput, refuse } from '@junk-market/domain';
import { cardOf, standingOf } from '@junk-market/domain/server';
import type { QueryHandler } from '../commands/caller';
import { monthsOfSales } from './history';

const PAGE_SIZE = 20;

/** A comment shows its month and its author's role, which is too little to name them or the sale. */
export const person: QueryHandler<'person'> = async (market, _caller, { userId, from }) => {
  const account = await market.accounts.read(userId);
  if (!account || standingOf(account) !== 'active') return refuse('notFound');
  const card = cardOf(account);
  const comments: QueryOutput<'person'>['comments'] = [];
  for await (const { month, sales } of monthsOfSales(market, account, from?.month)) {
    const received = sales.flatMap((sale) =>
      sale.ratings.flatMap(({ by, stars, comment }) =>
        comment && sale[by].id !== userId ? [{ by, stars, comment, month }] : [],
      ),
    );
    const start = month === from?.month ? from.skip : 0;
    const end = start + PAGE_SIZE - comments.length;
    comments.push(...received.slice(start, end));
    if (end < received.length) return ok({ card, comments, next: { month, skip: end } });
  }
  return ok({ card, comments });
};
