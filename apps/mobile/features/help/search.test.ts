import { expect, test } from 'vitest';
import { help } from '../../i18n/en/help';
import { search } from './search';

const entries = Object.values(help.faq);

test.each([
  ['FRIDGE', help.faq.heavy],
  ['how do i get my money?', help.faq.paid],
  ['is it safe to open the door', help.faq.door],
  ['  bigger text ', help.faq.reading],
  ['delete', help.faq.leave],
])('"%s" finds its answer among the first two', (query, entry) => {
  expect(search(entries, query).slice(0, 2)).toContain(entry);
});

test('accents and vowel marks make no difference', () => {
  const entry = { question: '¿Cuánto pesa?', answer: 'الْوَزْن' };
  expect(search([entry], 'cuanto')).toEqual([entry]);
  expect(search([entry], 'الوزن')).toEqual([entry]);
});

test.each(['zebra', '?', '.*'])('"%s" finds nothing', (query) => {
  expect(search(entries, query)).toEqual([]);
});
