import {
  type Doc,
  priceOfRates,
  type RateCard,
  type Rates,
  type Refusal,
  ratesFromCard,
  refuse,
} from '@junk-market/domain';
import { z } from 'zod';
import type { AmountText } from '@/market/fields/amount-fields';

export const quoteDraftSchema = z.object({
  /** The listing's revision, whose items the rates stand for. */
  revision: z.number(),
  mode: z.enum(['price', 'rates']),
  price: z.string(),
  rates: z.array(z.object({ text: z.string(), taking: z.boolean() })),
  keepRates: z.boolean(),
  message: z.string(),
});
export type QuoteDraft = z.infer<typeof quoteDraftSchema>;

interface Sources {
  listing: Doc<'listing'>;
  /** The active quote that is being edited. */
  quote: Doc<'quote'> | undefined;
  card: RateCard;
}

export function startingDraft({ listing, quote, card }: Sources, text: AmountText): QuoteDraft {
  const rates = quote?.rates ?? ratesFromCard(listing.items, card);
  const byRates = quote ? quote.rates !== undefined : rates.some((rate) => rate !== undefined);
  return {
    revision: listing.revision,
    mode: byRates ? 'rates' : 'price',
    price: quote ? text.moneyText(quote.price) : '',
    rates: rates.map((rate) => ({
      text: typeof rate === 'number' ? text.moneyText(rate) : '',
      taking: rate !== null,
    })),
    keepRates: false,
    message: quote?.message ?? '',
  };
}

export interface QuoteReading {
  /** Of what can be read so far. */
  total: number;
  /** Absent for one price. A rate that cannot be read counts as not taken. */
  rates?: Rates;
  rateFaults: (Refusal | undefined)[];
  priceFault?: Refusal | undefined;
}

export function readDraft(
  draft: QuoteDraft,
  listing: Doc<'listing'>,
  text: AmountText,
): QuoteReading {
  const tooLow = refuse('priceRequired');
  if (draft.mode === 'price') {
    const price = text.readMoney(draft.price);
    if (!price.ok) return { total: 0, rateFaults: [], priceFault: price };
    return { total: price.value, rateFaults: [], priceFault: price.value > 0 ? undefined : tooLow };
  }
  const read = draft.rates.map((rate) => (rate.taking ? text.readMoney(rate.text) : undefined));
  const rates = read.map((rate) => (rate?.ok ? rate.value : null));
  const rateFaults = read.map((rate) => (rate?.ok ? undefined : rate));
  const total = priceOfRates(listing.items, rates);
  const priceFault = total > 0 || rateFaults.some(Boolean) ? undefined : tooLow;
  return { total, rates, rateFaults, priceFault };
}
