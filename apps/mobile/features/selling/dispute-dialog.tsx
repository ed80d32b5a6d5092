import { type DisputeCode, type Doc, disputeCodeSchema } from '@junk-market/domain';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonField, useReasonForm } from '@/market/fields/reason-field';
import { CommandDialog } from '@/market/widgets/command-button';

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
  const form = useReasonForm<DisputeCode>();
  if (!visible) return null;
  return (
    <CommandDialog
      command="disputeBill"
      input={{
        requestId: bill.requestId,
        billNumber: bill.number,
        ...form.value,
        missingItemsGone,
      }}
      title={t('title')}
      message={t('message', { name: buyerName })}
      confirm={{ label: t('send'), icon: Send }}
      onRefused={form.showRefusal}
      onDone={onDone}
      onClose={onClose}
    >
      <ReasonField
        form={form}
        codes={disputeCodeSchema.options}
        labelOf={(code) => t(`usual.${code}`)}
      />
    </CommandDialog>
  );
}
