import { browserKeysSchema } from '@junk-market/domain';
import type * as Phone from '.';
import type { PushDevice, PushServer } from './types';

export const USES_WEB_PUSH: boolean = true;

export const pushPermission: typeof Phone.pushPermission = async () => {
  if ('serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window) {
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  }
  // Only Apple's browsers have `standalone`, and it is true on the Home Screen.
  return 'standalone' in navigator && !navigator.standalone ? 'needsInstall' : 'unsupported';
};

/** Call it straight from a tap, or Safari and Firefox refuse. */
export const requestPush: typeof Phone.requestPush = async () =>
  (await Notification.requestPermission()) === 'granted';

async function subscribe({ key, pushesTo }: PushServer): Promise<PushDevice> {
  await navigator.serviceWorker.register('/sw.js');
  const { pushManager } = await navigator.serviceWorker.ready;
  const held = await pushManager.getSubscription();
  // A browser goes on holding a subscription that its push service has ended.
  if (held && !pushesTo(held.endpoint)) await held.unsubscribe();
  const subscription = await pushManager.subscribe({
    userVisibleOnly: true,
    applicationServerKey: key,
  });
  return {
    token: subscription.endpoint,
    keys: browserKeysSchema.parse(subscription.toJSON().keys),
  };
}

export const pushDevice: typeof Phone.pushDevice = async (server) =>
  (await pushPermission()) === 'granted' ? subscribe(server).catch(() => undefined) : undefined;

export const onPushTokenChange: typeof Phone.onPushTokenChange = () => () => undefined;

/** A tap with no page open needs nothing here: the service worker opens the link itself. */
export const onPushTap: typeof Phone.onPushTap = (listener) => {
  const deliver = ({ data: message, ports }: MessageEvent) => {
    if (message?.type !== 'PUSH_TAPPED') return;
    listener(message.data);
    ports[0]?.postMessage('opened');
  };
  navigator.serviceWorker?.addEventListener('message', deliver);
  return () => navigator.serviceWorker?.removeEventListener('message', deliver);
};

/** Unsubscribing here also ends the pushes of someone who signs out offline. */
export const clearPushes: typeof Phone.clearPushes = async () => {
  if ((await pushPermission()) !== 'granted') return;
  const registration = await navigator.serviceWorker.getRegistration();
  for (const shown of (await registration?.getNotifications()) ?? []) shown.close();
  await (await registration?.pushManager.getSubscription())?.unsubscribe();
};
