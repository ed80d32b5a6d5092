import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { adoptMarket, useLanguage } from '@/i18n/language';
import { useSite } from '@/market/hooks/documents';
import { useClient, useClientValue, useOnline } from '@/market/session/client';
import { openSettings } from '@/platform/links';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ScreenNotice } from '@/ui/screen';
import { OutboxNotice, useRefusalNews } from './outbox-notice';
import { UpdateNotice } from './update';
import { useLocationSharing } from './use-location-sharing';
import { usePush } from './use-push';

/** Ties the account to the device's pushes, location and language, and says what is amiss. */
export function OnDevice({ children }: { children: ReactNode }): ReactNode {
  const online = useOnline();
  const notSharing = useLocationSharing();
  const outdated = useClientValue(({ status }) => status.update === 'advised');
  usePush();
  usePushLanguage();
  useMarketName();
  useRefusalNews();
  const notices = useMemo(
    () => (
      <>
        {!online && <OfflineNotice />}
        <OutboxNotice />
        {notSharing && <NotSharingNotice />}
        {outdated && <UpdateNotice />}
      </>
    ),
    [online, notSharing, outdated],
  );
  return <ScreenNotice value={notices}>{children}</ScreenNotice>;
}

function useMarketName(): void {
  const { name, language } = useSite();
  useEffect(() => adoptMarket(name, language), [name, language]);
}

function usePushLanguage(): void {
  const client = useClient();
  const online = useOnline();
  const { code } = useLanguage();
  // The profile is read and not followed, or two devices in two languages would take turns for ever.
  useEffect(() => {
    if (online && client.user?.locale !== code) void client.send('updateProfile', { locale: code });
  }, [client, online, code]);
}

function OfflineNotice(): ReactNode {
  const { t } = useTranslation('market');
  return <Banner icon={WifiOff} message={t('offline')} />;
}

function NotSharingNotice(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <Banner kind="warning" icon={MapPinOff} message={t('sharing.failing')}>
      {openSettings && <Button label={t('openSettings')} onPress={openSettings} />}
    </Banner>
  );
}
