import { z } from 'zod';
import { holderFieldsSchema, idSchema } from '../../saved-items/saved-item';
import { calendarDateSchema } from '../../time/calendar-date';

export const MAX_WORKSHEET_ENTRY_COUNT = 1000;

/** A blank detail is printed as a line to fill in by hand. */
export const holderSchema = holderFieldsSchema.extend({
  name: holderFieldsSchema.shape.name.min(1, 'Enter the holder’s name.'),
});
export type Holder = z.infer<typeof holderSchema>;

export const worksheetRequestSchema = z.object({
  holder: holderSchema,
  /** Null includes every entry of the claim. */
  periodStart: calendarDateSchema.nullable(),
  /** The entries of the period as the phone lists them. The server refuses when it has others. */
  entryIds: z.array(idSchema).min(1).max(MAX_WORKSHEET_ENTRY_COUNT),
});
export type WorksheetRequest = z.infer<typeof worksheetRequestSchema>;
