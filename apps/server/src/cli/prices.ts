import { readFile, stat } from 'node:fs/promises';
import { BUILT_IN_MATERIALS, describeRefusal, type Material, moneyText } from '@junk-market/domain';
import type { PriceChange } from '@junk-market/domain/operator/actions';
import { listedName, materialFinder } from '@junk-market/domain/operator/catalogue';
import { matchPrices, type PriceList } from '@junk-market/domain/operator/price-list';
import { LONGEST_PRICE_LIST } from '@junk-market/domain/operator/views';
import { readMaterials } from '../installation';
import type { Market } from '../market';
import { readPriceFile } from '../operator/price-file';
import { runAction } from '../operator/run';
import { CommandError } from './failure';
import { accepted, newCommandId, printable } from './operators';

export async function loadPriceList(path: string): Promise<string> {
  const fail = ({ message }: Error): never => {
    throw new CommandError(`${path} cannot be read: ${message}`);
  };
  if ((await stat(path).catch(fail)).size > LONGEST_PRICE_LIST) {
    throw new CommandError(`${path} is too large: at most ${LONGEST_PRICE_LIST / 1000} kB`);
  }
  return readFile(path, 'utf8').catch(fail);
}

function pricesOf(list: PriceList, materials: readonly Material[]): PriceChange[] {
  const { prices, problems } = matchPrices(list, materials);
  if (problems.length === 0) return prices;
  const lines = problems.map(({ row, ...problem }) =>
    printable(`${row ? `Row ${row}: ` : ''}${describeRefusal({ ok: false, ...problem })}`),
  );
  throw new CommandError(['Nothing can be imported from this file.', ...lines].join('\n'));
}

function table(prices: PriceChange[], materials: readonly Material[], currency: string): string[] {
  const names = new Map(materials.map((each) => [each.id, printable(listedName(each))]));
  const width = Math.max(...prices.map(({ materialId }) => names.get(materialId)?.length ?? 0));
  return prices.map(({ materialId, unit, unitPrice }) => {
    const price = moneyText(unitPrice, currency, 'en').padStart(10);
    return `${names.get(materialId)?.padEnd(width)} ${price} ${currency} per ${unit}`;
  });
}

function remark(text: string, named: { name?: string }[]): string[] {
  const names = printable(named.map(({ name }) => name).join(', '));
  return names ? [`${text}: ${names}`] : [];
}

/** Needs no data, so it takes on trust a priced material that is not built in, and says so. */
export function checkPrices({ text, currency }: { text: string; currency: string }): string[] {
  const list = readPriceFile(text, currency);
  const builtIn = materialFinder(BUILT_IN_MATERIALS);
  const own = list.rows
    .filter(({ name, unitPrice }) => unitPrice !== undefined && !builtIn(name))
    .map(({ row, name, unit = 'kg' }): Material => {
      return { id: `row${row}`, name, unit, category: 'other', typicalQty: 1000 };
    });
  const materials = [...BUILT_IN_MATERIALS, ...own];
  const prices = pricesOf(list, materials);
  const blank = list.rows.filter(({ unitPrice }) => unitPrice === undefined);
  return [
    ...table(prices, materials, currency),
    `Prices read: ${prices.length}`,
    ...remark('No price, so left as they are', blank),
    ...remark('Not built in, so the catalogue must have them before an import', own),
  ];
}

export async function importPrices(
  market: Market,
  { text, reason = 'From the command line' }: { text: string; reason?: string },
): Promise<string[]> {
  const currency = market.settings.CURRENCY;
  const materials = await readMaterials(market.store);
  const prices = pricesOf(readPriceFile(text, currency), materials);
  const body = { commandId: newCommandId(), reason, prices };
  accepted(await runAction(market, { name: 'importPrices', body }));
  return [...table(prices, materials, currency), `Prices imported: ${prices.length}`];
}
