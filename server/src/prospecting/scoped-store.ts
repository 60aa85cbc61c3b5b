import type { ClaimRecord } from '@mining-claims/core/claims/claim';
import type { FeatureRecord } from '@mining-claims/core/features/feature';
import type { GeodataStore } from '@mining-claims/core/geodata/geodata-store';
import type { Bounds, Geometry } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql, type SqlBool } from 'kysely';
import { hasVacatedCells, selectClaimRecords } from '../claims/claim-repository';
import type { Database } from '../database/database';
import { hasCoordinates, selectFeatureRecords } from '../features/feature-repository';
import { createPostgisGeodataStore } from '../features/postgis-geodata-store';

const CLIPPED_GEOJSON = sql<Geometry>`
  ST_AsGeoJSON(ST_CollectionExtract(ST_ClipByBox2D(features.geometry, boxes.box)), 7)::json`;

/**
 * Returns a store for one `getCellConditions` call on the cells in `boundsList`. The first call of
 * each spatial method selects the candidates of all the bounds, and later calls reuse them. A
 * feature comes as one clipped piece for each of the bounds that it reaches.
 */
export function createScopedStore(
  database: Database,
  province: ProvinceCode,
  boundsList: Bounds[],
): GeodataStore {
  const envelopes = boundsList.map((bounds) => sql`ST_MakeEnvelope(${sql.join(bounds)}, 4326)`);
  const boxes = sql`array[${sql.join(envelopes)}]::geometry[]`;
  const claimsInBoxes = selectClaimRecords(database, province).where(
    sql<SqlBool>`claims.geometry && any(${boxes})`,
  );
  let heldClaims: Promise<ClaimRecord[]> | undefined;
  let removedClaims: Promise<ClaimRecord[]> | undefined;
  let features: Promise<FeatureRecord[]> | undefined;

  return {
    ...createPostgisGeodataStore(database, province),

    listHeldClaims: () => (heldClaims ??= claimsInBoxes.where('removedAt', 'is', null).execute()),

    listRemovedClaims: (_bounds, since) =>
      (removedClaims ??= claimsInBoxes
        .where('removedAt', 'is not', null)
        .where((where) => where.or([where('removedAt', '>=', since), hasVacatedCells('claims')]))
        .execute()),

    listFeatures: (layerIds) =>
      (features ??= selectFeatureRecords(database, province, CLIPPED_GEOJSON)
        .innerJoin(sql`(select unnest(${boxes}) as box)`.as('boxes'), (join) =>
          join.on(sql<SqlBool>`features.geometry && boxes.box`),
        )
        .where('layerId', '=', sql<string>`any(${layerIds})`)
        .execute()
        .then((records) => records.filter(hasCoordinates))),
  };
}
