import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Dependencies } from '../../dependencies';
import type { SourceAccess } from '../../sources/source-access';
import { listTenureSources } from '../../sources/tenure/tenure-sources';
import { describeFailure } from '../import-guard';
import { isLayerRequested, type ImportRequest } from '../import-request';
import { withImportSession, type ImportSession } from '../import-session';
import type { LayerImportResult } from '../layer-import-result';
import { findLayerVersion } from '../layer-versions';
import { findSkipReason } from '../source-refresh';
import { analyzeClaims } from './change-repository';
import { commitTenure, type TenureCoverage } from './commit-tenure';
import { CLAIMS_LAYER_ID, stageLayer, type StagedLayer, type TenureLayer } from './stage-layer';
import { createStagingTable, discardStagedSources } from './staging-repository';

type TenureDependencies = Pick<Dependencies, 'settings' | 'clock' | 'logger' | 'sourceAccess'>;

export function listTenureLayerIds(province: ProvinceCode): string[] {
  return [...new Set(listTenureSources(province).map((source) => source.layerId))];
}

/** A file stands in for the layer's first source, and needs no permission. */
function planLayer(
  sourceAccess: SourceAccess,
  { province, file }: ImportRequest,
  layerId: string,
): TenureLayer & { skipReason: string } {
  const allSources = listTenureSources(province).filter((source) => source.layerId === layerId);
  const sources = allSources.filter((source, index) =>
    file ? index === 0 : !findSkipReason(source, sourceAccess),
  );
  const unreadSources = allSources.filter((source) => !sources.includes(source));
  return {
    layerId,
    sources,
    unreadSourceIds: unreadSources.map((source) => source.id),
    skipReason: unreadSources.map((source) => findSkipReason(source, sourceAccess)).join('; '),
  };
}

async function findCoverage(
  { database }: ImportSession,
  { province, file }: ImportRequest,
  layers: StagedLayer[],
  hasFailure: boolean,
): Promise<TenureCoverage> {
  if (hasFailure) return 'failed';
  if (file) {
    // A file is compared with the other layers as they stand, but no ground opens without claims.
    const hasClaims =
      layers.some((layer) => layer.layerId === CLAIMS_LAYER_ID) ||
      (await findLayerVersion(database, province, CLAIMS_LAYER_ID));
    return hasClaims ? 'complete' : 'partial';
  }
  const readSourceCount = layers.flatMap((layer) => layer.sources).length;
  return readSourceCount === listTenureSources(province).length ? 'complete' : 'partial';
}

/** Adds each layer's result to `results` as soon as it is final. */
async function stageAndCommit(
  { sourceAccess, logger, clock }: TenureDependencies,
  session: ImportSession,
  request: ImportRequest,
  { layerIds, results }: { layerIds: string[]; results: LayerImportResult[] },
): Promise<void> {
  const { province, signal } = request;
  const { database } = session;
  const layers: StagedLayer[] = [];
  let hasFailure = false;
  await createStagingTable(database);
  for (const layerId of layerIds) {
    const layer = planLayer(sourceAccess, request, layerId);
    if (layer.sources.length === 0) {
      results.push({
        province,
        layerId,
        status: 'skipped',
        rowCount: 0,
        message: layer.skipReason,
      });
      continue;
    }
    try {
      layers.push(await stageLayer({ session, sourceAccess, logger, clock }, request, layer));
    } catch (error) {
      hasFailure = true;
      results.push({ province, layerId, ...describeFailure(error) });
      await discardStagedSources(database, layer.sources);
    }
    signal?.throwIfAborted();
  }
  if (layers.length === 0) return;

  const coverage = await findCoverage(session, request, layers, hasFailure);
  const committedResults = await database
    .transaction()
    .execute((transaction) =>
      commitTenure(transaction, request, { layers, coverage, now: clock.getNow() }),
    );
  results.push(...committedResults, ...layers.flatMap((layer) => layer.sourceFailures));
  // Autovacuum keeps up with a night's changes, but the builds cannot wait for it after a bulk load.
  if (committedResults.some(({ addedClaimCount = 0, rowCount }) => addedClaimCount > rowCount / 10))
    await analyzeClaims(database);
}

/**
 * Imports the province's tenure in one transaction. Ground passes between tenure layers, so naming
 * one of them imports the others too, unless it is read from a file.
 */
export async function importTenure(
  dependencies: TenureDependencies,
  request: ImportRequest,
): Promise<LayerImportResult[]> {
  const { province } = request;
  const layerIds = request.file
    ? [request.layerId ?? CLAIMS_LAYER_ID]
    : listTenureLayerIds(province);
  const results: LayerImportResult[] = [];
  let sessionError: unknown;
  try {
    await withImportSession(dependencies, `tenure:${province}`, (session) =>
      stageAndCommit(dependencies, session, request, { layerIds, results }),
    );
  } catch (error) {
    request.signal?.throwIfAborted();
    dependencies.logger.error({ err: error, province }, 'The tenure import stopped');
    sessionError = error;
  }
  const findResult = (layerId: string): LayerImportResult =>
    results.find((result) => result.layerId === layerId) ?? {
      province,
      layerId,
      ...describeFailure(sessionError),
    };
  const sourceFailures = results.filter((result) => !layerIds.includes(result.layerId));
  return [...layerIds.map(findResult), ...sourceFailures].filter(
    ({ layerId, status }) => status !== 'skipped' || isLayerRequested(request, layerId),
  );
}
