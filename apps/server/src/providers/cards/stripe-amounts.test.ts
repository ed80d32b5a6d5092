import { describe, expect, it } from 'vitest';
import { amountObstacle, fromStripeAmount, toStripeAmount } from './stripe-amounts';

describe('amounts in Stripe’s units', () => {
  it.each([
    ['USD', 2450, 2450],
    ['VND', 4393, 4393],
    ['HUF', 20_000, 20_000],
    ['ISK', 500, 50_000],
    ['UGX', 3500, 350_000],
    ['MGA', 500_000, 5000],
    ['KWD', 1250, 1250],
  ])('%s %i is sent as %i, and read back', (currency, ours, theirs) => {
    expect(amountObstacle(ours, currency)).toBeUndefined();
    expect(toStripeAmount(ours, currency)).toBe(theirs);
    expect(fromStripeAmount(theirs, currency)).toBe(ours);
  });

  it.each([
    ['USD', 50],
    ['GBP', 30],
    ['THB', 1000],
    ['JPY', 50],
  ])('%s starts at %i', (currency, minimum) => {
    expect(amountObstacle(minimum - 1, currency)).toBe('cardBelowMinimum');
    expect(amountObstacle(minimum, currency)).toBeUndefined();
  });

  it.each([
    ['MGA', 500_050],
    ['KWD', 1255],
  ])('%s %i is refused, not rounded', (currency, amount) => {
    expect(amountObstacle(amount, currency)).toBe('cardAmountUnsupported');
  });
});
