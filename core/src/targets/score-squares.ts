import { FACTOR_IDS, FACTORS, type FactorId } from '../assessment/factors';
import {
  getSiteWeight,
  normalizeFactors,
  SEARCH_RADIUS_METRES,
  type Measurements,
} from '../assessment/normalize-factors';
import type { FeatureRecord } from '../features/feature';
import { expandBounds, getBounds } from '../geometry/bounds';
import { containsPoint, findNearestPoint } from '../geometry/nearest-point';
import type { LatLon } from '../geometry/types';
import { PROSPECTING_RULES } from '../prospecting/prospecting-rules';
import type { ProvinceCode } from '../provinces/province-config';
import { getTargetScore, measureGoldDistricts, type GoldDistrict } from './gold-district';
import {
  getSquareCentre,
  listSquareKeys,
  measureShortDistanceMetres,
  type SquareKey,
} from './target-grid';

export const MIN_AGREEING_SOURCE_COUNT = 3;
/** A feature agrees with the squares whose centres are within this distance. */
export const AGREEMENT_RADIUS_METRES = 1000;
const MIN_ANOMALOUS_PERCENTILE = 90;

export type SourceFeature = Pick<
  FeatureRecord,
  'id' | 'name' | 'category' | 'commodities' | 'value' | 'geometry'
>;

/** A line or polygon may come in pieces. An occurrence or a working must come whole. */
export type SourceFeatures = Record<FactorId, SourceFeature[]>;

export interface ScoredSquare {
  squareKey: SquareKey;
  centre: LatLon;
  /** The assessment's weighted sum at the centre, unrounded. */
  localScore: number;
  district: GoldDistrict;
  /** From `localScore` and `district`. Targets are ranked by it. */
  score: number;
  /** The features that agree, for each source that has any. */
  agreeingFeatures: Partial<Record<FactorId, SourceFeature[]>>;
}

type Square = Omit<ScoredSquare, 'localScore' | 'score'> & Measurements;

function isAnomalous({ value }: SourceFeature): boolean {
  return value !== null && value >= MIN_ANOMALOUS_PERCENTILE;
}

/** Returns the squares that can be targets: faults and bedrock are only two sources, so each needs a point. */
export function listCandidateSquareKeys(sources: SourceFeatures): Set<SquareKey> {
  const { occurrences, workings, geochemistry } = sources;
  const squareKeys = new Set<SquareKey>();
  for (const { geometry } of [...occurrences, ...workings, ...geochemistry.filter(isAnomalous)])
    for (const key of listSquareKeys(expandBounds(getBounds(geometry), AGREEMENT_RADIUS_METRES)))
      squareKeys.add(key);
  return squareKeys;
}

function createSquare(squareKey: SquareKey): Square {
  return {
    squareKey,
    centre: getSquareCentre(squareKey),
    district: { occurrenceCount: 0, weight: 0 },
    agreeingFeatures: {},
    occurrenceWeight: 0,
    workingWeight: 0,
    highestGoldPercentile: 0,
    faultDistanceMetres: Infinity,
    rockFavourability: 0,
  };
}

function addAgreement(square: Square, factorId: FactorId, feature: SourceFeature): void {
  (square.agreeingFeatures[factorId] ??= []).push(feature);
}

function addNearbyFeature(square: Square, factorId: FactorId, feature: SourceFeature): void {
  const nearestPoint = findNearestPoint(square.centre, feature.geometry);
  const distanceMetres = measureShortDistanceMetres(square.centre, nearestPoint);
  if (distanceMetres > SEARCH_RADIUS_METRES) return;

  if (factorId === 'occurrences')
    square.occurrenceWeight += getSiteWeight(distanceMetres, feature.commodities);
  if (factorId === 'workings')
    square.workingWeight += getSiteWeight(distanceMetres, feature.commodities);
  if (factorId === 'geochemistry')
    square.highestGoldPercentile = Math.max(square.highestGoldPercentile, feature.value ?? 0);
  if (factorId === 'faults')
    square.faultDistanceMetres = Math.min(square.faultDistanceMetres, distanceMetres);

  const isSignificant = factorId !== 'geochemistry' || isAnomalous(feature);
  if (isSignificant && distanceMetres <= AGREEMENT_RADIUS_METRES)
    addAgreement(square, factorId, feature);
}

function addRockUnit(square: Square, unit: SourceFeature, favourability: number): void {
  if (favourability <= square.rockFavourability) return;
  if (!containsPoint(unit.geometry, square.centre)) return;
  square.rockFavourability = favourability;
  square.agreeingFeatures.bedrock = [unit];
}

/** Scores the centre of each of `squareKeys` as the assessment scores a claim, and adds its gold district. */
export function scoreSquares(
  province: ProvinceCode,
  sources: SourceFeatures,
  squareKeys: Iterable<SquareKey>,
): ScoredSquare[] {
  const { rockFavourability } = PROSPECTING_RULES[province];
  const squares = new Map([...squareKeys].map((key) => [key, createSquare(key)]));

  for (const factorId of FACTOR_IDS) {
    const marginMetres = factorId === 'bedrock' ? 0 : SEARCH_RADIUS_METRES;
    for (const feature of sources[factorId]) {
      for (const key of listSquareKeys(expandBounds(getBounds(feature.geometry), marginMetres))) {
        const square = squares.get(key);
        if (!square) continue;
        if (factorId === 'bedrock')
          addRockUnit(square, feature, rockFavourability[feature.category] ?? 0);
        else addNearbyFeature(square, factorId, feature);
      }
    }
  }

  measureGoldDistricts(squares, sources.occurrences);

  return [...squares.values()].map((square) => {
    const { squareKey, centre, district, agreeingFeatures } = square;
    const fractions = normalizeFactors(square);
    const localScore = FACTOR_IDS.reduce(
      (sum, id) => sum + fractions[id] * FACTORS[id].maxPoints,
      0,
    );
    const score = getTargetScore(localScore, district);
    return { squareKey, centre, localScore, district, score, agreeingFeatures };
  });
}

export function isTarget({ agreeingFeatures }: ScoredSquare): boolean {
  return Object.keys(agreeingFeatures).length >= MIN_AGREEING_SOURCE_COUNT;
}
