import { OTHER_MATERIAL } from '@junk-market/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/market/client';
import { CommandDialog } from '@/market/command-button';
import { MaterialTiles } from '@/market/material-tiles';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { Tile } from '@/ui/tile';

/** The filter belongs to the account, since it also decides what a collector is told of. */
export function FilterDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['buying', 'common']);
  const [wanted, setWanted] = useState(useUser().wantedMaterials);
  const toggle = (id: string) =>
    setWanted(wanted.includes(id) ? wanted.filter((other) => other !== id) : [...wanted, id]);
  return (
    <CommandDialog
      command="updateProfile"
      input={{ wantedMaterials: wanted }}
      title={t('feed.filterTitle')}
      message={t('feed.filterHint')}
      confirm={{ label: t('common:save') }}
      onClose={onClose}
    >
      <MaterialTiles label={t('feed.filter')} selected={wanted} onToggle={({ id }) => toggle(id)}>
        <Tile
          label={t('feed.otherThings')}
          picture={<MaterialPicture name={OTHER_MATERIAL} />}
          selected={wanted.includes(OTHER_MATERIAL)}
          onPress={() => toggle(OTHER_MATERIAL)}
        />
      </MaterialTiles>
    </CommandDialog>
  );
}
