import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { TIERS, type TermRow } from '@mining-claims/core/search/search-entry';
import type {
  RecordSelection,
  SearchArea,
  SearchStore,
  TermSelection,
} from '@mining-claims/core/search/search-store';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { selectClaimRecords } from '../claims/claim-repository';
import type { Database } from '../database/database';
import { matchBounds } from '../database/geometry-sql';
import { selectFeatureRecords } from '../features/feature-repository';
import { TERM_ROW_COLUMNS } from './search-index-repository';

type Condition = RawBuilder<SqlBool>;

/** Sorts after every character of a term or a tenure number. */
const PREFIX_END = '~';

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

async function listTermRows(
  database: Database,
  province: ProvinceCode,
  { prefix, otherPrefixes, layerIds, commodity, area, limit }: TermSelection,
): Promise<TermRow[]> {
  const query = database
    .selectFrom('searchTerms')
    .select(TERM_ROW_COLUMNS)
    .where('province', '=', province)
    .where(
      matchAll([
        matchPrefix('term', prefix),
        sql<SqlBool>`layer_id = any(${layerIds})`,
        ...otherPrefixes.map((other) => sql<SqlBool>`strpos(all_terms, ${` ${other}`}) > 0`),
        matchCommodity(commodity),
      ]),
    )
    .limit(limit);
  if (area) {
    const [west, south, east, north] = area.bounds;
    return query
      .where('tier', 'in', TIERS)
      .where(
        sql<SqlBool>`south <= ${north} and north >= ${south} and west <= ${east} and east >= ${west}`,
      )
      .orderBy(selectDistance(TERM_EDGES, area))
      .orderBy(sql`layer_id, id, term`)
      .execute();
  }
  const tierQuery = query
    .where('tier', '=', sql<number>`tiers.number`)
    .orderBy(sql`term, weight desc, layer_id, id`);
  const { rows } = await sql<TermRow>`
    select terms.* from unnest(${TIERS}::smallint[]) as tiers (number), lateral ${tierQuery} as terms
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
            where province = ${province} and tier = any(${TIERS}::smallint[])
              and term >= prefix and term < prefix || ${PREFIX_END}
              and layer_id = any(${layerIds})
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

    listFeatures(selection) {
      const { area, commodity, limit } = selection;
      const query = selectFeatureRecords(database, province).where(
        matchAll([matchRecords('features', 'id', selection), matchCommodity(commodity)]),
      );
      return (area ? query.orderBy(selectDistance(GEOMETRY_EDGES, area)) : query)
        .orderBy(sql`layer_id, id`)
        .limit(limit)
        .execute();
    },
  };
}
