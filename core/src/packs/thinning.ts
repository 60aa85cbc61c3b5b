import { TILE_SCREEN_PIXELS } from '../tiles/tile-coordinates';
import { UNITS_PER_DEGREE } from './geometry-codec';

/** `thinned_features` has zooms 0 to this. A closer viewport is thinned when it is read. */
export const MAX_THINNED_ZOOM = 8;

const BIN_SCREEN_PIXELS = 24;
/** The cosine of 50°, which makes a bin about square on the map of each province. */
const BIN_ASPECT_RATIO = 0.64;

/** An SQL expression on `features` by which a bin keeps one row: importance, then extent. */
export const FEATURE_RANK_SQL = 'importance + (width + height) * 1e-10';

/** Returns the SQL `group by` terms that put a row of `features` in its screen bin at `zoom`. */
export function getBinSql(zoom: number): string {
  const binWidth = (360 * UNITS_PER_DEGREE * BIN_SCREEN_PIXELS) / (TILE_SCREEN_PIXELS * 2 ** zoom);
  const binHeight = binWidth * BIN_ASPECT_RATIO;
  return `layer, (west + width / 2) / ${Math.ceil(binWidth)}, (south + height / 2) / ${Math.ceil(binHeight)}`;
}
