import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { ChangeScope } from './change-repository';
import type { TitleLocation } from './locate-title';

/** At least 25 km in every province. A title is assumed to lie this close to its known positions. */
const VICINITY_MARGIN_DEGREES = 0.45;

/** Keeps `unlocated_titles` equal to the staged titles of the read sources that are not located. */
export async function recordUnlocatedTitles(
  database: Database,
  { province, importDate, readSourceIds }: ChangeScope,
): Promise<void> {
  await sql`
    with listed as (select * from staged_titles where not is_located),
    located as (
      delete from unlocated_titles
      where source_id = any(${readSourceIds})
        and (source_id, tenure_id) not in (select source_id, tenure_id from listed)
    )
    insert into unlocated_titles
      (province, source_id, tenure_id, tenure_right, holder_names, first_seen_date, vicinity)
    select ${province}, listed.source_id, listed.tenure_id, listed.tenure_right, listed.holder_names,
      case when listed.layer_id in (select layer_id from layer_versions where province = ${province})
        then ${importDate}::date
        else least(listed.issued_at, ${importDate})
      end,
      ST_Expand(
        ST_Collect(array[listed.known_positions, listed.geometry, claims.geometry]),
        ${VICINITY_MARGIN_DEGREES}::float8
      )
    from listed
    left join claims on claims.province = ${province} and claims.tenure_id = listed.tenure_id
    on conflict (source_id, tenure_id) do update
    set (tenure_right, holder_names, vicinity) =
      (excluded.tenure_right, excluded.holder_names, excluded.vicinity)
  `.execute(database);
}

/** Gives each unlocated staged title the location that the operator gave it, if any. */
export async function applyOperatorLocations(database: Database): Promise<void> {
  await sql`
    update staged_titles as staged
    set cell_keys = unlocated.cell_keys, geometry = unlocated.geometry, is_located = true,
      registry_status = concat_ws(' · ', registry_status, 'Approximate boundary')
    from unlocated_titles as unlocated
    where not is_located and unlocated.geometry is not null
      and unlocated.source_id = staged.source_id and unlocated.tenure_id = staged.tenure_id
  `.execute(database);
}

/** Returns the IDs of the unlocated titles that the operator has not resolved. */
export async function listUnresolvedTenureIds(
  database: Database,
  province: ProvinceCode,
): Promise<string[]> {
  const rows = await database
    .selectFrom('unlocatedTitles')
    .select('tenureId')
    .where('province', '=', province)
    .where('isResolved', '=', false)
    .orderBy('tenureId')
    .execute();
  return rows.map((row) => row.tenureId);
}

/** `location` is null for a title that holds no further ground. Returns false if there is no such title. */
export async function resolveUnlocatedTitle(
  database: Database,
  { province, tenureId }: { province: ProvinceCode; tenureId: string },
  location: TitleLocation | null,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('unlocatedTitles')
    .set({
      isResolved: true,
      cellKeys: location?.cellKeys ?? null,
      geometry: location?.geometry ?? null,
    })
    .where('province', '=', province)
    .where('tenureId', '=', tenureId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
