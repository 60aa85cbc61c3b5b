import type { TenureRight } from '../claims/claim';
import { measureCellsHectares, type CellKey } from '../grids/staking-grid';
import { PROSPECTING_RULES } from '../prospecting/prospecting-rules';
import type { ProvinceCode } from '../provinces/province-config';
import { PROVINCES } from '../provinces/provinces';
import type { CalendarDate } from '../time/calendar-date';
import { findFee, getChargeCents, type FeeTable, type GroundSize } from './fee-table';
import { groupAdjoiningCells } from './group-cells';

/** Adjoining cells that can become one title. */
export interface CellGroup extends GroundSize {
  cellKeys: CellKey[];
}

export interface Charge {
  amountCents: number;
  /** The amount for each unit. Null when the groups fall in different tiers. */
  rateCents: number | null;
  isConfirmed: boolean;
  /** The date of the oldest amount used. */
  updatedOn: CalendarDate;
}

export function createCellGroups(province: ProvinceCode, cellKeys: CellKey[]): CellGroup[] {
  const { maxGroupCellCount } = PROSPECTING_RULES[province];
  return groupAdjoiningCells(cellKeys, maxGroupCellCount).map((groupKeys) => ({
    cellKeys: groupKeys,
    cellCount: groupKeys.length,
    areaHectares: measureCellsHectares(PROVINCES[province].grid, groupKeys),
  }));
}

const NO_GROUND: GroundSize = { cellCount: 0, areaHectares: 0 };

/**
 * Totals the staking fee, or the work of the first period, with each group charged as its own
 * title. Returns null when `feeTable` has no such amount.
 */
export function quoteCharge(
  feeTable: FeeTable,
  kind: 'staking' | 'work',
  tenureRight: TenureRight,
  groups: GroundSize[],
): Charge | null {
  const charges: Charge[] = [];
  // An empty selection costs nothing, and still has the rate and date of the first tier.
  for (const group of groups.length > 0 ? groups : [NO_GROUND]) {
    const tierValue = kind === 'staking' ? Math.max(1, group.cellCount) : 1;
    const fee = findFee(feeTable, kind, tenureRight, tierValue);
    if (!fee) return null;
    charges.push({
      amountCents: getChargeCents(feeTable, fee, group),
      rateCents: fee.amountCents,
      isConfirmed: fee.isConfirmed,
      updatedOn: fee.updatedOn,
    });
  }
  return charges.reduce((a, b) => ({
    amountCents: a.amountCents + b.amountCents,
    rateCents: a.rateCents === b.rateCents ? a.rateCents : null,
    isConfirmed: a.isConfirmed && b.isConfirmed,
    updatedOn: a.updatedOn < b.updatedOn ? a.updatedOn : b.updatedOn,
  }));
}
