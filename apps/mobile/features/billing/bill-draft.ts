import {
  type BillLineInput,
  billLineInputSchema,
  faultsOf,
  fitsUnit,
  lineAmount,
  type OpenLine,
  type Refusal,
  refuse,
  sum,
  unitSchema,
} from '@junk-market/domain';
import { z } from 'zod';
import { pickedPhotosSchema } from '@/market/drafts/picked-photos';
import type { AmountText } from '@/market/fields/amount-fields';

const draftLineSchema = z.object({
  key: z.string(),
  name: z.string(),
  item: z.number().optional(),
  materialId: z.string().optional(),
  unit: unitSchema,
  unitPrice: z.string(),
  /** One field for each load on the scale. The first is the only one for most lines. */
  weighings: z.array(z.string()),
});
export type DraftLine = z.infer<typeof draftLineSchema>;

export const billDraftSchema = z.object({
  lines: z.array(draftLineSchema),
  photos: pickedPhotosSchema,
});
export type BillDraft = z.infer<typeof billDraftSchema>;

export function draftLineOf(line: OpenLine, key: string, text: AmountText): DraftLine {
  const { name, item, materialId, unit, unitPrice, qty, weighings } = line;
  return {
    key,
    name,
    item,
    materialId,
    unit,
    unitPrice: unitPrice === undefined ? '' : text.moneyText(unitPrice),
    weighings: (weighings ?? [qty]).map((load) => (load ? text.quantityText(load) : '')),
  };
}

/** Neither the request nor the catalogue names it. */
export function isFreeText({ item, materialId }: DraftLine): boolean {
  return item === undefined && materialId === undefined;
}

export interface LineReading {
  /** These three go by what can be read so far. */
  qty: number;
  unitPrice: number | undefined;
  amount: number;
  /** By field, in the order of the screen: `name`, `weighing.0`, `weighing.1`, `unitPrice`. */
  faults: Map<string, Refusal>;
  /** Present once there is no fault. */
  input: BillLineInput | undefined;
}

export function readLine(line: DraftLine, text: AmountText): LineReading {
  const { name, item, materialId, unit } = line;
  const faults = new Map<string, Refusal>();
  const [nameFault] = faultsOf(billLineInputSchema.shape.name, name);
  if (nameFault) faults.set('name', nameFault);

  const loads: number[] = [];
  const anyTyped = line.weighings.some((typed) => typed.trim() !== '');
  for (const [index, typed] of line.weighings.entries()) {
    // A spare field that was left empty is no weighing.
    if (typed.trim() === '' && (anyTyped || index > 0)) continue;
    const load = text.readQuantity(typed);
    if (load.ok && fitsUnit(load.value, unit)) loads.push(load.value);
    else faults.set(`weighing.${index}`, load.ok ? refuse('piecesNotWhole') : load);
  }
  const qty = sum(loads);
  const [sumFault] = qty > 0 ? faultsOf(billLineInputSchema.shape.qty, qty) : [];
  if (sumFault) faults.set('weighing.0', sumFault);

  const price = text.readMoney(line.unitPrice);
  if (!price.ok) {
    faults.set('unitPrice', price);
    return { qty, unitPrice: undefined, amount: 0, faults, input: undefined };
  }
  const unitPrice = price.value;
  const weighings = loads.length > 1 ? loads : undefined;
  const input = { name, item, materialId, unit, qty, unitPrice, weighings };
  const amount = lineAmount(qty, unitPrice);
  return { qty, unitPrice, amount, faults, input: faults.size === 0 ? input : undefined };
}
