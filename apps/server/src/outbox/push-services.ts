import { type MarketEvent, pushTopicOf } from '@junk-market/domain';
import { type Account, type PushServiceName, standingOf } from '@junk-market/domain/server';

import type { Push, PushMessage } from '../providers/push/push';
import type { WebPush } from '../providers/push/web-push';

export interface PushService {
  name: PushServiceName;
  /** The tokens of the person's devices that this service reaches. */
  tokensOf(account: Account): string[];
  /** Throws if it must be tried again. */
  send(message: PushMessage, recipients: Account[]): Promise<void>;
}

type DropDevice = (userId: string, token: string) => Promise<unknown>;

export function toBrowsers(webPush: WebPush, dropDevice: DropDevice): PushService {
  return {
    name: 'web',
    tokensOf: ({ browsers = [] }) => browsers.map(({ token }) => token),
    async send(message, recipients) {
      const all = recipients.flatMap(({ id, browsers = [] }) =>
        browsers.map((browser) => ({ ...browser, userId: id })),
      );
      const { gone, failure } = await webPush.send(message, all);
      for (const { userId, token } of gone) await dropDevice(userId, token);
      if (failure) throw failure;
    },
  };
}

export function toPhones(novu: Push): PushService {
  return {
    name: 'novu',
    tokensOf: ({ devices }) => devices,
    send: (message) => novu.send(message),
  };
}

export function wantsPush(account: Account, event: MarketEvent, service: PushService): boolean {
  const { pushEnabled, mutedTopics } = account.preferences;
  const reachable = standingOf(account) === 'active' && service.tokensOf(account).length > 0;
  return reachable && pushEnabled && !mutedTopics.some((topic) => topic === pushTopicOf(event));
}
