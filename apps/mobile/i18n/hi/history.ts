import type { Translation } from '../catalogue';

export const history: Translation<'history'> = {
  title: 'हिसाब',
  empty: {
    title: 'अभी कोई सौदा नहीं',
    seller: 'पहले सौदे के बाद यहाँ दिखेगा कि आपने कितना कमाया और रीसाइकल किया।',
    buyer: 'पहले काम के बाद यहाँ दिखेगा कि आपने कितना दिया और कितना माल उठाया।',
  },
  year: 'पिछले 12 महीने',
  money: {
    seller: 'आपने कमाए',
    buyer: 'आपने दिए',
  },
  sales_one: '{{count}} सौदा',
  sales_other: '{{count}} सौदे',
  recycled: 'रीसाइकल हुआ',
  co2Avoided: 'CO₂ की बचत',
  measure: {
    weight: 'किलो',
    money: 'पैसे',
    co2Kg: 'CO₂',
  },
  byMonth: 'महीने के हिसाब से',
  co2Source:
    'CO₂ अमेरिकी EPA के WARM v15 से लगाया अंदाज़ा है। जिस सामान का आँकड़ा उसमें नहीं है, वह नहीं गिना गया।',
  byDay: 'हर दिन का कुल',
  byMaterial: 'हर सामान का कुल',
  pair: '{{first}} · {{second}}',
  row: {
    seller: 'आपको मिले',
    buyer: 'आपने दिए',
    refunded: 'पैसे लौटाए गए',
    donation: 'दान',
  },
  earlier: 'पुराने सौदे देखें',
  receipt: {
    title: 'रसीद',
    number: 'रसीद नंबर',
    date: 'तारीख',
    paidBy: 'भुगतान',
    method: {
      cash: 'नकद',
      card: 'कार्ड',
      transfer: 'ट्रांसफ़र',
    },
    total: {
      seller: 'आपको मिले',
      buyer: 'आपने दिए',
    },
    printedTotal: 'बेचने वाले को दिए',
    refunded: 'कार्ड का यह भुगतान लौटा दिया गया।',
    unacknowledged: 'पुष्टि नहीं हुई। कबाड़ीवाले का कहना है कि पैसे दे दिए, और बेचने वाले ने जवाब नहीं दिया।',
    print: 'प्रिंट करें',
    share: 'शेयर करें',
    failed: 'इस डिवाइस पर यह नहीं हो पाया। दूसरा बटन आज़माएँ।',
  },
  record: {
    title: 'रिकॉर्ड',
    jobsDone: 'पूरे किए काम',
    turnedUp: 'वादे पर पहुँचे',
    keptQuote: 'ऑफ़र निभाया',
    share: '{{whole}} में से {{part}}',
    verified: 'बाज़ार के संचालकों ने जाँच की है।',
    comments: 'लोगों ने क्या कहा',
    withheld: 'नहीं दिखाई गई टिप्पणियाँ: {{total}}। उनके स्टार फिर भी गिने जाते हैं।',
    noComments: 'अभी कोई राय नहीं।',
    by: {
      seller: 'एक बेचने वाले, {{month}}',
      buyer: 'एक कबाड़ीवाले, {{month}}',
    },
    earlier: 'पुरानी राय देखें',
    gone: {
      title: 'यह व्यक्ति अब यहाँ नहीं है',
      message: 'इनका खाता बंद हो चुका है।',
    },
  },
};
