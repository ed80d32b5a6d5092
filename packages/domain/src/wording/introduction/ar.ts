export const introduction = {
  appName: 'سوق الخردة',
  tagline: 'بِع خردتك لمن يدفع أكثر.',
  steps: {
    photo: 'التقط صورة',
    quotes: 'اختر سعرًا',
    paid: 'اقبض عند بابك',
  },
  privacy: 'الخصوصية والتواصل',
};
