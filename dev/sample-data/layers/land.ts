import { toLatLon, type Position } from '@mining-claims/core/geometry/types';
import { getCellKeyAt, toCell } from '@mining-claims/core/grids/staking-grid';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { CellRaster } from '@mining-claims/server/features/derived/cell-raster';
import { markOutsideProvince } from '@mining-claims/server/features/derived/outside-province';
import { cacheByKey } from './cache-by-key';

const OUTSIDE = 1;

const getLandRaster = cacheByKey((province: ProvinceCode) => {
  const raster = new CellRaster(PROVINCES[province].grid, PROVINCES[province].bounds);
  markOutsideProvince(raster, province, OUTSIDE);
  return raster;
});

/** `position` must be within the province's bounds. */
export function isOnLand(province: ProvinceCode, position: Position): boolean {
  const raster = getLandRaster(province);
  const { column, row } = toCell(getCellKeyAt(raster.grid, toLatLon(position)));
  return raster.getLevel(column, row) !== OUTSIDE;
}
