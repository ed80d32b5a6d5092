import { categorySchema, fitsUnit, LIMITS, unitSchema } from '@junk-market/domain';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { memo, type ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import type { DraftItem } from '@/market/drafts/request-drafts';
import { amountOf } from '@/market/drafts/request-input';
import { QuantityField } from '@/market/fields/amount-fields';
import { FormField, useTextField } from '@/market/forms/fields';
import { useMaterials } from '@/market/hooks/materials';
import { GuidePrice } from '@/market/widgets/guide-price';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Choice } from '@/ui/choice';
import { Row, Stack } from '@/ui/layout';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { Disclosure } from '@/ui/rows';
import { Slip } from '@/ui/slip';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { inUnit, type RequestValues } from './draft';

const STEPS = {
  kg: [0.5, 1, 2, 3, 5, 10, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200, 300, 500],
  piece: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 15, 20, 30, 50, 100],
};

interface ItemProps {
  item: DraftItem;
  onChange(change: Partial<DraftItem>): void;
}

interface ItemSlipProps extends Pick<UseFormReturn<RequestValues>, 'control' | 'setValue'> {
  index: number;
  onRemove(index: number): void;
}

export const ItemSlip = memo(function ItemSlip(props: ItemSlipProps): ReactNode {
  const { control, setValue, index, onRemove } = props;
  const [item, place] = useWatch({ control, name: [`items.${index}`, 'place'] });
  const nameField = useTextField(control, `items.${index}.name`);
  const note = useTextField(control, `items.${index}.note`);
  const onChange = (change: Partial<DraftItem>) =>
    setValue(`items.${index}`, { ...item, ...change });
  const { t } = useTranslation('compose', { keyPrefix: 'items' });
  const name = useMaterials().nameOf(item).trim() || t('unnamed', { number: index + 1 });
  return (
    <Slip accessibilityLabel={name}>
      <Row wrap={false} gap="md" stackWhenCramped>
        <MaterialPicture name={item.materialId} size="medium" />
        <Text variant="heading" plain grow>
          {name}
        </Text>
        <Button
          variant="quiet"
          label={t('remove')}
          accessibilityLabel={t('removeNamed', { name })}
          onPress={() => onRemove(index)}
        />
      </Row>
      <GuidePrice point={place} materialId={item.materialId} />
      {!item.materialId && (
        <>
          <TextField {...nameField} label={t('name')} />
          <CategoryAndUnit item={item} onChange={onChange} />
        </>
      )}
      <FormField control={control} name={`items.${index}.estQty`}>
        {({ error }) => <Amount item={item} onChange={onChange} error={error} name={name} />}
      </FormField>
      <Disclosure label={t('more')} initiallyOpen={Boolean(item.note || item.typedQty)}>
        <QuantityField
          label={t('exact')}
          unit={item.unit}
          value={item.typedQty ?? ''}
          onChangeText={(typedQty) => onChange({ typedQty, isGuess: false })}
        />
        <TextField {...note} label={t('note')} multiline maxLength={LIMITS.textLength} />
      </Disclosure>
    </Slip>
  );
});

function CategoryAndUnit({ item, onChange }: ItemProps): ReactNode {
  const { t } = useTranslation('compose', { keyPrefix: 'items' });
  const { categoryName } = useMaterials();
  return (
    <>
      <Choice
        label={t('category')}
        value={item.category}
        onChange={(category) => onChange({ category })}
        options={categorySchema.options.map((value) => ({ value, label: categoryName(value) }))}
      />
      <Choice
        label={t('unit')}
        value={item.unit}
        onChange={(unit) => onChange(inUnit(item, unit))}
        options={unitSchema.options.map((value) => ({ value, label: t(value) }))}
      />
    </>
  );
}

function Amount(props: ItemProps & { name: string; error: string | undefined }): ReactNode {
  const { item, name, onChange, error } = props;
  const { t } = useTranslation('compose', { keyPrefix: 'items' });
  const format = useFormat();
  const material = useMaterials().find(item.materialId);
  const typed = amountOf(item, format.locale);
  const set = (estQty: number, isGuess: boolean) =>
    onChange({ estQty, isGuess, typedQty: undefined });
  const write = (value: number) => format.quantity(value, item.unit);
  return (
    <Stack>
      <Stepper
        label={name}
        hideLabel
        error={error}
        value={typed.ok && fitsUnit(typed.value, item.unit) ? typed.value : item.estQty}
        steps={STEPS[item.unit].map((whole) => whole * 1000)}
        format={(value) =>
          item.isGuess && value === item.estQty
            ? t('about', { amount: write(value) })
            : write(value)
        }
        onChange={(estQty) => set(estQty, false)}
      />
      <Chip
        label={t('notSure')}
        icon={CircleQuestionMark}
        selected={Boolean(item.isGuess)}
        onPress={() =>
          item.isGuess ? set(item.estQty, false) : set(material?.typicalQty ?? item.estQty, true)
        }
      />
    </Stack>
  );
}
