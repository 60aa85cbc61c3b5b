import type { Bounds } from '@mining-claims/core/geometry/types';
import { listLayers } from '@mining-claims/core/layers/catalog';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { isSampleLayer } from '@mining-claims/core/search/search-layers';
import { SAMPLE_TIERS, TIERS, type TermRow } from '@mining-claims/core/search/search-entry';
import {
  PREFIX_END,
  type RecordSelection,
  type SearchArea,
  type SearchStore,
  type TermSelection,
} from '@mining-claims/core/search/search-store';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { selectClaimRecords } from '../claims/claim-repository';
import type { Database } from '../database/database';
import { matchBounds } from '../database/geometry-sql';
import {
  hasCoordinates,
  selectClippedGeoJson,
  selectFeatureRecords,
} from '../features/feature-repository';
import { TERM_ROW_COLUMNS } from './search-index-repository';

type Condition = RawBuilder<SqlBool>;

const TERM_EDGES = ['west', 'south', 'east', 'north'].map((edge) => sql.ref(edge));
const GEOMETRY_EDGES = ['XMin', 'YMin', 'XMax', 'YMax'].map((edge) =>
  sql.raw(`ST_${edge}(geometry)`),
);

function matchAll(conditions: (Condition | undefined)[]): Condition {
  return sql<SqlBool>`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

function matchPrefix(column: string, prefix: string): Condition {
  return sql<SqlBool>`${sql.ref(column)} >= ${prefix} and ${sql.ref(column)} < ${prefix + PREFIX_END}`;
}

function matchCommodity(commodity: string | undefined): Condition | undefined {
  return commodity === undefined ? undefined : sql<SqlBool>`${commodity} = any(commodities)`;
}

function selectDistance(
  [west, south, east, north]: RawBuilder<unknown>[],
  { lat, lon, lonScale }: SearchArea,
): RawBuilder<number> {
  return sql<number>`(greatest(${west} - ${lon}, ${lon} - ${east}, 0) * ${lonScale}) ^ 2
    + greatest(${south} - ${lat}, ${lat} - ${north}, 0) ^ 2`;
}

function matchRecords(
  table: string,
  idColumn: string,
  { layerIds, idPrefix, ids, area }: RecordSelection,
): Condition {
  return matchAll([
    sql<SqlBool>`${sql.ref(`${table}.layerId`)} = any(${layerIds})`,
    idPrefix === undefined ? undefined : matchPrefix(idColumn, idPrefix),
    ids && sql<SqlBool>`${sql.ref(idColumn)} = any(${ids})`,
    area && matchBounds('geometry', area.bounds),
  ]);
}

/**
 * `= any(layerIds)` would scan the term range once for each layer, and lose the order of the index.
 * A range narrows the one scan, and `array_position` is applied as a filter.
 */
function matchTermLayers(layerIds: string[]): Condition {
  const sortedIds = [...layerIds].sort();
  return sql<SqlBool>`layer_id between ${sortedIds[0] ?? ''} and ${sortedIds.at(-1) ?? ''}
    and array_position(${layerIds}::text[], layer_id) is not null`;
}

function filterTiers(tiers: number[], province: ProvinceCode, layerIds: string[]): number[] {
  const hasSamples = listLayers(province).some(
    (layer) => isSampleLayer(layer) && layerIds.includes(layer.id),
  );
  return hasSamples ? tiers : tiers.filter((tier) => !SAMPLE_TIERS.includes(tier));
}

function matchTermBounds([west, south, east, north]: Bounds): Condition {
  return sql<SqlBool>`south <= ${north} and north >= ${south} and west <= ${east} and east >= ${west}`;
}

async function listTermRows(
  database: Database,
  province: ProvinceCode,
  { prefix, requiredPrefixes, layerIds, commodity, area, tiers, limit }: TermSelection,
): Promise<TermRow[]> {
  const condition = matchAll([
    matchPrefix('term', prefix),
    matchTermLayers(layerIds),
    ...requiredPrefixes.map((required) => sql<SqlBool>`strpos(all_terms, ${` ${required}`}) > 0`),
    matchCommodity(commodity),
    area && matchTermBounds(area.bounds),
  ]);
  const order = area
    ? sql`${selectDistance(TERM_EDGES, area)}, layer_id, id, term`
    : sql`term, weight desc, layer_id, id`;
  const { rows } = await sql<TermRow>`
    select ${TERM_ROW_COLUMNS}
    from unnest(${filterTiers(tiers, province, layerIds)}::smallint[]) as tiers (number), lateral (
      select * from search_terms
      where province = ${province} and tier = tiers.number and ${condition}
      order by ${order} limit ${limit}
    ) as terms
    ${area ? sql`order by ${order} limit ${limit}` : sql``}
  `.execute(database);
  return rows;
}

export function createPostgresSearchStore(database: Database, province: ProvinceCode): SearchStore {
  return {
    province,

    async countTerms(prefixes, layerIds, maxCount) {
      const { rows } = await sql<{ rowCount: number }>`
        select (
          select count(*) from (
            select from search_terms
            where province = ${province} and tier = any(${filterTiers(TIERS, province, layerIds)}::smallint[])
              and term >= prefix and term < prefix || ${PREFIX_END}
              and ${matchTermLayers(layerIds)}
            limit ${maxCount}
          ) as matches
        ) as row_count
        from unnest(${prefixes}::text[]) with ordinality as prefixes (prefix, position)
        order by position
      `.execute(database);
      return rows.map((row) => row.rowCount);
    },

    listTermRows: (selection) => listTermRows(database, province, selection),

    listClaims(selection) {
      const { area, limit } = selection;
      const query = selectClaimRecords(database, province)
        .select('claims.layerId')
        .where('removedAt', 'is', null)
        .where(matchRecords('claims', 'tenureId', selection));
      return (area ? query.orderBy(selectDistance(GEOMETRY_EDGES, area)) : query)
        .orderBy('tenureId')
        .limit(limit)
        .execute();
    },

    async listFeatures(selection) {
      const { area, commodity, limit } = selection;
      const geometry = area && selectClippedGeoJson(area.bounds);
      const query = selectFeatureRecords(database, province, geometry).where(
        matchAll([matchRecords('features', 'id', selection), matchCommodity(commodity)]),
      );
      const records = await (area ? query.orderBy(selectDistance(GEOMETRY_EDGES, area)) : query)
        .orderBy(sql`layer_id, id`)
        .limit(limit)
        .execute();
      return records.filter(hasCoordinates);
    },
  };
}
