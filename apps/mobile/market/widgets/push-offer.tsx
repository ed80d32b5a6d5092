import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useUser } from '@/market/session/client';
import { askForPush, usePushState } from '@/market/session/push-device';
import { USES_WEB_PUSH } from '@/platform/push';
import { toast } from '@/ui/announcer';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Fact } from '@/ui/fact';
import { Row, Stack } from '@/ui/layout';

const DECLINED_KEY = 'pushDeclined';

/** Offers a browser's pushes where someone has begun to wait for news. A phone asks by itself. */
export function PushOffer({ of }: { of: 'quotes' | 'nearby' }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'alerts' });
  const { store } = useClient();
  const { pushEnabled } = useUser();
  const kind = usePushState()?.kind;
  const [declined, setDeclined] = useState(false);
  const [explained, setExplained] = useState(false);
  const possible = kind === 'undetermined' || kind === 'needsInstall';
  if (!USES_WEB_PUSH || !possible || !pushEnabled || declined || store.getString(DECLINED_KEY))
    return null;
  const decline = () => {
    store.set(DECLINED_KEY, 'yes');
    setDeclined(true);
  };
  return (
    <Banner icon={Bell} message={t(`offer.${of}`)}>
      {explained && <HomeScreenSteps />}
      <Row>
        {kind === 'undetermined' ? (
          <AllowPushButton label={t('offer.yes')} />
        ) : (
          !explained && (
            <Button icon={Bell} label={t('offer.yes')} onPress={() => setExplained(true)} />
          )
        )}
        <Button label={t('offer.no')} onPress={decline} />
      </Row>
    </Banner>
  );
}

export function AllowPushButton({ label }: { label: string }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'alerts' });
  const client = useClient();
  const [busy, setBusy] = useState(false);
  const ask = async () => {
    setBusy(true);
    const reached = await askForPush(client, t('channel')).finally(() => setBusy(false));
    toast(t(reached ? 'reached' : 'notReached'), reached ? Bell : BellOff);
  };
  return <Button icon={Bell} label={label} busy={busy} onPress={ask} />;
}

/** An iPhone gives pushes only to a web app on its Home Screen. */
export function HomeScreenSteps(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'alerts.install' });
  return (
    <Stack gap="sm">
      <Fact icon={Share}>{t('share')}</Fact>
      <Fact icon={SquarePlus}>{t('add')}</Fact>
      <Fact icon={Smartphone}>{t('open')}</Fact>
    </Stack>
  );
}
