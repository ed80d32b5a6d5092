import type { BuiltInMaterialId } from '../../materials';

export const materialNames: Record<BuiltInMaterialId, string> = {
  newspaper: 'Jornal',
  cardboard: 'Papelão',
  mixedPaper: 'Papel misto',
  books: 'Livros',
  petBottles: 'Garrafas PET',
  hdpe: 'Galões de plástico',
  mixedPlastic: 'Plástico misto',
  aluminiumCans: 'Latinhas',
  steelCans: 'Latas de alimento',
  iron: 'Ferro e aço',
  copper: 'Cobre',
  glassBottles: 'Garrafas de vidro',
  fridge: 'Geladeira',
  washingMachine: 'Máquina de lavar',
  television: 'Televisão',
  smallElectronics: 'Eletrônicos pequenos',
  batteries: 'Pilhas e baterias',
  clothes: 'Roupas',
};
