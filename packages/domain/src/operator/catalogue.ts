import { fitsUnit } from '../fields';
import { LIMITS } from '../limits';
import { isBuiltInMaterial, type Material, OTHER_MATERIAL } from '../materials';
import { ok, type Result, refuse } from '../refusal';
import { english } from '../wording/catalogue';
import type { PriceChange } from './actions';

/** A name without its letter case, spaces and punctuation. */
export function bare(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\p{M}]/gu, '');
}

/** The name that a price list and an export use. */
export function listedName({ id, name }: Pick<Material, 'id' | 'name'>): string {
  return name || (isBuiltInMaterial(id) ? english.market.material[id] : id);
}

/** Finds a material by its name, or else by its id. */
export function materialFinder(
  materials: readonly Material[],
): (name: string) => Material | undefined {
  const byName = new Map([
    ...materials.map((material) => [bare(material.id), material] as const),
    ...materials.map((material) => [bare(listedName(material)), material] as const),
  ]);
  return (name) => byName.get(bare(name));
}

/** Adds or replaces a material. None is ever removed, since old receipts name it. */
export function withMaterial(materials: readonly Material[], next: Material): Result<Material[]> {
  const present = materials.find(({ id }) => id === next.id);
  const name = bare(listedName(next));
  if (next.id === OTHER_MATERIAL) return refuse('invalidField', { field: 'id' }, 'id');
  if (!name || (!next.name && !isBuiltInMaterial(next.id))) {
    return refuse('required', undefined, 'name');
  }
  if (materials.some((other) => other !== present && bare(listedName(other)) === name)) {
    return refuse('materialNameTaken', undefined, 'name');
  }
  if (present && present.unit !== next.unit) return refuse('materialUnitFixed', undefined, 'unit');
  if (!fitsUnit(next.typicalQty, next.unit)) {
    return refuse('piecesNotWhole', undefined, 'typicalQty');
  }
  if (present) return ok(materials.map((other) => (other === present ? next : other)));
  return materials.length < LIMITS.materials
    ? ok([...materials, next])
    : refuse('tooMany', { max: LIMITS.materials });
}

/** Sets all of the prices, or none if one has changed since the preview. */
export function withPrices(
  materials: readonly Material[],
  changes: readonly PriceChange[],
  date: string,
): Result<Material[]> {
  const byId = new Map(materials.map((material) => [material.id, material]));
  for (const { materialId, unit, unitPrice, was } of changes) {
    const material = byId.get(materialId);
    if (material?.unit !== unit) return refuse('notFound');
    const present = material.referencePrice?.unitPrice;
    if (present !== was && present !== unitPrice) return refuse('editedMeanwhile');
    byId.set(materialId, { ...material, referencePrice: { unitPrice, date } });
  }
  return ok([...byId.values()]);
}
