import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefusalText } from '@/market/hooks/refusal-text';
import type { PushState } from '@/market/session/push-device';
import { CommandButton } from '@/market/widgets/command-button';
import { AllowPushButton, HomeScreenSteps } from '@/market/widgets/push-offer';
import { openSettings } from '@/platform/links';
import { USES_WEB_PUSH } from '@/platform/push';
import { toast } from '@/ui/announcer';
import { Button } from '@/ui/button';
import { Fact } from '@/ui/fact';
import { Text } from '@/ui/text';

/** Says whether this device will be told, and offers a test or the way to mend it. */
export function PushStatus({ state }: { state: PushState }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'alerts' });
  if (state.kind !== 'reached') {
    return (
      <>
        <Fact icon={BellOff}>{t('notReached')}</Fact>
        <Remedy state={state} />
      </>
    );
  }
  return (
    <>
      <Fact icon={BellRing}>{t('reached')}</Fact>
      <CommandButton
        command="testPush"
        input={{ token: state.token }}
        icon={Send}
        label={t('test')}
        onDone={() => toast(t('testSent'), Send)}
      />
    </>
  );
}

function Remedy({ state }: { state: Exclude<PushState, { kind: 'reached' }> }): ReactNode {
  const { t } = useTranslation('account');
  const refusalText = useRefusalText();
  switch (state.kind) {
    case 'undetermined':
      return <AllowPushButton label={t('alerts.allow')} />;
    case 'needsInstall':
      return <HomeScreenSteps />;
    case 'unsupported':
      return <Text>{t('alerts.unsupported')}</Text>;
    case 'denied':
      return (
        <>
          <Text>{t(USES_WEB_PUSH ? 'alerts.deniedInBrowser' : 'alerts.denied')}</Text>
          {openSettings && <Button label={t('openSettings')} onPress={openSettings} />}
        </>
      );
    case 'failed':
      return (
        <>
          <Text>{refusalText(state.refusal) ?? t('alerts.failed')}</Text>
          <AllowPushButton label={t('alerts.allow')} />
        </>
      );
  }
}
