import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientValue } from '@/market/session/client';
import { onForegroundChange } from '@/platform/foreground';
import { locationPermission, startTracking, stopTracking } from '@/platform/location';
import './report-positions';

/** Tracks exactly while there is a job to travel to. Tells whether that is wanted but failing. */
export function useLocationSharing(): boolean {
  const { t } = useTranslation('account', { keyPrefix: 'sharing' });
  const jobId = useClientValue(({ location }) => location.job()?.requestId);
  const [failing, setFailing] = useState(false);
  // Unmounting stops nothing: Android drops the screens of a phone in a pocket, mid-journey.
  useEffect(() => {
    if (!jobId) return void stopTracking();
    const start = async () =>
      setFailing((await startTracking({ title: t('title'), body: t('body') })) !== 'started');
    void start();
    // Android's own prompt counts as leaving the app, so a return must not prompt again.
    return onForegroundChange(async (inFront) => {
      if (inFront && (await locationPermission()) === 'granted') await start();
    });
  }, [jobId, t]);
  return failing && jobId !== undefined;
}
