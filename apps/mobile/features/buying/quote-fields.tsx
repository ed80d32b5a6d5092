import { type Doc, type Item, LIMITS, lineAmount } from '@junk-market/domain';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { ItemList } from '@/market/deal/item-list';
import { MoneyField } from '@/market/fields/amount-fields';
import { FormField, useTextField } from '@/market/forms/fields';
import { useMaterials } from '@/market/hooks/materials';
import { GuidePrice } from '@/market/widgets/guide-price';
import { Chip } from '@/ui/chip';
import { Choice } from '@/ui/choice';
import { FieldError } from '@/ui/field';
import { Row, Stack } from '@/ui/layout';
import { ToggleRow } from '@/ui/rows';
import { Rule, Slip } from '@/ui/slip';
import { Figure } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import type { QuoteForm } from './use-quote-form';

interface QuoteFieldsProps {
  listing: Doc<'listing'>;
  form: QuoteForm;
}

export function QuoteFields({ listing, form }: QuoteFieldsProps): ReactNode {
  const { t } = useTranslation('buying', { keyPrefix: 'listing' });
  const { control } = form;
  const message = useTextField(control, 'message');
  const byRates = form.draft.mode === 'rates';
  const modes = [
    { value: 'price', label: t('onePrice'), icon: Banknote },
    { value: 'rates', label: t('perItem'), icon: Scale },
  ] as const;
  return (
    <Slip accessibilityLabel={t('yourQuote')}>
      <FormField control={control} name="mode">
        {(field) => <Choice {...field} label={t('mode')} hideLabel options={modes} />}
      </FormField>
      <ItemList
        items={listing.items}
        note={(item, index) => (
          <>
            <GuidePrice point={listing} materialId={item.materialId} />
            {byRates && <RateField listing={listing} form={form} item={item} index={index} />}
          </>
        )}
      />
      <Rule />
      {byRates ? (
        <FormField control={control} name="price">
          {({ error }) => <FieldError message={error} />}
        </FormField>
      ) : (
        <PriceField listing={listing} form={form} />
      )}
      {form.hasNewRates && (
        <FormField control={control} name="keepRates">
          {({ value, onChange }) => (
            <ToggleRow label={t('keepRates')} value={value} onChange={onChange} />
          )}
        </FormField>
      )}
      <TextField {...message} label={t('message')} maxLength={LIMITS.textLength} />
    </Slip>
  );
}

function PriceField({ listing, form }: QuoteFieldsProps): ReactNode {
  const { t } = useTranslation('buying');
  const price = useTextField(form.control, 'price');
  return <MoneyField {...price} label={t('listing.price')} currency={listing.currency} />;
}

function RateField(props: QuoteFieldsProps & { item: Item; index: number }): ReactNode {
  const { listing, form, item, index } = props;
  const { t } = useTranslation('buying');
  const format = useFormat();
  const name = useMaterials().nameOf(item);
  const rate = useTextField(form.control, `rates.${index}.text`);
  const taking = useController({ control: form.control, name: `rates.${index}.taking` }).field;
  const amount = lineAmount(item.estQty, form.reading.rates?.[index] ?? 0);
  return (
    <Stack gap="sm" role="group" aria-label={name}>
      {taking.value && (
        <MoneyField
          {...rate}
          label={t('listing.rateFor', { name })}
          hideLabel
          currency={listing.currency}
          per={item.unit}
        />
      )}
      <Row justify="between">
        <Chip
          icon={Ban}
          label={t('notTaking')}
          selected={!taking.value}
          onPress={() => taking.onChange(!taking.value)}
        />
        {amount > 0 && <Figure>{format.money(amount, listing.currency)}</Figure>}
      </Row>
    </Stack>
  );
}
