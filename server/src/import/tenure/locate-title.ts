import { expandBounds, getBounds } from '@mining-claims/core/geometry/bounds';
import type { AreaGeometry } from '@mining-claims/core/geometry/types';
import { listCoveredCellKeys } from '@mining-claims/core/grids/covered-cells';
import type { CellKey } from '@mining-claims/core/grids/staking-grid';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { closeRings } from '../close-rings';
import { formatGeometry } from '../format-geometry';

/** Titles reach offshore. */
const PROVINCE_MARGIN_METRES = 100_000;

function assertInProvince(province: ProvinceCode, geometry: AreaGeometry): void {
  const [west, south, east, north] = expandBounds(
    PROVINCES[province].bounds,
    PROVINCE_MARGIN_METRES,
  );
  const bounds = getBounds(geometry);
  if (bounds[0] < west || bounds[1] < south || bounds[2] > east || bounds[3] > north)
    throw new Error(`geometry must be in ${province}, received the bounds ${bounds.join(', ')}`);
}

/** Returns a title's cells and its geometry for COPY. Throws when the geometry is not usable. */
export function locateTitle(
  province: ProvinceCode,
  title: { geometry: AreaGeometry; isLegacy: boolean },
): { cellKeys: CellKey[]; geometry: string } {
  const geometry = closeRings(title.geometry);
  assertInProvince(province, geometry);
  return {
    cellKeys: listCoveredCellKeys(PROVINCES[province].grid, { geometry, isLegacy: title.isLegacy }),
    geometry: formatGeometry(geometry),
  };
}
