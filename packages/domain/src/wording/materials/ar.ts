import type { BuiltInMaterialId } from '../../materials';

export const materialNames: Record<BuiltInMaterialId, string> = {
  newspaper: 'جرائد',
  cardboard: 'كرتون',
  mixedPaper: 'ورق مخلوط',
  books: 'كتب',
  petBottles: 'قوارير بلاستيك',
  hdpe: 'جالونات بلاستيك',
  mixedPlastic: 'بلاستيك مخلوط',
  aluminiumCans: 'علب مشروبات',
  steelCans: 'علب طعام',
  iron: 'حديد وصلب',
  copper: 'نحاس',
  glassBottles: 'قوارير زجاج',
  fridge: 'ثلاجة',
  washingMachine: 'غسالة',
  television: 'تلفزيون',
  smallElectronics: 'أجهزة صغيرة',
  batteries: 'بطاريات',
  clothes: 'ملابس',
};
