import { compareText } from '../search/rank-candidates';
import { PREFIX_END, type RecordSelection, type SearchStore } from '../search/search-store';
import { filterLayers, getLayerId, listPackFiles, type Pack, type PackFile } from './pack';
import type { PackLayer } from './pack-format';
import {
  CLAIM_COLUMNS,
  FEATURE_COLUMNS,
  matchCommodity,
  toClaimRecord,
  toFeatureRecord,
  type ClaimRow,
  type FeatureRow,
  type RecordRow,
} from './record-rows';
import { joinBounds, matchBounds, RECORD_EDGES, selectDistance } from './spatial-sql';
import { matchAll, sql, toSqlList, type SqlFragment } from './sql';
import { countTerms, listTermRows } from './term-queries';

interface RecordQuery {
  table: SqlFragment;
  columns: SqlFragment;
  condition: SqlFragment | undefined;
  /** Orders rows of equal distance. */
  order: SqlFragment;
}

interface Match<Row> {
  file: PackFile;
  layerId: string;
  row: Row & { distance: number };
}

function buildRecordQuery(
  { table, columns, condition, order }: RecordQuery,
  layers: PackLayer[],
  { idPrefix, ids, area, limit }: RecordSelection,
): SqlFragment {
  const conditions = [
    condition,
    idPrefix === undefined ? undefined : sql`id >= ${idPrefix} and id < ${idPrefix + PREFIX_END}`,
    ids && sql`id in ${toSqlList(ids)}`,
  ];
  const matchLayers = sql`layer in ${toSqlList(layers.map(({ index }) => index))}`;
  if (!area)
    return sql`select ${columns}, 0 as distance from ${table}
      where ${matchAll([matchLayers, ...conditions])} order by layer, id limit ${limit}`;
  const source = ids
    ? sql`${table} where ${matchAll([matchLayers, matchBounds(area.bounds), ...conditions])}`
    : sql`${joinBounds(table, layers, area.bounds)} where ${matchAll(conditions)}`;
  return sql`select ${columns}, ${selectDistance(RECORD_EDGES, area)} as distance from ${source}
    order by distance, ${order} limit ${limit}`;
}

async function listMatches<Row extends RecordRow>(
  file: PackFile,
  layers: PackLayer[],
  query: RecordQuery,
  selection: RecordSelection,
): Promise<Match<Row>[]> {
  if (layers.length === 0) return [];
  const rows = await file.selectRows<Match<Row>['row']>(buildRecordQuery(query, layers, selection));
  return rows.map((row) => ({ file, layerId: getLayerId(layers, row.layer), row }));
}

export function createPackSearchStore(pack: Pack): SearchStore {
  return {
    province: pack.province,
    countTerms: (prefixes, layerIds, maxCount) => countTerms(pack, prefixes, layerIds, maxCount),
    listTermRows: (selection) => listTermRows(pack, selection),

    async listClaims(selection) {
      const query = {
        table: sql`claims`,
        columns: CLAIM_COLUMNS,
        condition: sql`removed_day is null`,
        order: sql`id`,
      };
      // The index is ordered by ID within a layer only, so each layer is read apart.
      const matchesByLayer = await Promise.all(
        filterLayers(pack.tenure, selection.layerIds).map((layer) =>
          listMatches<ClaimRow>(pack.tenure, [layer], query, selection),
        ),
      );
      return matchesByLayer
        .flat()
        .sort((a, b) => a.row.distance - b.row.distance || compareText(a.row.id, b.row.id))
        .slice(0, selection.limit)
        .map(({ file, layerId, row }) => ({ ...toClaimRecord(file, row), layerId }));
    },

    async listFeatures(selection) {
      const query = {
        table: sql`features`,
        columns: FEATURE_COLUMNS,
        condition: matchCommodity(selection.commodity),
        order: sql`layer, id`,
      };
      const matchesByFile = await Promise.all(
        listPackFiles(pack).map((file) =>
          listMatches<FeatureRow>(file, filterLayers(file, selection.layerIds), query, selection),
        ),
      );
      return matchesByFile
        .flat()
        .sort(
          (a, b) =>
            a.row.distance - b.row.distance ||
            compareText(a.layerId, b.layerId) ||
            compareText(a.row.id, b.row.id),
        )
        .slice(0, selection.limit)
        .map(({ file, row }) => toFeatureRecord(file, row));
    },
  };
}
