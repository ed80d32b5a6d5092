import { z } from 'zod';
import { markSchema } from '../deal/parts';
import {
  idSchema,
  materialIdSchema,
  moneySchema,
  requiredText,
  roleSchema,
  unitSchema,
  userIdSchema,
} from '../fields';
import { LIMITS } from '../limits';
import { materialSchema } from '../materials';
import { siteSchema } from '../site';

export const reasonSchema = requiredText(LIMITS.textLength, 'reasonRequired');

export const priceChangeSchema = z.object({
  materialId: materialIdSchema,
  unit: unitSchema,
  unitPrice: moneySchema,
  /** The price that the preview showed as the present one. */
  was: moneySchema.optional(),
});
export type PriceChange = z.infer<typeof priceChangeSchema>;

function action<S extends z.ZodRawShape>(shape: S) {
  return {
    input: z.object({ commandId: idSchema, reason: reasonSchema, ...shape }),
    output: z.object({}),
  };
}

/** `seen` is what the operator started from, so that a colleague's change is never overwritten. */
function edit<S extends z.ZodType>(schema: S) {
  return action({ seen: schema, value: schema });
}

const onDeal = action({ requestId: idSchema });
const onPerson = action({ userId: userIdSchema });

/** What an operator can do. Each is logged, and happens once for each `commandId`. */
export const operatorActions = {
  closeDeal: onDeal,
  removeListing: onDeal,
  refund: action({ requestId: idSchema, paymentId: z.string().max(16) }),
  strikeMark: action({ requestId: idSchema, mark: markSchema }),
  removeComment: action({ requestId: idSchema, by: roleSchema }),
  suspend: onPerson,
  reinstate: onPerson,
  verify: onPerson,
  unverify: onPerson,
  deleteAccount: onPerson,
  resolveReport: action({ reportId: z.string().regex(/^report:[\w.:-]{1,200}$/) }),
  saveMaterial: action({ seen: materialSchema.optional(), value: materialSchema }),
  importPrices: action({ prices: z.array(priceChangeSchema).min(1).max(LIMITS.materials) }),
  allowCash: action({}),
  banCash: action({}),
  saveContact: edit(siteSchema.shape.contact),
  saveNotice: edit(siteSchema.shape.privacyNotice),
  saveFaq: edit(siteSchema.shape.faq),
};

export type ActionName = keyof typeof operatorActions;
export type ActionInput<N extends ActionName> = z.output<(typeof operatorActions)[N]['input']>;

/** The last two are done from the command line only. */
export const loggedActionSchema = z.enum([
  ...(Object.keys(operatorActions) as ActionName[]),
  'addOperator',
  'removeOperator',
]);
export type LoggedAction = z.infer<typeof loggedActionSchema>;
