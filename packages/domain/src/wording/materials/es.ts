import type { BuiltInMaterialId } from '../../materials';

export const materialNames: Record<BuiltInMaterialId, string> = {
  newspaper: 'Periódico',
  cardboard: 'Cartón',
  mixedPaper: 'Papel mezclado',
  books: 'Libros',
  petBottles: 'Botellas de plástico',
  hdpe: 'Bidones de plástico',
  mixedPlastic: 'Plástico mezclado',
  aluminiumCans: 'Latas de bebida',
  steelCans: 'Latas de comida',
  iron: 'Hierro y acero',
  copper: 'Cobre',
  glassBottles: 'Botellas de vidrio',
  fridge: 'Refrigerador',
  washingMachine: 'Lavadora',
  television: 'Televisor',
  smallElectronics: 'Aparatos pequeños',
  batteries: 'Pilas y baterías',
  clothes: 'Ropa',
};
