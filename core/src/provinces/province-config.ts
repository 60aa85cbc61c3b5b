import { z } from 'zod';
import type { TenureRight } from '../claims/claim';
import type { Bounds } from '../geometry/types';
import type { StakingGrid } from '../grids/staking-grid';

export const PROVINCE_CODES = ['NS', 'ON', 'BC'] as const;
export const provinceCodeSchema = z.enum(PROVINCE_CODES);
export type ProvinceCode = z.infer<typeof provinceCodeSchema>;

/** Everything that differs between provinces. Other code does not branch on the province code. */
export interface ProvinceConfig {
  code: ProvinceCode;
  name: string;
  /** One line for the province picker. */
  tagline: string;
  /** The IANA zone in which the registry's dates end. */
  timeZone: string;
  bounds: Bounds;
  grid: StakingGrid;
  /** The rights that can be staked. Each is held independently of the others. */
  tenureRights: readonly TenureRight[];
  /** False when the registry's feed carries no holder names. */
  publishesHolders: boolean;
  registry: {
    name: string;
    url: string;
    /** The record of one claim, or the registry's search page where records have no URL. */
    getClaimUrl(tenureId: string): string;
  };
  /** When ground that lapsed at its due date can be staked again. Null when the rule is unknown. */
  reopening: { daysAfterDueDate: number; localTime: string; isConfirmed: boolean } | null;
}
