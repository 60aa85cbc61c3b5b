import { z } from 'zod';
import { workEntrySchema, type WorkEntry } from '../saved-items/saved-item';
import { formatNumber } from '../text/format-number';
import { parseCents, parseDecimal, type ParsedDecimal } from './parse-decimal';
import { getCategory, type WorkRules } from './work-rules';

const { shape } = workEntrySchema;

/** Blank text is null. `rangeSchema` holds the limits of the stored value. */
function createNumberField(
  parseText: (text: string) => ParsedDecimal,
  rangeSchema: z.ZodType,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const parsed = parseText(text);
    if ('value' in parsed && rangeSchema.safeParse(parsed.value).success) return parsed.value;
    const message = 'problem' in parsed ? parsed.problem : 'This is too large. Check the digits.';
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

function createTextField({ maxLength }: z.ZodString): z.ZodString {
  const limit = maxLength ?? Infinity;
  return z
    .string()
    .trim()
    .max(limit, `Keep this to ${formatNumber(limit)} characters.`);
}

/** Dollars as typed, to whole cents or null. */
export const centsFieldSchema = createNumberField(parseCents, shape.costCents);

/** The editor's fields as typed, valid or not. */
export const entryFormValuesSchema = z.object({
  date: shape.date,
  category: z.string(),
  cost: z.string(),
  hours: z.string(),
  quantity: z.string(),
  unit: z.string().nullable(),
  description: z.string(),
  workers: z.string(),
  observations: z.string(),
  samples: z.string(),
  photoIds: shape.photoIds,
});
export type EntryFormValues = z.infer<typeof entryFormValuesSchema>;

/** Converts the editor's fields to those of a `WorkEntry`. */
export const entryFormSchema = entryFormValuesSchema
  .extend({
    cost: centsFieldSchema,
    hours: createNumberField((text) => parseDecimal(text, 2), shape.hours),
    quantity: createNumberField((text) => parseDecimal(text, 3), shape.quantity),
    description: createTextField(shape.description),
    workers: createTextField(shape.workers),
    observations: createTextField(shape.observations),
    samples: createTextField(shape.samples),
  })
  .refine(({ cost, hours }) => cost !== null || hours !== null, {
    path: ['cost'],
    message: 'Enter a cost, the hours, or both.',
  })
  .transform(({ cost, hours, unit, ...fields }) => ({
    ...fields,
    costCents: cost ?? 0,
    hours: hours ?? 0,
    unit: fields.quantity === null ? null : unit,
  }));
export type EntryFields = z.output<typeof entryFormSchema>;

export function formatCentsField(cents: number): string {
  return (cents / 100).toFixed(2);
}

export function toEntryFormValues(rules: WorkRules, entry: WorkEntry): EntryFormValues {
  return entryFormValuesSchema.parse({
    ...entry,
    cost: formatCentsField(entry.costCents),
    hours: entry.hours === 0 ? '' : String(entry.hours),
    quantity: entry.quantity === null ? '' : String(entry.quantity),
    unit: entry.unit ?? getCategory(rules, entry.category).units[0] ?? null,
  });
}
