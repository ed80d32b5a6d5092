import { memo, type ReactNode } from 'react';
import { type NamedMaterial, useOfferedMaterials } from '@/market/hooks/materials';
import { Grid } from '@/ui/layout';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { useStable } from '@/ui/stable';
import { Tile } from '@/ui/tile';

interface MaterialTileProps {
  material: NamedMaterial;
  selected?: boolean;
  caption?: string | undefined;
  onPress(material: NamedMaterial): void;
}

export const MaterialTile = memo(function MaterialTile(props: MaterialTileProps): ReactNode {
  const { material, onPress, ...tile } = props;
  return (
    <Tile
      {...tile}
      label={material.name}
      picture={<MaterialPicture name={material.id} />}
      onPress={() => onPress(material)}
    />
  );
});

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
  const toggle = useStable(onToggle);
  return (
    <Grid label={label}>
      {useOfferedMaterials().map((material) => (
        <MaterialTile
          key={material.id}
          material={material}
          selected={selected.includes(material.id)}
          onPress={toggle}
        />
      ))}
      {children}
    </Grid>
  );
}
