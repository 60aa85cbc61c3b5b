import { ApiError } from '@mining-claims/core/api/api-error';
import { convertClaim, convertFeature, type ExportRow } from '@mining-claims/core/export/rows';
import { findLayer } from '@mining-claims/core/layers/catalog';
import type { GeodataRepository } from '../api/geodata-repository';
import { isTenureRecord, type RecordAddress } from '../saved-items/record-address';

const CONCURRENT_READ_COUNT = 8;

/** Null for a record that is no longer in the data. */
export type RowCache = Map<string, ExportRow | null>;

function getCacheKey({ province, layerId, featureId }: RecordAddress): string {
  return `${province}/${layerId}/${featureId}`;
}

async function loadRow(
  geodata: GeodataRepository,
  record: RecordAddress,
): Promise<ExportRow | null> {
  const { province, layerId, featureId } = record;
  const layer = findLayer(province, layerId);
  try {
    if (isTenureRecord(record)) return convertClaim(await geodata.getClaim(province, featureId));
    return layer
      ? convertFeature(layer, await geodata.getFeature(province, layerId, featureId))
      : null;
  } catch (error) {
    if (error instanceof ApiError && error.statusCode === 404) return null;
    throw error;
  }
}

/**
 * Reads `records` from the server or a pack, and omits those that no longer exist. Any other failure
 * rejects, so that no file is silently incomplete; `cache` lets the next call go on from there.
 */
export async function loadRecordRows(
  geodata: GeodataRepository,
  records: RecordAddress[],
  cache: RowCache,
  onProgress: (fraction: number) => void,
): Promise<ExportRow[]> {
  const unreadRecords = records.filter((record) => !cache.has(getCacheKey(record)));
  for (let start = 0; start < unreadRecords.length; start += CONCURRENT_READ_COUNT) {
    onProgress(1 - (unreadRecords.length - start) / records.length);
    await Promise.all(
      unreadRecords.slice(start, start + CONCURRENT_READ_COUNT).map(async (record) => {
        cache.set(getCacheKey(record), await loadRow(geodata, record));
      }),
    );
  }
  return records.flatMap((record) => cache.get(getCacheKey(record)) ?? []);
}
