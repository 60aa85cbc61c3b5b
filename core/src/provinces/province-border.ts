import { getPointBounds, intersectsBounds } from '../geometry/bounds';
import { measureCourseToGeometry } from '../geometry/nearest-point';
import type { AreaGeometry, LatLon } from '../geometry/types';
import neighbourOutlines from './neighbour-outlines.json';
import type { ProvinceCode } from './province-config';
import { PROVINCES } from './provinces';

/** The outlines are Natural Earth's at 1:50,000,000, which can be a few kilometres off. */
const BORDER_MARGIN_METRES = 4000;

/** False in or near another province, territory or state, where the absence of a title means nothing. */
export function isClearlyInProvince(province: ProvinceCode, point: LatLon): boolean {
  if (!intersectsBounds(PROVINCES[province].bounds, getPointBounds(point))) return false;
  const neighbours = neighbourOutlines[province] as AreaGeometry;
  return measureCourseToGeometry(point, neighbours).distanceMetres > BORDER_MARGIN_METRES;
}
