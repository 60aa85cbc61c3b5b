import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import {
  createClaimEntry,
  createFeatureEntry,
  createHolderEntry,
  isFeatureIndexed,
} from '@mining-claims/core/search/create-entries';
import { SEARCH_INDEX_FORMAT, type IndexedEntry } from '@mining-claims/core/search/search-entry';
import {
  HOLDERS_LAYER_ID,
  isTenureLayer,
  listIndexedLayers,
} from '@mining-claims/core/search/search-layers';
import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';
import type { CopyRow } from '../import/copy-format';
import { withImportSession, type ImportSession } from '../import/import-session';
import { listLayerVersions } from '../import/layer-versions';
import { listBundledSettlements } from './bundled-settlements';
import {
  createStagedEntries,
  deleteLayerTerms,
  deleteOutdatedClaimTerms,
  insertStagedEntries,
  listHolders,
  listIndexVersions,
  listUnindexedClaims,
  recordIndexVersion,
  STAGED_ENTRIES_TABLE,
  streamFeatureSummaries,
  toStagedRow,
  vacuumTerms,
  type LayerKey,
} from './search-index-repository';

type Entries = Iterable<IndexedEntry> | AsyncIterable<IndexedEntry>;

interface IndexUpdate extends LayerKey {
  dataVersion: number;
  /** Deletes the layer's outdated rows, and returns the entries that it then lacks. */
  prepareEntries(transaction: Database, isSameFormat: boolean): Promise<Entries>;
}

/** After a smaller change, the index is left to autovacuum. */
const VACUUM_ROW_COUNT = 50_000;

async function* generateFeatureEntries(
  database: Database,
  province: ProvinceCode,
  layer: LayerDefinition,
): AsyncGenerator<IndexedEntry> {
  const settlements = await listBundledSettlements(province);
  for await (const feature of streamFeatureSummaries(database, { province, layerId: layer.id }))
    if (isFeatureIndexed(layer, feature)) yield createFeatureEntry(layer, feature, settlements);
}

function createLayerUpdate(
  database: Database,
  province: ProvinceCode,
  layer: LayerDefinition,
  dataVersion: number,
): IndexUpdate {
  const key = { province, layerId: layer.id };
  return {
    ...key,
    dataVersion,
    async prepareEntries(transaction, isSameFormat) {
      // Tenure changes a little every night, so its rows are kept where they still hold.
      const isIncremental = isTenureLayer(layer) && isSameFormat;
      await (isIncremental ? deleteOutdatedClaimTerms : deleteLayerTerms)(transaction, key);
      // The transaction's connection is busy with COPY while features stream, so they use the pool.
      if (!isTenureLayer(layer)) return generateFeatureEntries(database, province, layer);
      const claims = await listUnindexedClaims(transaction, key);
      return claims.map((claim) => createClaimEntry(layer.id, claim));
    },
  };
}

function createHolderUpdate(province: ProvinceCode, dataVersion: number): IndexUpdate {
  const key = { province, layerId: HOLDERS_LAYER_ID };
  return {
    ...key,
    dataVersion,
    async prepareEntries(transaction) {
      await deleteLayerTerms(transaction, key);
      return (await listHolders(transaction, province)).map(createHolderEntry);
    },
  };
}

/** Versions are read before rows, so an import in between only causes one more update. */
async function listUpdates(database: Database, province: ProvinceCode): Promise<IndexUpdate[]> {
  const layers = listIndexedLayers(province);
  const versions = await listLayerVersions(
    database,
    province,
    layers.map(({ id }) => id),
  );
  const updates: IndexUpdate[] = [];
  let tenureVersionSum = 0;
  for (const layer of layers) {
    const dataVersion = versions.find(({ layerId }) => layerId === layer.id)?.dataVersion;
    if (dataVersion === undefined) continue;
    if (isTenureLayer(layer)) tenureVersionSum += dataVersion;
    updates.push(createLayerUpdate(database, province, layer, dataVersion));
  }
  return [createHolderUpdate(province, tenureVersionSum), ...updates];
}

async function* generateStagedRows(entries: Entries): AsyncGenerator<CopyRow> {
  for await (const entry of entries) yield toStagedRow(entry);
}

/** Applies `update` in one transaction, and returns the number of rows that it wrote. */
function applyUpdate(
  session: ImportSession,
  update: IndexUpdate,
  isSameFormat: boolean,
): Promise<number> {
  return session.database.transaction().execute(async (transaction) => {
    const entries = await update.prepareEntries(transaction, isSameFormat);
    await createStagedEntries(transaction);
    await session.copyRows(STAGED_ENTRIES_TABLE, generateStagedRows(entries));
    await recordIndexVersion(transaction, update, update.dataVersion);
    return insertStagedEntries(transaction, update.province);
  });
}

/** Updates the index of each layer of `province` that is behind its data. */
export function buildSearchIndex(
  dependencies: Pick<Dependencies, 'database' | 'settings' | 'logger'>,
  province: ProvinceCode,
): Promise<void> {
  const { database } = dependencies;
  return withImportSession(dependencies, `search-index/${province}`, async (session) => {
    const indexVersions = await listIndexVersions(database, province);
    let rowCount = 0;
    for (const update of await listUpdates(database, province)) {
      const indexVersion = indexVersions.find(({ layerId }) => layerId === update.layerId);
      const isSameFormat = indexVersion?.indexFormat === SEARCH_INDEX_FORMAT;
      if (isSameFormat && indexVersion.dataVersion === update.dataVersion) continue;
      rowCount += await applyUpdate(session, update, isSameFormat);
    }
    if (rowCount >= VACUUM_ROW_COUNT) await vacuumTerms(session.database);
  });
}
