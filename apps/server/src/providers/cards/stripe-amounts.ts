import { currencyDigits } from '@junk-market/domain';
import type { ChargeObstacle } from './cards';

// Stripe's units are not always ISO's: it takes ISK and UGX times 100, and MGA whole.
const ZERO_DECIMAL = 'BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL = 'BHD JOD KWD OMR TND'.split(' ');

/** In Stripe's units. For other currencies, Stripe's own refusal tells. */
const MINIMUMS: Record<string, number> = {
  AUD: 50,
  CAD: 50,
  EUR: 50,
  GBP: 30,
  HUF: 17_500,
  INR: 50,
  JPY: 50,
  MXN: 1000,
  MYR: 200,
  SGD: 50,
  THB: 1000,
  USD: 50,
};

function stripeDigits(currency: string): number {
  if (ZERO_DECIMAL.includes(currency)) return 0;
  return THREE_DECIMAL.includes(currency) ? 3 : 2;
}

export function toStripeAmount(amount: number, currency: string): number {
  return (amount * 10 ** stripeDigits(currency)) / 10 ** currencyDigits(currency);
}

export function fromStripeAmount(amount: number, currency: string): number {
  return (amount * 10 ** currencyDigits(currency)) / 10 ** stripeDigits(currency);
}

/** Why a card cannot be charged exactly this amount. A bill is never rounded to fit. */
export function amountObstacle(amount: number, currency: string): ChargeObstacle | undefined {
  const units = toStripeAmount(amount, currency);
  if (units < (MINIMUMS[currency] ?? 1)) return 'cardBelowMinimum';
  const step = THREE_DECIMAL.includes(currency) ? 10 : 1;
  return units % step === 0 ? undefined : 'cardAmountUnsupported';
}
