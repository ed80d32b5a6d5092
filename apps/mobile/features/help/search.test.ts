import { expect, test } from 'vitest';
import { search } from './search';

const sell = { question: 'How do I sell?', answer: 'Take a photo. The collector pays you.' };
const paid = { question: 'How do I get paid?', answer: 'In cash.', words: 'money' };
const photo = { question: 'Who sees my photo?', answer: 'Collectors nearby.' };
const entries = [sell, paid, photo];

test.each([
  ['  CASH ', [paid]],
  ['money', [paid]],
  ['photo', [photo, sell]],
  ['how do i get my money?', [paid]],
])('"%s" finds its answers, best first', (query, found) => {
  expect(search(entries, query)).toEqual(found);
});

test('accents and vowel marks make no difference', () => {
  const entry = { question: '¿Cuánto pesa?', answer: 'الْوَزْن' };
  expect(search([entry], 'cuanto')).toEqual([entry]);
  expect(search([entry], 'الوزن')).toEqual([entry]);
});

test('Hindi is found without its dots, and Thai inside a sentence that has no spaces', () => {
  const hindi = { question: 'मुझे वज़न नहीं पता', answer: '' };
  const thai = { question: 'จะได้รับเงินอย่างไร', answer: '', words: 'ได้เงิน พร้อมเพย์' };
  expect(search([hindi, thai], 'वजन')).toEqual([hindi]);
  expect(search([hindi, thai], 'ขายแล้วจะได้เงินตอนไหน')).toEqual([thai]);
});

test.each(['zebra', '?', '.*'])('"%s" finds nothing', (query) => {
  expect(search(entries, query)).toEqual([]);
});
