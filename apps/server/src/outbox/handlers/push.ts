import { type Notice, OPEN } from '@junk-market/domain';
import type { Account } from '@junk-market/domain/server';
import { dequal } from 'dequal';
import type { Handler, Market, TaskOf } from '../../market';
import { slicesInTurns } from '../../store/slices';
import { messagesFor } from '../push-message';
import { wantsPush } from '../push-services';
import { nearbyBuyers, newsOf } from './announce';

/** After this many tries the news is stale, and it is in the inbox anyway. */
const MOST_ATTEMPTS = 8;
const ACCOUNTS_PER_TURN = 200;

async function accountsOf({ accounts }: Market, notices: Notice[]): Promise<Map<string, Account>> {
  const found = new Map<string, Account>();
  const userIds = [...new Set(notices.map(({ userId }) => userId))];
  for await (const some of slicesInTurns(userIds, ACCOUNTS_PER_TURN)) {
    for (const account of await accounts.readMany(some)) found.set(account.id, account);
  }
  return found;
}

async function send(
  market: Market,
  task: TaskOf<'push'> | TaskOf<'pushNearby'>,
  notices: Notice[],
): Promise<undefined> {
  const { attempts, effect } = task;
  const service = market.pushServices.find(({ name }) => name === (effect.service ?? 'novu'));
  if (!service) return;
  if (attempts >= MOST_ATTEMPTS) {
    market.log.warn({ attempts }, 'A push was given up; its inbox entry stands');
    return;
  }
  const accounts = await accountsOf(market, notices);
  const told = notices.flatMap(({ userId, event }) => {
    const account = accounts.get(userId);
    return account && wantsPush(account, event, service) ? [{ account, event }] : [];
  });
  const messages = await messagesFor(market, task, told);
  const sending = messages.map(({ message, recipients }) => service.send(message, recipients));
  // A failure must not start the next try while other messages are still going out.
  await Promise.allSettled(sending);
  await Promise.all(sending);
}

export const push: Handler<'push'> = (market, task) => send(market, task, task.effect.notices);

export const pushNearby: Handler<'pushNearby'> = async (market, task) => {
  const deal = await market.deals.read(task.id);
  if (!deal || !OPEN.includes(deal.stage)) return;
  const buyers = await nearbyBuyers(market, deal);
  await send(market, task, await newsOf(market, deal, buyers));
};

/** Undefined for someone whom Novu must not know. */
async function devicesOf({ accounts }: Market, userId: string): Promise<string[] | undefined> {
  const account = await accounts.read(userId);
  return account?.deletionRequestedAt === undefined ? account?.devices : undefined;
}

/** Two of these can overtake each other, so each goes on until what it sent is still true. */
export const syncDevices: Handler<'syncDevices'> = async (market, task) => {
  const { push: service } = market.providers;
  const devices = await devicesOf(market, task.id);
  await (devices ? service?.setDevices(task.id, devices) : service?.forget(task.id));
  return dequal(devices, await devicesOf(market, task.id)) ? undefined : syncDevices(market, task);
};

export const forgetSubscriber: Handler<'forgetSubscriber'> = async ({ providers }, { id }) => {
  await providers.push?.forget(id);
};
