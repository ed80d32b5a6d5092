import type { Translation } from '../catalogue';

export const inbox: Translation<'inbox'> = {
  title: 'الوارد',
  unread: 'جديد',
  markAllRead: 'تحديد الكل كمقروء',
  opening: 'الطلب',
  empty: {
    title: 'لا شيء هنا بعد',
    seller: 'تصلك هنا العروض والرسائل وأخبار الاستلام.',
    buyer: 'تصلك هنا الطلبات القريبة والردود على عروضك.',
  },
};
