import { introduction } from '@junk-market/domain/wording/introduction/ar';
import type { Translation } from '../catalogue';

export const signIn: Translation<'signIn'> = {
  tagline: introduction.tagline,
  steps: introduction.steps,
  name: 'اسمك',
  start: 'ابدأ',
  invited: 'ينضم الجدد ببطاقة من المشرف.',
  join: {
    button: 'لديّ حساب أو بطاقة',
    title: 'حسابك',
    byCard: 'ببطاقة: وجّه الكاميرا إليها أو اكتب أرقامها.',
    byDevice: 'بجهاز مسجَّل الدخول: افتح عليه «حسابي» ثم «أجهزتي».',
    byOperator: 'إن لم يكن لديك أيّ منهما فاطلب بطاقة جديدة من المشرف.',
    code: 'الرمز',
    next: 'التالي',
    passkey: 'استعمال مفتاح مرور',
    noPasskey: 'لم يُستعمل مفتاح مرور. حاول مجددًا أو استعمل رمزًا.',
    as: 'هل أنت {{name}}؟',
    about:
      'يعمل هذا مرة واحدة، فاستعمل هاتفك أنت. وإن فُتحت الصفحة داخل تطبيق محادثة فافتحها أولًا في المتصفح.',
    already: 'هذا الجهاز مسجَّل باسم {{name}} بالفعل. لم يُستعمل الرمز.',
    someoneElse:
      'هذا الرمز يخص {{name}}، لكن هذا الجهاز مسجَّل بحساب آخر. لاستعماله هنا سجّل الخروج أولًا. لم يُستعمل الرمز.',
    operator: 'أشرِف على هذا السوق',
    operatorAbout: 'يجعلك هذا الرابط المشرف. وهو يعمل مرة واحدة.',
    becomeOperator: 'تولَّ الإشراف',
  },
  google: 'الدخول بحساب Google',
  busy: 'جارٍ الدخول…',
  failed: 'تعذّر الدخول، حاول مرة أخرى',
  expired: 'سجّل الدخول من جديد للمتابعة. مسوداتك محفوظة.',
  removed: 'سُجِّل خروج هذا الجهاز. إن كان لديك حساب فعُد ببطاقة أو مفتاح مرور أو جهاز آخر.',
  language: 'اللغة',
  languageFailed: 'تعذّر تنزيل هذه اللغة. تحقق من الإنترنت وحاول مرة أخرى.',
  privacy: introduction.privacy,
  tryOut: {
    title: 'وضع التجربة',
    about: 'هذه النسخة تعمل على حاسوبك فقط. يمكن لأي شخص الدخول بأي اسم.',
    samples: 'جرّب بشخصية جاهزة',
    seller: 'بائع',
    buyer: 'مشتري خردة',
    name: 'أو اكتب أي اسم',
    nameMissing: 'اكتب اسمًا أولًا',
    signIn: 'تسجيل الدخول',
    secondWindow: 'جرّب دور الطرف الآخر في نافذة ثانية',
  },
};
