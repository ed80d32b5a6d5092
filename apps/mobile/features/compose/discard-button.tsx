import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';

interface DiscardButtonProps {
  isEdit: boolean;
  onDiscard(): void;
}

export function DiscardButton({ isEdit, onDiscard }: DiscardButtonProps): ReactNode {
  const { t } = useTranslation('compose', { keyPrefix: 'discard' });
  const [asking, setAsking] = useState(false);
  const look = { variant: 'danger', icon: Trash, label: t(isEdit ? 'changes' : 'draft') } as const;
  return (
    <>
      <Button {...look} onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        title={t('title')}
        message={t('message')}
        closeLabel={t('keep')}
        onClose={() => setAsking(false)}
        confirm={{ ...look, onPress: onDiscard }}
      />
    </>
  );
}
