import { useMutation, useQueryClient } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { unwrap } from '@/market/hooks/server-query';
import { useClient } from '@/market/session/client';
import { askSignIn } from '@/market/sign-in/calls';
import { deviceName } from '@/platform/sign-in/device-name';
import type { Passkeys } from '@/platform/sign-in/types';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

export function AddPasskeyButton({ passkeys }: { passkeys: Passkeys }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'devices.passkeys' });
  const client = useClient();
  const queries = useQueryClient();
  const refusalText = useRefusalText();
  const {
    data: added,
    error,
    isPending,
    mutate,
  } = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const answer = await passkeys.create(await unwrap(askSignIn(client, 'passkeyOptions', {})));
      if (!answer) return false;
      await unwrap(askSignIn(client, 'addPasskey', { answer, deviceName: deviceName() }));
      await queries.invalidateQueries();
      return true;
    },
  });
  return (
    <>
      <Banner
        kind="error"
        message={added === false ? t('notMade') : refusalText(error ?? undefined)}
      />
      <Button icon={KeyRound} label={t('add')} busy={isPending} onPress={() => mutate()} />
    </>
  );
}
