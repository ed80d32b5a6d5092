import { type Doc, type Item, LIMITS, lineAmount } from '@junk-market/domain';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { ItemList } from '@/market/deal/item-list';
import { faultToShow, MoneyField, useFocusOnTry } from '@/market/fields/amount-fields';
import { useMaterials } from '@/market/hooks/materials';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { GuidePrice } from '@/market/widgets/guide-price';
import { Chip } from '@/ui/chip';
import { Choice } from '@/ui/choice';
import { FieldError } from '@/ui/field';
import { Row, Stack } from '@/ui/layout';
import { ToggleRow } from '@/ui/rows';
import { Rule, Slip } from '@/ui/slip';
import { Figure } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import type { QuoteDraft } from './quote-draft';
import type { QuoteForm } from './use-quote-form';

interface QuoteFieldsProps {
  listing: Doc<'listing'>;
  form: QuoteForm;
}

export function QuoteFields({ listing, form }: QuoteFieldsProps): ReactNode {
  const { t } = useTranslation('buying', { keyPrefix: 'listing' });
  const refusalText = useRefusalText();
  const { draft, reading, tries, change } = form;
  const priceField = useFocusOnTry(tries, reading.priceFault !== undefined);
  const priceError = refusalText(faultToShow(reading.priceFault, tries > 0));
  const byRates = draft.mode === 'rates';
  return (
    <Slip accessibilityLabel={t('yourQuote')}>
      <Choice<QuoteDraft['mode']>
        label={t('mode')}
        hideLabel
        options={[
          { value: 'price', label: t('onePrice'), icon: Banknote },
          { value: 'rates', label: t('perItem'), icon: Scale },
        ]}
        value={draft.mode}
        onChange={(mode) => change({ mode })}
      />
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
        <FieldError message={priceError} />
      ) : (
        <MoneyField
          ref={priceField}
          label={t('price')}
          currency={listing.currency}
          value={draft.price}
          onChangeText={(price) => change({ price })}
          error={priceError}
        />
      )}
      {form.hasNewRates && (
        <ToggleRow
          label={t('keepRates')}
          value={draft.keepRates}
          onChange={(keepRates) => change({ keepRates })}
        />
      )}
      <TextField
        label={t('message')}
        value={draft.message}
        onChangeText={(message) => change({ message })}
        maxLength={LIMITS.textLength}
      />
    </Slip>
  );
}

function RateField(props: QuoteFieldsProps & { item: Item; index: number }): ReactNode {
  const { listing, form, item, index } = props;
  const { t } = useTranslation('buying');
  const format = useFormat();
  const refusalText = useRefusalText();
  const name = useMaterials().nameOf(item);
  const { draft, reading, tries } = form;
  const field = useFocusOnTry(tries, reading.rateFaults.findIndex(Boolean) === index);
  const rate = draft.rates[index];
  const amount = lineAmount(item.estQty, reading.rates?.[index] ?? 0);
  if (!rate) return null;
  const change = (part: Partial<typeof rate>) =>
    form.change({ rates: draft.rates.map((old) => (old === rate ? { ...rate, ...part } : old)) });
  return (
    <Stack gap="sm" role="group" aria-label={name}>
      {rate.taking && (
        <MoneyField
          ref={field}
          label={t('listing.rateFor', { name })}
          hideLabel
          currency={listing.currency}
          per={item.unit}
          value={rate.text}
          onChangeText={(text) => change({ text })}
          error={refusalText(faultToShow(reading.rateFaults[index], tries > 0))}
        />
      )}
      <Row justify="between">
        <Chip
          icon={Ban}
          label={t('notTaking')}
          selected={!rate.taking}
          onPress={() => change({ taking: !rate.taking })}
        />
        {amount > 0 && <Figure>{format.money(amount, listing.currency)}</Figure>}
      </Row>
    </Stack>
  );
}
