import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useClient } from '@/market/session/client';
import { useSignInChange } from '@/market/sign-in/calls';
import { CodeCard } from '@/market/sign-in/code-card';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

/** A button that turns into the card, in place, so that it also works inside a dialog. */
export function RecoveryCard({ replaces }: { replaces: boolean }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'devices.recovery' });
  const { user } = useClient();
  const refusalText = useRefusalText();
  const { data, error, isPending, mutate } = useSignInChange('newCode');
  if (data) return <CodeCard issued={data} name={user?.displayName ?? ''} />;
  return (
    <>
      <Banner kind="error" message={refusalText(error ?? undefined)} />
      <Button
        icon={IdCard}
        label={t(replaces ? 'replace' : 'make')}
        busy={isPending}
        onPress={() => mutate({ purpose: 'recovery' })}
      />
    </>
  );
}
