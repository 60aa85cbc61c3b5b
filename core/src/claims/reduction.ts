import { z } from 'zod';
import { calendarDateSchema } from '../time/calendar-date';
import { tenureRightSchema } from './claim';

/** The cells that a title gave up while it stayed listed. */
export const reductionSchema = z.object({
  tenureId: z.string(),
  tenureRight: tenureRightSchema,
  cellKeys: z.array(z.int()),
  /** The date of the first import in which the title lacked them. */
  removedAt: calendarDateSchema,
  /** True while another title may hold the cells. Absent in older packs. */
  isUndecided: z.boolean().optional(),
});
export type Reduction = z.infer<typeof reductionSchema>;
