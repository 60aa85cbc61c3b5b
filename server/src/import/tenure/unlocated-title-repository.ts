import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { ChangeScope } from './change-repository';

/** Keeps `unlocated_titles` equal to the listed titles whose cells are unknown. Call it after `applyChanges`. */
export async function recordUnlocatedTitles(
  database: Database,
  { province, importDate, readSourceIds }: ChangeScope,
): Promise<void> {
  await sql`
    with listed as (
      select distinct source_id, coalesce(tenure_id, '') as tenure_id from staged_titles as staged
      where cell_keys is null and not exists (
        select from claims
        where province = ${province} and tenure_id = staged.tenure_id and removed_at is null
      )
    ),
    resolved as (
      delete from unlocated_titles
      where source_id = any(${readSourceIds}) and (source_id, tenure_id) not in (table listed)
    )
    insert into unlocated_titles (province, source_id, tenure_id, first_seen_date)
    select ${province}, source_id, tenure_id, ${importDate} from listed
    on conflict do nothing
  `.execute(database);
}

/** Returns the IDs of the unlocated titles that were first listed after `date`. */
export async function listUnlocatedTenureIds(
  database: Database,
  { province }: ChangeScope,
  date: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('unlocatedTitles')
    .select('tenureId')
    .where('province', '=', province)
    .where('firstSeenDate', '>', date)
    .orderBy('tenureId')
    .execute();
  return rows.map((row) => row.tenureId);
}
