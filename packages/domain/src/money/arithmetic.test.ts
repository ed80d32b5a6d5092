import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceBill } from '../deal/bill-review';
import { LIMITS } from '../limits';
import { isFarFrom, lineAmount } from './arithmetic';

test.each([
  [1150, 850, 978],
  [1255, 3500, 4393],
  [2500, 800, 2000],
  [3000, 150, 450],
  [1, 499, 0],
  [1, 500, 1],
])('%i thousandths at %i is %i', (thousandths, unitPrice, amount) => {
  expect(lineAmount(thousandths, unitPrice)).toBe(amount);
});

test('an amount is within half a unit of the exact product, and a half goes up', () => {
  const quantities = fc.integer({ min: 1, max: LIMITS.quantity });
  fc.assert(
    fc.property(quantities, fc.integer({ min: 0, max: 2e9 }), (thousandths, unitPrice) => {
      const error =
        BigInt(lineAmount(thousandths, unitPrice)) * 1000n -
        BigInt(thousandths) * BigInt(unitPrice);
      return error > -500n && error <= 500n;
    }),
    { seed: 20270105, numRuns: 5000 },
  );
});

test('a bill within the limit has its exact total, and one past it never looks within it', () => {
  const line = fc.record({
    qty: fc.oneof(fc.integer({ min: 1, max: 5000 }), fc.integer({ min: 1, max: LIMITS.quantity })),
    unitPrice: fc.oneof(fc.nat(100_000), fc.integer({ min: 0, max: LIMITS.money })),
  });
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: LIMITS.billLines }), (lines) => {
      const exact = lines.reduce((total, { qty, unitPrice }) => {
        const thousandths = BigInt(qty) * BigInt(unitPrice);
        return total + thousandths / 1000n + (thousandths % 1000n >= 500n ? 1n : 0n);
      }, 0n);
      const { total } = priceBill(lines);
      return exact <= LIMITS.money ? BigInt(total) === exact : total > LIMITS.money;
    }),
    { seed: 20270105, numRuns: 3000 },
  );
});

test('the 20% warning is strict, and works both ways', () => {
  expect([7999, 8000, 12_000, 12_001].map((total) => isFarFrom(total, 10_000))).toEqual([
    true,
    false,
    false,
    true,
  ]);
});
