import type { Job } from '@junk-market/client';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersonName } from '@/market/people/person-line';
import { CommandButton } from '@/market/widgets/command-button';
import { onForegroundChange } from '@/platform/foreground';
import { openSettings } from '@/platform/links';
import { locationPermission, requestLocation } from '@/platform/location';
import { Banner } from '@/ui/banner';
import { Button, type ButtonProps } from '@/ui/button';
import { usePickups } from './pickups';

function useLocationPermission() {
  const [denied, setDenied] = useState(false);
  useEffect(() => {
    const look = () => void locationPermission().then((state) => setDenied(state === 'denied'));
    look();
    // Coming back from Settings.
    return onForegroundChange((inFront) => inFront && look());
  }, []);
  const ask = async () => {
    const granted = await requestLocation();
    setDenied(!granted);
    return granted;
  };
  return { denied, ask };
}

export function StartTravel({
  job,
  variant,
}: { job: Job } & Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation(['buying', 'common']);
  const nameOf = usePersonName();
  const { denied, ask } = useLocationPermission();
  const { requestId } = job.request;
  const journey = usePickups().find(({ request }) => request.stage === 'travelling');
  return (
    <>
      {denied && (
        <Banner
          kind="warning"
          icon={MapPinOff}
          title={t('job.locationOff')}
          message={t(openSettings ? 'job.locationWhy' : 'job.locationInBrowser')}
        >
          {openSettings ? (
            <Button icon={Settings} label={t('job.openSettings')} onPress={openSettings} />
          ) : (
            <Button icon={RotateCw} label={t('common:retry')} onPress={ask} />
          )}
        </Banner>
      )}
      <CommandButton
        command="startTravel"
        input={async () => ((await ask()) ? { requestId } : undefined)}
        variant={variant}
        icon={Truck}
        label={t('job.startTravel')}
        disabled={denied}
        disabledReason={journey && t('job.oneJourney', { name: nameOf(journey.request.seller) })}
      />
    </>
  );
}
