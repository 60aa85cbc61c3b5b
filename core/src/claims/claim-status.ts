import { getCellId } from '../grids/staking-grid';
import { getProvinceDate, PROVINCES } from '../provinces/provinces';
import { countDaysBetween, type CalendarDate } from '../time/calendar-date';
import type { Claim, ClaimRecord, ClaimStatus } from './claim';

export const EXPIRING_SOON_DAYS = 90;
export const EXPIRING_YEAR_DAYS = 365;

/** `today` is the calendar date in the claim's province. */
export function getClaimStatus(
  { kind, expiresAt, removedAt }: Pick<ClaimRecord, 'kind' | 'expiresAt' | 'removedAt'>,
  today: CalendarDate,
): ClaimStatus {
  if (removedAt !== null)
    return expiresAt !== null && expiresAt < removedAt ? 'expired' : 'removed';
  if (kind === 'application') return 'pending';
  if (expiresAt === null) return 'active';
  const daysLeft = countDaysBetween(today, expiresAt);
  if (daysLeft < 0) return 'expired';
  if (daysLeft <= EXPIRING_SOON_DAYS) return 'expiring_90';
  return daysLeft <= EXPIRING_YEAR_DAYS ? 'expiring_year' : 'active';
}

export function toClaim(record: ClaimRecord, now: Date): Claim {
  const { grid } = PROVINCES[record.province];
  return {
    ...record,
    cellIds: record.cellKeys.map((cellKey) => getCellId(grid, cellKey)),
    status: getClaimStatus(record, getProvinceDate(record.province, now)),
    // A listed title holds its ground even when it is past its date.
    isHeld: record.removedAt === null,
  };
}
