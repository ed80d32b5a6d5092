import { introduction } from '@junk-market/domain/wording/introduction/es';
import { materialNames } from '@junk-market/domain/wording/materials/es';
import type { PageWords } from './en';

export const words: PageWords = {
  ...introduction,
  material: materialNames,
  per: { kg: 'por kg', piece: 'por pieza' },
  contact: { title: 'Contáctanos', call: 'Llamar', write: 'Escríbenos' },
  language: 'Idioma',
  front: {
    start: 'Empezar',
    prices: 'Precios de hoy',
    materials: 'Lo que puedes vender',
    guide: 'Son orientativos. Cada reciclador hace su propia oferta.',
    how: 'Cómo funciona',
    collectors: '¿Eres reciclador? Empieza aquí también y encuentra material cerca de ti.',
  },
  print: {
    print: 'Imprimir',
    poster: 'Cartel',
    leaflet: 'Volante',
    scan: 'Apunta aquí la cámara de tu teléfono',
    orOpen: 'o abre',
    free: 'Sin tienda de apps y sin contraseña.',
  },
};
