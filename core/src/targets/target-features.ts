import { formatPercentile } from '../assessment/describe-assessment';
import { FACTOR_IDS, type FactorId } from '../assessment/factors';
import type { FeatureRecord } from '../features/feature';
import { findNearestPoint } from '../geometry/nearest-point';
import { toPosition } from '../geometry/types';
import { DEFAULT_CATEGORY } from '../layers/define-layer';
import { findLayer, findLegendClass } from '../layers/catalog';
import type { ProvinceCode } from '../provinces/province-config';
import { compareText } from '../search/rank-candidates';
import { formatCount } from '../text/format-number';
import {
  isTarget,
  listCandidateSquareKeys,
  scoreSquares,
  type ScoredSquare,
  type SourceFeature,
  type SourceFeatures,
} from './score-squares';
import { measureShortDistanceMetres } from './target-grid';

export type TargetFeature = Omit<FeatureRecord, 'province' | 'layerId'>;

/** The attribute of a target feature that holds the number of gold occurrences in its district. */
export const DISTRICT_COUNT_ATTRIBUTE = 'DISTRICT_GOLD_OCCURRENCES';

/** The attribute of a target feature that holds the reason of one source. */
export function getReasonAttribute(factorId: FactorId): string {
  return factorId.toUpperCase();
}

function describeSource(
  province: ProvinceCode,
  factorId: FactorId,
  features: SourceFeature[],
): string {
  switch (factorId) {
    case 'occurrences':
      return formatCount(features.length, 'occurrence');
    case 'geochemistry':
      return `Gold at the ${formatPercentile(features.reduce((max, { value }) => Math.max(max, value ?? 0), 0))}`;
    case 'faults':
      return 'Mapped fault';
    case 'bedrock': {
      const layer = findLayer(province, 'bedrock');
      const rockClass = layer && findLegendClass(layer, features[0]?.category ?? '');
      return rockClass?.label ?? 'Favourable rock';
    }
    case 'workings':
      return formatCount(features.length, 'old working');
  }
}

function listSites({ agreeingFeatures }: ScoredSquare): SourceFeature[] {
  return [...(agreeingFeatures.occurrences ?? []), ...(agreeingFeatures.workings ?? [])];
}

/** Names a target after its nearest named occurrence or, without one, working. */
function getName(square: ScoredSquare): string | null {
  const { centre, agreeingFeatures } = square;
  const [nearest] = (agreeingFeatures.occurrences ?? listSites(square))
    .flatMap(({ name, geometry }) => {
      const distanceMetres = measureShortDistanceMetres(centre, findNearestPoint(centre, geometry));
      return name === null ? [] : [{ name, distanceMetres }];
    })
    .sort((a, b) => a.distanceMetres - b.distanceMetres || compareText(a.name, b.name));
  return nearest ? `Near ${nearest.name}` : null;
}

/** The most frequent first. */
function listCommodities(square: ScoredSquare): string[] {
  const counts = new Map<string, number>();
  for (const commodity of listSites(square).flatMap(({ commodities }) => commodities))
    counts.set(commodity, (counts.get(commodity) ?? 0) + 1);
  if (square.agreeingFeatures.geochemistry) counts.set('Gold', (counts.get('Gold') ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1] || compareText(a[0], b[0])).map(([name]) => name);
}

function toTargetFeature(province: ProvinceCode, square: ScoredSquare): TargetFeature {
  const score = Number(square.score.toFixed(2));
  const reasons = FACTOR_IDS.flatMap((factorId) => {
    const features = square.agreeingFeatures[factorId];
    return features
      ? [[getReasonAttribute(factorId), describeSource(province, factorId, features)] as const]
      : [];
  });
  return {
    id: String(square.squareKey),
    name: getName(square),
    category: DEFAULT_CATEGORY,
    commodities: listCommodities(square),
    importance: score / 100,
    value: score,
    attributes: {
      ...Object.fromEntries(reasons),
      [DISTRICT_COUNT_ATTRIBUTE]: String(square.district.occurrenceCount),
    },
    recordUrl: null,
    geometry: { type: 'Point', coordinates: toPosition(square.centre) },
  };
}

/** Returns a point feature for each 1 km square on which enough sources agree. Its `value` is the score. */
export function findTargetFeatures(
  province: ProvinceCode,
  sources: SourceFeatures,
): TargetFeature[] {
  return scoreSquares(province, sources, listCandidateSquareKeys(sources))
    .filter(isTarget)
    .map((square) => toTargetFeature(province, square));
}
