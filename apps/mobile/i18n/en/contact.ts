export const contact = {
  call: 'Call',
  cannotOpen: 'This device could not open it. The number is {{number}}.',
  offer: 'Share my number',
  title: 'Let {{name}} call you?',
  message:
    'Only {{name}} sees your number, and the app shows it only during this job. They can still write it down.',
  number: 'Phone number',
  onWhatsApp: 'Also on WhatsApp',
  share: 'Share',
  shared: '{{name}} can see your number, {{number}}.',
  stop: 'Hide my number',
  renamed: '{{former}} has changed their name to {{name}}. It is the same account.',
} as const;
