import type { MarketClient } from '@junk-market/client';
import { pushToken, requestPush } from '@/platform/push';
import { createSerialQueue } from '@/platform/serial-queue';

const TOKEN_KEY = 'pushToken';

/** Adding and removing run in order, or a sign-out could miss a token that is still being added. */
const enqueue = createSerialQueue();

/** Tells the server where to push, if this device may be pushed to. It never prompts. */
export async function registerDevice(client: MarketClient, changedToken?: string): Promise<void> {
  const token = changedToken ?? (await pushToken());
  if (!token) return;
  await enqueue(async () => {
    if (token !== client.store.getString(TOKEN_KEY)) await removeToken(client);
    const added = await client.send('addDevice', { token });
    if (added.ok) client.store.set(TOKEN_KEY, token);
  });
}

export function unregisterDevice(client: MarketClient): Promise<void> {
  return enqueue(() => removeToken(client));
}

async function removeToken(client: MarketClient): Promise<void> {
  const token = client.store.getString(TOKEN_KEY);
  if (token) await client.send('removeDevice', { token });
}

export async function askForPush(client: MarketClient, channelName: string): Promise<void> {
  if (await requestPush(channelName)) await registerDevice(client);
}
