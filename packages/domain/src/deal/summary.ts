import { index } from '../access/channels';
import type { Routed } from '../access/routing';
import type { Unstamped } from '../decision';
import { documentId } from '../documents';
import type { Point } from '../geo/distance';
import { monthKey, wallClock } from '../time/calendar';
import { utcOffsetOf } from '../time/window';
import { confirmedBill, type Deal, partyIds, personIn } from './deal';
import { shownRatings } from './ratings';
import type { Sale } from './sale';
import { SOLD } from './stages';
import { keptPayment } from './steps/payments';

/** A request in brief, for history, guide prices and the operator's charts. Server only. */
export interface Summary extends Point, Routed {
  _id: string;
  type: 'summary';
  version: number;
  requestId: string;
  /** The day of publishing at the pickup place. */
  date: string;
  createdAt: number;
  firstQuoteAt?: number;
  outcome: 'pending' | 'sold' | 'cancelled' | 'expired';
  sale?: Sale;
}

/** It is in the `month` index of its publishing and, if that is another, of its payment. */
export function summaryOf(deal: Deal, coarse: Point): Unstamped<Summary> {
  const date = dateAt(deal, deal.createdAt);
  const sale = saleOf(deal);
  const audience = new Set([index.month(monthKey(date))]);
  if (sale) {
    const month = monthKey(sale.date);
    audience.add(index.month(month)).add(index.prices(month, deal.cells.at(-1) ?? ''));
    for (const userId of partyIds(deal)) audience.add(index.history(month, userId));
  }
  const unsold = deal.stage === 'cancelled' || deal.stage === 'expired' ? deal.stage : 'pending';
  return {
    _id: documentId.summary(deal.id),
    type: 'summary',
    audience: [...audience],
    requestId: deal.id,
    ...coarse,
    date,
    createdAt: deal.createdAt,
    firstQuoteAt: deal.log.find(({ type }) => type === 'quote')?.at,
    outcome: sale ? 'sold' : unsold,
    sale,
  };
}

export function saleOf(deal: Deal): Sale | undefined {
  const paidAt = deal.reachedAt.paid;
  const bill = confirmedBill(deal);
  const buyer = personIn(deal, 'buyer');
  if (!SOLD.includes(deal.stage) || paidAt === undefined || !bill || !buyer) return undefined;
  const kept = keptPayment(deal);
  const payment = kept ?? deal.payments.find(({ status }) => status === 'succeeded');
  return {
    requestId: deal.id,
    date: dateAt(deal, paidAt),
    paidAt,
    seller: { id: deal.seller.id, name: deal.seller.name },
    buyer: { id: buyer.id, name: buyer.name },
    lines: bill.lines,
    total: bill.total,
    currency: deal.currency,
    method: payment?.method,
    refunded: payment !== kept,
    ratings: deal.stage === 'completed' ? shownRatings(deal) : [],
  };
}

function dateAt({ window }: Deal, instant: number): string {
  return wallClock(instant, utcOffsetOf(window)).date;
}
