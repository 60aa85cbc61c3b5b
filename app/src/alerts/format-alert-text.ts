import type { ClaimRecord } from '@mining-claims/core/claims/claim';
import { getClaimStatus } from '@mining-claims/core/claims/claim-status';
import { METRES_PER_MILE, type UnitSystem } from '@mining-claims/core/text/format-measure';
import { formatNumber } from '@mining-claims/core/text/format-number';
import {
  countDaysBetween,
  formatDate,
  formatDayAndMonth,
  type CalendarDate,
} from '@mining-claims/core/time/calendar-date';
import { describeClaimStatus } from '../claims/describe-claim';

/** Long enough for a date or a distance, and short enough for a narrow row at 200% text size. */
const MAX_UNBROKEN_LENGTH = 12;
const NO_BREAK_SPACE = '\u00a0';

/** Joins the parts of a subtitle, without those that are absent. A short part stays on one line. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts
    .flatMap((part) => part || [])
    .map((part) => (part.length > MAX_UNBROKEN_LENGTH ? part : part.replace(/ /g, NO_BREAK_SPACE)))
    .join(' · ');
}

/** Leaves out the year when it is the current one. */
export function formatNearDate(date: CalendarDate, today: CalendarDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatDayAndMonth(date) : formatDate(date);
}

export function formatPastDate(date: CalendarDate, today: CalendarDate): string {
  return ['today', 'yesterday'][countDaysBetween(date, today)] ?? formatNearDate(date, today);
}

/** Formats an area that is too large to read in hectares or acres. */
export function formatLargeArea(areaHectares: number, units: UnitSystem): string {
  const [value, unit] =
    units === 'imperial'
      ? [(areaHectares * 10_000) / METRES_PER_MILE ** 2, 'sq mi']
      : [areaHectares / 100, 'km²'];
  return `${formatNumber(value, value < 10 ? 1 : 0)} ${unit}`;
}

export function formatRadius(radiusKm: number, units: UnitSystem): string {
  return units === 'imperial'
    ? `${formatNumber((radiusKm * 1000) / METRES_PER_MILE)} mi`
    : `${radiusKm} km`;
}

/** Returns the due date to go beside a `DaysWell`, or the status where no date lies ahead. */
export function describeClaimDate(
  claim: Pick<ClaimRecord, 'kind' | 'expiresAt' | 'removedAt'>,
  today: CalendarDate,
): string {
  const status = getClaimStatus(claim, today);
  if (status === 'removed' && claim.removedAt !== null)
    return `Left the registry early, ${formatNearDate(claim.removedAt, today)}`;
  if (status === 'expired' || claim.expiresAt === null) return describeClaimStatus(claim, today);
  return formatNearDate(claim.expiresAt, today);
}
