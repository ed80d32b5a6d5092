import { isGeneralEvent } from '@junk-market/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRequest } from '@/market/deal/job-gate';
import { useClient, useClientValue } from '@/market/session/client';
import { Screen } from '@/ui/screen';
import { LoadingState } from '@/ui/states';
import { screenFor } from './destination';

import { GENERAL_SCREENS } from './general-screens';

/** Where a push leads. It outruns the feed, so the screen is chosen only after a sync. */
export function OpenScreen(): ReactNode {
  const { t } = useTranslation('inbox');
  const client = useClient();
  const { id, event = '' } = useLocalSearchParams<{ id: string; event?: string }>();
  const screen = useClientValue(() => screenFor(client, id, event));
  const [synced, setSynced] = useState(false);
  useEffect(() => void client.catchUp().then(() => setSynced(true)), [client]);

  if (synced && isGeneralEvent(event)) return <Redirect href={GENERAL_SCREENS[event]} />;
  if (synced)
    return screen ? (
      <Redirect href={`/${screen}/${id}`} />
    ) : (
      <MissingRequest title={t('opening')} />
    );
  return (
    <Screen title={t('opening')} back>
      <LoadingState />
    </Screen>
  );
}
