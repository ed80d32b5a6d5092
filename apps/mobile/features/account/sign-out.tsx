import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '@/market/hooks/documents';
import { useClient } from '@/market/session/client';
import { storedIdentity } from '@/market/session/identity';
import { signOut } from '@/market/session/sign-out';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { LastWayIn } from './last-way-in';

function UnsentWarning(): ReactNode {
  const { t } = useTranslation('outbox');
  const total = useOutbox().length;
  return total > 0 && <Banner kind="warning" message={t('signOut', { total })} />;
}

export function SignOutButton({ variant }: { variant?: 'quiet' }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const client = useClient();
  const [step, setStep] = useState<'idle' | 'asking' | 'busy'>('idle');
  const busy = step === 'busy';
  const confirm = () => {
    setStep('busy');
    void signOut(client);
  };
  return (
    <>
      <Button
        variant={variant}
        icon={LogOut}
        label={t('button')}
        onPress={() => setStep('asking')}
      />
      <Dialog
        visible={step !== 'idle'}
        title={t('title')}
        message={t('message')}
        confirm={{ variant: 'danger', label: t('button'), icon: LogOut, busy, onPress: confirm }}
        onClose={() => busy || setStep('idle')}
      >
        <UnsentWarning />
        {storedIdentity(client.userId)?.provider === 'market' && <LastWayIn />}
      </Dialog>
    </>
  );
}
