import { materialNames } from '@junk-market/domain/wording/materials/hi';
import type { Translation } from '../catalogue';

export const market: Translation<'market'> = {
  offline: 'इंटरनेट नहीं है। यह इस डिवाइस पर सेव की हुई जानकारी है।',
  update: {
    title: 'ऐप अपडेट करें',
    required: 'यह वर्शन इस बाज़ार के लिए बहुत पुराना है। आपके ड्राफ़्ट सुरक्षित हैं।',
    where: 'जहाँ से ऐप इंस्टॉल किया था, वहीं से नया वर्शन लें।',
    advised: 'ऐप अपडेट करने तक कुछ नई जानकारी नहीं दिखेगी।',
    action: 'अपडेट करें',
  },
  gone: {
    title: 'यह पोस्ट अब नहीं है',
    message: 'इसे किसी ने ले लिया, यह रद्द हुई या इसका समय निकल गया। पूरे हुए सौदे “हिसाब” में हैं।',
  },
  notKept: {
    title: 'यह पोस्ट इस डिवाइस पर नहीं है',
    message: 'इंटरनेट आने पर यह खुल जाएगी।',
  },
  refusal: {
    outOfRange: 'यह बहुत ज़्यादा या बहुत कम है',
    invalidField: 'कुछ छूट गया है या सही नहीं है। जाँचकर फिर कोशिश करें',
    malformedBody: 'सर्वर इसे पढ़ नहीं सका। फिर कोशिश करें',
    serviceDown: 'एक ज़रूरी सेवा से जवाब नहीं आ रहा। फिर कोशिश करें',
    storeUnavailable: 'सर्वर अभी सेव नहीं कर सकता। फिर कोशिश करें',
  },
  map: {
    zoomIn: 'बड़ा करें',
    zoomOut: 'छोटा करें',
    recentre: 'नक्शा फिर बीच में लाएँ',
    unavailable: 'यह डिवाइस नक्शा नहीं दिखा सकता।',
    group_one: 'यहाँ {{count}} पोस्ट',
    group_other: 'यहाँ {{count}} पोस्ट',
    metres: '{{metres}} मी',
  },
  category: {
    paper: 'कागज़',
    plastic: 'प्लास्टिक',
    metal: 'धातु',
    glass: 'काँच',
    electronics: 'बिजली का सामान',
    other: 'अन्य',
  },
  material: materialNames,
};
