import { z } from 'zod';
import { tenureRightSchema } from '../claims/claim';
import { calendarDateSchema } from '../time/calendar-date';

export const MAX_TITLE_PERIOD_COUNT = 200;

const titlePeriodSchema = z.object({
  tenureId: z.string(),
  tenureRight: tenureRightSchema,
  holder: z.string().nullable(),
  fromDate: calendarDateSchema.nullable(),
  toDate: calendarDateSchema.nullable(),
  /** Null while the title holds the ground. */
  endReason: z
    .enum(['removed', 'transferred', 'reduced', 'cancelled', 'amalgamated', 'leased', 'unknown'])
    .nullable(),
  /** How many of the requested cells it covered. */
  cellCount: z.int(),
});
export type TitlePeriod = z.infer<typeof titlePeriodSchema>;

export const stakingHistorySchema = z.object({
  /** The number of requested cells. */
  cellCount: z.int(),
  /** Current titles, then ended ones from the newest, up to `MAX_TITLE_PERIOD_COUNT`. */
  periods: z.array(titlePeriodSchema),
  periodCount: z.int(),
  /** The earliest end date in the history that the province publishes. Null without one. */
  publishedSince: calendarDateSchema.nullable(),
  /** The date of the first import. Null when the province's claims are not loaded. */
  recordedSince: calendarDateSchema.nullable(),
});
export type StakingHistory = z.infer<typeof stakingHistorySchema>;
