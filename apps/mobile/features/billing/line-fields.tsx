import { LIMITS, type Unit, unitSchema } from '@junk-market/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import type { Control, UseFormSetValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useLineWorking } from '@/market/deal/bill-slip';
import { MoneyField, QuantityField } from '@/market/fields/amount-fields';
import { FormField, useTextField } from '@/market/forms/fields';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Columns, Row, Stack } from '@/ui/layout';
import { LeaderRow } from '@/ui/slip';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { type BillLines, type DraftLine, isFreeText, type LineReading } from './bill-draft';

interface LineFieldsProps {
  control: Control<BillLines>;
  setValue: UseFormSetValue<BillLines>;
  index: number;
  line: DraftLine;
  currency: string;
}

export function LineFields(props: LineFieldsProps): ReactNode {
  const { control, setValue, index, line, currency } = props;
  const { t } = useTranslation(['billing', 'buying']);
  const name = useTextField(control, `lines.${index}.name`);
  const unitPrice = useTextField(control, `lines.${index}.unitPrice`);
  const [weighedMore, setWeighedMore] = useState(false);
  const { unit, weighings } = line;
  const weighMore = () => {
    setWeighedMore(true);
    setValue(`lines.${index}.weighings`, [...weighings, '']);
  };
  const units = unitSchema.options.map((value) => ({ value, label: t(`buying:unit.${value}`) }));
  return (
    <>
      {isFreeText(line) && (
        <TextField {...name} label={t('bill.name')} maxLength={LIMITS.nameLength} />
      )}
      <Columns>
        <Stack gap="sm">
          {weighings.map((_, at) => (
            <Weighing
              // biome-ignore lint/suspicious/noArrayIndexKey: a weighing is known by its position
              key={at}
              control={control}
              index={index}
              at={at}
              unit={unit}
              autoFocus={weighedMore}
            />
          ))}
        </Stack>
        <MoneyField {...unitPrice} label={t('bill.unitPrice')} currency={currency} />
      </Columns>
      <Row justify="between">
        {!line.materialId && (
          <FormField control={control} name={`lines.${index}.unit`}>
            {(field) => (
              <Choice<Unit> {...field} label={t('bill.unit')} hideLabel options={units} />
            )}
          </FormField>
        )}
        {unit === 'kg' && weighings.length < LIMITS.weighingsPerLine && (
          <Button variant="quiet" icon={Plus} label={t('bill.weighMore')} onPress={weighMore} />
        )}
      </Row>
    </>
  );
}

interface WeighingProps extends Pick<LineFieldsProps, 'control' | 'index'> {
  at: number;
  unit: Unit;
  autoFocus: boolean;
}

function Weighing({ control, index, at, ...look }: WeighingProps): ReactNode {
  const { t } = useTranslation('billing', { keyPrefix: 'bill' });
  const field = useTextField(control, `lines.${index}.weighings.${at}`);
  const label = at === 0 ? t('quantity') : t('weighing', { number: at + 1 });
  return <QuantityField {...field} {...look} label={label} />;
}

interface LineAmountProps {
  reading: LineReading;
  currency: string;
  quotedRate: number;
}

export function LineAmount({ reading, currency, quotedRate }: LineAmountProps): ReactNode {
  const { t } = useTranslation('billing', { keyPrefix: 'bill' });
  const format = useFormat();
  const workingOf = useLineWorking(currency);
  const { input, unitPrice, amount } = reading;
  return (
    <>
      <LeaderRow
        label={input ? workingOf({ ...input, amount }) : t('amount')}
        value={format.money(amount, currency)}
      />
      {unitPrice !== undefined && unitPrice < quotedRate && (
        <Text variant="caption" tone="red">
          {t('belowQuote', { price: format.money(quotedRate, currency) })}
        </Text>
      )}
    </>
  );
}
