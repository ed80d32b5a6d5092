import type { Item } from '@junk-market/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { Row } from '@/ui/layout';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { Figure } from '@/ui/text';

const SHOWN = 3;

/** What there is and how much, for someone who reads pictures and numbers first. */
export function ItemPictures({ items }: { items: readonly Item[] }): ReactNode {
  const { t } = useTranslation('buying');
  const format = useFormat();
  return (
    <Row>
      {items.slice(0, SHOWN).map(({ materialId, estQty, unit, isGuess }, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: an item is known by its position
        <Row key={index} gap="xs" wrap={false}>
          <MaterialPicture name={materialId} size="small" />
          <Figure variant="caption">{isGuess ? '?' : format.quantity(estQty, unit)}</Figure>
        </Row>
      ))}
      {items.length > SHOWN && (
        <Figure variant="caption">{t('moreItems', { count: items.length - SHOWN })}</Figure>
      )}
    </Row>
  );
}
