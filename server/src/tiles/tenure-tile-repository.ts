import type { AreaGeometry } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { TenureTitle } from '@mining-claims/core/tiles/tenure-overview';
import type { Database } from '../database/database';
import { selectGeoJson } from '../database/geometry-sql';

const CURSOR_ROW_COUNT = 5000;

/** In ID order, neighbours tend to follow each other, and their tiles compress better. */
export function streamHeldTitles(
  database: Database,
  province: ProvinceCode,
  layerId: string,
): AsyncIterable<TenureTitle> {
  return database
    .selectFrom('claims')
    .select(['tenureId', 'kind', 'tenureRight', 'expiresAt'])
    .select(selectGeoJson<AreaGeometry>('geometry').as('geometry'))
    .where('province', '=', province)
    .where('layerId', '=', layerId)
    .where('removedAt', 'is', null)
    .orderBy('tenureId')
    .stream(CURSOR_ROW_COUNT);
}
