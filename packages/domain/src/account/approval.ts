import { z } from 'zod';

/** An account has none until it applies. A collector who joined while none was needed has none. */
export const approvalSchema = z.enum(['waiting', 'approved', 'declined', 'withdrawn']);
export type Approval = z.infer<typeof approvalSchema>;

/** Whether approval lets a person see listings, be told of requests and quote. */
export function mayCollect({ approval }: { approval?: Approval }): boolean {
  return approval === undefined || approval === 'approved';
}
