import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { BlockTerms } from './sample-title';

/** How a province's tenure differs from the others'. */
export interface TenureProfile {
  firstNumber: number;
  firstEndedNumber: number;
  /** The number of the showcase's featured claim. */
  featuredNumber: number;
  /** Blocks are divided into claims of at most this many cells. */
  maxClaimCellCount: number;
  /** The registry's limit for one claim. */
  maxRegroupCellCount: number;
  /** The share of blocks that are staked as one claim a cell. */
  singleCellShare: number;
  /** Attempts to place a block, per 100 km² of a district's length times its width. */
  blockDensity: number;
  /** Drawn with equal probability for the few blocks that are not claims. */
  otherKinds: BlockTerms['kind'][];
  legacyClaimCountPerDistrict: number;
}

export const TENURE_PROFILES: Record<ProvinceCode, TenureProfile> = {
  NS: {
    firstNumber: 55_001,
    firstEndedNumber: 50_001,
    featuredNumber: 54_847,
    maxClaimCellCount: 18,
    maxRegroupCellCount: 80,
    singleCellShare: 0,
    blockDensity: 15,
    otherKinds: ['application', 'application', 'lease'],
    legacyClaimCountPerDistrict: 0,
  },
  ON: {
    firstNumber: 700_001,
    firstEndedNumber: 500_001,
    featuredNumber: 612_847,
    maxClaimCellCount: 25,
    maxRegroupCellCount: 25,
    singleCellShare: 0.6,
    blockDensity: 11,
    otherKinds: ['lease', 'patent'],
    legacyClaimCountPerDistrict: 0,
  },
  BC: {
    firstNumber: 1_090_001,
    firstEndedNumber: 900_001,
    featuredNumber: 1_062_847,
    maxClaimCellCount: 30,
    maxRegroupCellCount: 100,
    singleCellShare: 0,
    blockDensity: 8,
    otherKinds: ['application', 'application', 'lease'],
    legacyClaimCountPerDistrict: 4,
  },
};
