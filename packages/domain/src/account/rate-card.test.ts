import { describe, expect, it } from 'vitest';
import { newCardEntries, withEntries } from './rate-card';

const perKg = (materialId, unitPrice) => ({ materialId, unit: 'kg', unitPrice });
const card = [perKg('cardboard', 400), perKg('copper', 20_000)];

describe('the rate card', () => {
  it('holds one entry for each material', () => {
    expect(withEntries(card, [perKg('cardboard', 450), perKg('iron', null)])).toEqual([
      perKg('cardboard', 450),
      perKg('copper', 20_000),
      perKg('iron', null),
    ]);
  });

  it('learns from a quote only what it does not know', () => {
    const items = ['cardboard', 'copper', 'iron', undefined].map((materialId) => ({
      materialId,
      unit: 'kg',
    }));
    expect(newCardEntries(items, [400, 21_000, null, 100], card)).toEqual([
      perKg('copper', 21_000),
      perKg('iron', null),
    ]);
  });
});
