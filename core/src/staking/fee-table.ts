import { z } from 'zod';
import { tenureRightSchema, type TenureRight } from '../claims/claim';
import { provinceCodeSchema } from '../provinces/province-config';
import { formatCount, formatMoney, formatNumber } from '../text/format-number';
import { calendarDateSchema } from '../time/calendar-date';

/** `staking` is paid once. `work` and `reduced-work` are the assessment work of each period. */
export const feeKindSchema = z.enum(['staking', 'work', 'reduced-work']);
export type FeeKind = z.infer<typeof feeKindSchema>;

const feeSchema = z.object({
  kind: feeKindSchema,
  tenureRight: tenureRightSchema,
  /** Where the tier begins: the title's cell count for `staking`, and its year for work. */
  tierStart: z.int().min(1),
  /** For each unit of the table. */
  amountCents: z.int().min(0),
  /** False when the amount was not found in an official source. */
  isConfirmed: z.boolean(),
  updatedOn: calendarDateSchema,
});
export type Fee = z.infer<typeof feeSchema>;

export const feeTableSchema = z.object({
  province: provinceCodeSchema,
  unit: z.enum(['cell', 'hectare']),
  workPeriodYears: z.int().min(1),
  fees: z.array(feeSchema),
});
export type FeeTable = z.infer<typeof feeTableSchema>;

export interface GroundSize {
  cellCount: number;
  areaHectares: number;
}

/** Returns the last tier that starts at or below `tierValue`. */
export function findFee(
  { fees }: FeeTable,
  kind: FeeKind,
  tenureRight: TenureRight,
  tierValue: number,
): Fee | undefined {
  return fees
    .filter((fee) => fee.kind === kind && fee.tenureRight === tenureRight)
    .sort((a, b) => b.tierStart - a.tierStart)
    .find((fee) => fee.tierStart <= tierValue);
}

export function getChargeCents({ unit }: FeeTable, fee: Fee, size: GroundSize): number {
  return Math.round(fee.amountCents * (unit === 'cell' ? size.cellCount : size.areaHectares));
}

/** Returns text such as `4 cells × $400` or `85.6 ha × $5`. */
export function formatCharge({ unit }: FeeTable, fee: Fee, size: GroundSize): string {
  const quantity =
    unit === 'cell'
      ? formatCount(size.cellCount, 'cell')
      : `${formatNumber(size.areaHectares, 1)} ha`;
  return `${quantity} × ${formatMoney(fee.amountCents)}`;
}
