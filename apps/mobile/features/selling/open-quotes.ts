import type { Job } from '@junk-market/client';
import { can, type Doc } from '@junk-market/domain';

/** The quotes that can be accepted now, best first. */
export function openQuotes({ request, quotes }: Job): Doc<'quote'>[] {
  if (!can(request, 'seller', 'accept')) return [];
  return quotes.filter(({ status }) => status === 'active');
}
