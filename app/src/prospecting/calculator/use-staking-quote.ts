import type { TenureRight } from '@mining-claims/core/claims/claim';
import type { CellKey } from '@mining-claims/core/grids/staking-grid';
import { PROSPECTING_RULES } from '@mining-claims/core/prospecting/prospecting-rules';
import {
  createCellGroups,
  quoteCharge,
  type CellGroup,
  type Charge,
} from '@mining-claims/core/staking/staking-quote';
import { formatCount, formatMoney } from '@mining-claims/core/text/format-number';
import { useMemo } from 'react';
import { useProvince } from '../../state/province';
import { useFeeTable, type FeeTableQuery } from '../use-fee-table';

export interface StakingQuote {
  groups: CellGroup[];
  cellCount: number;
  areaHectares: number;
  /** Null without a fee table. */
  fee: Charge | null;
  work: Charge | null;
  /** Such as `$1,600 of work within 2 years`. */
  workText: string | null;
  feeTableQuery: FeeTableQuery;
}

/** Totals the selection on the phone, from the stored fee table. */
export function useStakingQuote(cellKeys: CellKey[], tenureRight: TenureRight): StakingQuote {
  const province = useProvince().code;
  const feeTableQuery = useFeeTable(province);
  const { feeTable } = feeTableQuery;
  const groups = useMemo(() => createCellGroups(province, cellKeys), [province, cellKeys]);
  const work = feeTable ? quoteCharge(feeTable, 'work', tenureRight, groups) : null;
  const term = formatCount(PROSPECTING_RULES[province].firstTermYears, 'year');
  return {
    groups,
    cellCount: cellKeys.length,
    areaHectares: groups.reduce((sum, group) => sum + group.areaHectares, 0),
    fee: feeTable ? quoteCharge(feeTable, 'staking', tenureRight, groups) : null,
    work,
    workText: work && `${formatMoney(work.amountCents)} of work within ${term}`,
    feeTableQuery,
  };
}
