import { faultsOf, LIMITS, marketPlaceSchema, pointSchema, refuse } from '@junk-market/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PlacePicker } from '@/market/fields/place-picker';
import { useDraftForm } from '@/market/forms/draft-form';
import { FormField, useTextField } from '@/market/forms/fields';
import { useSite } from '@/market/hooks/documents';
import { TextField } from '@/ui/text-field';
import { useEdit } from './edit';
import { SettingScreen } from './setting-screen';

const formSchema = z.object({
  name: z.string(),
  pin: pointSchema.extend({ addressText: z.string() }).optional(),
});

export function PlaceSetting(): ReactNode {
  const { t } = useTranslation('operator', { keyPrefix: 'settings.place' });
  const { place } = useSite();
  const published: z.infer<typeof formSchema> = {
    name: place?.name ?? '',
    pin: place && { lat: place.lat, lng: place.lng, addressText: '' },
  };
  const edit = useEdit('place', formSchema, { saved: place, form: published });
  const { name, pin } = edit.form;
  const faults = [
    ...faultsOf(marketPlaceSchema.pick({ name: true }), { name }),
    ...(pin ? [] : [refuse('required', undefined, 'pin')]),
  ];
  const form = useDraftForm({ values: edit.form, save: edit.change, faults });
  const input = () =>
    form.validate() && pin
      ? { seen: edit.seen, value: { name, lat: pin.lat, lng: pin.lng } }
      : undefined;
  return (
    <SettingScreen title={t('title')} action="savePlace" edit={edit} input={input}>
      <TextField
        label={t('label')}
        hint={t('hint')}
        maxLength={LIMITS.nameLength}
        {...useTextField(form.control, 'name')}
      />
      <FormField control={form.control} name="pin">
        {(field) => <PlacePicker label={t('pin')} {...field} />}
      </FormField>
    </SettingScreen>
  );
}
