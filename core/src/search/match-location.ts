import { formatCoordinate } from '../coordinates/format-coordinate';
import { getPointBounds, intersectsBounds } from '../geometry/bounds';
import type { LatLon } from '../geometry/types';
import { getCellBounds, getCellCentre, getCellId, parseCellId } from '../grids/staking-grid';
import type { ProvinceCode } from '../provinces/province-config';
import { PROVINCES } from '../provinces/provinces';
import { createResult, EXACT_MATCH, toClaimCandidate, type Candidate } from './candidate';
import type { SearchScope } from './search-scope';
import { createSearchArea, type SearchStore } from './search-store';

/** A typed location outranks every name. */
const LOCATION_WEIGHT = 101;
/** More than half the diagonal of a cell of any province. */
const CELL_RADIUS_METRES = 400;
/** Enough for the titles that touch one cell, where small patents are stacked. */
const CELL_TITLE_LIMIT = 100;

export function toCoordinateCandidate(province: ProvinceCode, point: LatLon): Candidate {
  const { name: provinceName, bounds: provinceBounds } = PROVINCES[province];
  const bounds = getPointBounds(point);
  const name = formatCoordinate(point, 'decimal');
  const detail = intersectsBounds(provinceBounds, bounds)
    ? 'Coordinates'
    : `Coordinates outside ${provinceName}`;
  return {
    result: createResult({ kind: 'coordinate', id: name, name, detail }, bounds),
    match: EXACT_MATCH,
    weight: LOCATION_WEIGHT,
  };
}

/** Finds the cell whose ID is `text`, and the titles that hold it. */
export async function matchCell(
  store: SearchStore,
  { tenureLayerIds }: SearchScope,
  text: string,
): Promise<Candidate[]> {
  const { grid, bounds: provinceBounds } = PROVINCES[store.province];
  const cellKey = parseCellId(grid, text);
  if (cellKey === null || !intersectsBounds(provinceBounds, getCellBounds(grid, cellKey)))
    return [];
  const cellId = getCellId(grid, cellKey);
  const claims = await store.listClaims({
    layerIds: tenureLayerIds,
    area: createSearchArea(getCellCentre(grid, cellKey), CELL_RADIUS_METRES),
    limit: CELL_TITLE_LIMIT,
  });
  const result = createResult(
    { kind: 'cell', id: cellId, name: cellId, detail: 'Grid cell' },
    getCellBounds(grid, cellKey),
  );
  return [
    { result, match: EXACT_MATCH, weight: LOCATION_WEIGHT },
    ...claims
      .filter((claim) => claim.cellKeys.includes(cellKey))
      .map((claim) => toClaimCandidate(claim, EXACT_MATCH)),
  ];
}
