import { jobOf, type MarketClient } from '@junk-market/client';
import { type MainAction, nextStepOf } from '@junk-market/domain';

interface Destination {
  screen: string;
  /** A form opens only from the event that asks for it. */
  event?: string;
}

/** The actions that have a screen of their own. The others are on the request or the job. */
const DESTINATIONS: Partial<Record<MainAction, Destination>> = {
  track: { screen: 'tracking' },
  confirmBill: { screen: 'review' },
  markPaid: { screen: 'pay' },
  seePayment: { screen: 'pay' },
  sendBill: { screen: 'bill', event: 'bill.disputed' },
  rate: { screen: 'rate', event: 'rating.due' },
};

/** Where an event leads, going by how its request stands now. Undefined if none of it is here. */
export function screenFor(
  client: MarketClient,
  requestId: string,
  event: string,
): string | undefined {
  const documents = client.cache.ofRequest(requestId);
  const job = jobOf(documents, client.userId);
  if (!job) {
    const isListed = documents.some(({ type }) => type === 'listing' || type === 'quote');
    return isListed ? 'listing' : undefined;
  }
  if (event === 'message.new') return 'chat';
  const { action } = nextStepOf(job.request, job.role, client.now());
  const own = action && DESTINATIONS[action];
  if (own && (own.event ?? event) === event) return own.screen;
  return job.role === 'seller' ? 'request' : 'job';
}
