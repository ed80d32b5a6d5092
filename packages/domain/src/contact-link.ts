export interface ContactLink {
  kind: 'write' | 'call';
  url: string;
}

const EMAIL = /[\w.+-]+@[\w-]+(\.[\w-]+)+/;
const WEB_ADDRESS = /https?:\/\/\S*[\w/]/;
const NUMBER = /\+?\(?\d[\d ()-]*\d(?![\d:.])/g;
const PHONE_DIGITS = /^\+?\d{8,15}$/;

/** The first phone number in some words, as digits and perhaps a plus. */
export function phoneNumberIn(contact: string): string | undefined {
  return (contact.replace(EMAIL, '').replace(WEB_ADDRESS, '').match(NUMBER) ?? [])
    .map((number) => number.replace(/[^+\d]/g, ''))
    .find((number) => PHONE_DIGITS.test(number));
}

/** The ways to reach someone that their own words name: a number to call, and a place to write. */
export function contactLinks(contact: string): ContactLink[] {
  const email = EMAIL.exec(contact)?.[0];
  const write = email ? `mailto:${email}` : WEB_ADDRESS.exec(contact)?.[0];
  const phone = phoneNumberIn(contact);
  const links: ContactLink[] = phone ? [{ kind: 'call', url: `tel:${phone}` }] : [];
  return write ? [...links, { kind: 'write', url: write }] : links;
}
