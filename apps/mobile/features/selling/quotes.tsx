import type { Job } from '@junk-market/client';
import type { Doc } from '@junk-market/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadAloud } from '@/market/widgets/read-aloud';
import { Section } from '@/ui/layout';
import { usePaging } from '@/ui/paging';
import { LeaderRow, Slip } from '@/ui/slip';
import { Hint } from '@/ui/text';
import { AcceptDialog } from './accept-dialog';
import { Comparison } from './comparison';
import { useHighQuoteWarning } from './high-quote';
import { openQuotes } from './open-quotes';
import { QuoteSlip } from './quote-slip';
import { useQuoteWords } from './quote-words';

const SHOWN_AT_FIRST = 6;
const QUOTES_PER_PAGE = 20;

/** The choice between quotes. Its dialog outlives the list, so that a lost race is told. */
export function OpenQuotes({ job, onAccepted }: { job: Job; onAccepted(): void }): ReactNode {
  const { t } = useTranslation('selling', { keyPrefix: 'quotes' });
  const wordsOf = useQuoteWords();
  const warningOf = useHighQuoteWarning(job.request);
  const [seen, setSeen] = useState<Doc<'quote'>>();
  const quotes = openQuotes(job);
  const count = quotes.length;
  const paging = usePaging(count, QUOTES_PER_PAGE, SHOWN_AT_FIRST);
  const shown = quotes.slice(0, paging.count);
  const oneMorePage = count <= paging.count + QUOTES_PER_PAGE;
  const spoken = [
    t('spoken.count', { count }),
    ...shown.flatMap((quote) => [wordsOf(quote).spoken, warningOf(quote) ?? []].flat()),
  ];
  const slips = shown.map((quote, index) => (
    <QuoteSlip
      key={quote.id}
      quote={quote}
      isFirst={index === 0}
      warning={warningOf(quote)}
      onAccept={setSeen}
    />
  ));
  return (
    <>
      {count > 0 && (
        <Section title={t('title')} action={<ReadAloud text={spoken.join(' ')} />}>
          <Hint text={t('order')} />
          {slips}
          {paging.more(oneMorePage ? { label: t('showAll', { count }) } : {})}
        </Section>
      )}
      <Comparison items={job.items} quotes={shown} />
      {seen && (
        <AcceptDialog
          job={job}
          seen={seen}
          warning={warningOf(seen)}
          onAccepted={onAccepted}
          onClose={() => setSeen(undefined)}
        />
      )}
    </>
  );
}

/** The quote that was accepted, and the best of those that were not. */
export function DecidedQuotes({ job: { quotes, acceptedQuote } }: { job: Job }): ReactNode {
  const { t } = useTranslation('selling', { keyPrefix: 'quotes' });
  const wordsOf = useQuoteWords();
  if (!acceptedQuote) return null;
  const others = quotes.filter((quote) => quote !== acceptedQuote);
  return (
    <Section title={t('title')}>
      <Slip accessibilityLabel={t('title')}>
        {[acceptedQuote, ...others].slice(0, SHOWN_AT_FIRST).map((quote) => {
          const { name, price } = wordsOf(quote);
          const accepted = quote === acceptedQuote;
          return (
            <LeaderRow
              key={quote.id}
              label={name}
              value={price}
              strong={accepted}
              tone={accepted ? 'ink' : 'faded'}
              detail={t(accepted ? 'status.accepted' : 'status.rejected')}
            />
          );
        })}
      </Slip>
    </Section>
  );
}
