import { LIMITS, type Unit, unitSchema } from '@junk-market/domain';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { faultToShow, MoneyField, QuantityField, useFocusOnTry } from '@/market/amount-fields';
import { useLineWorking } from '@/market/bill-slip';
import { useMaterials } from '@/market/materials';
import { useRefusalText } from '@/market/refusal-text';
import { Button, IconButton } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Dialog } from '@/ui/dialog';
import { Columns, Row, Stack } from '@/ui/layout';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { LeaderRow, Slip } from '@/ui/slip';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import type { DraftLine, LineReading } from './bill-draft';
import type { BillForm } from './use-bill-form';

interface LineSlipProps {
  line: DraftLine;
  reading: LineReading;
  number: number;
  currency: string;
  quotedRate: number | undefined;
  /** How often Send has met a fault, or 0 for a line without one. */
  tries: number;
  isFirstFaulty: boolean;
  /** Just added, so its first empty field takes the focus. */
  isNew: boolean;
  onReplace: BillForm['replace'];
}

export const LineSlip = memo(function LineSlip(props: LineSlipProps): ReactNode {
  const { line, reading, number, currency, quotedRate = 0, tries, isNew, onReplace } = props;
  const { t } = useTranslation(['billing', 'buying']);
  const format = useFormat();
  const refusalText = useRefusalText();
  const workingOf = useLineWorking(currency);
  const named = useMaterials().nameOf(line);
  const firstFault = useFocusOnTry(tries, props.isFirstFaulty);
  const [weighedMore, setWeighedMore] = useState(false);

  const { qty, unitPrice, amount, faults } = reading;
  const { unit, weighings } = line;
  const isFreeText = line.item === undefined && line.materialId === undefined;
  const title = isFreeText ? t('bill.line', { number }) : named;
  const change = (part: Partial<DraftLine>) => onReplace(line.key, { ...line, ...part });
  const checked = (field: string) => ({
    error: refusalText(faultToShow(faults.get(field), tries > 0)),
    ref: faults.keys().next().value === field ? firstFault : undefined,
  });
  const weighing = (index: number) => (
    <QuantityField
      key={index}
      label={index === 0 ? t('bill.quantity') : t('bill.weighing', { number: index + 1 })}
      unit={unit}
      value={weighings[index] ?? ''}
      onChangeText={(typed) =>
        change({ weighings: weighings.map((old, at) => (at === index ? typed : old)) })
      }
      autoFocus={weighedMore || (isNew && !isFreeText)}
      {...checked(`weighing.${index}`)}
    />
  );
  const weighMore = () => {
    setWeighedMore(true);
    change({ weighings: [...weighings, ''] });
  };

  return (
    <Slip accessibilityLabel={title} gap="sm">
      <Row wrap={false} gap="md">
        <MaterialPicture name={line.materialId} size="medium" />
        <Text variant="heading" grow>
          {title}
        </Text>
        <RemoveLine
          name={named || title}
          asksFirst={qty > 0}
          onRemove={() => onReplace(line.key, undefined)}
        />
      </Row>
      {isFreeText && (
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
        <Stack gap="sm">{weighings.map((_, index) => weighing(index))}</Stack>
        <MoneyField
          label={t('bill.unitPrice')}
          currency={currency}
          value={line.unitPrice}
          onChangeText={(typed) => change({ unitPrice: typed })}
          {...checked('unitPrice')}
        />
      </Columns>
      {unitPrice !== undefined && unitPrice < quotedRate && (
        <Text variant="caption" tone="red">
          {t('bill.belowQuote', { price: format.money(quotedRate, currency) })}
        </Text>
      )}
      <Row justify="between">
        {unit === 'kg' && weighings.length < LIMITS.weighingsPerLine && (
          <Button variant="quiet" icon={Plus} label={t('bill.weighMore')} onPress={weighMore} />
        )}
        {!line.materialId && (
          <Choice<Unit>
            label={t('bill.unit')}
            hideLabel
            options={unitSchema.options.map((value) => ({
              value,
              label: t(`buying:unit.${value}`),
            }))}
            value={unit}
            onChange={(next) => change({ unit: next })}
          />
        )}
      </Row>
      <LeaderRow
        label={reading.input ? workingOf({ ...reading.input, amount }) : t('bill.amount')}
        value={format.money(amount, currency)}
      />
    </Slip>
  );
});

interface RemoveLineProps {
  name: string;
  /** A weight would be lost, and the goods may be on the cart already. */
  asksFirst: boolean;
  onRemove(): void;
}

function RemoveLine({ name, asksFirst, onRemove }: RemoveLineProps): ReactNode {
  const { t } = useTranslation('billing', { keyPrefix: 'bill' });
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        variant="quiet"
        icon={Trash}
        label={t('remove', { name })}
        onPress={asksFirst ? () => setAsking(true) : onRemove}
      />
      {asking && (
        <Dialog
          visible
          title={t('removeTitle', { name })}
          message={t('removeMessage')}
          confirm={{ label: t('removeConfirm'), icon: Trash, variant: 'danger', onPress: onRemove }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
