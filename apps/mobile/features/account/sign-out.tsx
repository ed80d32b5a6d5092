import type { MarketClient } from '@junk-market/client';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { releaseClient } from '@/market/active-client';
import { useClient } from '@/market/client';
import { storedIdentity } from '@/market/identity';
import { unregisterDevice } from '@/market/push-device';
import { stopTracking } from '@/platform/location';
import { signOutOfGoogle } from '@/platform/sign-in/google';
import { wipeAccount } from '@/platform/wipe';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';

/** How long a slow server may hold up a sign-out. */
const PATIENCE_MS = 3000;

function briefly(work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    void work.finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

async function signOut(client: MarketClient): Promise<void> {
  const google = client.status.config?.google;
  if (google && storedIdentity(client.userId)?.provider === 'google') void signOutOfGoogle(google);
  await briefly(unregisterDevice(client));
  const ending = client.signOut();
  releaseClient();
  await Promise.allSettled([briefly(ending), stopTracking(), wipeAccount(client.userId)]);
  router.replace('/sign-in');
}

export function SignOutButton({ variant }: { variant?: 'quiet' }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const client = useClient();
  const [step, setStep] = useState<'idle' | 'asking' | 'busy'>('idle');
  const busy = step === 'busy';
  const confirm = () => {
    setStep('busy');
    void signOut(client);
  };
  return (
    <>
      <Button
        variant={variant}
        icon={LogOut}
        label={t('button')}
        onPress={() => setStep('asking')}
      />
      <Dialog
        visible={step !== 'idle'}
        title={t('title')}
        message={t('message')}
        confirm={{ label: t('button'), icon: LogOut, busy, onPress: confirm }}
        onClose={() => busy || setStep('idle')}
      />
    </>
  );
}
