import { introduction } from '@junk-market/domain/wording/introduction/pt';
import { materialNames } from '@junk-market/domain/wording/materials/pt';
import type { PageWords } from './en';

export const words: PageWords = {
  ...introduction,
  material: materialNames,
  per: { kg: 'por kg', piece: 'por unidade' },
  contact: { title: 'Fale conosco', call: 'Ligar', write: 'Escreva para nós' },
  language: 'Idioma',
  front: {
    start: 'Começar',
    prices: 'Preços de hoje',
    materials: 'O que você pode vender',
    guide: 'São uma referência. Cada catador faz a sua própria oferta.',
    how: 'Como funciona',
    collectors: 'Você é catador? Comece aqui também e encontre material perto de você.',
  },
  print: {
    print: 'Imprimir',
    poster: 'Cartaz',
    leaflet: 'Panfleto',
    scan: 'Aponte a câmera do celular aqui',
    orOpen: 'ou abra',
    free: 'Sem loja de aplicativos e sem senha.',
  },
};
