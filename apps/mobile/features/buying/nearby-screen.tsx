import { workingAreaOf } from '@junk-market/client';
import { isInArea, mayCollect } from '@junk-market/domain';
import { router } from 'expo-router';
import Radar from 'lucide-react-native/icons/radar';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useDocuments } from '@/market/hooks/documents';
import { useClient, useNow, useUser } from '@/market/session/client';
import { Announcements } from '@/market/widgets/announcements';
import { CommandButton } from '@/market/widgets/command-button';
import { PushOffer } from '@/market/widgets/push-offer';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ListScreen } from '@/ui/list-screen';
import { EmptyFeedScene } from '@/ui/pictures/scenes';
import { EmptyState } from '@/ui/states';
import { FeedControls } from './feed-controls';
import { FeedMap } from './feed-map';
import { FeedRow } from './feed-row';
import { feedWithInvitations } from './invited-feed';
import { useMyQuotes } from './my-quotes';
import { NotApproved } from './not-approved';

export function NearbyScreen(): ReactNode {
  return mayCollect(useUser()) ? <Feed /> : <NotApproved />;
}

function Feed(): ReactNode {
  const { t } = useTranslation('buying');
  const format = useFormat();
  const client = useClient();
  const user = useUser();
  const now = useNow();
  const listings = useDocuments('listing');
  const invitations = useDocuments('invitation');
  const quotes = useMyQuotes();
  const feed = useMemo(
    () => feedWithInvitations({ listings, invitations }, user, now),
    [listings, user, now, invitations],
  );
  const area = useMemo(() => workingAreaOf(user), [user]);
  const [mapShown, setMapShown] = useState(false);
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const picked = feed.filter(({ listing }) => pickedIds.includes(listing.requestId));

  const pick = (ids: string[]) =>
    ids.length === 1 ? router.push(`/listing/${ids[0]}`) : setPickedIds(ids);
  const quotedPrice = (requestId: string) => {
    const quote = quotes.get(requestId);
    return quote?.status === 'active' ? quote.price : undefined;
  };
  const header = (
    <>
      <PushOffer of="nearby" />
      <Announcements to="buyer" />
      <FeedControls mapShown={mapShown} onToggleMap={() => setMapShown(!mapShown)} />
      {mapShown && area && <FeedMap feed={feed} area={area} onPick={pick} />}
      {picked.length > 0 && (
        <Banner message={t('feed.picked', { count: picked.length })}>
          <Button label={t('feed.showAll')} onPress={() => setPickedIds([])} />
        </Banner>
      )}
    </>
  );
  return (
    <ListScreen
      title={t('feed.title')}
      subtitle={t('feed.count', {
        count: feed.filter(({ listing }) => area && isInArea(area, listing)).length,
        radius: format.distance(user.buyerRadiusKm),
      })}
      headerAction={
        <Button icon={Tags} label={t('rateCard.title')} onPress={() => router.push('/rate-card')} />
      }
      header={header}
      items={picked.length > 0 ? picked : feed}
      keyOf={({ listing }) => listing.requestId}
      renderItem={(entry) => (
        <FeedRow
          {...entry}
          quotedPrice={quotedPrice(entry.listing.requestId)}
          rateCard={user.rateCard}
        />
      )}
      empty={<EmptyFeed filtered={user.wantedMaterials.length > 0} />}
      onRefresh={() => client.start()}
    />
  );
}

function EmptyFeed({ filtered }: { filtered: boolean }): ReactNode {
  const { t } = useTranslation('buying', { keyPrefix: 'feed' });
  return (
    <EmptyState
      picture={<EmptyFeedScene />}
      title={t('empty')}
      message={t(filtered ? 'emptyFiltered' : 'emptyHint')}
    >
      {filtered ? (
        <CommandButton
          command="updateProfile"
          input={{ wantedMaterials: [] }}
          label={t('showAll')}
        />
      ) : (
        <Button icon={Radar} label={t('widen')} onPress={() => router.push('/area')} />
      )}
    </EmptyState>
  );
}
