import type { Place } from '@junk-market/domain';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/ui/fact';

/** The map's name for the place, and under it the seller's own words. */
export function AddressFact({ place, bold }: { place: Place; bold?: boolean }): ReactNode {
  const { t } = useTranslation('pickers');
  return (
    <>
      <Fact icon={MapPin} bold={bold}>
        {place.addressText || t('place.pinned')}
      </Fact>
      {place.details ? (
        <Fact icon={DoorOpen} bold>
          {place.details}
        </Fact>
      ) : null}
    </>
  );
}
