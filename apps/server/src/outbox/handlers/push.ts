import { type MarketEvent, type Notice, OPEN, pushTopicOf } from '@junk-market/domain';
import { type Account, standingOf, wordingIn } from '@junk-market/domain/server';
import { dequal } from 'dequal';
import type { Handler, Market, TaskOf } from '../../market';
import type { PushMessage } from '../../providers/push/push';
import { requestIdOf } from '../../records/inbox';
import { nearbyBuyers } from './announce';

const TITLE = 'Junk Market';

/** After this many tries the news is stale, and it is in the inbox anyway. */
const MOST_ATTEMPTS = 8;

function wantsPush(account: Account, event: MarketEvent): boolean {
  const { pushEnabled, mutedTopics } = account.preferences;
  const reachable = standingOf(account) === 'active' && account.devices.length > 0;
  return reachable && pushEnabled && !mutedTopics.some((topic) => topic === pushTopicOf(event));
}

type Occasion = Pick<TaskOf<'push'>, 'id' | 'key' | 'attempts'>;

/** One message for each event and language. */
async function messagesFor(market: Market, { id, key }: Occasion, notices: Notice[]) {
  const people = await market.accounts.readMany([...new Set(notices.map(({ userId }) => userId))]);
  const accounts = new Map(people.map((account) => [account.id, account]));
  const messages = new Map<string, PushMessage>();
  for (const { userId, event } of notices) {
    const account = accounts.get(userId);
    if (!account || !wantsPush(account, event)) continue;
    const body = wordingIn(account.preferences.locale).event[event];
    const message = messages.get(`${event} ${body}`) ?? {
      id: `${key} ${event}`,
      userIds: [],
      title: TITLE,
      body,
      data: { requestId: requestIdOf(event, id), type: event },
    };
    message.userIds.push(userId);
    messages.set(`${event} ${body}`, message);
  }
  return [...messages.values()];
}

async function send(market: Market, occasion: Occasion, notices: Notice[]): Promise<undefined> {
  if (occasion.attempts >= MOST_ATTEMPTS) {
    market.log.warn({ attempts: occasion.attempts }, 'A push was given up; its inbox entry stands');
    return;
  }
  const messages = await messagesFor(market, occasion, notices);
  await Promise.all(messages.map((message) => market.providers.push?.send(message)));
}

export const push: Handler<'push'> = (market, task) => send(market, task, task.effect.notices);

export const pushNearby: Handler<'pushNearby'> = async (market, task) => {
  const deal = await market.deals.read(task.id);
  if (!deal || !OPEN.includes(deal.stage)) return;
  const buyers = await nearbyBuyers(market, deal);
  const notices = buyers.map((userId): Notice => ({ userId, event: 'request.nearby' }));
  await send(market, task, notices);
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
