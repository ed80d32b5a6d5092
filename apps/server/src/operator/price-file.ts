import { ok } from '@junk-market/domain';
import {
  isHeader,
  matchPrices,
  type PriceList,
  readPriceList,
} from '@junk-market/domain/operator/price-list';
import type { Problem } from '@junk-market/domain/operator/views';
import { parse } from 'csv-parse/sync';
import { readMaterials } from '../installation';
import type { View } from './handler';

const DELIMITERS = [',', ';', '\t'];
const MOST_ROWS = 5000;

/** Decoding puts the first in place of each byte that is not UTF-8, and UTF-16 is full of the second. */
const NOT_UTF8 = ['\ufffd', '\0'];

function cut(text: string, delimiter: string): { table: string[][]; broken: boolean } {
  let broken = false;
  const table = parse(text, {
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    // With so much relaxed, the one fault left is a quotation mark that runs to the end.
    skip_records_with_error: true,
    on_skip() {
      broken = true;
    },
  });
  return { table, broken };
}

function unreadable(problem: Problem): PriceList {
  return { rows: [], problems: [problem] };
}

/** The delimiter is the one that cuts some row into the headings. */
export function readPriceFile(text: string, currency: string): PriceList {
  if (NOT_UTF8.some((mark) => text.includes(mark))) return unreadable({ code: 'listNotUtf8' });
  if (text.split(/\r\n?|\n/).length > MOST_ROWS) {
    return unreadable({ row: MOST_ROWS + 1, code: 'tooMany', params: { max: MOST_ROWS } });
  }
  for (const delimiter of DELIMITERS) {
    const { table, broken } = cut(text, delimiter);
    if (!table.some(isHeader)) continue;
    return broken
      ? unreadable({ row: table.length + 1, code: 'listOpenQuote' })
      : readPriceList(table, currency);
  }
  return readPriceList([], currency);
}

export const previewPrices: View<'previewPrices'> = async ({ store, settings }, { text }) =>
  ok(matchPrices(readPriceFile(text, settings.CURRENCY), await readMaterials(store)));
