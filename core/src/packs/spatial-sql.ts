import type { Bounds } from '../geometry/types';
import type { SearchArea } from '../search/search-store';
import { UNITS_PER_DEGREE } from './geometry-codec';
import type { PackLayer } from './pack-format';
import { listKeyBlocks, ROW_FACTOR } from './spatial-key';
import { sql, type SqlFragment } from './sql';

/** A table of `first_key` and `last_key`. Cross join it first, so that it drives the query. */
export function selectKeyRanges(layers: PackLayer[], bounds: Bounds): SqlFragment {
  const blocks = JSON.stringify(layers.flatMap((layer) => listKeyBlocks(layer, bounds)));
  // A wide viewport has hundreds of ranges. SQLite generates only those that the query reaches.
  return sql`(
    with recursive ranges (first_key, last_key, row_count) as (
      select value ->> 0, value ->> 1, value ->> 2 from json_each(${blocks})
      union all
      select first_key + ${ROW_FACTOR}, last_key + ${ROW_FACTOR}, row_count - 1
      from ranges where row_count > 1
    )
    select cast(first_key as integer) as first_key, cast(last_key as integer) as last_key from ranges
  )`;
}

/** A condition on a row of `claims` or `features`. */
export function matchBounds([west, south, east, north]: Bounds): SqlFragment {
  return sql`west <= ${Math.ceil(east * UNITS_PER_DEGREE)}
    and south <= ${Math.ceil(north * UNITS_PER_DEGREE)}
    and west + width >= ${Math.floor(west * UNITS_PER_DEGREE)}
    and south + height >= ${Math.floor(south * UNITS_PER_DEGREE)}`;
}

/** A `from` clause with the rows of `table` that are in `layers` and intersect `bounds`. */
export function joinBounds(table: SqlFragment, layers: PackLayer[], bounds: Bounds): SqlFragment {
  // `not indexed` leaves only the primary key. SQLite would otherwise index the whole table first.
  return sql`${selectKeyRanges(layers, bounds)} cross join ${table} not indexed
    on key between first_key and last_key and ${matchBounds(bounds)}`;
}

type Edges = [west: SqlFragment, south: SqlFragment, east: SqlFragment, north: SqlFragment];

/** The edges of a row of `claims` or `features`, in degrees. */
export const RECORD_EDGES = [sql`west`, sql`south`, sql`west + width`, sql`south + height`].map(
  (units) => sql`(cast(${units} as real) / ${UNITS_PER_DEGREE})`,
) as Edges;

/** The distance that `SearchArea` defines. */
export function selectDistance(
  [west, south, east, north]: Edges,
  { lat, lon, lonScale }: SearchArea,
): SqlFragment {
  const dx = sql`(max(${west} - ${lon}, ${lon} - ${east}, 0) * ${lonScale})`;
  const dy = sql`max(${south} - ${lat}, ${lat} - ${north}, 0)`;
  return sql`${dx} * ${dx} + ${dy} * ${dy}`;
}
