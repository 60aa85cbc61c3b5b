import { getBounds, getBoundsCentre } from '@mining-claims/core/geometry/bounds';
import type { Geometry } from '@mining-claims/core/geometry/types';
import { getCellKeyAt, toCell, type Cell } from '@mining-claims/core/grids/staking-grid';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import type { ClaimNumberReader, GridSource } from './grid-sources';
import { readSource } from './read-source';
import { resolveLocation } from './resolve-location';
import type { SourceAccess } from './source-access';
import type { SourceRow, TenureSource } from './source-definition';
import { SourceMismatchError } from './source-error';
import { listTenureSources } from './tenure/tenure-sources';

const SAMPLE_ROW_COUNT = 5_000;
/** Ontario's table lags its claims by days, and cells at a border are clipped. */
const MIN_MATCH_FRACTION = 0.99;
/** Bounds up to this many cells wide and high are those of one cell, in spite of rounding. */
const MAX_SINGLE_CELL_EXTENT = 1.1;

interface LocatedRow {
  cell: Cell;
  attributes: SourceRow['attributes'];
}

function getCentreCell(province: ProvinceCode, geometry: Geometry): Cell {
  return toCell(getCellKeyAt(PROVINCES[province].grid, getBoundsCentre(getBounds(geometry))));
}

async function locateSingleCellClaims(
  province: ProvinceCode,
  claimSource: TenureSource,
  readClaimNumber: ClaimNumberReader,
  sourceAccess: SourceAccess,
): Promise<Map<string, Cell>> {
  const { columnsPerDegree, rowsPerDegree } = PROVINCES[province].grid;
  const cellsByTenureId = new Map<string, Cell>();
  const { rows } = await readSource(resolveLocation(claimSource, sourceAccess), { sourceAccess });
  for await (const row of rows) {
    const tenureId = readClaimNumber(row);
    if (!tenureId || !row.geometry) continue;
    const [west, south, east, north] = getBounds(row.geometry);
    const extent = Math.max((east - west) * columnsPerDegree, (north - south) * rowsPerDegree);
    if (extent <= MAX_SINGLE_CELL_EXTENT)
      cellsByTenureId.set(tenureId, getCentreCell(province, row.geometry));
  }
  return cellsByTenureId;
}

async function createRowLocator(
  province: ProvinceCode,
  source: GridSource,
  sourceAccess: SourceAccess,
): Promise<(row: SourceRow) => Cell | null | undefined> {
  const [claimSource] = listTenureSources(province);
  const { readClaimNumber } = source;
  if (!readClaimNumber || !claimSource)
    return ({ geometry }) => geometry && getCentreCell(province, geometry);
  const cellsByTenureId = await locateSingleCellClaims(
    province,
    claimSource,
    readClaimNumber,
    sourceAccess,
  );
  return (row) => cellsByTenureId.get(readClaimNumber(row) ?? '');
}

/** Ignores case, punctuation and leading zeros. */
function normalizeLabel(value: unknown): string {
  return String(value)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^0+/, '');
}

/** The registries' field names are not known, so the field that agrees most often is taken. */
function compareLabels(source: GridSource, samples: LocatedRow[]): string {
  const [best] = Object.keys(samples[0]?.attributes ?? {})
    .map((field) => ({
      field,
      mismatches: samples.filter(
        ({ cell, attributes }) =>
          normalizeLabel(attributes[field]) !== normalizeLabel(source.formatLabel(cell)),
      ),
    }))
    .sort((a, b) => a.mismatches.length - b.mismatches.length);
  if (!best) throw new SourceMismatchError('No row with a label could be located on the grid');

  const matchCount = samples.length - best.mismatches.length;
  const summary = `${matchCount} of ${samples.length} cell labels equal the field ${best.field}`;
  const [example] = best.mismatches;
  if (!example || matchCount >= MIN_MATCH_FRACTION * samples.length) return summary;
  throw new SourceMismatchError(
    `Only ${summary}. For example, ours is ${source.formatLabel(example.cell)} for ${JSON.stringify(example.attributes)}`,
  );
}

/** Returns a summary when our labels are the registry's, and otherwise throws. */
export async function checkCellLabels(
  province: ProvinceCode,
  source: GridSource,
  sourceAccess: SourceAccess,
): Promise<string> {
  const locateRow = await createRowLocator(province, source, sourceAccess);
  const { rows } = await readSource(resolveLocation(source, sourceAccess), {
    sourceAccess,
    isTable: source.readClaimNumber !== undefined,
  });
  const samples: LocatedRow[] = [];
  for await (const row of rows) {
    const cell = locateRow(row);
    if (cell) samples.push({ cell, attributes: row.attributes });
    if (samples.length === SAMPLE_ROW_COUNT) break;
  }
  return compareLabels(source, samples);
}
