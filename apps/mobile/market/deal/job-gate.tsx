import type { Job } from '@junk-market/client';
import type { Role } from '@junk-market/domain';
import { router, useLocalSearchParams } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Fragment, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJob } from '@/market/hooks/documents';
import { useClient, useOnline, useUser } from '@/market/session/client';
import { FIRST_TAB } from '@/market/session/first-tab';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { EmptyState, LoadingState } from '@/ui/states';

/** The `[id]` of the screen's route. */
export function useRouteId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}

/** For a request that the device does not hold. It asks the server before saying that it is gone. */
export function MissingRequest({ title }: { title: string }): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const client = useClient();
  const online = useOnline();
  const { activeRole } = useUser();
  const [asked, setAsked] = useState(false);
  useEffect(() => {
    if (online) void client.start().then(() => setAsked(true));
  }, [client, online]);

  if (online && !asked) {
    return (
      <Screen title={title} back>
        <LoadingState />
      </Screen>
    );
  }
  const state = online ? 'gone' : 'notKept';
  const goHome = () => router.dismissTo(FIRST_TAB[activeRole]);
  return (
    <Screen
      title={title}
      back
      actions={
        <Button variant="primary" icon={House} label={t('common:goHome')} onPress={goHome} />
      }
    >
      <EmptyState
        icon={online ? SearchX : WifiOff}
        title={t(`${state}.title`)}
        message={t(`${state}.message`)}
      />
    </Screen>
  );
}

interface JobGateProps {
  /** The screen's title while there is no job to show. */
  title: string;
  /** Keeps the other party out of a screen that is for one side only. */
  only?: Role;
  children(job: Job): ReactNode;
}

/** Draws a screen once the job that its route names is here. */
export function JobGate({ title, only, children }: JobGateProps): ReactNode {
  const id = useRouteId();
  const job = useJob(id);
  if (!job || (only && job.role !== only)) return <MissingRequest key={id} title={title} />;
  return <Fragment key={id}>{children(job)}</Fragment>;
}
