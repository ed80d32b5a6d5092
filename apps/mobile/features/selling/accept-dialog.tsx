import type { Job } from '@junk-market/client';
import type { Doc, Refusal } from '@junk-market/domain';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WindowFact } from '@/market/deal/pickup-facts';
import { CommandDialog } from '@/market/widgets/command-button';
import { Banner } from '@/ui/banner';
import { Dialog } from '@/ui/dialog';
import { Readout } from '@/ui/readout';
import { openQuotes } from './open-quotes';
import { useQuoteWords } from './quote-words';

interface AcceptDialogProps {
  job: Job;
  /** The quote as it stood when the dialog opened. Only that revision can be accepted here. */
  seen: Doc<'quote'>;
  warning: string | undefined;
  onAccepted(): void;
  onClose(): void;
}

export function AcceptDialog({
  job,
  seen,
  warning,
  onAccepted,
  onClose,
}: AcceptDialogProps): ReactNode {
  const { t } = useTranslation(['selling', 'wording']);
  const wordsOf = useQuoteWords();
  const [stale, setStale] = useState(false);
  const { name, price, leaves } = wordsOf(seen);
  const noticeChange = ({ code }: Refusal) => {
    setStale(code === 'changed');
    return code === 'changed';
  };

  // This has no Accept, so that a second tap cannot take a price that was never read.
  if (stale) {
    const latest = openQuotes(job).find(({ buyerId }) => buyerId === seen.buyerId);
    return (
      <Dialog
        visible
        title={t('wording:refusal.changed')}
        message={t(latest ? 'accept.lookAgain' : 'accept.withdrawn')}
        onClose={onClose}
      >
        {latest && (latest.id !== seen.id || latest.revision !== seen.revision) && (
          <Readout
            label={t('accept.nowOffers', { name })}
            value={wordsOf(latest).price}
            note={t('accept.was', { price })}
          />
        )}
      </Dialog>
    );
  }
  return (
    <CommandDialog
      command="accept"
      input={{ requestId: seen.requestId, quoteId: seen.id, quoteRevision: seen.revision }}
      title={t('accept.title', { name })}
      message={t('accept.message', { name })}
      confirm={{ label: t('accept.confirm'), icon: Check }}
      closeLabel={t('accept.keep')}
      onRefused={noticeChange}
      onDone={onAccepted}
      onClose={onClose}
    >
      <Readout label={t('quotes.youReceive')} value={price} />
      <Banner kind="warning" message={warning} />
      <Banner kind="warning" message={leaves} />
      <WindowFact window={job.request.window} />
    </CommandDialog>
  );
}
