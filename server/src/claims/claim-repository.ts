import type { ClaimRecord } from '@mining-claims/core/claims/claim';
import type { Reduction } from '@mining-claims/core/claims/reduction';
import type { AreaGeometry } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import { selectGeoJson } from '../database/geometry-sql';
import type { Tables } from '../database/tables';

/** Starts a query for whole claim records, removed ones included. */
export function selectClaimRecords(
  database: Database,
  province: ProvinceCode,
): SelectQueryBuilder<Tables, 'claims' | 'layerVersions', ClaimRecord> {
  return database
    .selectFrom('claims')
    .innerJoin('layerVersions', (join) =>
      join
        .onRef('layerVersions.province', '=', 'claims.province')
        .onRef('layerVersions.layerId', '=', 'claims.layerId'),
    )
    .select([
      'claims.province',
      'tenureId',
      'kind',
      'tenureRight',
      'typeLabel',
      'name',
      'holder',
      'holderNames',
      'registryStatus',
      'isLegacy',
      'issuedAt',
      'expiresAt',
      'removedAt',
      'areaHectares',
      'cellKeys',
      sql<string>`coalesce(last_seen_date, import_date)`.as('lastSeenImport'),
      selectGeoJson<AreaGeometry>('geometry').as('geometry'),
    ])
    .where('claims.province', '=', province);
}

export async function findClaimRecord(
  database: Database,
  province: ProvinceCode,
  tenureId: string,
): Promise<ClaimRecord | null> {
  return (
    (await selectClaimRecords(database, province)
      .where('tenureId', '=', tenureId)
      .executeTakeFirst()) ?? null
  );
}

/** True while no import has decided whether the cells of the row of `tableName` have opened. */
export function hasVacatedCells(tableName: 'claims' | 'titleRecords'): RawBuilder<boolean> {
  const table = sql.table(tableName);
  return sql<boolean>`exists (
    select from vacated_cells as vacated
    where vacated.province = ${table}.province and vacated.tenure_right = ${table}.tenure_right
      and vacated.cell_key = any(${table}.cell_keys)
  )`;
}

export function listReductions(
  database: Database,
  province: ProvinceCode,
  since: CalendarDate,
): Promise<Reduction[]> {
  return database
    .selectFrom('titleRecords')
    .select(['tenureId', 'tenureRight', 'cellKeys', sql<CalendarDate>`to_date`.as('removedAt')])
    .select(hasVacatedCells('titleRecords').as('isUndecided'))
    .where('province', '=', province)
    .where('endReason', '=', 'reduced')
    .where((where) => where.or([where('toDate', '>=', since), hasVacatedCells('titleRecords')]))
    .execute();
}
