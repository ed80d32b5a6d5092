import type { Job } from '@junk-market/client';
import { amountToPay, refuse } from '@junk-market/domain';
import CreditCard from 'lucide-react-native/icons/credit-card';
import QrCode from 'lucide-react-native/icons/qr-code';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/language';
import { useFormat } from '@/i18n/use-format';
import { PaidInCash, usePaymentFailure } from '@/market/deal/payment-claims';
import { useSite } from '@/market/hooks/documents';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useServerQuery } from '@/market/hooks/server-query';
import { useOtherName } from '@/market/people/person-line';
import { useConfig, useOnline } from '@/market/session/client';
import { CommandButton } from '@/market/widgets/command-button';
import type { CardResult } from '@/platform/card/types';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Fact } from '@/ui/fact';
import { Stack } from '@/ui/layout';
import { LoadingState } from '@/ui/states';
import { CardCheckout } from './card-checkout';
import { TransferDialog } from './transfer-dialog';

/** The ways to pay a confirmed bill, under the reason why the last try failed. */
export function PaymentChoice({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('billing', { keyPrefix: 'payment' });
  const format = useFormat();
  const language = useLanguage().code;
  const { stripe } = useConfig();
  const name = useOtherName(job);
  const failure = usePaymentFailure(job);
  const [clientSecret, setClientSecret] = useState<string>();
  const [card, setCard] = useState<CardResult>();

  const finishCard = (result: CardResult) => {
    setCard(result);
    setClientSecret(undefined);
  };
  const startCard = (secret: string | undefined) => {
    setCard(undefined);
    setClientSecret(secret);
  };
  // The server hears of a success from Stripe, a moment after the device does.
  const rejected = job.payments.at(-1)?.failure === 'wrongAmount';
  if (card?.status === 'paid' && !rejected) return <LoadingState label={t('cardGoingThrough')} />;
  if (clientSecret && stripe) {
    return (
      <CardCheckout
        setup={{ ...stripe, clientSecret, language, merchantName: name }}
        amount={format.money(amountToPay(job), job.request.currency)}
        onResult={finishCard}
      />
    );
  }
  // An earlier try's failure says nothing of a try whose outcome is unknown.
  const unknown = card?.status === 'unknown';
  const refused = card?.status === 'refused' && (card.reason ?? t('failure.declined'));
  return (
    <>
      <Banner kind="warning" message={unknown ? t('cardUnknown') : undefined} />
      <Banner kind="error" title={t('failed')} message={unknown ? undefined : refused || failure} />
      <Ways job={job} onCardStarted={startCard} />
    </>
  );
}

interface WaysProps {
  job: Job;
  onCardStarted(clientSecret: string | undefined): void;
}

function Ways({ job, onCardStarted }: WaysProps): ReactNode {
  const { t } = useTranslation(['billing', 'common']);
  const refusalText = useRefusalText();
  const online = useOnline();
  const name = useOtherName(job);
  const { requestId } = job.request;
  const { data: options, refusal, retry } = useServerQuery('paymentOptions', { requestId });
  const [transferring, setTransferring] = useState(false);
  // Cash does not wait for the answer.
  const { cashAllowed } = useSite();
  return (
    <Stack>
      {cashAllowed && <PaidInCash job={job} />}
      {options?.transfer && (
        <Button
          variant={cashAllowed ? 'secondary' : 'primary'}
          icon={QrCode}
          label={t('payment.transfer')}
          disabledReason={online ? undefined : t('common:offline')}
          onPress={() => setTransferring(true)}
        />
      )}
      {options?.card === 'available' && (
        <CommandButton
          command="startCardPayment"
          input={{ requestId }}
          onDone={({ clientSecret }) => onCardStarted(clientSecret)}
          icon={CreditCard}
          label={t('payment.card')}
        />
      )}
      {options && !options.transfer && (
        <Fact icon={QrCode} variant="caption" tone="faded">
          {t('payment.noCode', { name })}
        </Fact>
      )}
      {options && options.card !== 'available' && options.card !== 'cardOff' && (
        <Fact icon={CreditCard} variant="caption" tone="faded">
          {refusalText(refuse(options.card))}
        </Fact>
      )}
      {!options && online && !refusal && <LoadingState />}
      {!options && online && (
        <Banner kind="error" message={refusalText(refusal)}>
          <Button icon={RotateCw} label={t('common:retry')} onPress={retry} />
        </Banner>
      )}
      {transferring && options && (
        <TransferDialog job={job} options={options} onClose={() => setTransferring(false)} />
      )}
    </Stack>
  );
}
