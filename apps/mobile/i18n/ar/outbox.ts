import type { Translation } from '../catalogue';

export const outbox: Translation<'outbox'> = {
  title: 'لم يُرسل بعد',
  count: 'بانتظار الإرسال: {{total}}',
  waiting: 'بانتظار الإرسال',
  explained:
    'هذه محفوظة على هذا الجهاز، وتُرسل تلقائيًا بالترتيب عندما يكون التطبيق مفتوحًا وتتوفر الإشارة.',
  unsaved: 'هاتفك ممتلئ، وسيضيع ما ينتظر الإرسال إذا أُغلق التطبيق.',
  command: {
    arrive: 'إشعار وصولك',
    sendBill: 'فاتورتك',
    rate: 'تقييمك',
    sendMessage: 'رسالتك',
  },
  situation: '{{what}}: بانتظار الإرسال. قد لا يكون لدى {{name}} علم بعد.',
  refused: 'تعذّر الإرسال',
  refusedWhat: '{{what}}: تعذّر الإرسال. النسخة محفوظة على هذا الجهاز.',
  seeWhy: 'اعرف السبب',
  changed: 'تغيّرت المهمة أثناء الانتظار.',
  openJob: 'فتح المهمة',
  remove: 'إزالة',
  removeTitle: 'هل تريد الإزالة من هذا الجهاز؟',
  removeMessage: 'لا توجد نسخة أخرى.',
  empty: {
    title: 'لا شيء ينتظر',
    message: 'ما تفعله بلا إشارة ينتظر هنا حتى يُرسل.',
  },
  signOut: 'لم يُرسل بعد: {{total}}. إذا سجّلت الخروج الآن فسيضيع ذلك.',
};
