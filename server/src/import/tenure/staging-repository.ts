import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { TenureSource } from '../../sources/source-definition';
import type { CopyRow } from '../copy-format';
import type { StagedTitle } from './read-staged-title';

export const STAGING_TABLE = 'staged_titles';

/** About 1 m². Only a smaller polygon can have collapsed, and repair is too slow to try on all. */
const MIN_AREA_SQUARE_DEGREES = 1e-10;

/** The columns that `staged_titles` shares with `claims`, apart from the key and the location. */
const FIELD_COLUMNS = [
  'layer_id',
  'source_id',
  'kind',
  'tenure_right',
  'type_label',
  'name',
  'holder',
  'holder_names',
  'registry_status',
  'is_legacy',
  'issued_at',
  'expires_at',
];

/** Lists the field columns, qualified by `tableName` when it is given. */
export function listFieldColumns(tableName?: string): RawBuilder<unknown> {
  return sql.join(
    FIELD_COLUMNS.map((column) => (tableName ? sql.id(tableName, column) : sql.id(column))),
  );
}

/** The table takes its types from `claims`, without the constraints. */
export async function createStagingTable(database: Database): Promise<void> {
  await sql`
    create temporary table staged_titles as
    select tenure_id, ${listFieldColumns()}, cell_keys, geometry,
      true as has_readable_fields, true as is_located, geometry as known_positions
    from claims with no data
  `.execute(database);
}

export function toStagingRow(source: TenureSource, title: StagedTitle): CopyRow {
  const { fields, location } = title;
  return [
    fields.tenureId,
    source.layerId,
    source.id,
    fields.kind,
    fields.tenureRight,
    fields.typeLabel,
    fields.name,
    fields.holder,
    fields.holderNames,
    fields.registryStatus,
    fields.isLegacy,
    fields.issuedAt,
    fields.expiresAt,
    location?.cellKeys ?? null,
    location?.geometry ?? null,
    title.fieldError === null,
    title.locationError === null,
    title.knownPositions,
  ];
}

/** Marks the source's polygons that enclose no area as unlocated, and returns their number. */
export async function markCollapsedTitles(database: Database, sourceId: string): Promise<number> {
  const { numAffectedRows } = await sql`
    update staged_titles
    set is_located = false, known_positions = geometry, geometry = null, cell_keys = null
    where source_id = ${sourceId} and case
      when ST_Area(geometry) < ${MIN_AREA_SQUARE_DEGREES} then ST_IsEmpty(repair_geometry(geometry))
    end
  `.execute(database);
  return Number(numAffectedRows);
}

export async function discardStagedSources(
  database: Database,
  sources: TenureSource[],
): Promise<void> {
  const sourceIds = sources.map((source) => source.id);
  await sql`delete from staged_titles where source_id = any(${sourceIds})`.execute(database);
}

/** Joins the rows of one tenure ID into one title, with the fields of the latest to expire. */
export async function mergeDuplicateTitles(database: Database, layerId: string): Promise<void> {
  await sql`analyze staged_titles (tenure_id, layer_id, has_readable_fields, is_located)`.execute(
    database,
  );
  await sql`
    with duplicates as (
      delete from staged_titles
      where layer_id = ${layerId} and tenure_id in (
        select tenure_id from staged_titles where layer_id = ${layerId}
        group by tenure_id having count(*) > 1
      )
      returning *
    ),
    merged as (
      select tenure_id, bool_and(has_readable_fields) as has_readable_fields,
        bool_and(is_located) as is_located, ST_Collect(known_positions) as known_positions,
        ST_Union(distinct repair_geometry(geometry)) as geometry
      from duplicates group by tenure_id
    ),
    merged_cells as (
      select tenure_id, array_agg(distinct cell_key order by cell_key) as cell_keys
      from duplicates, unnest(cell_keys) as cell_key group by tenure_id
    )
    insert into staged_titles
    select distinct on (tenure_id) tenure_id, ${listFieldColumns()},
      merged_cells.cell_keys, merged.geometry, merged.has_readable_fields, merged.is_located,
      merged.known_positions
    from duplicates join merged using (tenure_id) left join merged_cells using (tenure_id)
    order by tenure_id, expires_at desc nulls last, ${listFieldColumns()}
  `.execute(database);
}

export interface SourceRowCount {
  sourceId: string | null;
  rowCount: number;
}

export async function countStagedTitles(
  database: Database,
  layerId: string,
): Promise<SourceRowCount[]> {
  const { rows } = await sql<SourceRowCount>`
    select source_id, count(*) as row_count from staged_titles
    where layer_id = ${layerId} group by source_id
  `.execute(database);
  return rows;
}

/** Counts the titles that the last import of the layer listed. */
export function countListedTitles(
  database: Database,
  province: ProvinceCode,
  layerId: string,
): Promise<SourceRowCount[]> {
  return database
    .selectFrom('claims')
    .select(({ fn }) => ['sourceId', fn.countAll<number>().as('rowCount')])
    .where('province', '=', province)
    .where('layerId', '=', layerId)
    .where('lastSeenDate', 'is', null)
    .groupBy('sourceId')
    .execute();
}
