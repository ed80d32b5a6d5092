import type { Job } from '@junk-market/client';
import { can, SOLD } from '@junk-market/domain';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOtherName } from '@/market/people/person-line';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';

/** The rating and the receipt of a paid sale. Rating is the primary action until it is done. */
export function SaleLinks({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('job');
  const name = useOtherName(job);
  const { request, role } = job;
  if (!SOLD.includes(request.stage)) return null;
  const ratingDue = can(request, role, 'rate');
  return (
    <Stack gap="sm">
      <Button
        variant={ratingDue ? 'primary' : 'secondary'}
        icon={Star}
        label={ratingDue ? t('rating.action', { name }) : t('rating.see')}
        onPress={() => router.push(`/rate/${request.requestId}`)}
      />
      <Button
        icon={ReceiptText}
        label={t('receipt')}
        onPress={() => router.push(`/receipt/${request.requestId}`)}
      />
    </Stack>
  );
}
