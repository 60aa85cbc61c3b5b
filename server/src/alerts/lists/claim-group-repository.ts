import {
  MAX_LISTED_GROUP_CLAIM_COUNT,
  type ClaimGroup,
  type ClaimListQuery,
  type GroupClaims,
} from '@mining-claims/core/alerts/claim-lists';
import { PAGE_SIZE } from '@mining-claims/core/alerts/page';
import type { AreaGeometry } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { selectGeoJson } from '../../database/geometry-sql';
import { matchDistance, matchHolder, matchRadiusBounds, selectDistance } from './list-filters';

/** Both lists start at today: `expiring` goes forward from it, and `overdue` goes back. */
const CLAIM_GROUP_LISTS = {
  expiring: { dateOperator: '>=', cursorOperator: '>', direction: 'asc' },
  overdue: { dateOperator: '<', cursorOperator: '<', direction: 'desc' },
} as const;
export type ClaimGroupListName = keyof typeof CLAIM_GROUP_LISTS;

export function listClaimGroups(
  database: Database,
  list: { name: ClaimGroupListName; province: ProvinceCode; today: CalendarDate },
  query: ClaimListQuery,
): Promise<ClaimGroup[]> {
  const { dateOperator, cursorOperator, direction } = CLAIM_GROUP_LISTS[list.name];
  const { cursor } = query;
  const candidates = database
    .selectFrom('claimGroups')
    .select([
      'tenureId',
      'tenureRight',
      'holder',
      'expiresAt',
      'areaHectares',
      'envelope',
      sql<number>`cardinality(tenure_ids)`.as('claimCount'),
    ])
    .where('province', '=', list.province)
    .where('expiresAt', dateOperator, list.today)
    .where(({ eb, refTuple, tuple, lit }) =>
      cursor
        ? eb(refTuple('expiresAt', 'tenureId'), cursorOperator, tuple(cursor.date, cursor.id))
        : lit(true),
    )
    .where(matchHolder(sql`holder_key`, query))
    .where(matchRadiusBounds('envelope', query))
    .orderBy('expiresAt', direction)
    .orderBy('tenureId', direction);
  // OFFSET keeps the distance test outside the sort, so it runs only until the page is full.
  const sorted =
    query.radiusKm === undefined ? candidates.limit(PAGE_SIZE + 1) : candidates.offset(0);
  return database
    .selectFrom(sorted.as('candidates'))
    .select(['tenureId', 'tenureRight', 'holder', 'expiresAt', 'areaHectares', 'claimCount'])
    .select(selectDistance('envelope', query).as('distanceMetres'))
    .where(matchDistance('envelope', query))
    .orderBy('expiresAt', direction)
    .orderBy('tenureId', direction)
    .limit(PAGE_SIZE + 1)
    .execute();
}

export async function findGroupTenureIds(
  database: Database,
  group: { province: ProvinceCode; expiresAt: CalendarDate; tenureId: string },
): Promise<string[] | null> {
  const row = await database
    .selectFrom('claimGroups')
    .select('tenureIds')
    .where('province', '=', group.province)
    .where('expiresAt', '=', group.expiresAt)
    .where('tenureId', '=', group.tenureId)
    .executeTakeFirst();
  return row?.tenureIds ?? null;
}

export async function listGroupClaims(
  database: Database,
  province: ProvinceCode,
  tenureIds: string[],
): Promise<GroupClaims> {
  const claims = await database
    .selectFrom('claims')
    .select([
      'tenureId',
      'kind',
      'holder',
      'expiresAt',
      'removedAt',
      selectGeoJson<AreaGeometry>('geometry').as('geometry'),
    ])
    .where('province', '=', province)
    .where('tenureId', '=', sql<string>`any(${tenureIds.slice(0, MAX_LISTED_GROUP_CLAIM_COUNT)})`)
    .orderBy('tenureId')
    .execute();
  return { claimCount: tenureIds.length, claims };
}
