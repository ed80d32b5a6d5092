import { generateVAPIDKeys, type VapidKeys } from 'web-push';
import type { Document, Store } from '../../store/store';

const KEYS_ID = 'webPushKeys';

/** Subscriptions are tied to these keys, so they stay in the database, with every backup and move. */
export async function openWebPushKeys(store: Store): Promise<VapidKeys> {
  const stored = await store.get<Document & VapidKeys>(KEYS_ID);
  if (stored) return stored;
  // Another server may be doing the same, so the winner's are read back.
  await store.putNewer([
    { _id: KEYS_ID, type: KEYS_ID, version: 1, audience: [], ...generateVAPIDKeys() },
  ]);
  return openWebPushKeys(store);
}
