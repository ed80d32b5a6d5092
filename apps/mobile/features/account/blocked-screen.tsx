import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/market/session/client';
import { CommandButton } from '@/market/widgets/command-button';
import { toast } from '@/ui/announcer';
import { Avatar } from '@/ui/avatar';
import { Row } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { Slip } from '@/ui/slip';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';

export function BlockedScreen(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'blocked' });
  const { blocked } = useUser();
  return (
    <ListScreen
      title={t('title')}
      back="/profile"
      items={blocked}
      keyOf={({ id }) => id}
      renderItem={(person) => <BlockedRow {...person} />}
      header={blocked.length > 0 && <Text tone="faded">{t('about')}</Text>}
      empty={<EmptyState icon={ShieldCheck} title={t('none')} message={t('how')} />}
    />
  );
}

const BlockedRow = memo(function BlockedRow({ id, name }: { id: string; name: string }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'blocked' });
  return (
    <Slip>
      <Row wrap={false} gap="md" stackWhenCramped>
        <Avatar name={name} />
        <Text bold grow>
          {name}
        </Text>
      </Row>
      <CommandButton
        command="unblock"
        input={{ userId: id }}
        label={t('unblock')}
        accessibilityLabel={t('unblockName', { name })}
        onDone={() => toast(t('unblocked', { name }))}
      />
    </Slip>
  );
});
