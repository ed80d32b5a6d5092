import { type PushTopic, pushTopicSchema } from '@junk-market/domain';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Tags from 'lucide-react-native/icons/tags';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/market/hooks/preferences';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useClient, useConfig, useUser } from '@/market/session/client';
import { askForPush } from '@/market/session/push-device';
import { onForegroundChange } from '@/platform/foreground';
import { openSettings } from '@/platform/links';
import { pushPermission } from '@/platform/push';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { ToggleRow } from '@/ui/rows';
import { Slip } from '@/ui/slip';
import { Text } from '@/ui/text';

const ICONS = { nearby: MapPin, quotes: Tags, jobs: Truck, messages: MessageCircle };

export function AlertSettings(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'alerts' });
  const refusalText = useRefusalText();
  const { push } = useConfig();
  const buys = useUser().roles.includes('buyer');
  const { preferences, change, refusal } = usePreferences();
  const { pushEnabled, mutedTopics } = preferences;
  const topics = pushTopicSchema.options.filter((topic) => buys || topic !== 'nearby');
  const turn = (topic: PushTopic, on: boolean) => {
    const others = mutedTopics.filter((muted) => muted !== topic);
    change({ mutedTopics: on ? others : [...others, topic] });
  };
  return (
    <Slip gap="sm">
      <Text variant="heading">{t('title')}</Text>
      <Text variant="caption" tone="faded">
        {t(push ? 'about' : 'notSetUp')}
      </Text>
      {push && pushEnabled && <PermissionNotice />}
      <Banner kind="error" message={refusalText(refusal)} />
      <Stack gap="none">
        <ToggleRow
          icon={Bell}
          label={t('all')}
          value={pushEnabled}
          onChange={(on) => change({ pushEnabled: on })}
        />
        {pushEnabled &&
          topics.map((topic) => (
            <ToggleRow
              key={topic}
              icon={ICONS[topic]}
              label={t(`topic.${topic}`)}
              value={!mutedTopics.includes(topic)}
              onChange={(on) => turn(topic, on)}
            />
          ))}
      </Stack>
    </Slip>
  );
}

function PermissionNotice(): ReactNode {
  const { t } = useTranslation('account');
  const client = useClient();
  const [permission, setPermission] = useState<Awaited<ReturnType<typeof pushPermission>>>();
  const look = useCallback(() => void pushPermission().then(setPermission), []);
  useEffect(() => {
    look();
    return onForegroundChange(look);
  }, [look]);

  if (permission === 'undetermined') {
    const ask = () => askForPush(client, t('alerts.channel')).then(look);
    return <Button icon={Bell} label={t('alerts.allow')} onPress={ask} />;
  }
  return (
    <Banner message={permission === 'denied' ? t('alerts.denied') : undefined}>
      {openSettings && <Button label={t('openSettings')} onPress={openSettings} />}
    </Banner>
  );
}
