import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import { createSettlementEntry } from '@mining-claims/core/search/create-entries';
import { SEARCH_INDEX_FORMAT } from '@mining-claims/core/search/search-entry';
import { SETTLEMENTS_LAYER_ID } from '@mining-claims/core/search/search-layers';
import type { Database } from '../database/database';
import { listBundledSettlements } from './bundled-settlements';
import {
  deleteLayerTerms,
  insertEntries,
  listIndexVersions,
  recordIndexVersion,
} from './search-index-repository';

/** Indexes the bundled gazetteer, so that places are found before any import. */
export async function indexSettlements(database: Database): Promise<void> {
  for (const province of PROVINCE_CODES) {
    const isCurrent = (await listIndexVersions(database, province)).some(
      ({ layerId, indexFormat }) =>
        layerId === SETTLEMENTS_LAYER_ID && indexFormat === SEARCH_INDEX_FORMAT,
    );
    if (isCurrent) continue;
    const key = { province, layerId: SETTLEMENTS_LAYER_ID };
    const entries = (await listBundledSettlements(province)).map(createSettlementEntry);
    await database.transaction().execute(async (transaction) => {
      // Writing the version first makes a concurrent run wait for this one.
      await recordIndexVersion(transaction, key, 1);
      await deleteLayerTerms(transaction, key);
      await insertEntries(transaction, province, entries);
    });
  }
}
