import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { UNNUMBERED_ID_PREFIX } from '../../sources/tenure/tenure-fields';
import { listFieldColumns } from './staging-repository';

// These functions work on two temporary tables: `title_changes` has the staged titles that are new,
// returning or different, and `missing_titles` has the held titles that are no longer listed.

export interface ChangeScope {
  province: ProvinceCode;
  importDate: CalendarDate;
  layerIds: string[];
  readSourceIds: string[];
  unreadSourceIds: string[];
}

export interface ChangeCounts {
  addedClaimCount: number;
  removedClaimCount: number;
  changedClaimCount: number;
}

const differsFromClaim = sql`
  (${listFieldColumns('staged')}, staged.cell_keys, staged.geometry)
  is distinct from (${listFieldColumns('claims')}, claims.cell_keys, claims.geometry)
`;

/** The assignments that add the stored ground of `claims` to the row `staged`. */
const addStoredGround = sql`
  cell_keys = array(select distinct unnest(claims.cell_keys || staged.cell_keys) order by 1),
  geometry = case
    when staged.cell_keys is null or staged.cell_keys <@ claims.cell_keys then claims.geometry
    else ST_Union(claims.geometry, repair_geometry(staged.geometry))
  end
`;

/** Completes each partly unreadable row with the stored title, so that it can only gain ground. */
export async function completeStagedTitles(
  database: Database,
  { province }: ChangeScope,
): Promise<void> {
  await sql`
    update staged_titles as staged set (${listFieldColumns()}) = (${listFieldColumns('claims')})
    from claims
    where not has_readable_fields and claims.removed_at is null
      and claims.province = ${province} and claims.tenure_id = staged.tenure_id
  `.execute(database);
  await sql`
    update staged_titles as staged set ${addStoredGround} from claims
    where not (has_readable_fields and is_located)
      and claims.province = ${province} and claims.tenure_id = staged.tenure_id
  `.execute(database);
}

/** Fills `title_changes`. */
export async function findChangedTitles(
  database: Database,
  { province }: ChangeScope,
): Promise<void> {
  // Repair is slow, so it runs only on what differs. The comparison is then repeated on the result.
  await sql`
    create temporary table title_changes as
    select staged.tenure_id, ${listFieldColumns('staged')}, staged.cell_keys,
      repair_geometry(staged.geometry) as geometry,
      claims.tenure_id is null as is_new,
      claims.removed_at is not null as is_returning
    from staged_titles as staged
    left join claims on claims.province = ${province} and claims.tenure_id = staged.tenure_id
    where staged.cell_keys is not null
      and (claims.tenure_id is null or claims.removed_at is not null or ${differsFromClaim})
  `.execute(database);
  await sql`analyze title_changes (tenure_id, is_new, is_returning)`.execute(database);
  await sql`
    delete from title_changes as staged using claims
    where not is_new and not is_returning
      and claims.province = ${province} and claims.tenure_id = staged.tenure_id
      and not ${differsFromClaim}
  `.execute(database);
}

/** Fills `missing_titles`, and keeps `last_seen_date` set on exactly those that are not listed. */
export async function findMissingTitles(
  database: Database,
  { province, layerIds, unreadSourceIds }: ChangeScope,
): Promise<void> {
  await sql`
    create temporary table missing_titles as
    select tenure_id, layer_id, cell_keys from claims
    where province = ${province} and removed_at is null and layer_id = any(${layerIds})
      and coalesce(source_id, '') <> all(${unreadSourceIds})
      and not exists (select from staged_titles where tenure_id = claims.tenure_id)
  `.execute(database);
  // A row without a number may be a known title.
  await sql`
    delete from missing_titles where tenure_id in (
      select tenure_id from missing_titles, unnest(cell_keys) as cell_key
      where cell_key in (
        select unnest(cell_keys) from staged_titles
        where not has_readable_fields and starts_with(tenure_id, ${UNNUMBERED_ID_PREFIX})
      )
    )
  `.execute(database);
  await sql`analyze missing_titles (tenure_id)`.execute(database);
  await sql`
    update claims set last_seen_date = layer_versions.import_date
    from missing_titles, layer_versions
    where claims.province = ${province} and claims.tenure_id = missing_titles.tenure_id
      and claims.last_seen_date is null
      and layer_versions.province = ${province} and layer_versions.layer_id = claims.layer_id
  `.execute(database);
  await sql`
    update claims set last_seen_date = null
    where province = ${province} and removed_at is null and last_seen_date is not null
      and tenure_id in (select tenure_id from staged_titles)
  `.execute(database);
}

/** Lets no title give up ground, while it may still gain some. The next import finds the rest again. */
export async function postponeReleases(
  database: Database,
  { province }: ChangeScope,
): Promise<void> {
  await sql`delete from missing_titles`.execute(database);
  await sql`
    delete from title_changes as staged using claims
    where claims.province = ${province} and claims.tenure_id = staged.tenure_id
      and claims.removed_at is null
      and staged.tenure_right <> claims.tenure_right
  `.execute(database);
  await sql`
    update title_changes as staged set ${addStoredGround} from claims
    where claims.province = ${province} and claims.tenure_id = staged.tenure_id
      and claims.removed_at is null and not staged.cell_keys @> claims.cell_keys
  `.execute(database);
}

export async function applyChanges(
  database: Database,
  { province, importDate }: ChangeScope,
): Promise<void> {
  const areaHectares = sql`ST_Area(staged.geometry::geography) / 10000`;
  await sql`
    update claims set removed_at = ${importDate}
    where province = ${province} and tenure_id in (select tenure_id from missing_titles)
  `.execute(database);
  await sql`
    update claims
    set (${listFieldColumns()}, cell_keys, geometry, area_hectares, removed_at, last_seen_date) =
      (${listFieldColumns('staged')}, staged.cell_keys, staged.geometry, ${areaHectares}, null, null)
    from title_changes as staged
    where not is_new and claims.province = ${province} and claims.tenure_id = staged.tenure_id
  `.execute(database);
  await sql`
    insert into claims (province, tenure_id, ${listFieldColumns()}, cell_keys, geometry,
      area_hectares, first_seen_date)
    select ${province}, tenure_id, ${listFieldColumns()}, cell_keys, geometry,
      ${areaHectares}, ${importDate}
    from title_changes as staged where is_new
  `.execute(database);
}

export async function countChanges(database: Database, layerId: string): Promise<ChangeCounts> {
  const { rows } = await sql<ChangeCounts>`
    select count(*) filter (where is_new or is_returning) as added_claim_count,
      (select count(*) from missing_titles where layer_id = ${layerId}) as removed_claim_count,
      count(*) filter (where not is_new and not is_returning) as changed_claim_count
    from title_changes where layer_id = ${layerId}
  `.execute(database);
  return rows[0] as ChangeCounts;
}

export async function analyzeClaims(database: Database): Promise<void> {
  await sql`analyze claims`.execute(database);
}
