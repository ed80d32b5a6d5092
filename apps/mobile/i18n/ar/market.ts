import { materialNames } from '@junk-market/domain/wording/materials/ar';
import type { Translation } from '../catalogue';

export const market: Translation<'market'> = {
  offline: 'لا يوجد إنترنت. هذا ما حُفظ على هذا الجهاز.',
  update: {
    title: 'حدّث التطبيق',
    required: 'هذا الإصدار قديم ولا يعمل مع هذا السوق. مسوداتك محفوظة.',
    where: 'نزّل الإصدار الجديد من المكان الذي ثبّتّ منه التطبيق.',
    advised: 'لن تظهر بعض المستجدات حتى تحدّث التطبيق.',
    action: 'تحديث',
  },
  gone: {
    title: 'هذا الطلب لم يعد موجودًا',
    message: 'أخذه مشترٍ أو أُلغي أو انتهى وقته. الصفقات المكتملة في «السجل».',
  },
  notKept: {
    title: 'هذا الطلب ليس على هذا الجهاز',
    message: 'سيُفتح عند عودة الإنترنت.',
  },
  refusal: {
    outOfRange: 'هذه القيمة أكبر أو أصغر من المسموح',
    invalidField: 'شيء ما ناقص أو غير صحيح. راجعه وحاول مرة أخرى',
    malformedBody: 'لم يستطع الخادم قراءة هذا. حاول مرة أخرى',
    serviceDown: 'إحدى الخدمات اللازمة لا تستجيب. حاول مرة أخرى',
    storeUnavailable: 'لا يستطيع الخادم الحفظ الآن. حاول مرة أخرى',
  },
  map: {
    zoomIn: 'تكبير',
    zoomOut: 'تصغير',
    recentre: 'إعادة توسيط الخريطة',
    unavailable: 'هذا الجهاز لا يستطيع عرض الخريطة.',
    group_zero: 'لا طلبات هنا',
    group_one: 'طلب واحد هنا',
    group_two: 'طلبان هنا',
    group_few: '{{count}} طلبات هنا',
    group_many: '{{count}} طلبًا هنا',
    group_other: '{{count}} طلب هنا',
    metres: '{{metres}} م',
  },
  category: {
    paper: 'ورق',
    plastic: 'بلاستيك',
    metal: 'معادن',
    glass: 'زجاج',
    electronics: 'أجهزة',
    other: 'أخرى',
  },
  material: materialNames,
};
