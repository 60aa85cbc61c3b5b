import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Fee, FeeTable } from '@mining-claims/core/staking/fee-table';

export interface ProspectingTables {
  feeTables: Omit<FeeTable, 'fees'>;
  fees: Fee & { province: ProvinceCode };
}
