import { LIMITS, type Place, type Point, type QueryInput } from '@junk-market/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '@/market/hooks/debounced';
import { useServerQuery } from '@/market/hooks/server-query';
import { useClient } from '@/market/session/client';
import { Stack } from '@/ui/layout';
import { LinkRow } from '@/ui/rows';
import { TextField } from '@/ui/text-field';

const SHORTEST_SEARCH = 3;

interface AddressSearchProps {
  near: Point;
  onFound(place: Place): void;
}

export function AddressSearch({ near, onFound }: AddressSearchProps): ReactNode {
  const { t } = useTranslation('pickers');
  const client = useClient();
  const [typed, setTyped] = useState('');
  const [lookup, setLookup] = useState<'searching' | 'noMatch' | 'searchFailed'>();
  const text = useDebounced(typed.trim()) ?? '';
  const input = { text, near: { lat: near.lat, lng: near.lng } };
  const { data, loading, refusal } = useServerQuery(
    'suggestPlaces',
    text.length >= SHORTEST_SEARCH ? input : undefined,
  );
  const type = (next: string) => {
    setTyped(next);
    setLookup(undefined);
  };
  const find = async (wanted: QueryInput<'findPlace'>) => {
    setLookup('searching');
    const result = await client.query('findPlace', wanted);
    if (!result.ok) return setLookup('searchFailed');
    if (!result.value.place) return setLookup('noMatch');
    type('');
    onFound(result.value.place);
  };
  const suggesting =
    (loading && 'searching') ||
    (refusal && 'searchFailed') ||
    (data?.suggestions.length === 0 && 'noMatch');
  const state = lookup ?? suggesting;
  return (
    <Stack gap="xs">
      <TextField
        label={t('place.search')}
        keypad="search"
        icon={Search}
        autoComplete="street-address"
        maxLength={LIMITS.addressLength}
        value={typed}
        onChangeText={type}
        onSubmitEditing={() => typed.trim() && find({ text: typed })}
        hint={state === 'searching' ? t('place.searching') : undefined}
        error={state && state !== 'searching' ? t(`place.${state}`) : undefined}
      />
      {data?.suggestions.map((suggestion) => (
        <LinkRow
          key={suggestion.key ?? suggestion.text}
          icon={MapPin}
          label={suggestion.text}
          onPress={() => find(suggestion)}
        />
      ))}
    </Stack>
  );
}
