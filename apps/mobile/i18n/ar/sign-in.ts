import { introduction } from '@junk-market/domain/wording/introduction/ar';
import type { Translation } from '../catalogue';

export const signIn: Translation<'signIn'> = {
  tagline: introduction.tagline,
  steps: introduction.steps,
  google: 'الدخول بحساب Google',
  busy: 'جارٍ الدخول…',
  failed: 'تعذّر الدخول، حاول مرة أخرى',
  expired: 'سجّل الدخول من جديد للمتابعة. مسوداتك محفوظة.',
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
