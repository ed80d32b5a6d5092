import type { BillLine } from '../deal/parts';
import type { Sale } from '../deal/sale';
import { type Material, OTHER_MATERIAL } from '../materials';
import { sum } from '../money/arithmetic';

export interface Totals {
  /** Minor units. A refunded sale adds none. */
  money: number;
  /** Thousandths of a kilo. What was sold by the piece has no weight. */
  weight: number;
  /** Thousandths of a piece. */
  pieces: number;
}

export interface SalesTotals extends Totals {
  sales: number;
}

type Sold = Pick<Sale, 'date' | 'lines' | 'rounding' | 'refunded'>;

function linesOf(sales: readonly Sold[]): BillLine[] {
  return sales.flatMap(({ lines, refunded }) =>
    refunded ? lines.map((line) => ({ ...line, amount: 0 })) : lines,
  );
}

function addLines(lines: readonly BillLine[]): Totals {
  const quantityIn = (unit: BillLine['unit']) =>
    sum(lines.filter((line) => line.unit === unit).map(({ qty }) => qty));
  return {
    money: sum(lines.map(({ amount }) => amount)),
    weight: quantityIn('kg'),
    pieces: quantityIn('piece'),
  };
}

export function totalsOf(sales: readonly Sold[]): SalesTotals {
  const totals = addLines(linesOf(sales));
  const rounding = sum(sales.map((sale) => sale.rounding ?? 0));
  return { sales: sales.length, ...totals, money: totals.money + rounding };
}

/** Latest day first. */
export function totalsByDay(sales: readonly Sold[]): (SalesTotals & { date: string })[] {
  const dates = [...new Set(sales.map(({ date }) => date))].sort().reverse();
  return dates.map((date) => ({ date, ...totalsOf(sales.filter((sale) => sale.date === date)) }));
}

/** Most money first. Lines in free text count together as `OTHER_MATERIAL`. */
export function totalsByMaterial(sales: readonly Sold[]): (Totals & { materialId: string })[] {
  const lines = linesOf(sales);
  const materialOf = (line: BillLine) => line.materialId ?? OTHER_MATERIAL;
  return [...new Set(lines.map(materialOf))]
    .map((materialId) => ({
      materialId,
      ...addLines(lines.filter((line) => materialOf(line) === materialId)),
    }))
    .sort((a, b) => b.money - a.money);
}

/** Kilos of CO2e. Undefined when nothing that was weighed has a factor: unknown is not zero. */
export function co2Avoided(
  sales: readonly Sold[],
  materials: readonly Material[],
): number | undefined {
  const shares = totalsByMaterial(sales).flatMap(({ materialId, weight }) => {
    const factor = materials.find(({ id }) => id === materialId)?.co2PerKg;
    return factor === undefined || weight === 0 ? [] : [(weight * factor) / 1000];
  });
  return shares.length > 0 ? sum(shares) : undefined;
}
