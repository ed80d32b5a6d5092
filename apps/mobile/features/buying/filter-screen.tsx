import { OTHER_MATERIAL } from '@junk-market/domain';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MaterialTiles } from '@/market/fields/material-tiles';
import { useUser } from '@/market/session/client';
import { CommandButton } from '@/market/widgets/command-button';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Tile } from '@/ui/tile';

/** The filter belongs to the account, since it also decides what a collector is told of. */
export function FilterScreen(): ReactNode {
  const { t } = useTranslation(['buying', 'common']);
  const [wanted, setWanted] = useState(useUser().wantedMaterials);
  const toggle = (id: string) =>
    setWanted(wanted.includes(id) ? wanted.filter((other) => other !== id) : [...wanted, id]);
  return (
    <Screen
      title={t('feed.filterTitle')}
      back="/nearby"
      actions={
        <CommandButton
          command="updateProfile"
          input={{ wantedMaterials: wanted }}
          onDone={() => goBack('/nearby')}
          variant="primary"
          icon={Check}
          label={t('common:save')}
        />
      }
    >
      <Text>{t('feed.filterHint')}</Text>
      <MaterialTiles label={t('feed.filter')} selected={wanted} onToggle={({ id }) => toggle(id)}>
        <Tile
          label={t('feed.otherThings')}
          picture={<MaterialPicture name={OTHER_MATERIAL} />}
          selected={wanted.includes(OTHER_MATERIAL)}
          onPress={() => toggle(OTHER_MATERIAL)}
        />
      </MaterialTiles>
    </Screen>
  );
}
