import type { ClaimRecord } from '../claims/claim';
import type { FeatureRecord } from '../features/feature';
import { getBounds, getPointBounds, intersectsBounds } from '../geometry/bounds';
import { containsPoint, listPaths } from '../geometry/nearest-point';
import { toLatLon, type LatLon } from '../geometry/types';
import { fromGridPosition, toCell } from '../grids/staking-grid';
import { findLayer, findLegendClass } from '../layers/catalog';
import { PROSPECTING_RULES } from '../prospecting/prospecting-rules';
import { PROVINCES } from '../provinces/provinces';
import { compareText } from '../search/rank-candidates';
import type { RockShare } from './assessment';

const MIN_LATTICE_POINT_COUNT = 400;

/** Returns a regular lattice of points on the claim, or its vertices when it is too small to hold one. */
function createLattice({ province, cellKeys, geometry }: ClaimRecord): LatLon[] {
  const { grid } = PROVINCES[province];
  const pointsPerSide = Math.ceil(Math.sqrt(MIN_LATTICE_POINT_COUNT / (cellKeys.length || 1)));
  const offsets = Array.from({ length: pointsPerSide }, (_, step) => (step + 0.5) / pointsPerSide);
  const points = cellKeys
    .map(toCell)
    .flatMap(({ column, row }) =>
      offsets.flatMap((x) => offsets.map((y) => fromGridPosition(grid, [column + x, row + y]))),
    )
    .map(toLatLon)
    .filter((point) => containsPoint(geometry, point));
  return points.length > 0 ? points : listPaths(geometry).flat().map(toLatLon);
}

/** Returns the share of `claim` on each class of `units`, the largest contribution to the score first. */
export function measureRockShares(claim: ClaimRecord, units: FeatureRecord[]): RockShare[] {
  const { rockFavourability } = PROSPECTING_RULES[claim.province];
  const candidates = units
    .map((unit) => ({ unit, bounds: getBounds(unit.geometry) }))
    .sort((a, b) => compareText(a.unit.id, b.unit.id));
  const points = createLattice(claim);

  const counts = new Map<string, { layerId: string; pointCount: number }>();
  for (const point of points) {
    const match = candidates.find(
      ({ unit, bounds }) =>
        intersectsBounds(bounds, getPointBounds(point)) && containsPoint(unit.geometry, point),
    );
    if (!match) continue;
    const { category, layerId } = match.unit;
    counts.set(category, { layerId, pointCount: (counts.get(category)?.pointCount ?? 0) + 1 });
  }

  return [...counts]
    .map(([category, { layerId, pointCount }]) => {
      const layer = findLayer(claim.province, layerId);
      return {
        category,
        label: (layer && findLegendClass(layer, category)?.label) ?? category,
        share: pointCount / points.length,
        favourability: rockFavourability[category] ?? 0,
      };
    })
    .sort((a, b) => b.share * b.favourability - a.share * a.favourability || b.share - a.share);
}
