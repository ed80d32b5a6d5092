import { index, ok, type PublicComment, refuse, type Sale } from '@junk-market/domain';
import { type Account, cardOf, hasBlocked, standingOf } from '@junk-market/domain/server';
import type { QueryHandler } from '../commands/caller';
import type { Market } from '../market';
import { monthsOfSales, salesIn } from './history';

const PAGE_SIZE = 20;

interface ReceivedComment {
  sale: Sale;
  /** Undefined if it is withheld. */
  shown: PublicComment | undefined;
}

/** A comment shows its month and its author's role, which is too little to name them or the sale. */
function commentsAbout(account: Account, month: string, sales: Sale[]): ReceivedComment[] {
  return sales.flatMap((sale) =>
    sale.ratings.flatMap(({ by, stars, comment, withheld, late }) => {
      const authorId = sale[by].id;
      if (authorId === account.id || late || !(comment || withheld)) return [];
      const isShown = comment && !hasBlocked(account, authorId);
      return [{ sale, shown: isShown ? { by, stars, comment, month } : undefined }];
    }),
  );
}

export const person: QueryHandler<'person'> = async (market, _caller, { userId, from }) => {
  const account = await market.accounts.read(userId);
  if (!account || standingOf(account) !== 'active') return refuse('notFound');
  const page: ReceivedComment[] = [];
  let next: typeof from;
  for await (const { month, sales } of monthsOfSales(market, account, from?.month)) {
    const received = commentsAbout(account, month, sales);
    const start = month === from?.month ? from.skip : 0;
    const end = start + PAGE_SIZE - page.length;
    page.push(...received.slice(start, end));
    if (end < received.length) {
      next = { month, skip: end };
      break;
    }
  }
  const comments = page.flatMap(({ shown }) => shown ?? []);
  // The count keeps a record from looking clean because its owner blocked every critic.
  return ok({ card: cardOf(account), comments, withheld: page.length - comments.length, next });
};

/** The sale behind a comment that a person's record shows now. */
export async function saleOfComment(
  { accounts, store }: Market,
  { userId, month, by, stars, comment }: PublicComment & { userId: string },
): Promise<Sale | undefined> {
  const account = await accounts.read(userId);
  if (!account || standingOf(account) !== 'active') return undefined;
  const sales = await salesIn(store, [index.history(month, userId)]);
  return commentsAbout(account, month, sales).find(
    ({ shown }) => shown?.comment === comment && shown.by === by && shown.stars === stars,
  )?.sale;
}
