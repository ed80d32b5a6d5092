import { introduction } from '@junk-market/domain/wording/introduction/en';

export const signIn = {
  tagline: introduction.tagline,
  steps: introduction.steps,
  google: 'Sign in with Google',
  busy: 'Signing in…',
  failed: "Can't sign in, try again",
  expired: 'Sign in again to go on. Your drafts are kept.',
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
