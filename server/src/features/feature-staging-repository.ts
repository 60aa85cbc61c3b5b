import { GOLD_PERCENTILE_CLASSES } from '@mining-claims/core/layers/legend-classes';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { CopyRow } from '../import/copy-format';
import { formatGeometry } from '../import/format-geometry';
import type { ImportSession } from '../import/import-session';
import type { FeatureRow } from '../sources/source-definition';

/** Half the width of the area that stands for a point or line of closed ground, such as a pipeline. */
const CORRIDOR_RADIUS_METRES = 15;

const VALUE_COLUMNS = [
  'name',
  'category',
  'commodities',
  'importance',
  'value',
  'attributes',
  'record_url',
  'geometry',
];

function listColumns(tableName: string): ReturnType<typeof sql.join> {
  return sql.join(VALUE_COLUMNS.map((column) => sql.id(tableName, column)));
}

async function* toCopyRows(
  features: AsyncIterable<FeatureRow> | Iterable<FeatureRow>,
): AsyncGenerator<CopyRow> {
  let rowNumber = 0;
  for await (const feature of features)
    yield [
      rowNumber++,
      feature.id,
      feature.name,
      feature.category,
      feature.commodities,
      feature.importance,
      feature.value,
      JSON.stringify(feature.attributes),
      feature.recordUrl,
      formatGeometry(feature.geometry),
    ];
}

/** Streams `features` into the session's temporary table, on which the other functions here work. */
export async function stageFeatures(
  { database, copyRows }: ImportSession,
  features: AsyncIterable<FeatureRow> | Iterable<FeatureRow>,
): Promise<void> {
  await sql`
    create temporary table staged_features (
      row_number integer not null,
      id text collate "C" not null,
      name text,
      category text not null,
      commodities text[] not null,
      importance real not null,
      value double precision,
      attributes jsonb not null,
      record_url text,
      geometry geometry(Geometry, 4326) not null
    )`.execute(database);
  await copyRows('staged_features', toCopyRows(features));
}

/** Repairs invalid geometries. Returns the number of which nothing remains, and which are now empty. */
export async function repairStagedGeometries(database: Database): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    with repaired as (
      update staged_features set geometry = repair_geometry(geometry)
      where not ST_IsValid(geometry, 0) returning geometry
    )
    select count(*) from repaired where ST_IsEmpty(geometry)`.execute(database);
  return rows[0]?.count ?? 0;
}

/**
 * Stages again the stored feature of each staged row whose geometry is empty. An ID can be a hash of
 * the geometry, so a feature that is no longer listed also matches by its values.
 */
export async function restageUnlocatedFeatures(
  database: Database,
  { province, layerId }: { province: ProvinceCode; layerId: string },
): Promise<void> {
  await sql`
    with unlocated as (select * from staged_features where ST_IsEmpty(geometry)),
    stored as not materialized (
      select * from features
      where province = ${province} and layer_id = ${layerId} and exists (select from unlocated)
    ),
    matching_ids as (
      select id from stored
      where (coalesce(name, ''), attributes) in (select coalesce(name, ''), attributes from unlocated)
      except select id from staged_features
      union select id from unlocated
    )
    insert into staged_features
    select -1, id, ${listColumns('stored')} from stored join matching_ids using (id)`.execute(
    database,
  );
}

export async function deleteEmptyStagedFeatures(database: Database): Promise<void> {
  await sql`delete from staged_features where ST_IsEmpty(geometry)`.execute(database);
}

/** Dissolves the shared edges of each multipolygon's parts. */
export async function dissolveStagedGeometries(database: Database): Promise<void> {
  await sql`
    update staged_features set geometry = ST_Simplify(ST_UnaryUnion(geometry), 0)
    where ST_NumGeometries(geometry) > 1`.execute(database);
}

export async function convertStagedToPoints(database: Database): Promise<void> {
  await sql`
    update staged_features set geometry = ST_PointOnSurface(geometry)
    where ST_Dimension(geometry) > 0`.execute(database);
}

export async function convertStagedToAreas(database: Database): Promise<void> {
  await sql`
    update staged_features
    set geometry = ST_Buffer(geometry::geography, ${sql.lit(CORRIDOR_RADIUS_METRES)}, 2)::geometry
    where ST_Dimension(geometry) < 2`.execute(database);
}

/** Rows with one ID become one feature: the union of their geometries, with the most important row's values. */
export async function mergeStagedDuplicates(database: Database): Promise<void> {
  await sql`
    with merged as materialized (
      select
        id,
        (array_agg(row_number order by importance desc, value desc nulls last, row_number))[1] as kept_row_number,
        ST_CollectionExtract(ST_Union(geometry)) as geometry
      from staged_features
      where id in (select id from staged_features group by id having count(*) > 1)
      group by id
    ), removed as (
      delete from staged_features using merged
      where staged_features.id = merged.id and row_number <> kept_row_number
    )
    update staged_features set geometry = merged.geometry
    from merged
    where staged_features.id = merged.id and row_number = kept_row_number`.execute(database);
}

/**
 * Replaces each gold result in `value` with its percentile: the share of its survey's results that
 * are lower. Equal results share the lowest rank, so results at or below detection are never anomalies.
 */
export async function rankStagedGoldResults(database: Database): Promise<void> {
  const categoryCases = GOLD_PERCENTILE_CLASSES.map(
    ({ minPercentile, category }) => sql`when percentile >= ${minPercentile} then ${category}`,
  );
  await sql`
    update staged_features
    set
      value = percentile,
      importance = percentile / 100,
      category = case ${sql.join(categoryCases, sql` `)} end,
      attributes = attributes || jsonb_build_object('GOLD_PERCENTILE', floor(percentile)::text)
    from (
      select
        row_number,
        trunc(100.0 * (rank() over (survey order by value) - 1) / count(*) over survey, 1) as percentile
      from staged_features
      where value is not null
      window survey as (partition by lower(attributes ->> 'SURVEY'))
    ) as ranked
    where staged_features.row_number = ranked.row_number`.execute(database);
}

export async function countStagedFeatures(database: Database): Promise<number> {
  const { rows } = await sql<{ count: number }>`select count(*) from staged_features`.execute(
    database,
  );
  return rows[0]?.count ?? 0;
}

/**
 * Makes the layer equal to the staged rows, writing only those that differ. Returns whether any did.
 * Call it within `avoidNestedLoops`.
 */
export async function replaceLayerWithStaged(
  transaction: Database,
  province: ProvinceCode,
  layerId: string,
): Promise<boolean> {
  const deleted = await sql`
    delete from features
    where province = ${province} and layer_id = ${layerId} and not exists (
      select from staged_features
      where staged_features.id = features.id
        and (${listColumns('staged_features')}) is not distinct from (${listColumns('features')})
    )`.execute(transaction);
  const inserted = await sql`
    insert into features (province, layer_id, id, ${sql.join(VALUE_COLUMNS.map((column) => sql.id(column)))})
    select ${province}, ${layerId}, id, ${listColumns('staged_features')}
    from staged_features
    where not exists (
      select from features
      where province = ${province} and layer_id = ${layerId} and features.id = staged_features.id
    )`.execute(transaction);
  return Boolean(deleted.numAffectedRows || inserted.numAffectedRows);
}
