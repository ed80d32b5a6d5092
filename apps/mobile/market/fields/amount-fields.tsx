import {
  moneyText,
  type Parsed,
  parseMoney,
  parseQuantity,
  quantityText,
  type Refusal,
  type RefusalCode,
  type Unit,
} from '@junk-market/domain';
import { type ComponentProps, type ReactNode, type Ref, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { TextField } from '@/ui/text-field';

/** Between what a person types and the integers of the domain, in their locale. */
export interface AmountText {
  readMoney(text: string): Parsed;
  readQuantity(text: string): Parsed;
  moneyText(minorUnits: number): string;
  quantityText(thousandths: number): string;
}

export function useAmountText(currency: string): AmountText {
  const { locale } = useFormat();
  return useMemo(
    () => ({
      readMoney: (text) => parseMoney(text, currency, locale),
      readQuantity: (text) => parseQuantity(text, locale),
      moneyText: (minorUnits) => moneyText(minorUnits, currency, locale),
      quantityText: (thousandths) => quantityText(thousandths, locale),
    }),
    [currency, locale],
  );
}

const UNFINISHED: readonly RefusalCode[] = [
  'required',
  'amountEmpty',
  'quantityZero',
  'priceRequired',
];

/** An empty field, or the "0" of "0.5", is no fault until the person has tried to send it. */
export function faultToShow(fault: Refusal | undefined, tried: boolean): Refusal | undefined {
  return fault && (tried || !UNFINISHED.includes(fault.code)) ? fault : undefined;
}

/** Focuses a form's first faulty field, which brings it into view, at each new try to send. */
export function useFocusOnTry(tries: number, isFirstFault: boolean): Ref<TextInput> {
  const field = useRef<TextInput>(null);
  const answered = useRef(tries);
  useEffect(() => {
    if (isFirstFault && tries > answered.current) field.current?.focus();
    answered.current = tries;
  }, [tries, isFirstFault]);
  return field;
}

type AmountFieldProps = Omit<ComponentProps<typeof TextField>, 'keypad' | 'prefix' | 'suffix'>;

// A field holds text, so that nothing half typed is ever rewritten.
const PLAIN_TYPING = { autoComplete: 'off', autoCorrect: false, selectTextOnFocus: true } as const;

interface MoneyFieldProps extends AmountFieldProps {
  currency: string;
  /** Makes it a rate: "/ kg". */
  per?: Unit;
}

export function MoneyField({ currency, per, ...field }: MoneyFieldProps): ReactNode {
  const { t } = useTranslation('buying');
  const sign = useFormat().currencySign(currency);
  const suffix = per && t(`perUnit.${per}`);
  return <TextField keypad="decimal" prefix={sign} suffix={suffix} {...PLAIN_TYPING} {...field} />;
}

export function QuantityField({ unit, ...field }: AmountFieldProps & { unit: Unit }): ReactNode {
  const { t } = useTranslation('buying');
  const keypad = unit === 'kg' ? 'decimal' : 'numeric';
  return <TextField keypad={keypad} suffix={t(`unit.${unit}`)} {...PLAIN_TYPING} {...field} />;
}
