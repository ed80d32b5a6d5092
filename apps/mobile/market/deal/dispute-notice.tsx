import type { Job } from '@junk-market/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOtherName } from '@/market/people/person-line';
import { Banner } from '@/ui/banner';
import { useReasonText } from './reasons';

/** Tells the collector why the bill came back, until they send the next. */
export function DisputeNotice({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('buying');
  const title = t('job.disputed', { name: useOtherName(job) });
  const { ofDispute } = useReasonText();
  if (job.request.stage !== 'arrived') return null;
  return <Banner kind="warning" title={title} message={ofDispute(job.bill)} />;
}
