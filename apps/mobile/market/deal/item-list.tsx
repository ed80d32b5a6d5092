import type { Item } from '@junk-market/domain';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useMaterials } from '@/market/hooks/materials';
import { Row, Stack } from '@/ui/layout';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { Text } from '@/ui/text';

const NAMES_IN_SUMMARY = 3;

type Named = Pick<Item, 'name' | 'materialId'>;

/** "Newspaper, Copper, Fridge and 2 more", from items or bill lines. */
export function useItemSummary(): (items: readonly Named[]) => string {
  const { t } = useTranslation('job');
  const { nameOf } = useMaterials();
  return useCallback(
    (items) => {
      const all = [...new Set(items.map(nameOf))];
      const names = all.slice(0, NAMES_IN_SUMMARY).join(t('items.separator'));
      const count = all.length - NAMES_IN_SUMMARY;
      return count > 0 ? t('items.andMore', { names, count }) : names;
    },
    [nameOf, t],
  );
}

interface ItemListProps {
  items: readonly Item[];
  /** Drawn under an item, such as its rate or its guide price. */
  note?(item: Item, index: number): ReactNode;
}

export function ItemList({ items, note }: ItemListProps): ReactNode {
  const { t } = useTranslation('job');
  const format = useFormat();
  const { nameOf } = useMaterials();
  const amountOf = ({ isGuess, estQty, unit }: Item) => {
    const quantity = format.quantity(estQty, unit);
    if (isGuess) return t('items.guess');
    return unit === 'kg' ? t('items.estimate', { quantity }) : quantity;
  };
  return (
    <Stack role="list">
      {items.map((item, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: an item is known by its position
        <Row key={index} role="listitem" wrap={false} gap="md" align="start" stackWhenCramped>
          <MaterialPicture name={item.materialId} size="medium" />
          <Stack gap="xs" grow>
            <Stack gap="none">
              <Text bold>{nameOf(item)}</Text>
              <Text>{amountOf(item)}</Text>
              {item.note ? <Text tone="faded">{item.note}</Text> : null}
            </Stack>
            {note?.(item, index)}
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
