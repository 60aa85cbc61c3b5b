import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { TitleHistoryRow } from '../../sources/tenure/title-history-source';
import type { CopyRow } from '../copy-format';
import { locateTitle } from '../tenure/locate-title';

export const STAGING_TABLE = 'staged_revisions';

export async function createStagingTable(database: Database): Promise<void> {
  await sql`
    create temporary table staged_revisions as
    select tenure_id, 0::float8 as revision, holder, from_date, to_date, end_reason, cell_keys,
      geometry
    from title_records with no data
  `.execute(database);
}

export function toStagingRow(province: ProvinceCode, row: TitleHistoryRow): CopyRow {
  const { cellKeys, geometry } = locateTitle(province, { geometry: row.geometry, isLegacy: false });
  const { tenureId, revision, holder, fromDate, toDate, endReason } = row;
  return [tenureId, revision, holder, fromDate, toDate, endReason, cellKeys, geometry];
}

/** Fills `staged_records` with the last revision of each ended title. Returns their number. */
export async function stageLastRevisions(database: Database): Promise<number> {
  await sql`
    create temporary table staged_records as
    select tenure_id, holder, from_date, to_date, end_reason, cell_keys,
      repair_geometry(geometry) as geometry
    from (
      select distinct on (tenure_id) * from staged_revisions
      order by tenure_id, revision desc, to_date desc nulls last, cell_keys
    ) as last_revisions
    where end_reason is not null
  `.execute(database);
  await sql`analyze staged_records (tenure_id)`.execute(database);
  const { rows } = await sql<{ rowCount: number }>`
    select count(*) as row_count from staged_records
  `.execute(database);
  return rows[0]?.rowCount ?? 0;
}

/** Makes the province's `registry` records equal to `staged_records`. Returns true if any changed. */
export async function replaceRegistryRecords(
  database: Database,
  province: ProvinceCode,
): Promise<boolean> {
  const deletion = await sql`
    delete from title_records as records
    where province = ${province} and origin = 'registry' and not exists (
      select from staged_records as staged
      where staged.tenure_id = records.tenure_id
        and (staged.holder, staged.from_date, staged.to_date, staged.end_reason, staged.cell_keys,
          staged.geometry)
        is not distinct from (records.holder, records.from_date, records.to_date,
          records.end_reason, records.cell_keys, records.geometry)
    )
  `.execute(database);
  // Deleting first keeps the insert from scanning the table that it is filling.
  await sql`
    delete from staged_records where tenure_id in (
      select tenure_id from title_records where province = ${province} and origin = 'registry'
    )
  `.execute(database);
  const insertion = await sql`
    insert into title_records (province, tenure_right, origin, tenure_id, holder, from_date,
      to_date, end_reason, cell_keys, geometry)
    select ${province}, 'mineral', 'registry', * from staged_records
  `.execute(database);
  const hasChanged = Boolean(deletion.numAffectedRows || insertion.numAffectedRows);
  if (hasChanged) await sql`analyze title_records`.execute(database);
  return hasChanged;
}
