import { recordTenureAlerts } from '../../alerts/record-tenure-alerts';
import type { Database } from '../../database/database';
import { areArchivesRepeated, recordArchives } from '../data-date-guard';
import type { ImportRequest } from '../import-request';
import { avoidNestedLoops } from '../import-session';
import type { LayerImportResult } from '../layer-import-result';
import { recordLayerImport } from '../layer-versions';
import {
  applyChanges,
  completeStagedTitles,
  countChanges,
  findChangedTitles,
  findMissingTitles,
  postponeReleases,
  type ChangeScope,
} from './change-repository';
import { recordEndedPeriods } from './history-repository';
import { recordOpenedCells, recordVacatedCells } from './open-ground-repository';
import type { StagedLayer } from './stage-layer';
import { describeUnlocatedTitles } from './describe-unlocated-titles';
import { applyOperatorLocations, recordUnlocatedTitles } from './unlocated-title-repository';

/**
 * How much of the province's tenure is current. Ground that one layer gives up may be held in
 * another, so only `complete` opens cells.
 * - `partial`: a source was not read. Titles are removed, and their cells wait as vacated.
 * - `failed`: a source should have been read and was not. No title gives up ground.
 */
export type TenureCoverage = 'complete' | 'partial' | 'failed';

const COVERAGE_MESSAGES = {
  partial: 'Open ground waits for an import that reads every tenure source',
  failed: 'Removals and open ground wait for an import in which no tenure source fails',
};

interface TenureCommit {
  layers: StagedLayer[];
  coverage: TenureCoverage;
  now: Date;
}

async function applyStagedTitles(
  transaction: Database,
  scope: ChangeScope,
  coverage: TenureCoverage,
): Promise<void> {
  // An unlocated title is dated by the import that also applies the releases that came with it.
  if (coverage !== 'failed') await recordUnlocatedTitles(transaction, scope);
  await applyOperatorLocations(transaction);
  await completeStagedTitles(transaction, scope);
  await findChangedTitles(transaction, scope);
  await findMissingTitles(transaction, scope);
  if (coverage === 'failed') await postponeReleases(transaction, scope);
  await recordVacatedCells(transaction, scope);
  await recordEndedPeriods(transaction, scope);
  await applyChanges(transaction, scope);
}

async function applyLayers(
  transaction: Database,
  { province, importDate }: ImportRequest,
  { layers, coverage }: TenureCommit,
): Promise<LayerImportResult[]> {
  const scope: ChangeScope = {
    province,
    importDate,
    layerIds: layers.map((layer) => layer.layerId),
    readSourceIds: layers.flatMap((layer) => layer.sources).map((source) => source.id),
    unreadSourceIds: layers.flatMap((layer) => layer.unreadSourceIds),
  };
  await applyStagedTitles(transaction, scope, coverage);
  const openedCellCount = coverage === 'complete' ? await recordOpenedCells(transaction, scope) : 0;
  const message =
    coverage === 'complete'
      ? await describeUnlocatedTitles(transaction, province)
      : COVERAGE_MESSAGES[coverage];

  const results: LayerImportResult[] = [];
  for (const { layerId, rowCount, brokenRowCount } of layers) {
    const counts = {
      ...(await countChanges(transaction, layerId)),
      // The comparison is the province's, so its count is reported once.
      openedCellCount: results.length === 0 ? openedCellCount : 0,
    };
    const status = Object.values(counts).some((count) => count > 0) ? 'succeeded' : 'unchanged';
    results.push({ province, layerId, status, rowCount, ...counts, brokenRowCount, message });
  }
  return results;
}

async function recordVersions(
  transaction: Database,
  { province, importDate, file }: ImportRequest,
  { layers, now }: TenureCommit,
  results: LayerImportResult[],
): Promise<void> {
  const archives = layers.flatMap((layer) => layer.archives);
  // An archive that the registry has stopped updating confirms nothing, so its data must go stale.
  const isUnchanged = results.every(({ status }) => status === 'unchanged');
  if (!file && isUnchanged && (await areArchivesRepeated(transaction, archives))) return;
  for (const { layerId, rowCount, status } of results) {
    const version = { province, layerId, rowCount, importDate, updatedAt: now };
    await recordLayerImport(transaction, { ...version, hasChanged: status === 'succeeded' });
  }
  await recordArchives(transaction, archives, importDate);
}

/** Applies the staged layers, with their history and alerts. `transaction` owns the staging table. */
export async function commitTenure(
  transaction: Database,
  request: ImportRequest,
  commit: TenureCommit,
): Promise<LayerImportResult[]> {
  const { province, importDate } = request;
  const results = await avoidNestedLoops(transaction, () =>
    applyLayers(transaction, request, commit),
  );
  await recordVersions(transaction, request, commit, results);
  if (commit.coverage === 'complete')
    await recordTenureAlerts(transaction, { province, importDate, now: commit.now });
  return results;
}
