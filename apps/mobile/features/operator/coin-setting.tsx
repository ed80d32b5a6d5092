import { roundToStep } from '@junk-market/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat } from '@/i18n/use-format';
import { MoneyField, useAmountText } from '@/market/fields/amount-fields';
import { useSite } from '@/market/hooks/documents';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useConfig } from '@/market/session/client';
import { Text } from '@/ui/text';
import { useEdit } from './edit';
import { SettingScreen } from './setting-screen';

const anyText = z.string();
const SAMPLE_BILL = 33_358;

export function CoinSetting(): ReactNode {
  const { t } = useTranslation('operator', { keyPrefix: 'settings.coin' });
  const format = useFormat();
  const refusalText = useRefusalText();
  const { currency } = useConfig();
  const { readMoney, moneyText } = useAmountText(currency);
  const { cashStep } = useSite();
  const edit = useEdit('coin', anyText, {
    saved: cashStep,
    form: cashStep ? moneyText(cashStep) : '',
  });
  const typed = edit.form.trim() ? readMoney(edit.form) : undefined;
  const value = (typed?.ok && typed.value) || undefined;
  const fault = typed?.ok === false ? typed : undefined;
  const example = {
    total: format.money(SAMPLE_BILL, currency),
    cash: format.money(roundToStep(SAMPLE_BILL, value ?? 1), currency),
  };
  return (
    <SettingScreen
      title={t('title')}
      action="saveCashStep"
      edit={edit}
      waiting={!!fault}
      input={() => ({ seen: edit.seen, value })}
    >
      <MoneyField
        currency={currency}
        label={t('label')}
        hint={t('hint')}
        value={edit.form}
        onChangeText={edit.change}
        error={refusalText(fault)}
      />
      {!fault && <Text>{t('example', example)}</Text>}
    </SettingScreen>
  );
}
