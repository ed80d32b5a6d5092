import { categorySchema, isBuiltInMaterial, unitSchema, wallClock } from '@junk-market/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteId } from '@/market/deal/job-gate';
import { MoneyField, QuantityField, useAmountText } from '@/market/fields/amount-fields';
import { useMaterials } from '@/market/hooks/materials';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useConfig, useNow } from '@/market/session/client';
import { randomId } from '@/platform/random';
import { Banner } from '@/ui/banner';
import { Choice } from '@/ui/choice';
import { ToggleRow } from '@/ui/rows';
import { goBack, Screen } from '@/ui/screen';
import { Slip } from '@/ui/slip';
import { TextField } from '@/ui/text-field';
import { ActionButton } from './action';
import { useCatalogue } from './catalogue';
import { EditNotice, useEdit } from './edit';
import { formOf, type MaterialForm, materialFormSchema, readForm } from './material-form';

const PRICES = '/operator/prices';

interface FieldsProps {
  id: string;
  isNew: boolean;
  form: MaterialForm;
  onChange(form: MaterialForm): void;
  errorOf(field: string): string | undefined;
}

function Fields({ id, isNew, form, onChange, errorOf }: FieldsProps): ReactNode {
  const { t } = useTranslation('operator', { keyPrefix: 'material' });
  const { currency } = useConfig();
  const { categoryName, find } = useMaterials();
  const typed = (field: 'name' | 'referencePrice' | 'typicalQty' | 'co2PerKg') => ({
    label: t(`${field}.label`),
    hint: t(`${field}.hint`),
    value: form[field],
    onChangeText: (text: string) => onChange({ ...form, [field]: text }),
    error: errorOf(field),
  });
  return (
    <Slip gap="lg">
      <TextField
        {...typed('name')}
        {...(isBuiltInMaterial(id) ? { placeholder: find(id)?.name } : { hint: undefined })}
      />
      {isNew && (
        <Choice
          label={t('unit.label')}
          options={unitSchema.options.map((value) => ({ value, label: t(`unit.${value}`) }))}
          value={form.unit}
          onChange={(unit) => onChange({ ...form, unit })}
        />
      )}
      <MoneyField {...typed('referencePrice')} currency={currency} per={form.unit} />
      <Choice
        label={t('category')}
        options={categorySchema.options.map((value) => ({ value, label: categoryName(value) }))}
        value={form.category}
        onChange={(category) => onChange({ ...form, category })}
      />
      <QuantityField {...typed('typicalQty')} unit={form.unit} />
      {form.unit === 'kg' && <QuantityField {...typed('co2PerKg')} unit="kg" />}
      <ToggleRow
        label={t('offered.label')}
        hint={t('offered.hint')}
        value={!form.hidden}
        onChange={(offered) => onChange({ ...form, hidden: !offered })}
      />
    </Slip>
  );
}

export function MaterialScreen(): ReactNode {
  const { t } = useTranslation('operator');
  const routeId = useRouteId();
  const catalogue = useCatalogue();
  const amounts = useAmountText(useConfig().currency);
  const refusalText = useRefusalText();
  const now = useNow();
  const [newId] = useState(randomId);
  const [tried, setTried] = useState(false);
  const saved = catalogue.find(({ id }) => id === routeId);
  const id = saved?.id ?? newId;
  const published = { saved, form: formOf(saved, amounts) };
  const edit = useEdit(`material.${routeId}`, materialFormSchema, published);
  const today = wallClock(now, -new Date(now).getTimezoneOffset()).date;
  const { material, faults } = readForm(edit.form, { id, catalogue, amounts, today });
  const errorOf = (field: string | undefined) =>
    tried ? refusalText(faults.find((fault) => fault.field === field)) : undefined;
  const prepare = () => {
    setTried(true);
    return faults.length > 0 ? undefined : { seen: edit.seen, value: material };
  };
  const finish = () => {
    edit.discard();
    goBack(PRICES);
  };
  return (
    <Screen
      title={useMaterials().find(routeId)?.name ?? t('material.add')}
      back={PRICES}
      actions={
        <ActionButton
          action="saveMaterial"
          variant="primary"
          disabled={edit.overtaken}
          input={prepare}
          onDone={finish}
        />
      }
    >
      <Banner kind="error" message={errorOf(undefined)} />
      <Fields id={id} isNew={!saved} form={edit.form} onChange={edit.change} errorOf={errorOf} />
      <EditNotice edit={edit} />
    </Screen>
  );
}
