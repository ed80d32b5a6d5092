import {
  BUILT_IN_MATERIALS,
  type Category,
  documentId,
  isBuiltInMaterial,
  type Material,
} from '@junk-market/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientValue } from './client';

export type NamedMaterial = Material & { name: string };

export interface Materials {
  /** Those that can be chosen, in the catalogue's order. */
  offered: readonly NamedMaterial[];
  /** Also finds one that is no longer offered. */
  find(id: string | undefined): NamedMaterial | undefined;
  /** An item's or a bill line's name: its material's in the reader's language, or else as typed. */
  nameOf(item: { name: string; materialId?: string | undefined }): string;
  categoryName(category: Category): string;
}

export function useMaterials(): Materials {
  const { t } = useTranslation('market');
  const catalogue = useClientValue(({ cache }) => cache.get('catalogue', documentId.catalogue));
  return useMemo(() => {
    const named = (catalogue?.materials ?? BUILT_IN_MATERIALS).map((material) => {
      const { id, name } = material;
      return { ...material, name: name || (isBuiltInMaterial(id) ? t(`material.${id}`) : id) };
    });
    const byId = new Map<string | undefined, NamedMaterial>(named.map((each) => [each.id, each]));
    return {
      offered: named.filter(({ hidden }) => !hidden),
      find: (id) => byId.get(id),
      nameOf: ({ name, materialId }) => byId.get(materialId)?.name ?? name,
      categoryName: (category) => t(`category.${category}`),
    };
  }, [catalogue, t]);
}
