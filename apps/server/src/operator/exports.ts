import { index, moneyText, monthKey, ok, quantityText, type Sale } from '@junk-market/domain';
import { listedName } from '@junk-market/domain/operator/catalogue';
import { addMonths } from '@junk-market/domain/operator/figures';
import type { Summary } from '@junk-market/domain/server';
import { stringify } from 'csv-stringify/sync';
import { readMaterials } from '../installation';
import type { Market } from '../market';
import { yearOfFigures } from './figures';
import type { View } from './handler';
import { scan } from './scan';

type Row = (string | number | undefined)[];

// Quotes keep a name with a semicolon in one cell where a spreadsheet cuts at semicolons.
function csv(rows: Row[]): string {
  return stringify(rows, {
    escape_formulas: true,
    quoted_match: /[;\t\r\n]/,
    record_delimiter: 'windows',
  });
}

/** The byte-order mark tells Excel that the file is UTF-8. */
function file(headings: string, body: string) {
  return ok({ text: `\ufeff${csv([headings.split(', ')])}${body}` });
}

const amount = (thousandths: number) => quantityText(thousandths, 'en');
const isoMonth = (month: string) => `${month.slice(0, 4)}-${month.slice(4)}`;

function money({ settings }: Market, minorUnits: number): string {
  return moneyText(minorUnits, settings.CURRENCY, 'en');
}

/** A number, since text that starts with a minus sign is escaped as a formula. */
function signedMoney(market: Market, minorUnits: number): number {
  return Math.sign(minorUnits) * Number(money(market, Math.abs(minorUnits)));
}

async function materialNamer({ store }: Market): Promise<(id: string | undefined) => string> {
  const materials = await readMaterials(store);
  const names = new Map(materials.map((material) => [material.id, listedName(material)]));
  return (id = '') => names.get(id) ?? 'Other';
}

export const exportMonths: View<'exportMonths'> = async (market, { until }) => {
  const months = (await yearOfFigures(market.store, until)).reverse();
  const rows = months.map((figures) => {
    const { month, requests, quoted, minutesToQuote, sales, unacknowledged } = figures;
    const total = addMonths([figures]);
    const sold = [
      sales,
      amount(total.weight),
      money(market, total.money),
      market.settings.CURRENCY,
    ];
    return [isoMonth(month), requests, quoted, minutesToQuote?.toFixed(1), ...sold, unacknowledged];
  });
  return file(
    'Month, Requests, Got a quote, Median minutes to first quote, Sales, Kg, Money, Currency, Sales not acknowledged',
    csv(rows),
  );
};

export const exportMaterials: View<'exportMaterials'> = async (market, { until }) => {
  const nameOf = await materialNamer(market);
  const months = (await yearOfFigures(market.store, until)).reverse();
  const rows = months.flatMap(({ month, materials }) =>
    materials.map((sold) => [
      isoMonth(month),
      nameOf(sold.materialId),
      amount(sold.weight),
      amount(sold.pieces),
      money(market, sold.money),
      market.settings.CURRENCY,
    ]),
  );
  return file('Month, Material, Kg, Pieces, Money, Currency', csv(rows));
};

const ACKNOWLEDGED = { inTime: 'yes', late: 'yes', none: 'no', operator: 'by an operator' };

/** One row for each line of each bill that was paid in the month. The first has its rounding. */
export const exportSales: View<'exportSales'> = async (market, { month }) => {
  const nameOf = await materialNamer(market);
  const rowsOf = (sale: Sale): Row[] =>
    sale.lines.map((line, position) => [
      sale.date,
      sale.requestId,
      sale.seller.name,
      sale.buyer.name,
      line.name,
      nameOf(line.materialId),
      amount(line.qty),
      line.unit,
      money(market, line.unitPrice),
      money(market, line.amount),
      sale.currency,
      sale.method,
      sale.refunded ? 'yes' : 'no',
      ACKNOWLEDGED[sale.acknowledgement ?? 'inTime'],
      position === 0 && sale.rounding ? signedMoney(market, sale.rounding) : undefined,
    ]);
  let body = '';
  await scan<Summary>(market.store, [index.month(month)], (page) => {
    body += csv(
      page.flatMap(({ sale }) => (sale && monthKey(sale.date) === month ? rowsOf(sale) : [])),
    );
  });
  return file(
    'Date, Request, Seller, Buyer, Item, Material, Quantity, Unit, Unit price, Amount, Currency, Paid by, Refunded, Acknowledged, Cash rounding',
    body,
  );
};

/** Ready to be filled in and imported. */
export const exportPrices: View<'exportPrices'> = async (market) => {
  const offered = (await readMaterials(market.store)).filter(({ hidden }) => !hidden);
  const rows = offered.map((material) => {
    const { unit, referencePrice: price } = material;
    return [listedName(material), unit, price && money(market, price.unitPrice)];
  });
  return file('Material, Unit, Price', csv(rows));
};
