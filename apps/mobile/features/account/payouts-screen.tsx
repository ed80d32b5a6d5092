import type { CommandReply, Refusal } from '@junk-market/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentCode } from '@/market/deal/payment-code';
import { useSite } from '@/market/hooks/documents';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useClient, useConfig, useUser } from '@/market/session/client';
import { CommandButton } from '@/market/widgets/command-button';
import { onForegroundChange } from '@/platform/foreground';
import { openLink } from '@/platform/links';
import { Button } from '@/ui/button';
import { Fact } from '@/ui/fact';
import { Screen } from '@/ui/screen';
import { Slip } from '@/ui/slip';
import { Stamp } from '@/ui/stamp';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

export function PayoutsScreen(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'payouts' });
  const { stripe } = useConfig();
  const { cashAllowed } = useSite();
  return (
    <Screen title={t('title')} back="/profile">
      <Slip>
        <Text variant="heading">{t('cash')}</Text>
        <Fact icon={Banknote}>{t(cashAllowed ? 'cashOn' : 'cashOff')}</Fact>
      </Slip>
      <Slip>
        <Text variant="heading">{t('code')}</Text>
        <PaymentCode />
      </Slip>
      <Slip>
        <Text variant="heading">{t('card')}</Text>
        {stripe ? <CardPayouts /> : <Text tone="faded">{t('cardOff')}</Text>}
      </Slip>
    </Screen>
  );
}

/** A person may be back from Stripe before its webhook has told the server. */
function useStripeCheck(waiting: boolean): void {
  const client = useClient();
  useEffect(() => {
    if (!waiting) return;
    const check = () => void client.send('checkPayouts', {});
    check();
    return onForegroundChange((inFront) => inFront && check());
  }, [client, waiting]);
}

function CardPayouts(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'payouts' });
  const { payouts } = useUser();
  const refusalText = useRefusalText();
  const [email, setEmail] = useState('');
  const [emailFault, setEmailFault] = useState<Refusal>();
  const [stripePage, setStripePage] = useState<string>();
  useStripeCheck(payouts === 'started');
  const visit = ({ url }: CommandReply) => {
    setStripePage(url);
    if (url) void openLink(url);
  };
  const showBesideEmail = (refusal: Refusal) => {
    setEmailFault(refusal.field === 'email' ? refusal : undefined);
    return refusal.field === 'email';
  };
  return (
    <>
      {payouts === 'started' && <Stamp icon={Hourglass} tone="red" label={t('started.stamp')} />}
      {payouts === 'ready' && <Stamp icon={CircleCheck} tone="green" label={t('ready.stamp')} />}
      <Text>{t(`${payouts}.about`)}</Text>
      {payouts === 'none' && (
        <TextField
          label={t('email')}
          hint={t('emailHint')}
          keypad="email"
          autoComplete="email"
          autoCapitalize="none"
          value={email}
          onChangeText={setEmail}
          error={refusalText(emailFault)}
        />
      )}
      <CommandButton
        command="startPayouts"
        input={payouts === 'none' ? { email: email.trim() } : {}}
        onDone={visit}
        onRefused={showBesideEmail}
        variant={payouts === 'ready' ? 'secondary' : 'primary'}
        icon={ExternalLink}
        label={t(`${payouts}.button`)}
      />
      {/* A browser may block a window that opens some time after the tap. */}
      {stripePage && (
        <Button variant="quiet" label={t('notOpened')} onPress={() => openLink(stripePage)} />
      )}
    </>
  );
}
