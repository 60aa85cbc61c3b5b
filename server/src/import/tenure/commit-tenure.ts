import { addDays } from '@mining-claims/core/time/calendar-date';
import { recordTenureAlerts } from '../../alerts/record-tenure-alerts';
import type { Database } from '../../database/database';
import { recordArchives } from '../data-date-guard';
import type { ImportRequest } from '../import-request';
import { avoidNestedLoops } from '../import-session';
import type { LayerImportResult } from '../layer-import-result';
import { recordLayerImport } from '../layer-versions';
import {
  applyChanges,
  countChanges,
  findChangedTitles,
  findMissingTitles,
  postponeReleases,
  type ChangeScope,
} from './change-repository';
import { recordEndedPeriods } from './history-repository';
import { recordOpenedCells, recordVacatedCells } from './open-ground-repository';
import type { StagedLayer } from './stage-layer';
import { listUnlocatedTenureIds, recordUnlocatedTitles } from './unlocated-title-repository';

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

/** Spans a long weekend, during which the registry corrects no polygon. */
const MAX_LOCATION_WAIT_DAYS = 5;
const MAX_NAMED_TITLE_COUNT = 10;

interface TenureCommit {
  layers: StagedLayer[];
  coverage: TenureCoverage;
  now: Date;
}

/**
 * A new title without a usable polygon may hold any vacated cell, so the cells wait for its polygon.
 * No title delays them, and no cell waits, for more than `MAX_LOCATION_WAIT_DAYS`.
 */
async function openVacatedCells(
  transaction: Database,
  scope: ChangeScope,
): Promise<{ openedCellCount: number; message?: string }> {
  const cutoffDate = addDays(scope.importDate, -MAX_LOCATION_WAIT_DAYS);
  const tenureIds = await listUnlocatedTenureIds(transaction, scope, cutoffDate);
  if (tenureIds.length === 0)
    return { openedCellCount: await recordOpenedCells(transaction, scope, null) };
  return {
    openedCellCount: await recordOpenedCells(transaction, scope, cutoffDate),
    message: `Open ground waits up to ${MAX_LOCATION_WAIT_DAYS} days for the polygons of new titles: ${JSON.stringify(tenureIds.slice(0, MAX_NAMED_TITLE_COUNT))}`,
  };
}

async function applyLayers(
  transaction: Database,
  { province, importDate }: ImportRequest,
  { layers, coverage, now }: TenureCommit,
): Promise<LayerImportResult[]> {
  const scope: ChangeScope = {
    province,
    importDate,
    layerIds: layers.map((layer) => layer.layerId),
    readSourceIds: layers.flatMap((layer) => layer.sources).map((source) => source.id),
    unreadSourceIds: layers.flatMap((layer) => layer.unreadSourceIds),
  };
  const collapsedTitleLayerIds = await findChangedTitles(transaction, scope);
  await findMissingTitles(transaction, scope);
  if (coverage === 'failed') await postponeReleases(transaction, scope);
  await recordVacatedCells(transaction, scope);
  await recordEndedPeriods(transaction, scope);
  await applyChanges(transaction, scope);
  await recordUnlocatedTitles(transaction, scope);
  const { openedCellCount, message } =
    coverage === 'complete'
      ? await openVacatedCells(transaction, scope)
      : { openedCellCount: 0, message: COVERAGE_MESSAGES[coverage] };

  const results: LayerImportResult[] = [];
  for (const { layerId, rowCount, brokenRowCount, archives } of layers) {
    const counts = {
      ...(await countChanges(transaction, layerId)),
      // The comparison is the province's, so its count is reported once.
      openedCellCount: results.length === 0 ? openedCellCount : 0,
    };
    const hasChanged = Object.values(counts).some((count) => count > 0);
    const version = { province, layerId, rowCount, importDate, updatedAt: now };
    await recordLayerImport(transaction, { ...version, hasChanged });
    await recordArchives(transaction, archives, importDate);
    results.push({
      province,
      layerId,
      status: hasChanged ? 'succeeded' : 'unchanged',
      rowCount,
      ...counts,
      brokenRowCount: brokenRowCount + collapsedTitleLayerIds.filter((id) => id === layerId).length,
      message,
    });
  }
  return results;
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
  if (commit.coverage === 'complete')
    await recordTenureAlerts(transaction, { province, importDate, now: commit.now });
  return results;
}
