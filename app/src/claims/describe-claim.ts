import type { ClaimRecord, ClaimStatus, TenureRight } from '@mining-claims/core/claims/claim';
import { getClaimStatus } from '@mining-claims/core/claims/claim-status';
import { formatCount } from '@mining-claims/core/text/format-number';
import {
  countDaysBetween,
  formatDate,
  type CalendarDate,
} from '@mining-claims/core/time/calendar-date';
import type { Tone } from '../ui/theme';

export const STATUS_TONES: Record<ClaimStatus, Tone> = {
  active: 'info',
  expiring_year: 'warning',
  expiring_90: 'danger',
  expired: 'neutral',
  removed: 'neutral',
  pending: 'application',
};

/** Returns the status in words, such as `Expires in 60 days`. */
export function describeClaimStatus(
  claim: Pick<ClaimRecord, 'kind' | 'expiresAt' | 'removedAt'>,
  today: CalendarDate,
): string {
  const status = getClaimStatus(claim, today);
  if (claim.removedAt !== null)
    return `${status === 'expired' ? 'Expired and left' : 'Left'} the registry ${formatDate(claim.removedAt)}`;
  if (status === 'pending') return 'Application pending';
  if (status === 'expired') return 'Past its date, still held';
  if (claim.expiresAt === null) return 'Held, no expiry date';
  if (status === 'active') return `Active until ${formatDate(claim.expiresAt)}`;
  const daysLeft = countDaysBetween(today, claim.expiresAt);
  return daysLeft === 0 ? 'Expires today' : `Expires in ${formatCount(daysLeft, 'day')}`;
}

export const TENURE_RIGHT_NAMES: Record<TenureRight, string> = {
  mineral: 'Mineral',
  placer: 'Placer',
  coal: 'Coal',
};
