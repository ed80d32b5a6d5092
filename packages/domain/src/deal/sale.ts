import { z } from 'zod';
import { instantSchema } from '../fields';
import { ratingSchema } from './entities';
import { billLineSchema, paymentMethodSchema } from './parts';

const party = z.object({ id: z.string(), name: z.string() });

/** A paid sale, as a receipt shows it. It outlives the documents of its request. */
export const saleSchema = z.object({
  requestId: z.string(),
  /** The day of payment at the pickup place. */
  date: z.string(),
  paidAt: instantSchema,
  seller: party,
  buyer: party,
  lines: z.array(billLineSchema),
  total: z.number(),
  currency: z.string(),
  /** Absent for a donation. */
  method: paymentMethodSchema.optional(),
  refunded: z.boolean(),
  /** Empty until they are revealed. */
  ratings: z.array(ratingSchema),
});
export type Sale = z.infer<typeof saleSchema>;
