import type { Job } from '@junk-market/client';
import { OPEN } from '@junk-market/domain';

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressFact } from '@/market/deal/address-fact';
import { ItemList } from '@/market/deal/item-list';
import { JobTimeline } from '@/market/deal/job-timeline';
import { PhotoStrip } from '@/market/deal/photo-strip';
import { AccessFacts, WindowFact } from '@/market/deal/pickup-facts';
import { QuestionFacts } from '@/market/deal/question-facts';
import { GuidePrice } from '@/market/widgets/guide-price';
import { MarketMap } from '@/market/widgets/market-map';
import { Section } from '@/ui/layout';
import { Slip } from '@/ui/slip';
import { CorrectAddress } from './correct-address';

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
          <QuestionFacts questions={request.questions?.filter(({ answer }) => answer)} />
        </Slip>
      </Section>
      <Section title={t('request.pickup')}>
        <Slip>
          <WindowFact window={request.window} />
          {address && <AddressFact place={address} />}
          <CorrectAddress job={job} />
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
