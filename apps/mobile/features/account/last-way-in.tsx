import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '@/market/session/client';
import { thisDeviceId } from '@/market/session/device-key';
import { useWaysIn } from '@/market/sign-in/calls';
import { Banner } from '@/ui/banner';
import { RecoveryCard } from './recovery-card';

/** Tells someone who has no password how they would get back in, before they sign out. */
export function LastWayIn(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const { user } = useClient();
  const { data, error } = useWaysIn();
  if (error?.code === 'profileRequired' || error?.code === 'beingDeleted') return null;
  if (!data) return <Banner kind="warning" message={t('maybeOnly')} />;
  const hasDevice = data.devices.some(({ id }) => id !== thisDeviceId());
  if (hasDevice || data.passkeys.length > 0) return <Banner message={t('otherWay')} />;
  if (user?.isOperator) return <Banner kind="warning" message={t('onlyOperator')} />;
  const hasCard = data.codes.some(({ purpose }) => purpose === 'recovery');
  return (
    <>
      <Banner kind="warning" message={t(hasCard ? 'onlyCard' : 'only')} />
      <RecoveryCard replaces={hasCard} />
    </>
  );
}
