import type { Job } from '@junk-market/client';
import { can, SOLD } from '@junk-market/domain';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { QuickRating } from './quick-rating';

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
  const { request, role } = job;
  const receipt = <ReceiptButton requestId={request.requestId} />;
  if (!SOLD.includes(request.stage)) return receipt;
  if (can(request, role, 'rate')) return <QuickRating job={job}>{receipt}</QuickRating>;
  return (
    <Stack gap="sm">
      <Button
        icon={Star}
        label={t('rating.see')}
        onPress={() => router.push(`/rate/${request.requestId}`)}
      />
      {receipt}
    </Stack>
  );
}
