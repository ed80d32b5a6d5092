import { expect, test } from 'vitest';
import { contactLinks } from './contact-link';

test.each([
  ['+66 81 234 5678', ['tel:+66812345678']],
  ['Ligue (11) 91234-5678 ou ajuda@coop.org.br', ['tel:11912345678', 'mailto:ajuda@coop.org.br']],
  ['081-234-5678 9:00-17:00', ['tel:0812345678']],
  ['https://wa.me/5511912345678', ['https://wa.me/5511912345678']],
  ['Come to 12 Canal Road, 9-17', []],
  ['javascript:alert(1)', []],
])('%s', (contact, urls) => {
  expect(contactLinks(contact).map(({ url }) => url)).toEqual(urls);
});
