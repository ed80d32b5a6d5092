import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '@/market/hooks/documents';
import { Paged } from '@/ui/paging';
import { Screen, ScreenNotice } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { EntrySlip } from './entry-slip';

const ENTRIES_PER_PAGE = 20;

/** What waits on this device, in the order that it will go, and what the server has refused. */
export function OutboxScreen(): ReactNode {
  const { t } = useTranslation('outbox');
  const entries = useOutbox();
  return (
    // The notice would only lead here.
    <ScreenNotice value={null}>
      <Screen title={t('title')} back>
        {entries.length === 0 && (
          <EmptyState icon={CircleCheck} title={t('empty.title')} message={t('empty.message')} />
        )}
        {entries.some(({ refusal }) => !refusal) && <Text>{t('explained')}</Text>}
        <Paged pageSize={ENTRIES_PER_PAGE}>
          {entries.map((entry) => (
            <EntrySlip key={entry.command.commandId} entry={entry} />
          ))}
        </Paged>
      </Screen>
    </ScreenNotice>
  );
}
