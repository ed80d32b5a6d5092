import type { Job } from '@junk-market/client';
import { OPEN } from '@junk-market/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList } from '@/market/deal/item-list';
import { JobTimeline } from '@/market/deal/job-timeline';
import { PhotoStrip } from '@/market/deal/photo-strip';
import { AccessFacts, WindowFact } from '@/market/deal/pickup-facts';
import { GuidePrice } from '@/market/widgets/guide-price';
import { MarketMap } from '@/market/widgets/market-map';
import { Fact } from '@/ui/fact';
import { Section } from '@/ui/layout';
import { Slip } from '@/ui/slip';

/** What was published, and what has happened to it since. */
export function RequestFacts({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation(['selling', 'pickers']);
  const { request, items, address } = job;
  const addressText = address?.addressText || t('pickers:place.pinned');
  const choosing = OPEN.includes(request.stage);
  return (
    <>
      <Section title={t('request.items')}>
        <Slip>
          <PhotoStrip scope={request.requestId} photoIds={request.photos} />
          <ItemList
            items={items}
            note={({ materialId }) =>
              choosing && <GuidePrice point={request} materialId={materialId} />
            }
          />
        </Slip>
      </Section>
      <Section title={t('request.pickup')}>
        <Slip>
          <WindowFact window={request.window} />
          <Fact icon={MapPin}>{addressText}</Fact>
          <AccessFacts access={request.access} />
          <MarketMap
            label={t('request.pickupPlace')}
            size="small"
            pin={{ point: address ?? request, label: addressText }}
          />
        </Slip>
      </Section>
      <Section title={t('request.timeline')}>
        <Slip>
          <JobTimeline job={job} />
        </Slip>
      </Section>
    </>
  );
}
