import { z } from 'zod';
import type { ClaimRecord } from '../claims/claim';
import { PROVINCES } from '../provinces/provinces';
import { addDays, calendarDateSchema, formatDayAndMonth } from '../time/calendar-date';

/** How long after its reopening a registry's feed may still list a title. */
export const MAX_FEED_LAG_DAYS = 2;

export const reopeningSchema = z.object({
  date: calendarDateSchema,
  localTime: z.string(),
  isConfirmed: z.boolean(),
});
export type Reopening = z.infer<typeof reopeningSchema>;

/** Returns when a title's ground reopens. Null if it did not lapse at its due date or the rule is unknown. */
export function getReopening({
  province,
  expiresAt,
  removedAt,
}: Pick<ClaimRecord, 'province' | 'expiresAt' | 'removedAt'>): Reopening | null {
  const rule = PROVINCES[province].reopening;
  if (!rule || expiresAt === null || removedAt === null || removedAt <= expiresAt) return null;
  const date = addDays(expiresAt, rule.daysAfterDueDate);
  // The rule counts from the due date, so it says nothing of a title that stayed listed long after it.
  if (date < addDays(removedAt, -MAX_FEED_LAG_DAYS)) return null;
  return { date, localTime: rule.localTime, isConfirmed: rule.isConfirmed };
}

/** Returns text such as `12 Jan at 10:00`, in the registry's time. */
export function formatReopening({ date, localTime, isConfirmed }: Reopening): string {
  return `${formatDayAndMonth(date)} at ${localTime}${isConfirmed ? '' : ' (expected)'}`;
}
