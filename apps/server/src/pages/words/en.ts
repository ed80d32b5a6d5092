import { introduction } from '@junk-market/domain/wording/introduction/en';
import { materialNames } from '@junk-market/domain/wording/material-names';

export const words = {
  ...introduction,
  material: materialNames,
  per: { kg: 'per kg', piece: 'each' },
  contact: { title: 'Contact us', call: 'Call', write: 'Write to us' },
  language: 'Language',
  front: {
    start: 'Start',
    prices: 'Today’s prices',
    materials: 'What you can sell',
    guide: 'These are a guide. Each collector makes their own offer.',
    how: 'How it works',
    collectors: 'Are you a collector? Start here too, and find junk near you.',
  },
  print: {
    print: 'Print',
    poster: 'Poster',
    leaflet: 'Leaflet',
    scan: 'Point your phone’s camera here',
    orOpen: 'or open',
    free: 'No app store and no password needed.',
  },
};

export type PageWords = typeof words;
