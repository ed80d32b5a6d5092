// A deal keeps every version of its bill. At most one is confirmed, and at most one awaits an answer.
import type { Bill } from './entities';

type Version = Pick<Bill, 'status'>;

/** The version that the seller has yet to answer. Beside a confirmed one, it is a correction. */
export function unansweredBill<B extends Version>(bills: readonly B[]): B | undefined {
  return bills.find(({ status }) => status === 'sent');
}

/** The confirmed version, which stands until the seller agrees to another, or else the last. */
export function standingBill<B extends Version>(bills: readonly B[]): B | undefined {
  const valid = bills.filter(({ status }) => status !== 'void');
  return valid.find(({ status }) => status === 'confirmed') ?? valid[valid.length - 1];
}

/** The version that the seller checks, and that the collector's next one starts from. */
export function currentBill<B extends Version>(bills: readonly B[]): B | undefined {
  return unansweredBill(bills) ?? standingBill(bills);
}

/** Gives the version that has one status, if there is one, another status. */
export function restate<B extends Version>(
  bills: readonly B[],
  from: Bill['status'],
  to: Bill['status'],
): B[] {
  return bills.map((bill) => (bill.status === from ? { ...bill, status: to } : bill));
}
