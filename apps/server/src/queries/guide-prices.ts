import { coarsePoint, index, monthsAround, ok, type Point } from '@junk-market/domain';
import { type GuidePrice, guidePricesOf, guideSpan } from '@junk-market/domain/server';
import { LRUCache } from 'lru-cache';
import type { QueryHandler } from '../commands/caller';
import { geography } from '../geography';
import { readMaterials } from '../installation';
import type { Market } from '../market';
import { salesIn } from './history';

const CELLS_REMEMBERED = 1000;

type Answers = LRUCache<string, GuidePrice[], () => Promise<GuidePrice[]>>;

const answersByMarket = new WeakMap<Market, Answers>();

/** An answer stands for a fortnight, so a cell's sales are read once and not for each caller. */
function answersOf(market: Market): Answers {
  const answers: Answers =
    answersByMarket.get(market) ??
    new LRUCache({ max: CELLS_REMEMBERED, fetchMethod: (_key, _stale, { context }) => context() });
  answersByMarket.set(market, answers);
  return answers;
}

/** Cells do not overlap, so asking from two points compares no two sets that share a sale. */
export async function guidePricesAt(market: Market, point: Point): Promise<GuidePrice[]> {
  const cell = geography.cellsOf(coarsePoint(point)).at(-1) ?? '';
  const span = guideSpan(market.now());
  const materials = await readMaterials(market.store);
  const workOut = async () => {
    const channels = monthsAround(span.startsAt, span.endsAt).map((month) =>
      index.prices(month, cell),
    );
    return guidePricesOf(await salesIn(market.store, channels), materials, span);
  };
  const key = [cell, span.endsAt, ...materials.map(({ id, unit }) => id + unit)].join();
  return answersOf(market).forceFetch(key, { context: workOut });
}

export const guidePrices: QueryHandler<'guidePrices'> = async (market, _caller, point) =>
  ok({ prices: await guidePricesAt(market, point) });
