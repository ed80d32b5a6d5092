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
import { amountOrFault } from '@/market/forms/faults';

const draftLineSchema = z.object({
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

export type BillLines = Pick<BillDraft, 'lines'>;

export function draftLineOf(line: OpenLine, text: AmountText): DraftLine {
  const { name, item, materialId, unit, unitPrice, qty, weighings } = line;
  return {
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
  /** In the order of the screen. Their fields are named within the line. */
  faults: Refusal[];
  /** Present once there is no fault. */
  input: BillLineInput | undefined;
}

const at = (field: string) => (fault: Refusal) => ({ ...fault, field });

export function readLine(line: DraftLine, text: AmountText): LineReading {
  const { name, item, materialId, unit } = line;
  const faults: Refusal[] = faultsOf(billLineInputSchema.shape.name, name).map(at('name'));

  const loads: number[] = [];
  const anyTyped = line.weighings.some((typed) => typed.trim() !== '');
  for (const [index, typed] of line.weighings.entries()) {
    // A spare field that was left empty is no weighing.
    if (typed.trim() === '' && (anyTyped || index > 0)) continue;
    const field = `weighings.${index}`;
    const load = amountOrFault(text.readQuantity(typed), field, faults);
    if (load && fitsUnit(load, unit)) loads.push(load);
    else if (load) faults.push(refuse('piecesNotWhole', undefined, field));
  }
  const qty = sum(loads);
  if (qty > 0) faults.push(...faultsOf(billLineInputSchema.shape.qty, qty).map(at('weighings.0')));

  const unitPrice = amountOrFault(text.readMoney(line.unitPrice), 'unitPrice', faults);
  if (unitPrice === undefined) return { qty, unitPrice, amount: 0, faults, input: undefined };
  const weighings = loads.length > 1 ? loads : undefined;
  const input = { name, item, materialId, unit, qty, unitPrice, weighings };
  const amount = lineAmount(qty, unitPrice);
  return { qty, unitPrice, amount, faults, input: faults.length === 0 ? input : undefined };
}
