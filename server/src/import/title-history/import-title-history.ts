import type { Dependencies } from '../../dependencies';
import type { SourceContents } from '../../sources/read-source';
import type { TitleHistorySource } from '../../sources/tenure/title-history-source';
import type { CopyRow } from '../copy-format';
import { assertImportDateInOrder } from '../data-date-guard';
import { assertRowCountStable, BrokenRowCounter, describeFailure } from '../import-guard';
import { openSource, type ImportRequest } from '../import-request';
import { avoidNestedLoops, withImportSession, type ImportSession } from '../import-session';
import type { LayerImportResult } from '../layer-import-result';
import { findLayerVersion, recordLayerImport } from '../layer-versions';
import { findSkipReason, isSourceDue, recordSourceRead } from '../source-refresh';
import {
  createStagingTable,
  replaceRegistryRecords,
  stageLastRevisions,
  STAGING_TABLE,
  toStagingRow,
} from './title-history-repository';

type HistoryDependencies = Pick<Dependencies, 'settings' | 'clock' | 'logger' | 'sourceAccess'>;
type Outcome = Omit<LayerImportResult, 'province' | 'layerId'>;

/** Returns the number of rows that could not be read. */
async function stageRevisions(
  session: ImportSession,
  { province }: ImportRequest,
  source: TitleHistorySource,
  rows: SourceContents['rows'],
): Promise<number> {
  const brokenRows = new BrokenRowCounter();
  let rowCount = 0;
  async function* convertRows(): AsyncGenerator<CopyRow> {
    for await (const row of rows) {
      rowCount++;
      let stagingRow: CopyRow | null = null;
      try {
        const revision = source.parseRow(row);
        stagingRow = revision && toStagingRow(province, revision);
      } catch (error) {
        brokenRows.add(error);
      }
      if (stagingRow) yield stagingRow;
    }
  }
  await createStagingTable(session.database);
  await session.copyRows(STAGING_TABLE, convertRows());
  brokenRows.assertMinority(rowCount);
  return brokenRows.count;
}

async function refreshHistory(
  { sourceAccess, clock }: HistoryDependencies,
  session: ImportSession,
  request: ImportRequest,
  source: TitleHistorySource,
): Promise<Outcome> {
  const { province, importDate } = request;
  const { layerId } = source;
  const { database } = session;
  await assertImportDateInOrder(database, { province, layerId, importDate }, clock.getNow());
  const previousRowCount = (await findLayerVersion(database, province, layerId))?.rowCount ?? 0;
  const { fingerprint, rows } = await openSource(source, sourceAccess, request);
  const read = { sourceId: source.id, fingerprint, importDate };
  // An operator who names the layer wants it read.
  if (!request.layerId && !(await isSourceDue(database, read)))
    return { status: 'unchanged', rowCount: previousRowCount };

  const brokenRowCount = await stageRevisions(session, request, source, rows);
  const rowCount = await stageLastRevisions(database);
  if (!request.allowRowCountDecrease) assertRowCountStable(layerId, { previousRowCount, rowCount });
  return database.transaction().execute(async (transaction) => {
    const hasChanged = await avoidNestedLoops(transaction, () =>
      replaceRegistryRecords(transaction, province),
    );
    const version = { province, layerId, rowCount, importDate, updatedAt: clock.getNow() };
    await recordLayerImport(transaction, { ...version, hasChanged });
    await recordSourceRead(transaction, read);
    return { status: hasChanged ? 'succeeded' : 'unchanged', rowCount, brokenRowCount };
  });
}

/** Imports a province's published history into the `registry` rows of `title_records`. */
export async function importTitleHistory(
  dependencies: HistoryDependencies,
  request: ImportRequest,
  source: TitleHistorySource,
): Promise<LayerImportResult> {
  const layer = { province: request.province, layerId: source.layerId };
  const skipReason = request.file ? null : findSkipReason(source, dependencies.sourceAccess);
  if (skipReason) return { ...layer, status: 'skipped', rowCount: 0, message: skipReason };
  const outcome = await withImportSession(dependencies, `source:${source.id}`, (session) =>
    refreshHistory(dependencies, session, request, source),
  ).catch(describeFailure);
  return { ...layer, ...outcome };
}
