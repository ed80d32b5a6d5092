import type { Named } from '@junk-market/domain/operator/records';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersonName } from '@/market/people/person-line';
import { Fact } from '@/ui/fact';
import { LinkRow } from '@/ui/rows';

export function openFile(kind: 'person' | 'deal', id: string): void {
  router.push(`/operator/${kind}/${id}`);
}

export function PersonLink({ person, hint }: { person: Named; hint?: string }): ReactNode {
  const label = usePersonName()(person);
  return person.name ? (
    <LinkRow
      icon={UserRound}
      label={label}
      hint={hint}
      onPress={() => openFile('person', person.id)}
    />
  ) : (
    <Fact icon={UserRoundX} tone="faded">
      {label}
    </Fact>
  );
}

export function DealLink({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation('operator');
  const open = () => openFile('deal', requestId);
  return <LinkRow icon={ReceiptText} label={t('deal.open')} onPress={open} />;
}
