import {
  MAX_AREA_WATCH_COUNT,
  toPolygon,
  type AreaWatch,
  type NewAreaWatch,
} from '@mining-claims/core/alerts/area-watch';
import { EXPIRING_SOON_DAYS } from '@mining-claims/core/claims/claim-status';
import { measureAreaHectares } from '@mining-claims/core/geometry/geodesy';
import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { selectGeoJson, toPostgisGeometry } from '../../database/geometry-sql';
import { insertWithinLimit } from './watch-limit';

export interface AreaWatchKey {
  userId: string;
  id: string;
}

/** A repeat with the same ID replaces the area. Returns false when the ID is of another user or province. */
export function saveAreaWatch(
  database: Database,
  { userId, id }: AreaWatchKey,
  { points, ...details }: NewAreaWatch,
  now: Date,
): Promise<boolean> {
  const polygon = toPolygon(points);
  const values = {
    ...details,
    areaHectares: measureAreaHectares(polygon),
    geometry: toPostgisGeometry(polygon),
  };
  const limit = { userId, table: 'areaWatches', maxCount: MAX_AREA_WATCH_COUNT } as const;
  return insertWithinLimit(database, limit, async (transaction) => {
    const row = await transaction
      .insertInto('areaWatches')
      .values({ ...values, id, userId, createdAt: now })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(values)
          .where('areaWatches.userId', '=', userId)
          .where('areaWatches.province', '=', details.province),
      )
      .returning('id')
      .executeTakeFirst();
    return row !== undefined;
  });
}

/** Returns false when the user has no such area. */
export async function renameAreaWatch(
  database: Database,
  { userId, id }: AreaWatchKey,
  name: string,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('areaWatches')
    .set({ name })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function deleteAreaWatch(
  database: Database,
  { userId, id }: AreaWatchKey,
): Promise<void> {
  await database
    .deleteFrom('areaWatches')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .execute();
}

export async function listAreaWatches(
  database: Database,
  userId: string,
  now: Date,
): Promise<AreaWatch[]> {
  const provinceDates = PROVINCE_CODES.map((province) => getProvinceDate(province, now));
  const { rows } = await sql<AreaWatch>`
    select id, province, name, tenure_rights, area_hectares, ${selectGeoJson('geometry')} as polygon,
      (
        select count(*) from claims
        where ST_Intersects(areas.geometry, claims.geometry) and claims.province = areas.province
          and removed_at is null and kind <> 'application' and tenure_right = any(tenure_rights)
          and expires_at - today between 0 and ${EXPIRING_SOON_DAYS}
      ) as due_claim_count
    from area_watches as areas
    join unnest(${PROVINCE_CODES}::text[], ${provinceDates}::date[]) as dates (province, today)
      using (province)
    where user_id = ${userId}
    order by lower(name), id
  `.execute(database);
  return rows;
}
