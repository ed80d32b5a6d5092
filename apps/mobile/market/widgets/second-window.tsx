import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { environment } from '@/market/session/environment';
import { openLink } from '@/platform/links';
import { Button } from '@/ui/button';

/** The two loopback names keep separate cookies and storage, so each can be another person. */
function openOtherSide(): void {
  const address = new URL(environment.serverUrl);
  address.hostname = address.hostname === 'localhost' ? '127.0.0.1' : 'localhost';
  void openLink(address.href);
}

/** For try-out mode, where one person plays both sides. */
export function SecondWindowButton(): ReactNode {
  const { t } = useTranslation('signIn');
  if (!environment.isBrowser) return null;
  return <Button icon={ExternalLink} label={t('tryOut.secondWindow')} onPress={openOtherSide} />;
}
