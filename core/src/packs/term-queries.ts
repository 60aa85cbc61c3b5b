import { compareText } from '../search/rank-candidates';
import { TIERS, type TermRow } from '../search/search-entry';
import { PREFIX_END, type SearchArea, type TermSelection } from '../search/search-store';
import { getLayerId, listPackFiles, type Pack, type PackFile } from './pack';
import { TERM_CELLS_PER_DEGREE } from './pack-format';
import { matchCommodity } from './record-rows';
import { selectDistance } from './spatial-sql';
import { joinSql, matchAll, sql, toSqlList, type SqlFragment } from './sql';

interface StoredTermRow extends Omit<TermRow, 'layerId' | 'commodities' | 'bounds'> {
  layer: number;
  commodities: string;
  west: number;
  south: number;
  east: number;
  north: number;
  distance: number;
}

type LayeredTermRow = StoredTermRow & { layerId: string };

const TERM_COLUMNS = sql`tier, term, layer, commodities, id, weight, west, south, east, north,
  all_terms as allTerms, name, category, detail`;

/** Returns the layer indexes and tiers in which a selection can have rows. */
function getTermScope(
  file: PackFile,
  { layerIds, commodity, tiers }: Pick<TermSelection, 'layerIds' | 'commodity' | 'tiers'>,
): { layerIndexes: SqlFragment; tiers: number[] } {
  const layers = file.termLayers.filter(
    ({ id, commodities }) =>
      layerIds.includes(id) && (commodity === undefined || commodities.includes(commodity)),
  );
  return {
    layerIndexes: toSqlList(layers.map(({ index }) => index)),
    tiers: tiers.filter((tier) => layers.some((layer) => layer.tiers.includes(tier))),
  };
}

async function countFileTerms(
  file: PackFile,
  prefixes: string[],
  layerIds: string[],
  maxCount: number,
): Promise<number[]> {
  const { layerIndexes, tiers } = getTermScope(file, { layerIds, tiers: TIERS });
  if (tiers.length === 0) return [];
  const [row] = await file.selectRows<{ json: string }>(sql`
    select json_group_array((
      select count(*) from (
        select 1 from search_terms
        where tier in ${toSqlList(tiers)} and layer in ${layerIndexes}
          and term >= prefixes.value and term < prefixes.value || ${PREFIX_END}
        limit ${maxCount}
      )
    )) as json
    from json_each(${JSON.stringify(prefixes)}) as prefixes`);
  return JSON.parse(row?.json ?? '[]');
}

export async function countTerms(
  pack: Pack,
  prefixes: string[],
  layerIds: string[],
  maxCount: number,
): Promise<number[]> {
  const [tenureCounts, geologyCounts] = await Promise.all([
    countFileTerms(pack.tenure, prefixes, layerIds, maxCount),
    countFileTerms(pack.geology, prefixes, layerIds, maxCount),
  ]);
  return prefixes.map((_prefix, index) =>
    Math.min(maxCount, (tenureCounts[index] ?? 0) + (geologyCounts[index] ?? 0)),
  );
}

/** The cell columns reject most rows before their entry is read. */
function matchArea({ bounds: [west, south, east, north] }: SearchArea): SqlFragment {
  const toCell = (degrees: number): number => Math.floor(degrees * TERM_CELLS_PER_DEGREE);
  return sql`cell_x <= ${toCell(east)} and cell_x + cell_span >= ${toCell(west)}
    and cell_y <= ${toCell(north)} and cell_y + cell_span >= ${toCell(south)}
    and west <= ${east} and east >= ${west} and south <= ${north} and north >= ${south}`;
}

async function listFileTermRows(
  file: PackFile,
  selection: TermSelection,
): Promise<LayeredTermRow[]> {
  const { prefix, requiredPrefixes, commodity, area, limit } = selection;
  const { layerIndexes, tiers } = getTermScope(file, selection);
  if (tiers.length === 0) return [];
  const source = sql`search_terms cross join search_entries using (entry) where ${matchAll([
    sql`term >= ${prefix} and term < ${prefix + PREFIX_END}`,
    area && matchArea(area),
    matchCommodity(commodity),
    sql`layer in ${layerIndexes}`,
    ...requiredPrefixes.map((requiredPrefix) => sql`instr(all_terms, ${` ${requiredPrefix}`}) > 0`),
  ])}`;
  // Entries are numbered by descending weight, layer and ID.
  const selectTier = (tier: number): SqlFragment => sql`select * from (
    select ${TERM_COLUMNS}, 0 as distance from ${source} and tier = ${tier}
    order by term, entry limit ${limit})`;
  const query = area
    ? sql`select ${TERM_COLUMNS},
          ${selectDistance([sql`west`, sql`south`, sql`east`, sql`north`], area)} as distance
        from ${source} and tier in ${toSqlList(tiers)}
        order by distance, layer, id, term limit ${limit}`
    : joinSql(tiers.map(selectTier), ' union all ');
  const rows = await file.selectRows<StoredTermRow>(query);
  return rows.map((row) => Object.assign(row, { layerId: getLayerId(file.termLayers, row.layer) }));
}

function compareEntries(a: LayeredTermRow, b: LayeredTermRow): number {
  return compareText(a.layerId, b.layerId) || compareText(a.id, b.id);
}

function compareByDistance(a: LayeredTermRow, b: LayeredTermRow): number {
  return a.distance - b.distance || compareEntries(a, b) || compareText(a.term, b.term);
}

function compareByTerm(a: LayeredTermRow, b: LayeredTermRow): number {
  return compareText(a.term, b.term) || b.weight - a.weight || compareEntries(a, b);
}

function toTermRow(row: LayeredTermRow): TermRow {
  const { tier, term, allTerms, layerId, id, name, category, detail, weight } = row;
  const commodities: string[] = JSON.parse(row.commodities);
  const bounds: TermRow['bounds'] = [row.west, row.south, row.east, row.north];
  return { tier, term, allTerms, layerId, id, name, category, detail, weight, commodities, bounds };
}

export async function listTermRows(pack: Pack, selection: TermSelection): Promise<TermRow[]> {
  const { area, limit } = selection;
  const rows = (
    await Promise.all(listPackFiles(pack).map((file) => listFileTermRows(file, selection)))
  ).flat();
  const groups = area ? [rows] : TIERS.map((tier) => rows.filter((row) => row.tier === tier));
  return groups
    .flatMap((group) => group.sort(area ? compareByDistance : compareByTerm).slice(0, limit))
    .map(toTermRow);
}
