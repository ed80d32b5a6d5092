import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { checkPrices, importPrices, loadPriceList } from '../../apps/server/src/cli/prices';
import { newOperator } from '../support/operator';
import { startTestServer } from '../support/server';

const EXAMPLE = fileURLToPath(new URL('../../docs/examples/prices.csv', import.meta.url));
const read = (text, currency = 'USD') =>
  checkPrices({ text, currency }).map((line) => line.replace(/ +/g, ' '));

test('the example is read', async () => {
  expect(read(await loadPriceList(EXAMPLE))).toContain('Copper 7.80 USD per kg');
  await expect(loadPriceList(`${EXAMPLE}.missing`)).rejects.toThrow('cannot be read');
});

test.each(
  Object.entries({
    clean: 'Material,Price\nDrink cans,0.25\nFridge,1200.50\n',
    'semicolons and decimal commas': 'Material;Price\r\nDrink cans;0,25\r\nFridge;1.200,50\r\n',
    'quoted decimal commas': '"Material", "Price"\n"Drink cans", "0,25"\nFridge,"1 200,5"',
    'tabs, ids and three places': 'price\tname\r0.250\taluminiumCans\r1,200.50\tfridge',
    'a mark, a title and empty rows':
      '\ufeff"Rates, May; 2027";;\n;;\n MATERIAL ;Unit;PRICE\n\ndrink CANS ;KG; 0,25\n;;\nFRIDGE;pcs;1200,5',
    'signs, notes and a total':
      'sep=,\n,Item,Price (USD),Note\n,Drink cans,$0.25,"clean,\ndry"\n,Total,1200.75,\n,Fridge,1200.5 USD,5" dent',
    'a repeated header and row':
      'Material,Price\nDrink cans,.25\nMaterial,Price\nFridge,1200.5\nFridge,1200.50',
  }),
)('a list gives the same prices: %s', (_form, text) => {
  expect(read(text)).toEqual([
    'Drink cans 0.25 USD per kg',
    'Fridge 1200.50 USD per piece',
    'Prices read: 2',
  ]);
});

test.each([
  ['Material,Price\nBooks,1\n\nCopper,1.234', 'Row 4: Is that 1234 or 1.23'],
  ['Title\nMaterial;Price\nCopper;1,234', 'Row 3: Is that 1234 or 1,23'],
  ['Material,Price\nCopper,7,80', 'Row 2: There are more cells than headings'],
  ['Material,Price,Note\nCopper,7,80,', 'Row 2: There are more cells than headings'],
  ['Material,Price,\nCopper,7,80', 'Row 2: There are more cells than headings'],
  ['Material,Price\nCopper,-7', 'Row 2: The number cannot be negative'],
  ['Material,Price\nCopper,€7', 'Row 2: Use digits only'],
  ['Material,Price\nCopper;7', 'Row 2: "Copper;7" is not in the catalogue'],
  ['Material,Price\n,7', 'Row 2: The material is missing'],
  ['Material,Price\nCopper,7\ncopper,8', 'Row 3: "copper" has another price in row 2'],
  ['Material,Price,Unit\nCopper,7,lb', 'Row 2: The unit must be kg or piece, not "lb"'],
  ['Material,Price,Currency\nCopper,7,EUR', 'Row 2: Prices must be in USD, not "EUR"'],
  ['Material,Price per kg\nFridge,7', 'Row 2: "Fridge" is sold by the piece'],
  ['Material,Price per tonne\nCopper,7', 'Row 1: Prices must be in USD for one kg or piece'],
  ['Material,Price (€)\nCopper,7', 'Row 1: Prices must be in USD'],
  ['Material,Price,Rate\nCopper,7,8', 'Row 1: The columns "Price" and "Rate"'],
  ['Material,Price\nBooks,1\n"Copper,7\nFridge,9', 'Row 3: A quotation mark is opened'],
  ['Material,Price\n', 'There is no price'],
  ['Copper,7', 'No row has the headings'],
  [Buffer.from('Material,Price\nCaña,7', 'latin1').toString(), 'not UTF-8'],
  [Buffer.from('Material,Price\nCopper,7', 'utf16le').toString(), 'not UTF-8'],
])('%j is refused: %s', (text, message) => {
  expect(() => read(text)).toThrow(message);
});

test('a file of too many rows is refused before it is parsed', () => {
  expect(() => read(`Material,Price${'\n'.repeat(400_000)}"`)).toThrow('Row 5001: Too many');
});

test('three decimal places are a dinar’s own, and doubtful in a currency that has none', () => {
  expect(read('Material;Price\nCopper;1,250', 'KWD')[0]).toBe('Copper 1.250 KWD per kg');
  expect(() => read('Material;Price\nCopper;1.250', 'JPY')).toThrow('Row 2: Is that 1250');
});

test('a check, which has no catalogue, names blank prices and materials that are not built in', () => {
  expect(read('Material,Price\nBooks,\nCopper,7').at(-1)).toBe(
    'No price, so left as they are: Books',
  );
  expect(read('Material,Price\nทองเหลือง,4').at(-1)).toMatch(/Not built in.*: ทองเหลือง$/);
});

describe('importing', () => {
  let server;
  let operator;
  beforeAll(async () => {
    server = await startTestServer();
    operator = await newOperator(server);
  });
  afterAll(() => server.close());

  const priceOf = async (id) =>
    (await operator.get('catalogue')).materials.find((material) => material.id === id)
      .referencePrice?.unitPrice;

  test('one bad row keeps every price out', async () => {
    const text = 'Material,Price\nBooks,1\nBrass,4';
    await expect(importPrices(server.market, { text })).rejects.toThrow('Row 3: "Brass" is not in');
    expect(await operator.act('previewPrices', { text })).toMatchObject({
      prices: [],
      problems: [{ row: 3 }],
    });
    expect(await priceOf('books')).toBeUndefined();
  });

  test('a preview that a colleague has overtaken imports nothing', async () => {
    const { prices } = await operator.act('previewPrices', {
      text: 'Material,Price\nClothes,1\nCopper,9',
    });
    await importPrices(server.market, { text: await loadPriceList(EXAMPLE) });
    expect((await operator.tryTo('importPrices', { prices })).body.code).toBe('editedMeanwhile');
    expect([await priceOf('clothes'), await priceOf('copper')]).toEqual([undefined, 780]);
  });

  test('the downloaded list imports again, whatever a material is called', async () => {
    const referencePrice = { unitPrice: 123_456, date: '2020-01-01' };
    const value = {
      id: 'mine',
      name: '=Lead; "old"',
      category: 'metal',
      unit: 'kg',
      typicalQty: 1000,
    };
    await operator.act('saveMaterial', { value: { ...value, referencePrice } });
    const { prices } = await operator.act('previewPrices', await operator.act('exportPrices'));
    expect(prices).toContainEqual({
      materialId: 'mine',
      unit: 'kg',
      unitPrice: 123_456,
      was: 123_456,
    });
  });
});
