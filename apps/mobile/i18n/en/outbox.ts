export const outbox = {
  title: 'Not sent yet',
  count: 'Waiting to send: {{total}}',
  waiting: 'Waiting to send',
  explained:
    'These are kept on this device. They go by themselves, in order, when the app is open and has a signal.',
  unsaved: 'Your phone is full, so what is waiting is lost if the app closes.',
  command: {
    arrive: 'Your arrival',
    sendBill: 'Your bill',
    rate: 'Your rating',
    sendMessage: 'Your message',
  },
  situation: '{{what}} is waiting to be sent. {{name}} may not have it yet.',
  refused: 'Could not be sent',
  refusedWhat: '{{what}} could not be sent. It is kept on this device.',
  seeWhy: 'See why',
  changed: 'The job changed while this was waiting.',
  openJob: 'Open the job',
  remove: 'Remove',
  removeTitle: 'Remove it from this device?',
  removeMessage: 'There is no other copy.',
  empty: {
    title: 'Nothing is waiting',
    message: 'What you do with no signal waits here until it is sent.',
  },
  signOut: 'Not sent yet: {{total}}. If you sign out now, that work is lost.',
} as const;
