import type { Doc } from '@junk-market/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WindowFact } from '@/market/deal/pickup-facts';
import { CommandButton } from '@/market/widgets/command-button';
import { Slip } from '@/ui/slip';
import { Text } from '@/ui/text';
import { useMyQuotes } from './my-quotes';
import { QuoteSummary } from './quote-summary';

/** Asks a bidder on a request that was posted again whether their quote stands. */
export function EarlierQuote({
  listing,
  onSent,
}: {
  listing: Doc<'listing'>;
  onSent(): void;
}): ReactNode {
  const { t } = useTranslation('doorstep', { keyPrefix: 'again' });
  const { requestId, copyOf = '', revision: listingRevision, window } = listing;
  const quotes = useMyQuotes();
  const earlier = quotes.get(copyOf);
  // After an edit, the earlier quote may be for other things.
  if (earlier?.status !== 'rejected' || listingRevision > 1 || quotes.has(requestId)) return null;
  const { rates, price, message } = earlier;
  return (
    <Slip accessibilityLabel={t('title')}>
      <Text variant="heading">{t('title')}</Text>
      <WindowFact window={window} />
      <QuoteSummary quote={earlier} />
      <CommandButton
        command="quote"
        input={{ requestId, listingRevision, message, ...(rates ? { rates } : { price }) }}
        icon={Check}
        label={t('stands')}
        onDone={onSent}
      />
    </Slip>
  );
}
