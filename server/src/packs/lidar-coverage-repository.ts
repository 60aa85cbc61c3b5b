import type { Bounds } from '@mining-claims/core/geometry/types';
import { LIDAR_COVERAGE_LAYER_ID } from '@mining-claims/core/packs/lidar-area';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { matchBounds } from '../database/geometry-sql';
import { findLayerVersion } from '../import/layer-versions';

/** Returns the share of `bounds` within a LiDAR project, or null when no outline is loaded. */
export async function measureLidarCoverage(
  database: Database,
  province: ProvinceCode,
  bounds: Bounds,
): Promise<number | null> {
  const version = await findLayerVersion(database, province, LIDAR_COVERAGE_LAYER_ID);
  if (!version?.rowCount) return null;
  const envelope = sql`ST_MakeEnvelope(${sql.join(bounds)}, 4326)`;
  const { rows } = await sql<{ fraction: number | null }>`
    select ST_Area(ST_Union(ST_Intersection(geometry, ${envelope}))) / ST_Area(${envelope}) as fraction
    from features
    where province = ${province} and layer_id = ${LIDAR_COVERAGE_LAYER_ID}
      and ${matchBounds('geometry', bounds)}
  `.execute(database);
  return Math.min(1, rows[0]?.fraction ?? 0);
}
