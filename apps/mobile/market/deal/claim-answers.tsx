import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '@/market/widgets/command-button';
import { LeaderRow } from '@/ui/slip';

interface ClaimAnswersProps {
  requestId: string;
  paymentId: string;
  /** What the collector says was paid, formatted. */
  amount: string;
  onDone?(received: boolean): void;
}

/** The seller's two answers to "I have paid you". */
export function ClaimAnswers({
  requestId,
  paymentId,
  amount,
  onDone,
}: ClaimAnswersProps): ReactNode {
  const { t } = useTranslation('selling', { keyPrefix: 'payment' });
  const answer = (received: boolean) => ({
    command: 'answerPayment' as const,
    input: { requestId, paymentId, received },
    onDone: () => onDone?.(received),
  });
  return (
    <>
      <LeaderRow strong label={t('didYouGet')} value={amount} />
      <CommandButton {...answer(true)} variant="primary" icon={Check} label={t('received')} />
      <CommandButton {...answer(false)} variant="danger" icon={X} label={t('notReceived')} />
    </>
  );
}
