import type { Bounds, Geometry } from '@mining-claims/core/geometry/types';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** Seven decimals of a degree are about a centimetre. */
export function selectGeoJson<Result extends Geometry>(column: string): RawBuilder<Result> {
  return sql<Result>`ST_AsGeoJSON(${sql.ref(column)}, 7)::json`;
}

export function toPostgisGeometry(geometry: Geometry): RawBuilder<string> {
  return sql<string>`ST_GeomFromGeoJSON(${JSON.stringify(geometry)})`;
}

/** Compares bounding boxes only, on the spatial index of `column`. */
export function matchBounds(
  column: string,
  [west, south, east, north]: Bounds,
): RawBuilder<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} && ST_MakeEnvelope(${west}, ${south}, ${east}, ${north}, 4326)`;
}
