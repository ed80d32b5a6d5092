// The meaning of a price list's cells. The server cuts the file into them.
import type { Unit } from '../fields';
import type { Material } from '../materials';
import { parseMoney } from '../money/amount-text';
import { currencyDigits, currencySigns } from '../money/currencies';
import { ok, type Refusal, type Result, refuse } from '../refusal';
import type { PriceChange } from './actions';
import { bare, materialFinder } from './catalogue';
import type { Problem } from './views';

type Cells = readonly string[];

export interface PriceRow {
  row: number;
  name: string;
  unit?: Unit;
  /** A blank price leaves the present one as it is. */
  unitPrice?: number;
}

export interface PriceList {
  rows: PriceRow[];
  problems: Problem[];
}

interface Header {
  cells: Cells;
  columns: Record<keyof typeof HEADINGS, number>;
  /** From a heading such as "Price per kg". */
  unit?: Unit;
}

const HEADINGS = {
  name: /^((material|item)s?(name)?|name)$/,
  price: /^(unit|reference)?(price|rate)s?/,
  unit: /^(units?|per)$/,
  currency: /^currency$/,
};

const TOTAL = /^(sub|grand)?totals?$/;

const UNITS: [Unit, RegExp][] = [
  ['kg', /^(per)?(kg|kilo|kilogram)s?$/],
  ['piece', /^(per)?((piece|pc|item)s?|each|ea)$/],
];

function unitOf(text: string): Unit | undefined {
  return UNITS.find(([, spelling]) => spelling.test(bare(text)))?.[0];
}

function problemAt(row: number, { code, params }: Refusal): Problem {
  return { row, code, params };
}

function headed(cells: Cells, heading: RegExp): string[] {
  return cells.filter((cell) => heading.test(bare(cell)));
}

export function isHeader(cells: Cells): boolean {
  return headed(cells, HEADINGS.name).length > 0 && headed(cells, HEADINGS.price).length > 0;
}

function readHeader(cells: Cells, currency: string): Result<Header> {
  for (const heading of Object.values(HEADINGS)) {
    const [first = '', second] = headed(cells, heading);
    if (second) return refuse('listTwoColumns', { first, second });
  }
  const at = (heading: RegExp) => cells.findIndex((cell) => heading.test(bare(cell)));
  const { name, price, unit, currency: inCurrency } = HEADINGS;
  const columns = { name: at(name), price: at(price), unit: at(unit), currency: at(inCurrency) };
  // What else the heading says could be another currency, or a price for each tonne.
  const text = cells[columns.price] ?? '';
  const foreign = text.match(/\p{Sc}/gu)?.some((sign) => !isSignOf(currency, sign));
  const rest = bare(text).replace(price, '').replace(bare(currency), '').replace(/^in/, '');
  if (foreign || !(/^(perunit)?$/.test(rest) || unitOf(rest))) {
    return refuse('listPriceHeading', { text, currency });
  }
  return ok({ cells, columns, unit: unitOf(rest) });
}

function isSignOf(currency: string, text: string): boolean {
  return currencySigns(currency).some((sign) => sign.toLowerCase() === text.toLowerCase());
}

/** A file names no locale, so a price must mean the same with either decimal mark. */
function readPrice(text: string, currency: string): Result<number> {
  // Thousands never begin with a zero, so a fourth place settles what 0.250 means.
  const settled = text.replace(/^(\D*0[.,]\d{3})(?!\d)/, (digits) => `${digits}0`);
  const readings = ['en', 'de'].map((locale) => parseMoney(settled, currency, locale));
  const doubt = readings.find((reading) => !reading.ok && reading.code === 'amountAmbiguous');
  // Three places are simply how a dinar is written.
  const usual = currencyDigits(currency) === 3 && readings.find((reading) => reading.ok);
  return usual || (doubt ?? parseMoney(settled, currency, 'en'));
}

function readRow(cells: Cells, header: Header, currency: string): Result<Omit<PriceRow, 'row'>> {
  const cell = (column: keyof Header['columns']) => cells[header.columns[column]] ?? '';
  // A decimal comma with no quotes around it cuts a price in two, and moves the rest along.
  const after = header.columns.price + 1;
  const isOverlong = cells.length > header.cells.length;
  const isCut = /^\d/.test(cells[after] ?? '') && (isOverlong || !header.cells[after]);
  if (isCut || cells.slice(header.cells.length).some(Boolean)) return refuse('listTooManyCells');
  const name = cell('name');
  if (!name) return refuse('listNoMaterial');
  if (cell('currency') && !isSignOf(currency, cell('currency'))) {
    return refuse('listOtherCurrency', { text: cell('currency'), currency });
  }
  const unit = cell('unit') ? unitOf(cell('unit')) : header.unit;
  if (cell('unit') && !unit) return refuse('listUnknownUnit', { text: cell('unit') });
  if (!cell('price')) return ok({ name, unit });
  const price = readPrice(cell('price'), currency);
  return price.ok ? ok({ name, unit, unitPrice: price.value }) : price;
}

function holdsMaterial(cells: Cells, header: Header): boolean {
  const repeatsHeader = header.cells.every((cell, at) => bare(cell) === bare(cells[at] ?? ''));
  const first = cells.find(Boolean);
  return first !== undefined && !TOTAL.test(bare(first)) && !repeatsHeader;
}

/** Whatever stands above the header is a title. Empty rows, totals and other columns are passed over. */
export function readPriceList(table: readonly Cells[], currency: string): PriceList {
  const trimmed = table.map((cells) => cells.map((cell) => cell.normalize().trim()));
  const start = trimmed.findIndex(isHeader);
  if (start < 0) return { rows: [], problems: [{ code: 'listNoHeader' }] };
  const header = readHeader(trimmed[start] ?? [], currency);
  if (!header.ok) return { rows: [], problems: [problemAt(start + 1, header)] };

  const list: PriceList = { rows: [], problems: [] };
  for (const [position, cells] of trimmed.entries()) {
    if (position <= start || !holdsMaterial(cells, header.value)) continue;
    const read = readRow(cells, header.value, currency);
    if (read.ok) list.rows.push({ row: position + 1, ...read.value });
    else list.problems.push(problemAt(position + 1, read));
  }
  return list;
}

/** What a list would change in a catalogue. While there is any problem, that is nothing. */
export function matchPrices(
  list: PriceList,
  materials: readonly Material[],
): { prices: PriceChange[]; problems: Problem[] } {
  const find = materialFinder(materials);
  const problems = [...list.problems];
  const priced = new Map<string, { row: number; change: PriceChange }>();
  for (const { row, name, unit, unitPrice } of list.rows) {
    const material = find(name);
    const earlier = material && priced.get(material.id);
    if (!material) problems.push({ row, code: 'listUnknownMaterial', params: { name } });
    else if (unitPrice === undefined) continue;
    else if (unit && unit !== material.unit) {
      const code = material.unit === 'kg' ? 'listSoldByKg' : 'listSoldByPiece';
      problems.push({ row, code, params: { name } });
    } else if (!earlier) {
      const { id: materialId, unit, referencePrice } = material;
      const change = { materialId, unit, unitPrice, was: referencePrice?.unitPrice };
      priced.set(materialId, { row, change });
    } else if (earlier.change.unitPrice !== unitPrice) {
      problems.push({ row, code: 'listTwoPrices', params: { name, other: earlier.row } });
    }
  }
  if (problems.length + priced.size === 0) problems.push({ code: 'listEmpty' });
  return {
    prices: problems.length > 0 ? [] : [...priced.values()].map(({ change }) => change),
    problems: problems.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
  };
}
