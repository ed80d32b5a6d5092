import { type Doc, isFarAboveGuide } from '@junk-market/domain';
import { useTranslation } from 'react-i18next';
import { useGuides } from '@/market/hooks/guides';

/** The warning for a quote that is far above the going price near the request, if it is. */
export function useHighQuoteWarning({
  lat,
  lng,
}: Doc<'request'>): (quote: Doc<'quote'>) => string | undefined {
  const { t } = useTranslation('selling');
  const guides = useGuides({ lat, lng });
  return (quote) =>
    isFarAboveGuide(quote, quote.about.items, guides) ? t('quotes.farAbove') : undefined;
}
