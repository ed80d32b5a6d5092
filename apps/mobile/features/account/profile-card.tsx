import { faultsOf, preferencesSchema, ratingAverage } from '@junk-market/domain';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/market/session/client';
import { CommandDialog } from '@/market/widgets/command-button';
import { Avatar } from '@/ui/avatar';
import { Row, Stack } from '@/ui/layout';
import { LinkRow } from '@/ui/rows';
import { Rule, Slip } from '@/ui/slip';
import { Text } from '@/ui/text';
import { DetailsFields } from './fields';

const detailsSchema = preferencesSchema.pick({ displayName: true, contact: true });

export function ProfileCard(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'profile' });
  const { id, displayName, contact, avatarUrl, tally } = useUser();
  const [editing, setEditing] = useState(false);
  const average = ratingAverage(tally);
  return (
    <Slip gap="sm">
      <Row wrap={false} gap="md" stackWhenCramped>
        <Avatar large name={displayName} url={avatarUrl} />
        <Stack gap="none" grow>
          <Text variant="heading">{displayName}</Text>
          {contact ? <Text tone="faded">{contact}</Text> : null}
        </Stack>
      </Row>
      <Rule />
      <Stack gap="none">
        <LinkRow icon={Pencil} label={t('edit')} onPress={() => setEditing(true)} />
        <LinkRow
          icon={Star}
          label={t('record')}
          hint={average ? t('rating', { average, count: tally.ratingCount }) : t('unrated')}
          onPress={() => router.push(`/person/${id}`)}
        />
      </Stack>
      <Text selectable variant="caption" tone="faded">
        {t('id', { id })}
      </Text>
      {editing && <DetailsDialog onClose={() => setEditing(false)} />}
    </Slip>
  );
}

function DetailsDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { displayName, contact = '' } = useUser();
  const [details, setDetails] = useState({ displayName, contact });
  const [tried, setTried] = useState(false);
  const faults = faultsOf(detailsSchema, details);
  const prepare = () => {
    setTried(true);
    return faults.length > 0 ? undefined : details;
  };
  return (
    <CommandDialog
      command="updateProfile"
      input={prepare}
      title={t('profile.edit')}
      confirm={{ label: t('common:save') }}
      onClose={onClose}
    >
      <DetailsFields value={details} onChange={setDetails} faults={tried ? faults : []} />
    </CommandDialog>
  );
}
