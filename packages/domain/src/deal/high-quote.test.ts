import { expect, test } from 'vitest';
import { isFarAboveGuide } from './high-quote';

const paper = { materialId: 'newspaper', unit: 'kg', estQty: 10_000 };
const piano = { unit: 'piece', estQty: 1000 };
const guides = [{ materialId: 'newspaper', unit: 'kg', unitPrice: 10 }];

test.each([
  ['twice the guide', { price: 200 }, [paper], false],
  ['more than twice', { price: 201 }, [paper], true],
  ['one price that covers something with no guide', { price: 9000 }, [paper, piano], false],
  ['a high rate beside something with no guide', { rates: [40, 5] }, [paper, piano], true],
  ['a usual rate beside something dear', { rates: [12, 9000] }, [paper, piano], false],
  ['a high rate beside something left behind', { rates: [30, null] }, [paper, paper], true],
  ['another unit than the guide’s', { price: 9000 }, [{ ...paper, unit: 'piece' }], false],
])('%s', (_name, quote, items, flagged) => {
  expect(isFarAboveGuide(quote, items, guides)).toBe(flagged);
});
