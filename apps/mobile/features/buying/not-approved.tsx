import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSite } from '@/market/hooks/documents';
import { OperatorContact } from '@/market/people/operator-contact';
import { useUser } from '@/market/session/client';
import { Announcements } from '@/market/widgets/announcements';
import { CommandButton } from '@/market/widgets/command-button';
import { PushOffer } from '@/market/widgets/push-offer';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';

/** Takes the place of the feed for a collector who may not collect. */
export function NotApproved(): ReactNode {
  const { t } = useTranslation('buying');
  const { approval } = useUser();
  const { contact } = useSite();
  const state = approval === 'declined' || approval === 'withdrawn' ? approval : 'waiting';
  return (
    <Screen title={t('feed.title')}>
      {state === 'waiting' && <PushOffer of="nearby" />}
      <Announcements to="buyer" />
      <EmptyState
        icon={state === 'waiting' ? Hourglass : ShieldX}
        title={t(`approval.${state}.title`)}
        message={t(`approval.${state}.message`)}
      >
        {state !== 'waiting' && (
          <CommandButton command="applyAgain" input={{}} icon={Send} label={t('approval.again')} />
        )}
      </EmptyState>
      {contact ? <OperatorContact contact={contact} /> : null}
    </Screen>
  );
}
