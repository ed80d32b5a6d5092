import { index, ok, type Report, refuse } from '@junk-market/domain';
import { partyOf, personIn } from '@junk-market/domain/server';
import type { Market } from '../market';
import type { Document } from '../store/store';
import type { CommandHandler } from './caller';

export interface FiledReport extends Document, Report {
  reporterId: string;
  reportedId: string;
  createdAt: number;
}

/** It names its subject and copies none of it, and goes when either person's data is purged. */
export const report: CommandHandler<'report'> = async (
  market,
  actor,
  { commandId, subject, reason, note },
) => {
  const reportedId = await personBehind(market, actor.id, subject);
  if (!reportedId || reportedId === actor.id) return refuse('notFound');
  const filed: FiledReport = {
    _id: `report:${actor.id}:${commandId}`,
    type: 'report',
    version: 1,
    audience: [index.queue('reports'), index.past(actor.id), index.past(reportedId)],
    reporterId: actor.id,
    reportedId,
    subject,
    reason,
    note,
    createdAt: market.now(),
  };
  await market.store.putNewer([filed]);
  return ok({ documents: [] });
};

async function personBehind(
  { accounts, deals }: Market,
  reporterId: string,
  subject: Report['subject'],
): Promise<string | undefined> {
  if (subject.kind === 'person') return (await accounts.read(subject.userId))?.id;
  const deal = await deals.read(subject.requestId);
  if (!deal || subject.kind === 'request') return deal?.seller.id;
  const message = deal.messages.find(({ id }) => id === subject.messageId);
  return message && partyOf(deal, reporterId) !== 'bidder'
    ? personIn(deal, message.by)?.id
    : undefined;
}
