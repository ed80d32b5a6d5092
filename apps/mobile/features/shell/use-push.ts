import { idSchema, NO_REQUEST } from '@junk-market/domain';
import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useClient, useClientValue, useOnline, useUser } from '@/market/session/client';
import { askForPush, registerDevice, usePushOffered } from '@/market/session/push-device';
import { onForegroundChange } from '@/platform/foreground';
import {
  onPushTap,
  onPushTokenChange,
  pushPermission,
  requestPush,
  USES_WEB_PUSH,
} from '@/platform/push';
import { deviceStore } from '@/platform/storage';

const ASKED_KEY = 'pushAsked';
const pushSchema = z.object({ requestId: idSchema.default(NO_REQUEST), type: z.string() });

function openPush(data: unknown): void {
  const push = pushSchema.safeParse(data).data;
  if (push)
    router.push({ pathname: '/open/[id]', params: { id: push.requestId, event: push.type } });
}

function usePushTaps(): void {
  const [group, section]: string[] = useSegments();
  // A tap that started the app waits for the first screen, whose redirect would replace its own.
  const arrived = group === '(market)' && section !== undefined && section !== 'start';
  useEffect(() => (arrived ? onPushTap(openPush) : undefined), [arrived]);
}

export function usePush(): void {
  const { t } = useTranslation('account');
  const client = useClient();
  const online = useOnline();
  const { roles, pushEnabled, standing, browsers } = useUser();
  const available = usePushOffered() && standing === 'active';
  const hasPosted = useClientValue(({ cache }) => cache.ofType('request').length > 0);
  // The question makes sense once a person is waiting to hear of quotes, or of requests.
  // A browser asks only after a tap, which `PushOffer` invites.
  const worthAsking =
    !USES_WEB_PUSH && available && pushEnabled && (hasPosted || roles.includes('buyer'));

  // A browser looks again when the server drops a subscription, which may be its own.
  const subscriptions = USES_WEB_PUSH && browsers?.join();

  usePushTaps();

  // biome-ignore lint/correctness/useExhaustiveDependencies: `subscriptions` only triggers the look
  useEffect(() => {
    if (!available || !online) return;
    void registerDevice(client);
    const stopTokens = onPushTokenChange((token) => void registerDevice(client, token));
    // Permission may have been given in the phone's settings meanwhile.
    const stopForeground = onForegroundChange((inFront) => inFront && registerDevice(client));
    return () => {
      stopTokens();
      stopForeground();
    };
  }, [client, available, online, subscriptions]);

  useEffect(() => {
    if (!worthAsking) return;
    void pushPermission().then((permission) => {
      // Android 12 and older allow pushes unasked, and still need the channel made.
      if (permission === 'granted') return void requestPush(t('alerts.channel'));
      if (permission !== 'undetermined' || deviceStore.getString(ASKED_KEY)) return;
      deviceStore.set(ASKED_KEY, 'yes');
      return askForPush(client, t('alerts.channel'));
    });
  }, [client, worthAsking, t]);
}
