import { index, OTHER_MATERIAL, ok } from '@junk-market/domain';
import {
  MonthCount,
  type MonthFigures,
  mergeMaterials,
  monthsBack,
} from '@junk-market/domain/operator/figures';
import type { Summary } from '@junk-market/domain/server';
import { LRUCache } from 'lru-cache';
import { readMaterials } from '../installation';
import { KeyedMutex } from '../keyed-mutex';
import type { Store } from '../store/store';
import type { View } from './handler';
import { holdsAny, scan } from './scan';

/** Counts a month again only once something in it has changed, and one month at a time. */
class Counts {
  private readonly mutex = new KeyedMutex();
  private readonly kept = new LRUCache<string, { figures: MonthFigures; cursor: string }>({
    max: 60,
  });

  constructor(private readonly store: Store) {}

  of(month: string): Promise<MonthFigures> {
    return this.mutex.run('count', async () => {
      const channels = [index.month(month)];
      const kept = this.kept.get(month);
      if (kept && !(await holdsAny(this.store, channels, kept.cursor))) return kept.figures;
      const count = new MonthCount(month);
      const cursor = await scan<Summary>(this.store, channels, (page) => count.add(page));
      const figures = count.figures();
      if (cursor) this.kept.set(month, { figures, cursor });
      return figures;
    });
  }
}

const countsByStore = new WeakMap<Store, Counts>();

/** Latest month first. A material that the catalogue lacks counts as free text. */
export async function yearOfFigures(store: Store, until: string): Promise<MonthFigures[]> {
  const counts = countsByStore.get(store) ?? new Counts(store);
  countsByStore.set(store, counts);
  const known = new Set((await readMaterials(store)).map(({ id }) => id));
  const months = await Promise.all(monthsBack(until, 12).map((month) => counts.of(month)));
  return months.map((month) => ({
    ...month,
    materials: mergeMaterials(
      month.materials.map((sold) =>
        known.has(sold.materialId) ? sold : { ...sold, materialId: OTHER_MATERIAL },
      ),
    ),
  }));
}

export const figures: View<'figures'> = async ({ store }, { until }) =>
  ok({ months: await yearOfFigures(store, until) });
