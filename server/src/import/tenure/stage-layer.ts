import type { Dependencies } from '../../dependencies';
import type { TenureSource } from '../../sources/source-definition';
import type { CopyRow } from '../copy-format';
import { assertRowCountKept, BrokenRowCounter, ImportRejectedError } from '../import-guard';
import { isLayerRequested, openSource, type ImportRequest } from '../import-request';
import type { ImportSession } from '../import-session';
import { readStagedTitle } from './read-staged-title';
import {
  countListedTitles,
  countStagedTitles,
  mergeDuplicateTitles,
  STAGING_TABLE,
  toStagingRow,
  type SourceRowCount,
} from './staging-repository';

export const CLAIMS_LAYER_ID = 'claims';

/** A small source can lose all its rows and still change its layer by under 5%. */
const MAX_SOURCE_DECREASE_PERCENT = 50;

export interface TenureLayer {
  layerId: string;
  sources: TenureSource[];
  /** The layer's other sources. Their titles stay as they are. */
  unreadSourceIds: string[];
}

export interface StagedLayer extends TenureLayer {
  rowCount: number;
  brokenRowCount: number;
}

type StagingContext = Pick<Dependencies, 'sourceAccess' | 'logger'> & { session: ImportSession };

/** Returns the number of rows that could not be read. */
async function stageSource(
  { session, sourceAccess, logger }: StagingContext,
  request: ImportRequest,
  source: TenureSource,
): Promise<number> {
  logger.info({ sourceId: source.id }, 'Reading a tenure source');
  const { rows } = await openSource(source, sourceAccess, request);
  const brokenRows = new BrokenRowCounter();
  let rowCount = 0;
  async function* convertRows(): AsyncGenerator<CopyRow> {
    for await (const row of rows) {
      rowCount++;
      const title = readStagedTitle(request.province, source, row);
      if (title?.error) brokenRows.add(title.error);
      if (title) yield toStagingRow(source, title);
    }
  }
  await session.copyRows(STAGING_TABLE, convertRows());

  brokenRows.assertMinority(rowCount);
  if (brokenRows.count > 0)
    logger.warn({ sourceId: source.id, brokenRows }, 'Some tenure rows cannot be read');
  return brokenRows.count;
}

function sumRows(counts: SourceRowCount[], isIncluded: (id: string | null) => boolean): number {
  return counts.reduce((sum, count) => sum + (isIncluded(count.sourceId) ? count.rowCount : 0), 0);
}

function assertTitlesKept(
  { layerId, sources, unreadSourceIds }: TenureLayer,
  listedCounts: SourceRowCount[],
  stagedCounts: SourceRowCount[],
): void {
  const compareCounts = (isIncluded: (sourceId: string | null) => boolean) => ({
    previousRowCount: sumRows(listedCounts, isIncluded),
    rowCount: sumRows(stagedCounts, isIncluded),
  });
  const layerCounts = compareCounts((sourceId) => !unreadSourceIds.includes(sourceId ?? ''));
  assertRowCountKept(layerId, layerCounts);
  for (const { id } of sources) {
    const sourceCounts = compareCounts((sourceId) => sourceId === id);
    assertRowCountKept(id, sourceCounts, MAX_SOURCE_DECREASE_PERCENT);
  }
  if (layerId === CLAIMS_LAYER_ID && layerCounts.rowCount === 0)
    throw new ImportRejectedError('The source lists no claims, so all ground would look open');
}

/** Copies the layer's sources into the staging table. Throws when the layer must not be applied. */
export async function stageLayer(
  context: StagingContext,
  request: ImportRequest,
  layer: TenureLayer,
): Promise<StagedLayer> {
  const { database } = context.session;
  let brokenRowCount = 0;
  for (const source of layer.sources) brokenRowCount += await stageSource(context, request, source);
  await mergeDuplicateTitles(database, layer.layerId);

  const stagedCounts = await countStagedTitles(database, layer.layerId);
  if (!(request.allowRowCountDecrease && isLayerRequested(request, layer.layerId))) {
    const listedCounts = await countListedTitles(database, request.province, layer.layerId);
    assertTitlesKept(layer, listedCounts, stagedCounts);
  }
  return { ...layer, rowCount: sumRows(stagedCounts, () => true), brokenRowCount };
}
