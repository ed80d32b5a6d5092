import { LIMITS } from '@junk-market/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftItem } from '@/market/drafts/request-drafts';
import { MaterialTiles } from '@/market/fields/material-tiles';
import type { NamedMaterial } from '@/market/hooks/materials';
import { Banner } from '@/ui/banner';
import { FieldError } from '@/ui/field';
import { Gradually } from '@/ui/gradually';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { useStable } from '@/ui/stable';
import { Text } from '@/ui/text';
import { Tile } from '@/ui/tile';
import { type ChangeDraft, freeTextItem, itemOfMaterial, type StepProps } from './draft';
import { ItemSlip } from './item-slip';

function itemEdits(onChange: ChangeDraft) {
  const edit = (update: (items: DraftItem[]) => DraftItem[]) =>
    onChange(({ items }) => ({ items: update(items) }));
  return {
    add: (item: DraftItem) => edit((items) => [...items, item].slice(0, LIMITS.itemsPerRequest)),
    remove: (key: string) => edit((items) => items.filter((item) => item.key !== key)),
    change: (key: string, change: Partial<DraftItem>) =>
      edit((items) => items.map((item) => (item.key === key ? { ...item, ...change } : item))),
  };
}

export function MaterialsStep({ draft, onChange, errorOf }: StepProps): ReactNode {
  const { t } = useTranslation('compose', { keyPrefix: 'materials' });
  const { add, remove } = itemEdits(onChange);
  const toggle = (material: NamedMaterial) => {
    const chosen = draft.items.find(({ materialId }) => materialId === material.id);
    if (chosen) remove(chosen.key);
    else add(itemOfMaterial(material));
  };
  const full = draft.items.length >= LIMITS.itemsPerRequest;
  return (
    <>
      <Text tone="faded">{t('hint')}</Text>
      <FieldError message={errorOf('items')} />
      <MaterialTiles
        label={t('title')}
        selected={draft.items.map(({ materialId }) => materialId)}
        onToggle={toggle}
      >
        <Tile
          label={t('other')}
          picture={<MaterialPicture name={undefined} />}
          disabled={full}
          onPress={() => add(freeTextItem())}
        />
      </MaterialTiles>
      <Banner message={full ? t('full', { max: LIMITS.itemsPerRequest }) : undefined} />
    </>
  );
}

export function AmountsStep({ draft, onChange, errorOf }: StepProps): ReactNode {
  const { t } = useTranslation('compose', { keyPrefix: 'items' });
  const edits = itemEdits(onChange);
  const change = useStable(edits.change);
  const remove = useStable(edits.remove);
  return (
    <>
      <Text tone="faded">{t(draft.items.length > 0 ? 'hint' : 'none')}</Text>
      <Gradually screenful={2}>
        {draft.items.map((item, index) => (
          <ItemSlip
            key={item.key}
            item={item}
            number={index + 1}
            place={draft.place}
            nameError={errorOf(`items.${index}.name`)}
            amountError={errorOf(`items.${index}.estQty`)}
            onChange={change}
            onRemove={remove}
          />
        ))}
      </Gradually>
    </>
  );
}
