import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocuments } from '@/market/hooks/documents';
import { useClient, useNow, useOnline, useUser } from '@/market/session/client';
import { CommandButton } from '@/market/widgets/command-button';
import { ListScreen } from '@/ui/list-screen';
import { EmptyInboxScene } from '@/ui/pictures/scenes';
import { EmptyState } from '@/ui/states';
import { InboxRow } from './inbox-row';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation('inbox');
  const client = useClient();
  const online = useOnline();
  const now = useNow();
  const { activeRole } = useUser();
  const held = useDocuments('notification');
  const entries = useMemo(
    () => [...held].reverse().sort((a, b) => b.createdAt - a.createdAt),
    [held],
  );
  return (
    <ListScreen
      title={t('title')}
      singleColumn
      items={entries}
      keyOf={({ _id }) => _id}
      renderItem={(entry) => <InboxRow entry={entry} now={now} />}
      onRefresh={() => client.start()}
      header={
        online &&
        entries.some(({ read }) => !read) && (
          <CommandButton
            command="readInbox"
            input={{}}
            icon={CheckCheck}
            label={t('markAllRead')}
          />
        )
      }
      empty={
        <EmptyState
          picture={<EmptyInboxScene />}
          title={t('empty.title')}
          message={t(`empty.${activeRole}`)}
        />
      }
    />
  );
}
