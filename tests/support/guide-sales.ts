import { DAY, HOUR } from '@junk-market/domain';
import { guideSpan } from '@junk-market/domain/server';
import { NEWSPAPER, saleAt } from './sale';

/** One paid sale of newspaper at each rate, each between two new people. */
export async function salesAtRates(site, rates) {
  for (const unitPrice of rates) {
    await saleAt(site, 'paid', { lines: [{ ...NEWSPAPER, qty: 10_000, unitPrice }] });
  }
}

/** Moves the clock to just after the sales so far have come to count. */
export function startOfFortnight(server) {
  return server.advance(guideSpan(server.now()).endsAt + 14 * DAY + 2 * HOUR - server.now());
}
