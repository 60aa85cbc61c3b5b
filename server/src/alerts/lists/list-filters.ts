import type { ClaimListQuery } from '@mining-claims/core/alerts/claim-lists';
import { expandBounds, getPointBounds } from '@mining-claims/core/geometry/bounds';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { matchBounds } from '../../database/geometry-sql';

/** `holderKey` is an expression for the result of `normalize_holder`. */
export function matchHolder(
  holderKey: RawBuilder<unknown>,
  { holder }: ClaimListQuery,
): RawBuilder<SqlBool> {
  return holder?.trim()
    ? sql`${holderKey} like '%' || normalize_holder(${holder}) || '%'`
    : sql`true`;
}

/** Returns the metres from the query's point to the geometry in `column`, or null without a point. */
export function selectDistance(
  column: string,
  { lat, lon }: ClaimListQuery,
): RawBuilder<number | null> {
  if (lat === undefined || lon === undefined) return sql`null::float8`;
  const point = sql`ST_Point(${lon}, ${lat}, 4326)`;
  // Finding the nearest point on the plane is much faster than a geodesic distance to a polygon.
  return sql`ST_Distance(ST_ClosestPoint(${sql.ref(column)}, ${point})::geography, ${point}::geography)`;
}

/** Selects, on the spatial index, the candidates for `matchDistance`. */
export function matchRadiusBounds(
  column: string,
  { lat, lon, radiusKm }: ClaimListQuery,
): RawBuilder<SqlBool> {
  if (lat === undefined || lon === undefined || radiusKm === undefined) return sql`true`;
  return matchBounds(column, expandBounds(getPointBounds({ lat, lon }), radiusKm * 1000));
}

export function matchDistance(column: string, query: ClaimListQuery): RawBuilder<SqlBool> {
  if (query.radiusKm === undefined) return sql`true`;
  return sql`${selectDistance(column, query)} <= ${query.radiusKm * 1000}`;
}
