import type { BuiltInMaterialId } from '../materials';

/** In English. The app shows them, and price lists and exports use them. */
export const materialNames = {
  newspaper: 'Newspaper',
  cardboard: 'Cardboard',
  mixedPaper: 'Mixed paper',
  books: 'Books',
  petBottles: 'Plastic bottles',
  hdpe: 'Plastic jugs',
  mixedPlastic: 'Mixed plastic',
  aluminiumCans: 'Drink cans',
  steelCans: 'Food tins',
  iron: 'Iron and steel',
  copper: 'Copper',
  glassBottles: 'Glass bottles',
  fridge: 'Fridge',
  washingMachine: 'Washing machine',
  television: 'Television',
  smallElectronics: 'Small electronics',
  batteries: 'Batteries',
  clothes: 'Clothes',
} satisfies Record<BuiltInMaterialId, string>;
