import type { Bill, Payment, Quote } from './entities';

/** A deal or a job, as far as its money goes. */
export interface Payable {
  acceptedQuote?: Pick<Quote, 'price'>;
  bill?: Pick<Bill, 'total' | 'cashTotal'>;
  payments?: readonly Payment[];
}

/** A cash payment or transfer that the seller has yet to answer. */
export function openClaim({ payments }: Payable): Payment | undefined {
  return payments?.find(({ method, status }) => method !== 'card' && status === 'pending');
}

/** The payment that the seller keeps. */
export function keptPayment({ payments }: Payable): Payment | undefined {
  return payments?.find(({ status, refund }) => status === 'succeeded' && !refund);
}

export function standingPayment(payable: Payable): Payment | undefined {
  return keptPayment(payable) ?? openClaim(payable);
}

/** What was paid, or else the bill's total, or else the quote. */
export function amountToPay(payable: Payable): number {
  const { bill, acceptedQuote } = payable;
  return standingPayment(payable)?.amount ?? bill?.total ?? acceptedQuote?.price ?? 0;
}

export function cashToPay(payable: Payable): number {
  return payable.bill?.cashTotal ?? amountToPay(payable);
}
