import { getBounds } from '@mining-claims/core/geometry/bounds';
import { listPaths } from '@mining-claims/core/geometry/nearest-point';
import {
  isAreaGeometry,
  listPolygons,
  type AreaGeometry,
  type Geometry,
  type Position,
} from '@mining-claims/core/geometry/types';
import { listCoveredCellKeys } from '@mining-claims/core/grids/covered-cells';
import type { CellKey } from '@mining-claims/core/grids/staking-grid';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { closeRings } from '../../sources/close-rings';
import { getDataBounds } from '../data-bounds';
import { formatGeometry } from '../format-geometry';

export interface TitleLocation {
  cellKeys: CellKey[];
  /** Hexadecimal EWKB. */
  geometry: string;
}

function createProvinceFilter(province: ProvinceCode): (position: Position) => boolean {
  const [west, south, east, north] = getDataBounds(province);
  return ([lon, lat]) => lon >= west && lon <= east && lat >= south && lat <= north;
}

/** Throws when the geometry is not usable. */
export function locateTitle(
  province: ProvinceCode,
  title: { geometry: AreaGeometry; isLegacy: boolean },
): TitleLocation {
  const geometry = closeRings(title.geometry);
  const isInProvince = createProvinceFilter(province);
  if (!listPaths(geometry).every((ring) => ring.every(isInProvince)))
    throw new Error(
      `geometry must be in ${province}, received the bounds ${getBounds(geometry).join(', ')}`,
    );
  return {
    cellKeys: listCoveredCellKeys(PROVINCES[province].grid, { geometry, isLegacy: title.isLegacy }),
    geometry: formatGeometry(geometry),
  };
}

/** Locates what remains of an unusable `geometry` without its positions outside `province`. */
export function locateRemainder(
  province: ProvinceCode,
  geometry: Geometry | null,
): TitleLocation | null {
  if (!geometry || !isAreaGeometry(geometry)) return null;
  const isInProvince = createProvinceFilter(province);
  const coordinates = listPolygons(geometry).map((rings) =>
    rings.map((ring) => ring.filter(isInProvince)),
  );
  try {
    return locateTitle(province, {
      geometry: { type: 'MultiPolygon', coordinates },
      isLegacy: false,
    });
  } catch {
    return null;
  }
}

/** Returns the positions of `geometry` that are in `province` as hexadecimal EWKB, or null if none is. */
export function formatKnownPositions(
  province: ProvinceCode,
  geometry: Geometry | null,
): string | null {
  const coordinates = geometry && listPaths(geometry).flat().filter(createProvinceFilter(province));
  return coordinates?.length ? formatGeometry({ type: 'MultiPoint', coordinates }) : null;
}
