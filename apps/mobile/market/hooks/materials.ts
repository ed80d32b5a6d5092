import {
  BUILT_IN_MATERIALS,
  type Category,
  documentId,
  isBuiltInMaterial,
  type Material,
} from '@junk-market/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientValue } from '@/market/session/client';

export type NamedMaterial = Material & { name: string };

export interface Materials {
  /** Also finds one that is no longer offered. */
  find(id: string | undefined): NamedMaterial | undefined;
  /** An item's or a bill line's name: its material's in the reader's language, or else as typed. */
  nameOf(item: { name: string; materialId?: string | undefined }): string;
  categoryName(category: Category): string;
}

interface Naming {
  all: readonly Material[];
  named(material: Material): NamedMaterial;
  categoryName: Materials['categoryName'];
}

function useNaming(): Naming {
  const { t } = useTranslation('market');
  const catalogue = useClientValue(({ cache }) => cache.get('catalogue', documentId.catalogue));
  return useMemo(
    () => ({
      all: catalogue?.materials ?? BUILT_IN_MATERIALS,
      named(material) {
        const { id, name } = material;
        return { ...material, name: name || (isBuiltInMaterial(id) ? t(`material.${id}`) : id) };
      },
      categoryName: (category) => t(`category.${category}`),
    }),
    [catalogue, t],
  );
}

/** Those that can be chosen, in the catalogue's order. */
export function useOfferedMaterials(): readonly NamedMaterial[] {
  const { all, named } = useNaming();
  return useMemo(() => all.filter(({ hidden }) => !hidden).map(named), [all, named]);
}

/** Each row of a list calls this, so it names only what it is asked for. */
export function useMaterials(): Materials {
  const { all, named, categoryName } = useNaming();
  return useMemo(() => {
    const find = (id: string | undefined) => {
      const material = all.find((each) => each.id === id);
      return material && named(material);
    };
    return {
      find,
      nameOf: ({ name, materialId }) => find(materialId)?.name ?? name,
      categoryName,
    };
  }, [all, named, categoryName]);
}
