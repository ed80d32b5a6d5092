// Inbox entries and pushes that are about no request.
import { createHash } from 'node:crypto';
import { type GeneralEvent, index } from '@junk-market/domain';
import type { Handler, Market } from '../market';

export interface News {
  event: GeneralEvent;
  /** Names what happened, such as a report's id. Telling of it again within a day does nothing. */
  occasion: string;
}

/** Commits the entry and its push to the person's account. Someone who has left is not told. */
export async function notifyPerson(
  market: Market,
  userId: string,
  { event, occasion }: News,
): Promise<void> {
  // The account keeps the key, and an occasion can name other people.
  const key = createHash('sha256').update(`${event} ${occasion}`).digest('base64url').slice(0, 16);
  await market.tellAccount(userId, { type: 'notify', event, key });
}

export async function notifyOperators(market: Market, news: News): Promise<undefined> {
  const operators = await market.accounts.readIndex(index.operators);
  await Promise.all(operators.map(({ id }) => notifyPerson(market, id, news)));
}

export const notifyOperatorsOfTask: Handler<'notifyOperators'> = (market, { key, effect }) =>
  notifyOperators(market, { event: effect.event, occasion: key });
