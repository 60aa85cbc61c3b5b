import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import { toPostgisGeometry } from '@mining-claims/server/database/geometry-sql';
import { recordLayerImport } from '@mining-claims/server/import/layer-versions';

/** Records that a layer has been imported, as an import does. */
export async function markLayerLoaded({ database, clock }, province, layerId, rowCount = 0) {
  const updatedAt = clock.getNow();
  await recordLayerImport(database, {
    province,
    layerId,
    rowCount,
    importDate: getProvinceDate(province, updatedAt),
    updatedAt,
    hasChanged: true,
  });
}

/** Stores claim records directly, for tests that are not about the import. */
export async function insertClaims(backend, claims, layerId = 'claims') {
  const rows = claims.map(({ lastSeenImport, geometry, ...claim }) => ({
    ...claim,
    layerId,
    firstSeenDate: lastSeenImport,
    lastSeenDate: claim.removedAt && lastSeenImport,
    geometry: toPostgisGeometry(geometry),
  }));
  await backend.database.insertInto('claims').values(rows).execute();
  for (const province of new Set(claims.map((claim) => claim.province)))
    await markLayerLoaded(backend, province, layerId, claims.length);
}

/** Stores feature records directly, for tests that are not about the import. */
export async function insertFeatures(backend, features) {
  await backend.database
    .insertInto('features')
    .values(
      features.map((feature) => ({ ...feature, geometry: toPostgisGeometry(feature.geometry) })),
    )
    .execute();
  const featuresByLayer = new Map(
    features.map((feature) => [`${feature.province}/${feature.layerId}`, feature]),
  );
  for (const { province, layerId } of featuresByLayer.values())
    await markLayerLoaded(backend, province, layerId, features.length);
}
