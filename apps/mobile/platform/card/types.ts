import type { ReactNode } from 'react';

export interface CardSetup {
  publishableKey: string;
  /** Where a browser gets Stripe.js. */
  scriptUrl: string;
  clientSecret: string;
  /** Who the payment sheet says is being paid. */
  merchantName: string;
  language: string;
}

export type CardResult =
  | { status: 'paid' }
  | { status: 'cancelled' }
  /** Stripe's answer did not come, so the card may have been charged. */
  | { status: 'unknown' }
  /** `reason` is Stripe's own sentence for the payer. */
  | { status: 'refused'; reason?: string };

export interface CardPayment {
  /** The card fields, to render on the screen. Null on a phone, whose sheet has its own. */
  form: ReactNode;
  /** After `unavailable`, mounting the hook's component afresh tries again. */
  state: 'loading' | 'ready' | 'unavailable';
  pay(): Promise<CardResult>;
}
