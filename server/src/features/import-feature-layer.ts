import { findLayer, listLegendClasses } from '@mining-claims/core/layers/catalog';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { Dependencies } from '../dependencies';
import {
  assertArchivesInOrder,
  assertImportDateInOrder,
  recordArchives,
} from '../import/data-date-guard';
import {
  assertRowCountStable,
  BrokenRowCounter,
  describeFailure,
  ImportRejectedError,
} from '../import/import-guard';
import { avoidNestedLoops, withImportSession, type ImportSession } from '../import/import-session';
import type { LayerImportResult } from '../import/layer-import-result';
import { findLayerVersion, recordLayerImport } from '../import/layer-versions';
import { assertSourceCountsStable, recordSourceCounts } from '../import/source-count-guard';
import { isSourceDue } from '../import/source-refresh';
import { commitStagedLayer, getLayerKey, type LayerRun } from './commit-staged-layer';
import * as staging from './feature-staging-repository';
import {
  findLayerSkipReason,
  listArchives,
  listLayerSources,
  locateInFile,
  locateSources,
  openSources,
  type LocatedSource,
  type OpenedSource,
} from './layer-sources';
import { parseSources, type ParseReport } from './parse-sources';

export interface FeatureImportOptions {
  province: ProvinceCode;
  layerId: string;
  importDate: CalendarDate;
  /** An operator's file, which replaces the whole layer and needs no permission setting. */
  filePath?: string;
  allowRowCountDecrease?: boolean;
  signal?: AbortSignal;
}

type ImportDependencies = Pick<Dependencies, 'clock' | 'logger' | 'settings' | 'sourceAccess'>;
type Outcome = Omit<LayerImportResult, 'province' | 'layerId'>;

function hasRestrictions(layer: LayerDefinition): boolean {
  return listLegendClasses(layer).some((legendClass) => legendClass.restriction);
}

/**
 * A source that cannot tell whether it changed is read again when its location or row count changes,
 * and each month. For closed ground that is each day: a stale copy could show closed ground as open.
 */
function getFingerprint(
  layer: LayerDefinition,
  sources: OpenedSource[],
  importDate: CalendarDate,
): string {
  const period = hasRestrictions(layer) ? importDate : importDate.slice(0, 'YYYY-MM'.length);
  return JSON.stringify(
    sources.map(
      ({ location, contents }) => contents.fingerprint ?? [location, contents.rowCount, period],
    ),
  );
}

async function stageSources(
  session: ImportSession,
  layer: LayerDefinition,
  sources: OpenedSource[],
  run: Pick<LayerRun, 'province' | 'layerId' | 'importDate'>,
): Promise<ParseReport> {
  const { database } = session;
  const isClosedGround = hasRestrictions(layer);
  const report = { brokenRows: new BrokenRowCounter(), sourceCounts: [] };
  const parseOptions = { ...run, includesUnlocatedRows: isClosedGround };
  await staging.stageFeatures(session, parseSources(sources, parseOptions, report));
  const collapsedRowCount = await staging.repairStagedGeometries(database);
  report.brokenRows.add('The geometry has no length or area', collapsedRowCount);
  // A closure whose polygon the publisher has damaged is still in force.
  if (isClosedGround)
    await database
      .transaction()
      .execute((transaction) =>
        avoidNestedLoops(transaction, () => staging.restageUnlocatedFeatures(transaction, run)),
      );
  await staging.deleteEmptyStagedFeatures(database);
  if (layer.symbol.kind === 'point') await staging.convertStagedToPoints(database);
  if (isClosedGround) await staging.convertStagedToAreas(database);
  await staging.mergeStagedDuplicates(database);
  if (layer.role === 'geochemistry') await staging.rankStagedGoldResults(database);
  return report;
}

async function importSources(
  { clock, sourceAccess }: ImportDependencies,
  session: ImportSession,
  layer: LayerDefinition,
  locatedSources: LocatedSource[],
  { province, layerId, importDate, filePath, allowRowCountDecrease, signal }: FeatureImportOptions,
): Promise<Outcome> {
  const { database } = session;
  const run = { province, layerId, importDate, updatedAt: clock.getNow() };
  await assertImportDateInOrder(database, run, run.updatedAt);
  const sources = await openSources(locatedSources, { sourceAccess, signal });
  const fingerprint = getFingerprint(layer, sources, importDate);
  const previous = await findLayerVersion(database, province, layerId);

  const sourceId = getLayerKey(run);
  if (
    previous &&
    !filePath &&
    !(await isSourceDue(database, { sourceId, fingerprint, importDate }))
  ) {
    // The layer's date says when its data was last confirmed, which only a fingerprint can do.
    if (sources.every(({ contents }) => contents.fingerprint !== null))
      await recordLayerImport(database, { ...run, rowCount: previous.rowCount, hasChanged: false });
    return { status: 'unchanged', rowCount: previous.rowCount };
  }

  const { brokenRows, sourceCounts } = await stageSources(session, layer, sources, run);
  const rowCount = await staging.countStagedFeatures(database);
  const archives = hasRestrictions(layer) ? listArchives(sources) : [];
  const guardedCounts = hasRestrictions(layer) && !filePath ? sourceCounts : [];
  if (!allowRowCountDecrease) {
    await assertArchivesInOrder(database, archives);
    assertRowCountStable(layerId, { previousRowCount: previous?.rowCount ?? 0, rowCount });
    await assertSourceCountsStable(database, guardedCounts);
    // A loaded layer without rows would say that no ground is closed and nothing is nearby.
    if (rowCount === 0)
      throw new ImportRejectedError(
        `The source of ${layerId} has no rows. If that is correct, import with --allow-row-count-decrease`,
      );
  }

  await commitStagedLayer(database, { ...run, fingerprint }, rowCount);
  await recordArchives(database, archives, importDate);
  await recordSourceCounts(database, guardedCounts);
  return {
    status: 'succeeded',
    rowCount,
    brokenRowCount: brokenRows.count,
    ...(brokenRows.firstMessage && { message: `The first broken row: ${brokenRows.firstMessage}` }),
  };
}

async function importLayer(
  dependencies: ImportDependencies,
  options: FeatureImportOptions,
): Promise<Outcome> {
  const { province, layerId, filePath } = options;
  const { sourceAccess } = dependencies;
  const layer = findLayer(province, layerId);
  const sources = listLayerSources(province, layerId);
  if (!layer || sources.length === 0)
    throw new Error(`layerId ${layerId} is not an imported feature layer of ${province}`);

  const located = filePath ? locateInFile(sources, filePath) : locateSources(sources, sourceAccess);
  const skipReason = filePath ? undefined : findLayerSkipReason(located, sourceAccess);
  if (skipReason) return { status: 'skipped', rowCount: 0, message: skipReason };

  return withImportSession(dependencies, getLayerKey(options), (session) =>
    importSources(dependencies, session, layer, located, options),
  );
}

/** Imports all sources of one layer in one transaction. A failure is a result, and leaves the layer as it was. */
export async function importFeatureLayer(
  dependencies: ImportDependencies,
  options: FeatureImportOptions,
): Promise<LayerImportResult> {
  const { province, layerId } = options;
  const outcome = await importLayer(dependencies, options).catch(describeFailure);
  return { province, layerId, ...outcome };
}
