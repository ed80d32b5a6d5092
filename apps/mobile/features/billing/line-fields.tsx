import { LIMITS, type Unit, unitSchema } from '@junk-market/domain';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useLineWorking } from '@/market/deal/bill-slip';
import {
  faultToShow,
  MoneyField,
  QuantityField,
  useFocusOnTry,
} from '@/market/fields/amount-fields';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Columns, Row, Stack } from '@/ui/layout';
import { LeaderRow } from '@/ui/slip';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { type DraftLine, isFreeText, type LineReading } from './bill-draft';
import type { BillForm } from './use-bill-form';

export interface LineFieldsProps {
  line: DraftLine;
  reading: LineReading;
  currency: string;
  quotedRate: number | undefined;
  /** How often Send has met a fault, or 0 for a line without one. */
  tries: number;
  isFirstFaulty: boolean;
  /** Just added, so its first empty field takes the focus. */
  isNew: boolean;
  onReplace: BillForm['replace'];
}

export const LineFields = memo(function LineFields(props: LineFieldsProps): ReactNode {
  const { line, reading, currency, tries, isNew, onReplace } = props;
  const { t } = useTranslation(['billing', 'buying']);
  const refusalText = useRefusalText();
  const firstFault = useFocusOnTry(tries, props.isFirstFaulty);
  const [weighedMore, setWeighedMore] = useState(false);

  const { unit, weighings } = line;
  const change = (part: Partial<DraftLine>) => onReplace(line.key, { ...line, ...part });
  const checked = (field: string) => ({
    error: refusalText(faultToShow(reading.faults.get(field), tries > 0)),
    ref: reading.faults.keys().next().value === field ? firstFault : undefined,
  });
  const weighing = (typed: string, index: number) => (
    <QuantityField
      key={index}
      label={index === 0 ? t('bill.quantity') : t('bill.weighing', { number: index + 1 })}
      unit={unit}
      value={typed}
      onChangeText={(next) =>
        change({ weighings: weighings.map((old, at) => (at === index ? next : old)) })
      }
      autoFocus={weighedMore || (isNew && !isFreeText(line))}
      {...checked(`weighing.${index}`)}
    />
  );
  const weighMore = () => {
    setWeighedMore(true);
    change({ weighings: [...weighings, ''] });
  };
  const units = unitSchema.options.map((value) => ({ value, label: t(`buying:unit.${value}`) }));

  return (
    <>
      {isFreeText(line) && (
        <TextField
          label={t('bill.name')}
          value={line.name}
          onChangeText={(name) => change({ name })}
          maxLength={LIMITS.nameLength}
          autoFocus={isNew}
          {...checked('name')}
        />
      )}
      <Columns>
        <Stack gap="sm">{weighings.map(weighing)}</Stack>
        <MoneyField
          label={t('bill.unitPrice')}
          currency={currency}
          value={line.unitPrice}
          onChangeText={(unitPrice) => change({ unitPrice })}
          {...checked('unitPrice')}
        />
      </Columns>
      <Row justify="between">
        {!line.materialId && (
          <Choice<Unit>
            label={t('bill.unit')}
            hideLabel
            options={units}
            value={unit}
            onChange={(next) => change({ unit: next })}
          />
        )}
        {unit === 'kg' && weighings.length < LIMITS.weighingsPerLine && (
          <Button variant="quiet" icon={Plus} label={t('bill.weighMore')} onPress={weighMore} />
        )}
      </Row>
      <LineAmount {...props} />
    </>
  );
});

function LineAmount({ reading, currency, quotedRate = 0 }: LineFieldsProps): ReactNode {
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
