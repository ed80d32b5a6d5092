import type { Job } from '@junk-market/client';
import { type BillLineInput, keepsQuote, priceBill } from '@junk-market/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner';

interface QuoteNoticeProps {
  job: Job;
  /** Undefined for a line that is not filled in yet. */
  lines: (BillLineInput | undefined)[];
}

/** Tells the collector, before they send it, that a bill would count against their record. */
export function QuoteNotice({ job: { items, acceptedQuote }, lines }: QuoteNoticeProps): ReactNode {
  const { t } = useTranslation('billing');
  const filledIn = lines.flatMap((line) => line ?? []);
  if (!acceptedQuote || lines.length === 0 || filledIn.length < lines.length) return null;
  if (keepsQuote(priceBill(filledIn), items, acceptedQuote)) return null;
  return <Banner kind="warning" message={t('bill.breaksQuote')} />;
}
