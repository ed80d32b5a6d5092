import CreditCard from 'lucide-react-native/icons/credit-card';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/market/session/client';
import { useCardPayment } from '@/platform/card';
import type { CardResult, CardSetup } from '@/platform/card/types';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Slip } from '@/ui/slip';

interface CardCheckoutProps {
  setup: CardSetup;
  /** Formatted. */
  amount: string;
  onResult(result: CardResult): void;
}

/** The card form in a browser. On a phone there is none, and the payment sheet opens at once. */
export function CardCheckout({ setup, amount, onResult }: CardCheckoutProps): ReactNode {
  const { t } = useTranslation(['billing', 'common']);
  const online = useOnline();
  const { form, state, pay } = useCardPayment(setup);
  const [paying, setPaying] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const hasSheet = form === null;
  const submit = async () => {
    setRefusal(undefined);
    setPaying(true);
    const result = await pay();
    setPaying(false);
    // The form stays, so that one wrong digit does not mean typing the whole card again.
    if (result.status === 'refused' && !hasSheet) {
      setRefusal(result.reason ?? t('payment.failure.declined'));
    } else onResult(result);
  };
  const openSheet = useEffectEvent(submit);
  useEffect(() => {
    if (hasSheet) void openSheet();
  }, [hasSheet]);

  return (
    <Slip>
      {form}
      <Banner kind="error" title={t('payment.failed')} message={refusal} />
      {state === 'unavailable' ? (
        <Banner kind="error" message={t('payment.cardFormFailed')} />
      ) : (
        <Button
          variant="primary"
          icon={CreditCard}
          label={t('payment.payNow', { amount })}
          busy={paying || state === 'loading'}
          disabledReason={online ? undefined : t('common:offline')}
          onPress={submit}
        />
      )}
      <Button label={t('payment.otherWay')} onPress={() => onResult({ status: 'cancelled' })} />
    </Slip>
  );
}
