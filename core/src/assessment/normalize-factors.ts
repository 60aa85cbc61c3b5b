import type { FactorId } from './factors';

export const SEARCH_RADIUS_METRES = 2000;

/** The summed weights that earn all of a factor's points. */
const FULL_OCCURRENCE_WEIGHT = 5;
const FULL_WORKING_WEIGHT = 3;
const OTHER_COMMODITY_WEIGHT = 0.5;

/** What lies within `SEARCH_RADIUS_METRES` of a claim or a target. */
export interface Measurements {
  /** Sums of `getSiteWeight`. */
  occurrenceWeight: number;
  workingWeight: number;
  /** From 0 to 100. */
  highestGoldPercentile: number;
  /** Infinity when there is no fault. */
  faultDistanceMetres: number;
  /** The mean of `rockFavourability` over the ground, from 0 to 1. */
  rockFavourability: number;
}

/**
 * The weight of one occurrence or working: 1 at distance 0, falling evenly to 0.5 at the search
 * radius, and halved when its commodities are known and gold is not one of them.
 */
export function getSiteWeight(distanceMetres: number, commodities: string[]): number {
  const isOtherCommodity = commodities.length > 0 && !commodities.includes('Gold');
  const proximity = 1 - distanceMetres / SEARCH_RADIUS_METRES / 2;
  return isOtherCommodity ? proximity * OTHER_COMMODITY_WEIGHT : proximity;
}

/** Returns the share of its points that each factor earns, from 0 to 1. */
export function normalizeFactors(measurements: Measurements): Record<FactorId, number> {
  return {
    occurrences: Math.min(1, measurements.occurrenceWeight / FULL_OCCURRENCE_WEIGHT),
    geochemistry: measurements.highestGoldPercentile / 100,
    faults: Math.max(0, 1 - measurements.faultDistanceMetres / SEARCH_RADIUS_METRES),
    bedrock: measurements.rockFavourability,
    workings: Math.min(1, measurements.workingWeight / FULL_WORKING_WEIGHT),
  };
}
