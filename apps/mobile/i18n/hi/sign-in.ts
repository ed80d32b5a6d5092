import { introduction } from '@junk-market/domain/wording/introduction/hi';
import type { Translation } from '../catalogue';

export const signIn: Translation<'signIn'> = {
  tagline: introduction.tagline,
  steps: introduction.steps,
  google: 'Google से साइन इन करें',
  busy: 'साइन इन हो रहा है…',
  failed: 'साइन इन नहीं हुआ, फिर कोशिश करें',
  expired: 'आगे बढ़ने के लिए फिर साइन इन करें। आपके ड्राफ़्ट सुरक्षित हैं।',
  language: 'भाषा',
  languageFailed: 'यह भाषा डाउनलोड नहीं हो पाई। इंटरनेट देखें और फिर कोशिश करें।',
  privacy: introduction.privacy,
  tryOut: {
    title: 'आज़माने का मोड',
    about: 'यह कॉपी सिर्फ़ आपके कंप्यूटर पर चलती है। कोई भी किसी भी नाम से साइन इन कर सकता है।',
    samples: 'नमूने का कोई व्यक्ति चुनें',
    seller: 'बेचने वाले',
    buyer: 'कबाड़ीवाले',
    name: 'या कोई भी नाम लिखें',
    nameMissing: 'पहले नाम लिखें',
    signIn: 'साइन इन करें',
    secondWindow: 'दूसरी विंडो में दूसरा पक्ष बनें',
  },
};
