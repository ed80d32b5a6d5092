import type { Job } from '@junk-market/client';
import { can, SOLD } from '@junk-market/domain';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNextStep } from '@/market/hooks/next-step';
import { useOtherName } from '@/market/people/person-line';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';

export function ReceiptButton({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation('job');
  return (
    <Button
      icon={ReceiptText}
      label={t('receipt')}
      onPress={() => router.push(`/receipt/${requestId}`)}
    />
  );
}

/** The receipt of a sale, and its rating once it is paid. */
export function SaleLinks({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('job');
  const name = useOtherName(job);
  const { request, role } = job;
  const { action } = useNextStep(job);
  if (!SOLD.includes(request.stage)) return <ReceiptButton requestId={request.requestId} />;
  const ratingDue = can(request, role, 'rate');
  return (
    <Stack gap="sm">
      <Button
        variant={action === 'rate' ? 'primary' : 'secondary'}
        icon={Star}
        label={ratingDue ? t('rating.action', { name }) : t('rating.see')}
        onPress={() => router.push(`/rate/${request.requestId}`)}
      />
      <ReceiptButton requestId={request.requestId} />
    </Stack>
  );
}
