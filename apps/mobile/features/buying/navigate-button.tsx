import type { Job } from '@junk-market/client';
import { BEFORE_ARRIVAL } from '@junk-market/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openNavigation } from '@/platform/links';
import { toast } from '@/ui/announcer';
import { Button } from '@/ui/button';

/** Opens the phone's own navigation. Nothing once the collector is there. */
export function NavigateButton({ job: { request, address } }: { job: Job }): ReactNode {
  const { t } = useTranslation('buying', { keyPrefix: 'job' });
  if (!address || !BEFORE_ARRIVAL.includes(request.stage)) return null;
  const navigate = async () => {
    if (!(await openNavigation(address))) toast(t('navigationFailed'), CircleAlert);
  };
  return <Button icon={Navigation} label={t('navigate')} onPress={navigate} />;
}
