import type { Doc, Refusal } from '@junk-market/domain';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonField } from '@/market/fields/reason-field';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { CommandDialog } from '@/market/widgets/command-button';

const USUAL_REASONS = ['weight', 'rate', 'missing'] as const;

interface DisputeDialogProps {
  /** It stays mounted while closed, so that a look back at the bill loses nothing typed. */
  visible: boolean;
  bill: Doc<'bill'>;
  missingItemsGone: boolean;
  buyerName: string;
  onDone(): void;
  onClose(): void;
}

export function DisputeDialog(props: DisputeDialogProps): ReactNode {
  const { visible, bill, missingItemsGone, buyerName, onDone, onClose } = props;
  const { t } = useTranslation('selling', { keyPrefix: 'dispute' });
  const refusalText = useRefusalText();
  const [reason, setReason] = useState('');
  const [fault, setFault] = useState<Refusal>();
  const showBesideField = (refusal: Refusal) => {
    if (refusal.field === 'reason') setFault(refusal);
    return refusal.field === 'reason';
  };
  if (!visible) return null;
  return (
    <CommandDialog
      command="disputeBill"
      input={{ requestId: bill.requestId, billNumber: bill.number, reason, missingItemsGone }}
      title={t('title')}
      message={t('message', { name: buyerName })}
      confirm={{ label: t('send'), icon: Send }}
      onRefused={showBesideField}
      onDone={onDone}
      onClose={onClose}
    >
      <ReasonField
        usual={USUAL_REASONS.map((name) => t(`usual.${name}`))}
        value={reason}
        onChange={(next) => {
          setReason(next);
          setFault(undefined);
        }}
        error={refusalText(fault)}
      />
    </CommandDialog>
  );
}
