import type { Job } from '@junk-market/client';
import { can, type DealAction, ENDED, OPEN } from '@junk-market/domain';
import { useEffect, useMemo } from 'react';
import { useFormat } from '@/i18n/use-format';
import { type RequestDraft, useRequestDrafts } from '@/market/drafts/request-drafts';
import { isPublishedAs } from '@/market/drafts/request-input';
import { useJobs } from '@/market/hooks/documents';

export type HomeRow =
  { id: string; job: Job } | { id: string; draft: RequestDraft; published: boolean };

/** What only the seller can move on, the most pressing first. */
const AWAITED: DealAction[] = [
  'answerPayment',
  'confirmBill',
  'agreeNoDeal',
  'answerTime',
  'accept',
];

const ORDER: ((job: Job) => boolean)[] = [
  ...AWAITED.map((action) => (job: Job) => can(job.request, 'seller', action)),
  ({ request }) => request.stage === 'arrived' || request.stage === 'travelling',
  ({ request }) => can(request, 'seller', 'rate'),
  ({ request }) => !ENDED.includes(request.stage),
  () => true,
];

const rankOf = (job: Job) => ORDER.findIndex((applies) => applies(job));

/** A draft whose request exists was published, though it may have been changed since. */
function isSpent(draft: RequestDraft, job: Job, locale: string): boolean {
  const { stage } = job.request;
  if (draft.isEdit) return !OPEN.includes(stage);
  return ENDED.includes(stage) || isPublishedAs(draft, job, locale);
}

/** What needs the seller, then what waits on others, then drafts, then what is over. */
export function useHomeRows(): HomeRow[] {
  const allJobs = useJobs();
  const { locale } = useFormat();
  const { drafts, discard } = useRequestDrafts();
  const { rows, spent } = useMemo(() => {
    const jobs = allJobs.filter(({ role }) => role === 'seller');
    const jobRows = jobs
      .sort((a, b) => rankOf(a) - rankOf(b))
      .map((job) => ({ id: job.request.requestId, job }));
    const jobOf = (id: string) => jobRows.find((row) => row.id === id)?.job;
    const kept = Object.entries(drafts).map(([id, draft]) => ({
      id,
      draft,
      published: !!jobOf(id),
    }));
    const spent = kept.filter(({ id, draft }) => {
      const job = jobOf(id);
      return job && isSpent(draft, job, locale);
    });
    const isOver = ({ job }: { job: Job }) => ENDED.includes(job.request.stage);
    const rows = [
      ...jobRows.filter((row) => !isOver(row)),
      ...kept.filter((row) => !row.draft.isEdit && !spent.includes(row)),
      ...jobRows.filter(isOver),
    ];
    return { rows, spent };
  }, [allJobs, drafts, locale]);
  useEffect(() => {
    for (const { id } of spent) discard(id);
  }, [spent, discard]);
  return rows;
}
