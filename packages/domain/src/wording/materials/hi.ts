import type { BuiltInMaterialId } from '../../materials';

export const materialNames: Record<BuiltInMaterialId, string> = {
  newspaper: 'अख़बार',
  cardboard: 'गत्ता',
  mixedPaper: 'मिली-जुली रद्दी',
  books: 'किताबें',
  petBottles: 'प्लास्टिक बोतलें',
  hdpe: 'प्लास्टिक डिब्बे',
  mixedPlastic: 'मिला-जुला प्लास्टिक',
  aluminiumCans: 'ड्रिंक के कैन',
  steelCans: 'टीन के डिब्बे',
  iron: 'लोहा और स्टील',
  copper: 'ताँबा',
  glassBottles: 'काँच की बोतलें',
  fridge: 'फ़्रिज',
  washingMachine: 'वॉशिंग मशीन',
  television: 'टीवी',
  smallElectronics: 'छोटे उपकरण',
  batteries: 'बैटरी',
  clothes: 'कपड़े',
};
