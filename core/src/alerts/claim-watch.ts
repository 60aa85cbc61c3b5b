import { z } from 'zod';
import { claimRecordSchema, type ClaimRecord } from '../claims/claim';
import { getClaimStatus } from '../claims/claim-status';
import { calendarDateSchema, type CalendarDate } from '../time/calendar-date';

/** The days before a claim's date on which a reminder is due. */
export const REMINDER_DAYS = [90, 30, 7, 1];
export const MAX_CLAIM_WATCH_COUNT = 5000;

/** Nova Scotia moves the date of a licence in this status by about a month, without renewing it. */
export const RENEWAL_PENDING_STATUS = 'Renewal applied for';

export const claimWatchSchema = claimRecordSchema
  .pick({
    province: true,
    tenureId: true,
    kind: true,
    holder: true,
    holderNames: true,
    registryStatus: true,
    expiresAt: true,
    removedAt: true,
  })
  .extend({
    state: z.enum(['watching', 'expired', 'removed_early']),
    remindersSent: z.array(z.int()),
    /** `expiresAt`, or the date from before the application while a renewal is pending. */
    dueDate: calendarDateSchema.nullable(),
  });
export type ClaimWatch = z.infer<typeof claimWatchSchema>;

/** `today` is the calendar date in the claim's province. */
export function getWatchState(
  claim: Pick<ClaimRecord, 'kind' | 'expiresAt' | 'removedAt'>,
  today: CalendarDate,
): ClaimWatch['state'] {
  const status = getClaimStatus(claim, today);
  if (status === 'removed') return 'removed_early';
  return status === 'expired' ? 'expired' : 'watching';
}
