import { type Doc, ratingAverage } from '@junk-market/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useQuoteTerms } from '@/market/deal/quote-terms';
import { useMaterials } from '@/market/hooks/materials';
import { usePersonName } from '@/market/people/person-line';

export interface QuoteWords {
  name: string;
  price: string;
  /** A lump sum or rates, and on what amounts. */
  terms: string;
  distance: string;
  /** What the buyer would leave behind. */
  leaves: string | undefined;
  spoken: string;
}

export function useQuoteWords(): (quote: Doc<'quote'>) => QuoteWords {
  const { t } = useTranslation(['selling', 'job']);
  const format = useFormat();
  const personName = usePersonName();
  const termsOf = useQuoteTerms();
  const { nameOf } = useMaterials();
  return ({ buyer, rates, about, distanceKm, message, ...quote }) => {
    const name = personName(buyer);
    const price = format.money(quote.price, quote.currency);
    const terms = termsOf({ rates, about });
    const distance =
      distanceKm > 0
        ? t('quotes.away', { distance: format.distance(distanceKm) })
        : t('quotes.veryNear');
    const left = about.items.filter((_, index) => rates?.[index] === null).map(nameOf);
    const items = left.join(t('job:items.separator'));
    const leaves = items ? t('quotes.leaves', { items }) : undefined;
    const stars = ratingAverage(buyer.tally);
    const rating = stars
      ? t('quotes.spoken.rated', { stars, count: buyer.tally.ratingCount })
      : t('quotes.spoken.unrated');
    const phrases = [terms, distance, leaves, message].flatMap((words) =>
      words ? t('sentence', { words }) : [],
    );
    const spoken = [t('quotes.spoken.offer', { name, price }), rating, ...phrases].join(' ');
    return { name, price, terms, distance, leaves, spoken };
  };
}
