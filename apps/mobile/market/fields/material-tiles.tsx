import type { ComponentProps, ReactNode } from 'react';
import { type NamedMaterial, useOfferedMaterials } from '@/market/hooks/materials';
import { Grid } from '@/ui/layout';
import { usePaging } from '@/ui/paging';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { Tile } from '@/ui/tile';

const TILES_PER_PAGE = 48;

interface MaterialGridProps {
  /** Names the group for a screen reader. */
  label: string;
  materials: readonly NamedMaterial[];
  lookOf(material: NamedMaterial): Pick<ComponentProps<typeof Tile>, 'selected' | 'caption'>;
  onPress(material: NamedMaterial): void;
  /** More tiles, at the end of the first page. */
  children?: ReactNode;
}

export function MaterialGrid(props: MaterialGridProps): ReactNode {
  const { label, materials, lookOf, onPress, children } = props;
  const { count, more } = usePaging(materials.length, TILES_PER_PAGE);
  const tiles = materials
    .slice(0, count)
    .map((material) => (
      <Tile
        key={material.id}
        {...lookOf(material)}
        label={material.name}
        picture={<MaterialPicture name={material.id} />}
        onPress={() => onPress(material)}
      />
    ));
  return (
    <Grid label={label} footer={more()}>
      {tiles.slice(0, TILES_PER_PAGE)}
      {children}
      {tiles.slice(TILES_PER_PAGE)}
    </Grid>
  );
}

interface MaterialTilesProps extends Pick<MaterialGridProps, 'label' | 'children'> {
  selected: readonly (string | undefined)[];
  onToggle(material: NamedMaterial): void;
}

/** The catalogue, to choose from. */
export function MaterialTiles({ selected, onToggle, ...grid }: MaterialTilesProps): ReactNode {
  return (
    <MaterialGrid
      {...grid}
      materials={useOfferedMaterials()}
      lookOf={({ id }) => ({ selected: selected.includes(id) })}
      onPress={onToggle}
    />
  );
}
