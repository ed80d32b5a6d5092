import { type Job, jobOf } from '@junk-market/client';
import { can, type MarketDocument, MONEY_OWED } from '@junk-market/domain';

function screenOfJob({ request, role }: Job, event: string): string {
  if (event === 'message.new') return 'chat';
  if (event === 'rating.due' && can(request, role, 'rate')) return 'rate';
  if (role === 'buyer') {
    if (MONEY_OWED.includes(request.stage)) return 'pay';
    return event === 'bill.disputed' && can(request, role, 'sendBill') ? 'bill' : 'job';
  }
  if (can(request, role, 'confirmBill')) return 'review';
  return request.stage === 'travelling' ? 'tracking' : 'request';
}

/** Where an event leads, going by how its request stands now. Undefined if none of it is here. */
export function screenFor(
  documents: readonly MarketDocument[],
  userId: string,
  event: string,
): string | undefined {
  const job = jobOf(documents, userId);
  if (job) return screenOfJob(job, event);
  return documents.some(({ type }) => type === 'listing' || type === 'quote')
    ? 'listing'
    : undefined;
}
