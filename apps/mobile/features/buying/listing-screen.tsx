import type { Doc, MarketEvent } from '@junk-market/domain';
import { Redirect, router } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRequest, useRouteId } from '@/market/deal/job-gate';
import { WindowFact } from '@/market/deal/pickup-facts';
import { useDocuments, useJob, useListing } from '@/market/hooks/documents';
import { useNow, useUser } from '@/market/session/client';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Slip } from '@/ui/slip';
import { Stamp } from '@/ui/stamp';
import { LoadingState } from '@/ui/states';
import { Text } from '@/ui/text';
import { useMyQuotes } from './my-quotes';
import { OpenListing } from './open-listing';
import { QuoteSummary } from './quote-summary';

const ENDINGS: readonly MarketEvent[] = ['quote.rejected', 'request.cancelled', 'request.expired'];

export function ListingScreen(): ReactNode {
  const { t } = useTranslation('buying');
  const id = useRouteId();
  const now = useNow();
  const { hiddenPeople } = useUser();
  const job = useJob(id);
  const listing = useListing(id);
  const quote = useMyQuotes().get(id);
  const title = t('listing.title');

  if (job) return <Redirect href={job.role === 'buyer' ? `/job/${id}` : `/request/${id}`} />;
  // An accepted quote arrives a moment before its job.
  if (quote?.status === 'accepted') {
    return (
      <Screen title={title} back="/nearby">
        <LoadingState />
      </Screen>
    );
  }
  if (listing && listing.window.endsAt > now && !hiddenPeople.includes(listing.sellerId)) {
    const active = quote?.status === 'active' ? quote : undefined;
    return <OpenListing key={id} listing={listing} quote={active} />;
  }
  return quote ? <ClosedListing quote={quote} /> : <MissingRequest key={id} title={title} />;
}

function ClosedListing({ quote }: { quote: Doc<'quote'> }): ReactNode {
  const { t } = useTranslation(['buying', 'wording']);
  // A quote is rejected however its request ends. Only the inbox knows why.
  const cause = useDocuments('notification').find(
    ({ requestId, event }) => requestId === quote.requestId && ENDINGS.includes(event),
  )?.event;
  const findMore = () => router.dismissTo('/nearby');
  return (
    <Screen
      title={t('listing.title')}
      back="/nearby"
      actions={
        <Button variant="primary" icon={MapPin} label={t('listing.findMore')} onPress={findMore} />
      }
    >
      <Slip>
        <Stamp
          label={t(cause === 'quote.rejected' ? 'listing.notChosen' : 'listing.closed')}
          icon={CircleX}
          tone="faded"
        />
        <Text bold>{cause ? t(`wording:event.${cause}`) : t('listing.closedMessage')}</Text>
        <WindowFact window={quote.about.window} />
        <QuoteSummary quote={quote} />
      </Slip>
    </Screen>
  );
}
