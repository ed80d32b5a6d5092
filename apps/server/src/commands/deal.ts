import { type DealCommand, type Refusal, type Result, refuse } from '@junk-market/domain';
import {
  type Account,
  counterpartOf,
  type Deal,
  decide,
  type Facts,
} from '@junk-market/domain/server';
import { geography } from '../geography';
import { readSite } from '../installation';
import type { Market } from '../market';
import type { Outcome } from '../records/repository';
import { type Reply, replyTo } from './caller';
import { missingPhoto } from './photos';

export function changeDeal(
  market: Market,
  actor: Account,
  command: DealCommand,
): Promise<Result<Outcome<Deal>>> {
  return market.deals.change(command.requestId, async (deal, now) => {
    if (!deal) return refuse('notFound');
    const counterpartId = counterpartOf(deal, command, actor.id);
    const counterpart = counterpartId ? await market.accounts.read(counterpartId) : undefined;
    const cashAllowed = command.type === 'markPaid' && (await readSite(market.store)).cashAllowed;
    const facts: Facts = { now, actor, counterpart, cashAllowed, geography };
    const decided = decide(deal, command, facts);
    if (!decided.ok || decided.value.state === deal) return decided;
    return (await missingPhotoOf(market, actor, command)) ?? decided;
  });
}

export async function dealCommand(
  market: Market,
  actor: Account,
  command: DealCommand,
): Promise<Result<Reply>> {
  return replyTo(actor.id, await changeDeal(market, actor, command));
}

function missingPhotoOf(
  market: Market,
  { id: ownerId }: Account,
  command: DealCommand,
): Promise<Refusal | undefined> | undefined {
  const scope = command.requestId;
  if (command.type === 'edit') return missingPhoto(market, { scope, ownerId }, command.photoIds);
  if (command.type !== 'sendBill' || !command.scalePhotoId) return undefined;
  return missingPhoto(market, { scope, ownerId }, [command.scalePhotoId]);
}
