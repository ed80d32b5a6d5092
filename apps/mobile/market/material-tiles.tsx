import type { ReactNode } from 'react';
import { Grid } from '@/ui/layout';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { Tile } from '@/ui/tile';
import { type NamedMaterial, useMaterials } from './materials';

interface MaterialTilesProps {
  /** Names the group for a screen reader. */
  label: string;
  selected: readonly (string | undefined)[];
  onToggle(material: NamedMaterial): void;
  /** More tiles, after the catalogue's. */
  children?: ReactNode;
}

export function MaterialTiles(props: MaterialTilesProps): ReactNode {
  const { label, selected, onToggle, children } = props;
  return (
    <Grid label={label}>
      {useMaterials().offered.map((material) => (
        <Tile
          key={material.id}
          label={material.name}
          picture={<MaterialPicture name={material.id} />}
          selected={selected.includes(material.id)}
          onPress={() => onToggle(material)}
        />
      ))}
      {children}
    </Grid>
  );
}
