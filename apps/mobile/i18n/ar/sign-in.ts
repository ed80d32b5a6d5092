import type { Translation } from '../catalogue';

export const signIn: Translation<'signIn'> = {
  tagline: 'بِع خردتك لمن يدفع أكثر.',
  steps: {
    photo: 'التقط صورة',
    quotes: 'اختر سعرًا',
    paid: 'اقبض عند بابك',
  },
  google: 'الدخول بحساب Google',
  busy: 'جارٍ الدخول…',
  failed: 'تعذّر الدخول، حاول مرة أخرى',
  expired: 'سجّل الدخول من جديد للمتابعة. مسوداتك محفوظة.',
  language: 'اللغة',
  languageFailed: 'تعذّر تنزيل هذه اللغة. تحقق من الإنترنت وحاول مرة أخرى.',
  privacy: 'الخصوصية والتواصل',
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
