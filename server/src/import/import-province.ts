import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import { ensureClaimGroups } from '../alerts/lists/claim-group-builder';
import type { Dependencies } from '../dependencies';
import { deriveLayers } from '../features/derive-layers';
import { importFeatureLayer } from '../features/import-feature-layer';
import { buildPacks } from '../packs/build-packs';
import { buildTargets } from '../prospecting/build-targets';
import { buildSearchIndex } from '../search/build-search-index';
import { listImportedLayerIds } from '../sources/layers/feature-sources';
import { listTitleHistorySources } from '../sources/tenure/tenure-sources';
import { buildTenureTiles, buildTiles } from '../tiles/build-tiles';
import { describeFailure } from './import-guard';
import { isLayerRequested, type ImportOptions, type ImportRequest } from './import-request';
import { isFailure, type LayerImportResult } from './layer-import-result';
import { importTenure, listTenureLayerIds } from './tenure/import-tenure';
import { CLAIMS_LAYER_ID } from './tenure/stage-layer';
import { importTitleHistory } from './title-history/import-title-history';

type BuildSteps = Record<
  string,
  (dependencies: Dependencies, province: ProvinceCode) => Promise<void>
>;

/** In the order in which they run. Each does only what is behind the layers' data versions. */
export const BUILD_STEPS: BuildSteps = {
  'derived-layers': deriveLayers,
  targets: buildTargets,
  tiles: buildTiles,
  'search-index': buildSearchIndex,
  packs: buildPacks,
};

/** Returns the IDs that `ImportOptions.layerId` accepts, in import order. */
export function listImportableLayerIds(province: ProvinceCode): string[] {
  return [
    ...listTenureLayerIds(province),
    ...listTitleHistorySources(province).map((source) => source.layerId),
    ...listImportedLayerIds(province),
  ];
}

async function* importOtherLayers(
  dependencies: Dependencies,
  request: ImportRequest,
): AsyncGenerator<LayerImportResult> {
  const { province, file } = request;
  const isRequested = (layerId: string): boolean => isLayerRequested(request, layerId);
  for (const source of listTitleHistorySources(province))
    if (isRequested(source.layerId)) yield importTitleHistory(dependencies, request, source);
  for (const layerId of listImportedLayerIds(province).filter(isRequested))
    yield importFeatureLayer(dependencies, { ...request, layerId, filePath: file });
}

/** Yields a result only for a step that fails, with the step's name as its layer ID. */
async function* runBuildSteps(
  dependencies: Dependencies,
  { province, signal }: ImportRequest,
  steps: BuildSteps,
): AsyncGenerator<LayerImportResult> {
  for (const [stepName, build] of Object.entries(steps)) {
    signal?.throwIfAborted();
    dependencies.logger.info({ province, stepName }, 'Building');
    try {
      await build(dependencies, province);
    } catch (error) {
      dependencies.logger.error({ err: error, province, stepName }, 'A build step failed');
      yield { province, layerId: stepName, ...describeFailure(error) };
    }
  }
}

/** The tiles are Node's work and the groups are PostgreSQL's, so they run side by side. */
export async function buildTenureProducts(
  dependencies: Dependencies,
  province: ProvinceCode,
): Promise<void> {
  await Promise.all([
    buildTenureTiles(dependencies, province),
    ensureClaimGroups(dependencies.database, province),
  ]);
}

async function* runImport(
  dependencies: Dependencies,
  request: ImportRequest,
): AsyncGenerator<LayerImportResult> {
  if (listTenureLayerIds(request.province).some((layerId) => isLayerRequested(request, layerId))) {
    yield* await importTenure(dependencies, request);
    // The night's alerts are already recorded, so the map must not wait for the other layers.
    yield* runBuildSteps(dependencies, request, { 'tenure-tiles': buildTenureProducts });
  }
  yield* importOtherLayers(dependencies, request);
  yield* runBuildSteps(dependencies, request, BUILD_STEPS);
}

/**
 * Imports the province's layers, then builds everything that is made from them. A failure of one
 * layer or step is reported in the results and does not stop the others.
 */
export async function importProvince(
  dependencies: Dependencies,
  province: ProvinceCode,
  options: ImportOptions = {},
): Promise<LayerImportResult[]> {
  const layerId = options.layerId ?? (options.file ? CLAIMS_LAYER_ID : undefined);
  const layerIds = listImportableLayerIds(province);
  if (layerId !== undefined && !layerIds.includes(layerId))
    throw new RangeError(`layerId must be one of ${layerIds.join(', ')}, received ${layerId}`);
  const importDate = options.importDate ?? getProvinceDate(province, dependencies.clock.getNow());
  const request = { ...options, province, layerId, importDate };

  const results: LayerImportResult[] = [];
  for await (const result of runImport(dependencies, request)) {
    options.signal?.throwIfAborted();
    dependencies.logger[isFailure(result) ? 'error' : 'info'](result, 'Import result');
    results.push(result);
  }
  return results;
}
