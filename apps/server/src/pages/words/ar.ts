import { introduction } from '@junk-market/domain/wording/introduction/ar';
import { materialNames } from '@junk-market/domain/wording/materials/ar';
import type { PageWords } from './en';

export const words: PageWords = {
  ...introduction,
  material: materialNames,
  per: { kg: 'للكيلو', piece: 'للقطعة' },
  contact: { title: 'تواصل معنا', call: 'اتصل', write: 'راسلنا' },
  language: 'اللغة',
  front: {
    start: 'ابدأ',
    prices: 'أسعار اليوم',
    materials: 'ما يمكنك بيعه',
    guide: 'هذه أسعار استرشادية. كل مشترٍ يقدّم عرضه الخاص.',
    how: 'كيف يعمل',
    collectors: 'هل تشتري الخردة؟ ابدأ من هنا أيضًا واعثر على خردة قريبة منك.',
  },
  print: {
    print: 'اطبع',
    poster: 'ملصق',
    leaflet: 'منشور',
    scan: 'وجّه كاميرا هاتفك إلى هنا',
    orOpen: 'أو افتح',
    free: 'لا حاجة إلى متجر تطبيقات ولا إلى كلمة مرور.',
  },
};
