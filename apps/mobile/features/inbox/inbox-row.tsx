import {
  type Doc,
  type Item,
  isGeneralEvent,
  type MarketDocument,
  NO_REQUEST,
} from '@junk-market/domain';
import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useMaterials } from '@/market/hooks/materials';
import { useClient, useClientValue } from '@/market/session/client';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { Slip } from '@/ui/slip';
import { Text } from '@/ui/text';
import { screenFor } from './destination';
import { EVENT_ICONS } from './event-icons';

import { GENERAL_SCREENS } from './general-screens';

const MOST_PICTURES = 3;

/** From whichever documents the reader holds: a party's, the listing, or their own quote. */
function itemsIn(documents: readonly MarketDocument[]): readonly Item[] {
  const own = documents.filter((doc) => doc.type === 'requestItem');
  if (own.length > 0) return own.sort((a, b) => a.index - b.index);
  const listing = documents.find((doc) => doc.type === 'listing');
  return (listing ?? documents.find((doc) => doc.type === 'quote')?.about)?.items ?? [];
}

export const InboxRow = memo(function InboxRow({
  entry,
  now,
}: {
  entry: Doc<'notification'>;
  now: number;
}): ReactNode {
  const { t } = useTranslation(['inbox', 'wording']);
  const format = useFormat();
  const client = useClient();
  const { requestId = NO_REQUEST, event, read, createdAt } = entry;
  const documents = useClientValue(({ cache }) => cache.ofRequest(requestId));
  const open = () => {
    void client.markRead([entry]);
    if (isGeneralEvent(event)) return router.navigate(GENERAL_SCREENS[event]);
    router.push(`/${screenFor(client, requestId, event) ?? 'open'}/${requestId}`);
  };
  return (
    <Slip onPress={open} gap="sm">
      <Row wrap={false} gap="md" align="start" stackWhenCramped>
        <Icon icon={EVENT_ICONS[event]} size="large" tone={read ? 'faded' : 'ink'} />
        <Stack gap="xs" grow>
          <Text bold={!read}>{t(`wording:event.${event}`)}</Text>
          <About items={itemsIn(documents)} />
          <Row justify="between">
            <Text variant="caption" tone="faded">
              {format.ago(createdAt, now)}
            </Text>
            {!read && (
              <Row gap="xs">
                <Icon icon={Circle} size="small" tone="red" fill="red" />
                <Text variant="caption" bold tone="red">
                  {t('unread')}
                </Text>
              </Row>
            )}
          </Row>
        </Stack>
      </Row>
    </Slip>
  );
});

function About({ items }: { items: readonly Item[] }): ReactNode {
  const { nameOf } = useMaterials();
  const shown = new Map(items.map((item) => [nameOf(item), item.materialId]));
  if (shown.size === 0) return null;
  return (
    <Row>
      {[...shown].slice(0, MOST_PICTURES).map(([name, materialId]) => (
        <Row key={name} gap="xs" wrap={false}>
          <MaterialPicture name={materialId} size="small" />
          <Text variant="caption" tone="faded">
            {name}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
