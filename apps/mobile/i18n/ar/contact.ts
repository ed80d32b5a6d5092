import type { Translation } from '../catalogue';

export const contact: Translation<'contact'> = {
  call: 'اتصال',
  cannotOpen: 'تعذّر الفتح على هذا الجهاز. الرقم هو {{number}}.',
  offer: 'مشاركة رقمي',
  title: 'هل تسمح باتصال من {{name}}؟',
  message: 'يظهر رقمك عند {{name}} فقط، وأثناء هذه المهمة فقط. ويبقى بالإمكان تدوينه.',
  number: 'رقم الهاتف',
  onWhatsApp: 'وعلى واتساب أيضًا',
  share: 'مشاركة',
  shared: 'رقمك {{number}} ظاهر عند {{name}}.',
  stop: 'إخفاء رقمي',
  renamed: 'تغيّر اسم {{former}} إلى {{name}}. الحساب هو نفسه.',
};
