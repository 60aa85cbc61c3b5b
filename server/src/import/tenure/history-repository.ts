import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { ChangeScope } from './change-repository';

/** Records the periods that the pending changes end. Call it before `applyChanges`. */
export async function recordEndedPeriods(
  database: Database,
  { province, importDate }: ChangeScope,
): Promise<void> {
  // A title that is reinstated to the same holder continues its period.
  await sql`
    delete from title_records as records using title_changes as staged, claims
    where staged.is_returning
      and claims.province = ${province} and claims.tenure_id = staged.tenure_id
      and records.province = ${province} and records.tenure_id = staged.tenure_id
      and records.origin = 'import' and records.end_reason = 'removed'
      and records.to_date = claims.removed_at and claims.holder_names = staged.holder_names
  `.execute(database);

  await sql`
    with changed as (
      select tenure_id, claims.holder_names as former_names, staged.holder_names as current_names,
        array(
          select unnest(claims.cell_keys) except select unnest(staged.cell_keys) order by 1
        ) as released_cell_keys
      from title_changes as staged join claims using (tenure_id)
      where claims.province = ${province} and not is_new and not is_returning
    ),
    endings (tenure_id, end_reason, cell_keys) as (
      select tenure_id, 'removed', null::integer[] from missing_titles
      union all
      select tenure_id, 'transferred', null from changed
      where former_names <> '{}' and current_names <> '{}'
        and not (former_names @> current_names and former_names <@ current_names)
      union all
      select tenure_id, 'reduced', released_cell_keys from changed where released_cell_keys <> '{}'
    )
    insert into title_records (province, tenure_id, tenure_right, holder, from_date, to_date,
      end_reason, origin, cell_keys, geometry)
    select province, tenure_id, tenure_right, holder,
      greatest(issued_at, (
        select max(to_date) from title_records as earlier
        where earlier.province = claims.province and earlier.tenure_id = claims.tenure_id
          and earlier.origin = 'import' and earlier.end_reason <> 'reduced'
      )),
      ${importDate}, end_reason, 'import', coalesce(endings.cell_keys, claims.cell_keys), geometry
    from endings join claims using (tenure_id)
    where claims.province = ${province}
  `.execute(database);
}
