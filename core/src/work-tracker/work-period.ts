import type { ClaimRecord } from '../claims/claim';
import { PROSPECTING_RULES } from '../prospecting/prospecting-rules';
import type { ProvinceCode } from '../provinces/province-config';
import type { WorkEntry } from '../saved-items/saved-item';
import { addDays, type CalendarDate } from '../time/calendar-date';
import { addMonths } from './calendar-month';

export interface ClaimKey {
  province: ProvinceCode;
  tenureId: string;
}

export function formatClaimKey({ province, tenureId }: ClaimKey): string {
  return `${province}/${tenureId}`;
}

export function isSameClaim(a: ClaimKey, b: ClaimKey): boolean {
  return a.province === b.province && a.tenureId === b.tenureId;
}

/** A null `periodStart` includes every date. */
export function isInPeriod({ date }: WorkEntry, periodStart: CalendarDate | null): boolean {
  return periodStart === null || date >= periodStart;
}

/**
 * Returns the first day of the work period that contains `today`, or of the last period once the
 * due date has passed. Periods end on the due date and every `periodYears` before it; the first
 * term is one period. Earlier work was probably filed already, so it must not count again.
 */
export function getPeriodStart(
  { province, issuedAt, expiresAt }: Pick<ClaimRecord, 'province' | 'issuedAt' | 'expiresAt'>,
  periodYears: number,
  today: CalendarDate,
): CalendarDate | null {
  if (expiresAt === null) return null;
  let previousPeriodEnd = addMonths(expiresAt, -12 * periodYears);
  while (previousPeriodEnd >= today)
    previousPeriodEnd = addMonths(previousPeriodEnd, -12 * periodYears);
  // One month short of the first term, since a due date can be the day before an anniversary.
  const firstTermMonths = 12 * PROSPECTING_RULES[province].firstTermYears - 1;
  if (issuedAt !== null && previousPeriodEnd < addMonths(issuedAt, firstTermMonths))
    return issuedAt;
  return addDays(previousPeriodEnd, 1);
}
