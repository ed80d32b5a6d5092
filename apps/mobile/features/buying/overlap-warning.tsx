import { BEFORE_ARRIVAL, overlaps, type Span } from '@junk-market/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowText } from '@/market/deal/pickup-facts';
import { Banner } from '@/ui/banner';
import { usePickups } from './pickups';

export function OverlapWarning({ window }: { window: Span }): ReactNode {
  const { t } = useTranslation('buying');
  const windowText = useWindowText();
  const clashes = usePickups()
    .map(({ request }) => request)
    .filter((job) => BEFORE_ARRIVAL.includes(job.stage) && overlaps(job.window, window));
  return (
    <Banner
      kind="warning"
      title={t('listing.overlap', { count: clashes.length })}
      message={[...new Set(clashes.map((job) => windowText(job.window)))].join('\n')}
    />
  );
}
