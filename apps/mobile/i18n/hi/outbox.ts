import type { Translation } from '../catalogue';

export const outbox: Translation<'outbox'> = {
  title: 'अभी नहीं भेजा गया',
  count: 'भेजना बाकी: {{total}}',
  waiting: 'भेजना बाकी',
  explained: 'ये इस डिवाइस पर रखे हैं। ऐप खुला हो और सिग्नल आए, तो ये क्रम से अपने आप चले जाएँगे।',
  unsaved: 'आपका फ़ोन भरा है, इसलिए ऐप बंद हुआ तो जो भेजना बाकी है वह मिट जाएगा।',
  command: {
    arrive: 'आपके पहुँचने की सूचना',
    sendBill: 'आपका बिल',
    rate: 'आपकी रेटिंग',
    sendMessage: 'आपका मैसेज',
  },
  situation: '{{what}}: भेजना बाकी है। हो सकता है {{name}} को अभी न मिला हो।',
  refused: 'भेजा नहीं जा सका',
  refusedWhat: '{{what}}: भेजा नहीं जा सका। यह इस डिवाइस पर रखा है।',
  seeWhy: 'वजह देखें',
  changed: 'इसके इंतज़ार के दौरान काम की स्थिति बदल गई।',
  openJob: 'काम खोलें',
  remove: 'हटाएँ',
  removeTitle: 'इसे इस डिवाइस से हटाएँ?',
  removeMessage: 'इसकी कोई और कॉपी नहीं है।',
  empty: {
    title: 'कुछ भी भेजना बाकी नहीं',
    message: 'बिना सिग्नल आप जो करते हैं, वह भेजे जाने तक यहाँ रहता है।',
  },
  signOut: 'अभी नहीं भेजा गया: {{total}}। अभी साइन आउट किया तो यह मिट जाएगा।',
};
