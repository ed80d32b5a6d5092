import type { Translation } from '../catalogue';

export const contact: Translation<'contact'> = {
  call: 'कॉल करें',
  cannotOpen: 'यह डिवाइस इसे नहीं खोल सका। नंबर {{number}} है।',
  offer: 'मेरा नंबर दें',
  title: 'क्या {{name}} आपको कॉल कर सकें?',
  message:
    'आपका नंबर सिर्फ़ {{name}} को दिखेगा, और ऐप उसे सिर्फ़ इस काम के दौरान दिखाएगा। वे उसे लिखकर रख सकते हैं।',
  number: 'फ़ोन नंबर',
  onWhatsApp: 'WhatsApp पर भी',
  share: 'नंबर दें',
  shared: '{{name}} को आपका नंबर {{number}} दिख रहा है।',
  stop: 'मेरा नंबर छिपाएँ',
  renamed: '{{former}} ने अपना नाम बदलकर {{name}} किया है। खाता वही है।',
};
