import { expect, test } from 'vitest';
import { roundToStep } from './arithmetic';
import { smallestCoin } from './coins';

test.each([
  [33_358, 'INR', 33_400],
  [33_349, 'INR', 33_300],
  [33_350, 'THB', 33_400],
  [1002, 'BRL', 1000],
  [1003, 'BRL', 1005],
  [4393, 'VND', 4000],
  [33_358, 'USD', 33_358],
  [30, 'INR', 100],
  [0, 'INR', 0],
])('%i in %s is %i in cash', (total, currency, cash) => {
  expect(roundToStep(total, smallestCoin(currency))).toBe(cash);
});
