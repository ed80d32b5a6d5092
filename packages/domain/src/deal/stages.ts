import { z } from 'zod';

/** The specification's statuses. A draft lives on the device and has none. */
export const statusSchema = z.enum([
  'open',
  'accepted',
  'travelling',
  'arrived',
  'billed',
  'paid',
  'completed',
  'cancelled',
  'expired',
]);
export type Status = z.infer<typeof statusSchema>;

/** A stage is a status, split wherever the next move differs. */
export const stageSchema = z.enum([
  'open',
  'quoted',
  'accepted',
  'travelling',
  'arrived',
  'billSent',
  'billConfirmed',
  'paymentClaimed',
  /** The seller never said whether the claimed payment came. It is a sale, and can be answered. */
  'unacknowledged',
  'paid',
  'completed',
  'cancelled',
  'expired',
]);
export type Stage = z.infer<typeof stageSchema>;

export const OPEN: readonly Stage[] = ['open', 'quoted'];
export const BEFORE_ARRIVAL: readonly Stage[] = ['accepted', 'travelling'];
export const AT_THE_DOOR: readonly Stage[] = ['arrived', 'billSent'];
export const MONEY_OWED: readonly Stage[] = ['billConfirmed', 'paymentClaimed'];
export const AFTER_ARRIVAL: readonly Stage[] = [...AT_THE_DOOR, ...MONEY_OWED];
/** While the two parties share the address, contact handles and location. */
export const LIVE: readonly Stage[] = [...BEFORE_ARRIVAL, ...AFTER_ARRIVAL];
export const SOLD: readonly Stage[] = ['paid', 'completed'];
/** Nothing more is asked of anyone. */
export const CLOSED: readonly Stage[] = ['completed', 'cancelled', 'expired'];
export const ENDED: readonly Stage[] = [...CLOSED, 'unacknowledged'];

/** The steps of the progress bar. */
export const PROGRESS: readonly Status[] = [
  'open',
  'accepted',
  'travelling',
  'arrived',
  'billed',
  'paid',
  'completed',
];

export function statusOf(stage: Stage): Status {
  switch (stage) {
    case 'quoted':
      return 'open';
    case 'billSent':
    case 'billConfirmed':
    case 'paymentClaimed':
    case 'unacknowledged':
      return 'billed';
    default:
      return stage;
  }
}
