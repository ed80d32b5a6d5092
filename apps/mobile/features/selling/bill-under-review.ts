import type { Job } from '@junk-market/client';
import { currentBill, type Doc } from '@junk-market/domain';
import { useState } from 'react';

interface BillUnderReview {
  bill: Doc<'bill'> | undefined;
  /** The version to compare it with: the one that the seller knows best. */
  earlier: Doc<'bill'> | undefined;
  /** It took the place of another on this screen, so a tap on Confirm was meant for that one. */
  isUnseen: boolean;
  markSeen(): void;
}

export function useBillUnderReview({ bills }: Job): BillUnderReview {
  const bill = currentBill(bills);
  const number = bill?.number ?? 0;
  const [seen, setSeen] = useState<number[]>([]);
  const markSeen = () => setSeen([...seen, number]);
  if (bill && seen.length === 0) markSeen();
  const before = bills.filter((each) => each.number < number).reverse();
  return {
    bill,
    earlier:
      before.find(({ status }) => status === 'confirmed') ??
      before.find((each) => each.status === 'disputed' || seen.includes(each.number)) ??
      before[0],
    isUnseen: bill?.status === 'sent' && !seen.includes(number),
    markSeen,
  };
}
