import type { Job } from '@junk-market/client';
import { amountToPay, moneyText, type QueryOutput, transferSchemeOf } from '@junk-market/domain';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useOtherName } from '@/market/people/person-line';
import { useClient } from '@/market/session/client';
import { CommandDialog } from '@/market/widgets/command-button';
import { copyText } from '@/platform/clipboard';
import { announce } from '@/ui/announcer';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { LeaderRow } from '@/ui/slip';
import { Text } from '@/ui/text';

function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  const { t } = useTranslation('billing', { keyPrefix: 'payment' });
  const [outcome, setOutcome] = useState<'copied' | 'notCopied'>();
  const copy = async () => {
    const result = (await copyText(text)) ? 'copied' : 'notCopied';
    setOutcome(result);
    announce(t(result));
  };
  return (
    <>
      <Button icon={Copy} label={label} onPress={copy} />
      {outcome && (
        <Text variant="caption" tone="faded" align="center">
          {t(outcome)}
        </Text>
      )}
    </>
  );
}

interface TransferDialogProps {
  job: Job;
  options: QueryOutput<'paymentOptions'>;
  onClose(): void;
}

export function TransferDialog({ job, options, onClose }: TransferDialogProps): ReactNode {
  const { t } = useTranslation('billing', { keyPrefix: 'payment' });
  const pickers = useTranslation('pickers').t;
  const format = useFormat();
  const name = useOtherName(job);
  const { requestId, currency } = job.request;
  const { uri, headers } = useClient().imageSource(`/api/requests/${requestId}/payment-code`);
  const { transferId, hasPaymentCode } = options;
  const scheme = transferSchemeOf(currency);
  const amount = amountToPay(job);
  const hint = transferId ? 'scanOrCopy' : hasPaymentCode ? 'scanHint' : 'transferHint';
  return (
    <CommandDialog
      command="markPaid"
      input={{ requestId, method: 'transfer', billNumber: job.bill?.number }}
      title={t('transfer')}
      message={t(hint, { name })}
      confirm={{ label: t('transferred'), icon: Check }}
      onClose={onClose}
    >
      {scheme && transferId ? (
        <Stack gap="xs">
          <Text tone="faded">{pickers(`paymentCode.scheme.${scheme}`)}</Text>
          <Text bold selectable>
            {transferId}
          </Text>
          <CopyButton label={t('copyId')} text={transferId} />
        </Stack>
      ) : (
        hasPaymentCode && (
          <Photo size="whole" uri={uri} cookie={headers.Cookie} label={t('code', { name })} />
        )
      )}
      <Stack gap="xs">
        <LeaderRow strong label={t('youPay')} value={format.money(amount, currency)} />
        {/* Brazilian banks' apps write a decimal comma, whatever the payer's language. */}
        <CopyButton
          label={t('copyAmount')}
          text={moneyText(
            amount,
            currency,
            scheme === 'pix' ? 'pt-BR' : scheme ? 'en' : format.locale,
          )}
        />
      </Stack>
    </CommandDialog>
  );
}
