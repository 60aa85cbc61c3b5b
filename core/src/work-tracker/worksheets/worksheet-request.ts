import { z } from 'zod';
import { idSchema } from '../../saved-items/saved-item';
import { calendarDateSchema } from '../../time/calendar-date';

export const MAX_WORKSHEET_ENTRY_COUNT = 1000;

function createDetailField(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Keep this to ${maxLength} characters.`);
}

/** A blank detail is printed as a line to fill in by hand. */
export const holderSchema = z.object({
  name: createDetailField(200).min(1, 'Enter the holder’s name.'),
  address: createDetailField(300),
  phone: createDetailField(40),
  email: createDetailField(254),
  clientNumber: createDetailField(40),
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
