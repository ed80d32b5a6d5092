export const introduction = {
  appName: 'कबाड़ बाज़ार',
  tagline: 'अपना कबाड़ सबसे अच्छा दाम देने वाले को बेचें।',
  steps: {
    photo: 'फ़ोटो लें',
    quotes: 'दाम चुनें',
    paid: 'घर बैठे पैसे पाएँ',
  },
  privacy: 'निजता और संपर्क',
};
