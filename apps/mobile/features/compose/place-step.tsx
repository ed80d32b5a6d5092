import { LIMITS, type Place } from '@junk-market/domain';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlacePicker } from '@/market/fields/place-picker';
import { useUser } from '@/market/session/client';
import { MarketMap } from '@/market/widgets/market-map';
import { Choice } from '@/ui/choice';
import { Fact } from '@/ui/fact';
import { FieldError } from '@/ui/field';
import { TextField } from '@/ui/text-field';
import { AccessFields } from './access-fields';
import type { StepProps } from './draft';

const ANOTHER = -1;

function isSamePlace(a: Place, b: Place | undefined): boolean {
  return a.lat === b?.lat && a.lng === b.lng && a.addressText === b.addressText;
}

export function PlaceStep({ draft, onChange, errorOf }: StepProps): ReactNode {
  const { t } = useTranslation(['compose', 'pickers']);
  const { savedAddresses } = useUser();
  const { place } = draft;
  const [wantsAnother, setWantsAnother] = useState(false);
  const chosen = wantsAnother
    ? ANOTHER
    : savedAddresses.findIndex((saved) => isSamePlace(saved.place, place));
  const choose = (index: number) => {
    setWantsAnother(index === ANOTHER);
    onChange(() => savedAddresses[index] ?? { access: {} });
  };
  const setPlace = (next: Place) => onChange(() => ({ place: next }));
  const pinned = t('pickers:place.pinned');
  return (
    <>
      <FieldError message={errorOf('place')} />
      {savedAddresses.length > 0 && (
        <Choice
          label={t('place.saved')}
          hideLabel
          layout="rows"
          value={chosen}
          onChange={choose}
          options={[
            ...savedAddresses.map((saved, value) => ({
              value,
              label: saved.place.addressText || pinned,
              icon: House,
            })),
            { value: ANOTHER, label: t('place.another'), icon: MapPin },
          ]}
        />
      )}
      {chosen === ANOTHER && (
        <PlacePicker label={t('place.label')} hideLabel value={place} onChange={setPlace} />
      )}
      {chosen === ANOTHER && place && (
        <TextField
          label={t('place.details')}
          hint={t('place.detailsHint')}
          maxLength={LIMITS.addressLength}
          value={place.addressText}
          onChangeText={(addressText) => setPlace({ ...place, addressText })}
        />
      )}
      {chosen !== ANOTHER && place?.addressText === '' && (
        <MarketMap label={t('place.label')} size="small" pin={{ point: place, label: pinned }} />
      )}
      <Fact icon={Lock} tone="faded">
        {t('place.privacy')}
      </Fact>
      <AccessFields access={draft.access} onChange={(access) => onChange(() => ({ access }))} />
    </>
  );
}
