import type { IssuedCode } from '@junk-market/domain/api/sign-in';
import { useQueryClient } from '@tanstack/react-query';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useSignInChange, useWaysIn } from '@/market/sign-in/calls';
import { joinAddress, ShownCode } from '@/market/sign-in/code-card';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Text } from '@/ui/text';

const WATCH_EVERY_MS = 3000;

export function AddDeviceButton(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'devices.add' });
  const refusalText = useRefusalText();
  const { data, error, isPending, mutate, reset } = useSignInChange('newCode');
  const queries = useQueryClient();
  // The other device may have joined since the list was last asked for.
  const close = () => {
    reset();
    void queries.invalidateQueries();
  };
  return (
    <>
      <Banner kind="error" message={refusalText(error ?? undefined)} />
      <Button
        icon={QrCode}
        label={t('button')}
        busy={isPending}
        onPress={() => mutate({ purpose: 'device' })}
      />
      <Dialog visible={!!data} title={t('button')} onClose={close}>
        {data && <WhileItWorks issued={data} />}
      </Dialog>
    </>
  );
}

function WhileItWorks({ issued }: { issued: IssuedCode }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'devices.add' });
  const format = useFormat();
  const { data } = useWaysIn(WATCH_EVERY_MS);
  const isOver = data?.codes.every(({ expiresAt }) => expiresAt !== issued.expiresAt);
  if (isOver) return <Banner message={t('over')} />;
  return (
    <>
      <Text>{t('how', { address: joinAddress(issued) })}</Text>
      <ShownCode issued={issued} />
      <Banner kind="warning" message={t('warning', { time: format.time(issued.expiresAt) })} />
    </>
  );
}
