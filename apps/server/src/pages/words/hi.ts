import { introduction } from '@junk-market/domain/wording/introduction/hi';
import { materialNames } from '@junk-market/domain/wording/materials/hi';
import type { PageWords } from './en';

export const words: PageWords = {
  ...introduction,
  material: materialNames,
  per: { kg: 'प्रति किलो', piece: 'प्रति नग' },
  contact: { title: 'हमसे संपर्क करें', call: 'फ़ोन करें', write: 'हमें लिखें' },
  language: 'भाषा',
  front: {
    start: 'शुरू करें',
    prices: 'आज के दाम',
    materials: 'आप क्या बेच सकते हैं',
    guide: 'ये अंदाज़े के दाम हैं। हर कबाड़ीवाले अपना ऑफ़र खुद देते हैं।',
    how: 'यह कैसे काम करता है',
    collectors: 'आप कबाड़ीवाले हैं? आप भी यहीं से शुरू करें और आस-पास कबाड़ पाएँ।',
  },
  print: {
    print: 'प्रिंट करें',
    poster: 'पोस्टर',
    leaflet: 'पर्चा',
    scan: 'अपने फ़ोन का कैमरा यहाँ दिखाएँ',
    orOpen: 'या खोलें',
    free: 'न ऐप स्टोर चाहिए, न पासवर्ड।',
  },
};
