import { getPointBounds } from '../geometry/bounds';
import { measureCourse } from '../geometry/geodesy';
import { containsPoint, findNearestPoint } from '../geometry/nearest-point';
import { toPosition, type Geometry, type LatLon } from '../geometry/types';
import { EXACT_MATCH, toClaimCandidate, toFeatureCandidate, type Candidate } from './candidate';
import { rankCandidates } from './rank-candidates';
import type { SearchScope } from './search-scope';
import { createSearchArea, type SearchStore } from './search-store';

const FIRST_RADIUS_METRES = 2000;
const MAX_RADIUS_GROWTH_FACTOR = 6;

/** A feature's result moves to its nearest part: the middle of a long fault may be far away. */
function measureCandidate(origin: LatLon, candidate: Candidate, geometry: Geometry): Candidate {
  const point = containsPoint(geometry, origin) ? origin : findNearestPoint(origin, geometry);
  const position = candidate.result.kind === 'feature' && {
    lat: point.lat,
    lon: point.lon,
    bounds: getPointBounds(point),
  };
  return {
    ...candidate,
    result: { ...candidate.result, ...position, course: measureCourse(origin, point) },
  };
}

function needsGeometry({ result: { kind, bounds }, geometry }: Candidate): boolean {
  return kind === 'feature' && !geometry && (bounds[0] < bounds[2] || bounds[1] < bounds[3]);
}

/** Measures `candidates` from `origin` and keeps those within `radiusMetres`. */
export async function keepWithinRadius(
  store: SearchStore,
  candidates: Candidate[],
  origin: LatLon,
  radiusMetres: number,
): Promise<Candidate[]> {
  const unreadResults = candidates.filter(needsGeometry).map(({ result }) => result);
  const layerIds = [...new Set(unreadResults.flatMap(({ layerId }) => layerId ?? []))];
  const ids = unreadResults.map(({ id }) => id);
  const area = createSearchArea(origin, radiusMetres);
  const features =
    ids.length > 0
      ? await store.listFeatures({ layerIds, ids, area, limit: ids.length * layerIds.length })
      : [];
  const geometriesByKey = new Map(
    features.map(({ layerId, id, geometry }) => [`${layerId}/${id}`, geometry]),
  );
  return candidates
    .flatMap((candidate) => {
      const { result } = candidate;
      const geometry: Geometry | undefined = needsGeometry(candidate)
        ? geometriesByKey.get(`${result.layerId}/${result.id}`)
        : (candidate.geometry ?? { type: 'Point', coordinates: toPosition(result) });
      return geometry ? measureCandidate(origin, candidate, geometry) : [];
    })
    .filter(({ result }) => result.course && result.course.distanceMetres <= radiusMetres);
}

/** Returns the first records of the scope's layers, named or not. */
export async function listRecordCandidates(
  store: SearchStore,
  { tenureLayerIds, featureLayerIds, commodity, area, candidateLimit: limit }: SearchScope,
): Promise<Candidate[]> {
  const [claims, features] = await Promise.all([
    tenureLayerIds.length > 0 ? store.listClaims({ layerIds: tenureLayerIds, area, limit }) : [],
    featureLayerIds.length > 0
      ? store.listFeatures({ layerIds: featureLayerIds, commodity, area, limit })
      : [],
  ]);
  return [
    ...claims.map((claim) => toClaimCandidate(claim, EXACT_MATCH)),
    ...features.map((feature) => toFeatureCandidate(feature, EXACT_MATCH)),
  ];
}

/** Widens the search from `origin` until a page is full, so that dense ground is not read whole. */
export async function listNearestCandidates(
  store: SearchStore,
  scope: SearchScope,
  origin: LatLon,
  maxRadiusMetres: number,
  resultLimit: number,
): Promise<Candidate[]> {
  let radiusMetres = Math.min(FIRST_RADIUS_METRES, maxRadiusMetres);
  for (;;) {
    const area = createSearchArea(origin, radiusMetres);
    const candidates = await listRecordCandidates(store, { ...scope, area });
    const nearCandidates = await keepWithinRadius(store, candidates, origin, radiusMetres);
    const resultCount = rankCandidates(store.province, nearCandidates).length;
    if (resultCount > resultLimit || radiusMetres === maxRadiusMetres) return nearCandidates;
    // At the density found so far, the next circle holds two pages.
    const growthFactor = Math.min(
      MAX_RADIUS_GROWTH_FACTOR,
      Math.sqrt((2 * resultLimit) / resultCount),
    );
    radiusMetres = Math.min(radiusMetres * growthFactor, maxRadiusMetres);
  }
}
