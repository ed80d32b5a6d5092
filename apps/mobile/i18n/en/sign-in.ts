import { introduction } from '@junk-market/domain/wording/introduction/en';

export const signIn = {
  tagline: introduction.tagline,
  steps: introduction.steps,
  name: 'Your name',
  start: 'Start',
  invited: 'New people join with a card from the operator.',
  join: {
    button: 'I have an account or a card',
    title: 'Your account',
    byCard: 'With a card: point your camera at it, or type its numbers.',
    byDevice: 'With a device that is signed in: open Profile there, then My devices.',
    byOperator: 'With neither, ask the operator for a new card.',
    code: 'Code',
    next: 'Next',
    passkey: 'Use a passkey',
    noPasskey: 'No passkey was used. Try again, or use a code.',
    as: 'Are you {{name}}?',
    about:
      'This works once, so use your own phone. If this page opened inside a chat app, first open it in your browser.',
    already: 'This device is already signed in as {{name}}. The code has not been used.',
    someoneElse:
      'This code is for {{name}}, but this device is signed in to another account. To use it here, sign out first. The code has not been used.',
    operator: 'Run this market',
    operatorAbout: 'This link makes you the operator. It works once.',
    becomeOperator: 'Become the operator',
  },
  google: 'Sign in with Google',
  busy: 'Signing in…',
  failed: "Can't sign in, try again",
  expired: 'Sign in again to go on. Your drafts are kept.',
  removed:
    'This device has been signed out. If you have an account, get back in with a card, a passkey or another device.',
  language: 'Language',
  languageFailed: 'That language could not be downloaded. Check your connection and try again.',
  privacy: introduction.privacy,
  tryOut: {
    title: 'Try-out mode',
    about: 'This copy runs on your computer only. Anyone can sign in under any name.',
    samples: 'Be a sample person',
    seller: 'Seller',
    buyer: 'Collector',
    name: 'Or type any name',
    nameMissing: 'Type a name first',
    signIn: 'Sign in',
    secondWindow: 'Play the other side in a second window',
  },
} as const;
