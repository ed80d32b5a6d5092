import { LIMITS, type Refusal, type Role } from '@junk-market/domain';
import House from 'lucide-react-native/icons/house';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { Choice } from '@/ui/choice';
import { Stepper } from '@/ui/stepper';
import { TextField } from '@/ui/text-field';

const { min, max } = LIMITS.radiusKm;
const RADII = Array.from({ length: max - min + 1 }, (_, step) => min + step);

interface Controlled<Value> {
  value: Value;
  onChange(value: Value): void;
}

export interface Details {
  displayName: string;
  contact: string;
}

export function DetailsFields({
  value,
  onChange,
  faults,
}: Controlled<Details> & { faults: Refusal[] }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'details' });
  const refusalText = useRefusalText();
  const bound = (name: keyof Details) => ({
    label: t(name),
    hint: t(`${name}Hint`),
    value: value[name],
    onChangeText: (text: string) => onChange({ ...value, [name]: text }),
    error: refusalText(faults.find(({ field }) => field === name)),
  });
  return (
    <>
      <TextField {...bound('displayName')} autoComplete="name" />
      <TextField {...bound('contact')} autoCapitalize="none" autoCorrect={false} />
    </>
  );
}

export function RoleChoice(props: Controlled<Role>): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'role' });
  const options = [
    { value: 'seller' as const, icon: House, label: t('seller'), hint: t('sellerHint') },
    { value: 'buyer' as const, icon: Truck, label: t('buyer'), hint: t('buyerHint') },
  ];
  return <Choice {...props} label={t('label')} layout="rows" options={options} />;
}

export function RadiusStepper(props: Controlled<number>): ReactNode {
  const { t } = useTranslation('account');
  return (
    <Stepper {...props} label={t('area.radius')} steps={RADII} format={useFormat().distance} />
  );
}
