import type { Translation } from '../catalogue';

export const doorstep: Translation<'doorstep'> = {
  flat: {
    label: 'الشقة أو المبنى أو علامة مميزة',
    hint: 'يساعد المشتري على إيجاد بابك.',
    add: 'إضافة الشقة أو علامة مميزة',
    correct: 'تصحيح الشقة أو العلامة',
    title: 'أين بابك؟',
    save: 'حفظ العنوان',
    saved: 'تم حفظ العنوان',
  },
  notHere: {
    action: 'لا أرى {{name}} هنا',
    title: 'لا أحد عند بابك؟',
    message:
      'سنبلغ {{name}} ونلغي الوصول وأي فاتورة. بعدها يمكنك الانتظار أو الاتفاق على موعد جديد أو الإلغاء.',
    confirm: 'نعم، لا أحد هنا',
  },
  early: {
    title: 'هل أنت عند الباب الآن؟',
    message: 'هذا ليس موعد الاستلام. سنبلغ {{name}} بوصولك.',
    confirm: 'نعم، أنا هنا',
  },
  thenNewTime: 'بعدها يمكنكما الاتفاق على موعد جديد.',
  anotherTime: {
    label: 'طلب موعد آخر',
    hint: 'يبقى الموعد أعلاه إن لم تأتِ موافقة {{name}}.',
  },
  again: {
    title: 'فُتح الطلب من جديد. هل عرضك قائم؟',
    stands: 'نعم، عرضي قائم',
  },
  questions: {
    ask: 'اسأل البائع',
    forAll: 'يرى الجواب كل المشترين القريبين.',
    send: 'إرسال السؤال',
    sent: 'أُرسل السؤال',
    asked: 'سؤال من مشترٍ',
    sendAnswer: 'إرسال الجواب',
    answered: 'أُرسل الجواب',
    line: '«{{question}}» {{answer}}',
    waiting: 'لا جواب بعد',
    photoAdded: 'أُضيفت صورة',
    noPhoto: 'لا صور أخرى',
    topic: {
      dry: 'هل الأغراض جافة؟',
      sorted: 'هل هي نظيفة ومفروزة؟',
      works: 'هل ما زالت تعمل؟',
      packed: 'هل هي في أكياس أو مربوطة؟',
      photo: 'صورة أخرى من فضلك',
    },
    answer: {
      yes: 'نعم',
      no: 'لا',
      notSure: 'لست متأكدًا',
    },
  },
  today: {
    lumpSum: 'سعر واحد للكل',
    load: 'حمولة اليوم: نحو {{load}}',
    both: '{{weight}} و{{pieces}}',
    goNext: 'اجعلها المحطة التالية',
    suggestedOrder: 'استخدام الترتيب المقترح',
  },
};
