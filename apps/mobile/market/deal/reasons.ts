import type { Bill, EndReason } from '@junk-market/domain';
import { useTranslation } from 'react-i18next';

interface ReasonText {
  ofDispute(bill: Pick<Bill, 'disputeReason' | 'disputeCodes'> | undefined): string;
  ofEnd(end: EndReason | undefined): string;
}

const together = (ready: string[], typed: string | undefined) =>
  [...ready, ...(typed ? [typed] : [])].join(' · ');

/** The ready reasons in the reader's language, and then what was typed. Empty if there is neither. */
export function useReasonText(): ReasonText {
  const { t } = useTranslation(['job', 'selling']);
  return {
    ofDispute: ({ disputeCodes = [], disputeReason } = {}) =>
      together(
        disputeCodes.map((code) => t(`selling:dispute.usual.${code}`)),
        disputeReason,
      ),
    ofEnd: ({ reasonCodes = [], reason } = {}) =>
      together(
        reasonCodes.map((code) => t(`noDeal.usual.${code}`)),
        reason,
      ),
  };
}
