import type { Dependencies } from '../../dependencies';
import type { TenureSource } from '../../sources/source-definition';
import type { CopyRow } from '../copy-format';
import { assertArchivesInOrder, assertImportDateInOrder } from '../data-date-guard';
import {
  assertRowCountStable,
  BrokenRowCounter,
  describeFailure,
  ImportRejectedError,
  MAX_SOURCE_DECREASE_PERCENT,
} from '../import-guard';
import { isLayerRequested, openSource, type ImportRequest } from '../import-request';
import type { ImportSession } from '../import-session';
import type { LayerImportResult } from '../layer-import-result';
import type { SourceArchiveTable } from '../tables';
import { readStagedTitle } from './read-staged-title';
import {
  countListedTitles,
  countStagedTitles,
  discardStagedSources,
  markCollapsedTitles,
  mergeDuplicateTitles,
  STAGING_TABLE,
  toStagingRow,
  type SourceRowCount,
} from './staging-repository';

export const CLAIMS_LAYER_ID = 'claims';

export interface TenureLayer {
  layerId: string;
  sources: TenureSource[];
  /** The layer's other sources. Their titles stay as they are. */
  unreadSourceIds: string[];
}

export interface StagedLayer extends TenureLayer {
  rowCount: number;
  brokenRowCount: number;
  archives: SourceArchiveTable[];
  /** One for each auxiliary source that failed, with the source's ID as its layer ID. */
  sourceFailures: LayerImportResult[];
}

type StagedSource = Pick<StagedLayer, 'brokenRowCount' | 'archives'>;

type StagingContext = Pick<Dependencies, 'sourceAccess' | 'logger' | 'clock'> & {
  session: ImportSession;
};

async function stageSource(
  { session, sourceAccess, logger }: StagingContext,
  request: ImportRequest,
  source: TenureSource,
): Promise<StagedSource> {
  logger.info({ sourceId: source.id }, 'Reading a tenure source');
  const { rows, getArchiveDate } = await openSource(source, sourceAccess, request);
  const brokenRows = new BrokenRowCounter();
  let rowCount = 0;
  async function* convertRows(): AsyncGenerator<CopyRow> {
    for await (const row of rows) {
      rowCount++;
      const title = readStagedTitle(source, row, request);
      if (!title) continue;
      const error = title.fieldError ?? title.locationError;
      if (error) brokenRows.add(error);
      yield toStagingRow(source, title);
    }
  }
  await session.copyRows(STAGING_TABLE, convertRows());
  brokenRows.add('geometry has no area', await markCollapsedTitles(session.database, source.id));

  brokenRows.assertMinority(rowCount);
  if (brokenRows.count > 0)
    logger.warn({ sourceId: source.id, brokenRows }, 'Some tenure rows cannot be read');
  const archiveDate = getArchiveDate();
  return {
    brokenRowCount: brokenRows.count,
    archives: archiveDate ? [{ sourceId: source.id, archiveDate }] : [],
  };
}

/** An auxiliary source that fails becomes an unread source, and the layer's others still import. */
async function stageSources(
  context: StagingContext,
  request: ImportRequest,
  layer: TenureLayer,
): Promise<Omit<StagedLayer, 'rowCount'>> {
  const stagedSources = new Map<TenureSource, StagedSource>();
  const sourceFailures: LayerImportResult[] = [];
  for (const source of layer.sources) {
    try {
      stagedSources.set(source, await stageSource(context, request, source));
    } catch (error) {
      if (!source.isAuxiliary) throw error;
      sourceFailures.push({
        province: request.province,
        layerId: source.id,
        ...describeFailure(error),
      });
      await discardStagedSources(context.session.database, [source]);
    }
  }
  const reads = [...stagedSources.values()];
  return {
    layerId: layer.layerId,
    sources: [...stagedSources.keys()],
    unreadSourceIds: [...layer.unreadSourceIds, ...sourceFailures.map(({ layerId }) => layerId)],
    brokenRowCount: reads.reduce((sum, read) => sum + read.brokenRowCount, 0),
    archives: reads.flatMap((read) => read.archives),
    sourceFailures,
  };
}

function sumRows(counts: SourceRowCount[], isIncluded: (id: string | null) => boolean): number {
  return counts.reduce((sum, count) => sum + (isIncluded(count.sourceId) ? count.rowCount : 0), 0);
}

function assertTitleCountsStable(
  { layerId, sources, unreadSourceIds }: TenureLayer,
  listedCounts: SourceRowCount[],
  stagedCounts: SourceRowCount[],
): void {
  const compareCounts = (isIncluded: (sourceId: string | null) => boolean) => ({
    previousRowCount: sumRows(listedCounts, isIncluded),
    rowCount: sumRows(stagedCounts, isIncluded),
  });
  const auxiliaryIds = sources.filter((source) => source.isAuxiliary).map((source) => source.id);
  const uncountedIds = [...unreadSourceIds, ...auxiliaryIds];
  const layerCounts = compareCounts((sourceId) => !uncountedIds.includes(sourceId ?? ''));
  assertRowCountStable(layerId, layerCounts);
  for (const { id } of sources.filter((source) => !source.isAuxiliary)) {
    const sourceCounts = compareCounts((sourceId) => sourceId === id);
    assertRowCountStable(id, sourceCounts, MAX_SOURCE_DECREASE_PERCENT);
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
  await assertImportDateInOrder(
    database,
    { ...request, layerId: layer.layerId },
    context.clock.getNow(),
  );
  const stagedLayer = await stageSources(context, request, layer);
  await mergeDuplicateTitles(database, layer.layerId);

  const stagedCounts = await countStagedTitles(database, layer.layerId);
  if (!(request.allowRowCountDecrease && isLayerRequested(request, layer.layerId))) {
    await assertArchivesInOrder(database, stagedLayer.archives);
    const listedCounts = await countListedTitles(database, request.province, layer.layerId);
    assertTitleCountsStable(stagedLayer, listedCounts, stagedCounts);
  }
  return { ...stagedLayer, rowCount: sumRows(stagedCounts, () => true) };
}
