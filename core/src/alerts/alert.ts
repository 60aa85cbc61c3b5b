import { z } from 'zod';
import { provinceCodeSchema } from '../provinces/province-config';
import { calendarDateSchema } from '../time/calendar-date';
import { createPageSchema } from './page';
import type { AlertTarget } from './push';

const claimsContentSchema = z.object({
  province: provinceCodeSchema,
  claimCount: z.int(),
  /** The first three of the claims. */
  tenureIds: z.array(z.string()),
});

/** The facts of an alert. Its text is made from them when it is sent or listed. */
const alertContentSchema = z.discriminatedUnion('kind', [
  claimsContentSchema.extend({ kind: z.literal('reminder'), expiresAt: calendarDateSchema }),
  claimsContentSchema.extend({
    kind: z.literal('removal'),
    removedAt: calendarDateSchema,
    /** How much of the claims' ground other titles hold. */
    heldShare: z.enum(['none', 'part', 'all']),
    /** The first three of those titles. */
    successorIds: z.array(z.string()),
    successorCount: z.int(),
  }),
  z.object({
    kind: z.literal('open_ground'),
    province: provinceCodeSchema,
    areaWatchId: z.uuid(),
    areaName: z.string(),
    lapsedAt: calendarDateSchema,
    cellCount: z.int(),
    areaHectares: z.number(),
    /** The earliest due date of the former claims. Null unless each lapsed at its due date. */
    dueDate: calendarDateSchema.nullable(),
  }),
  z.object({ kind: z.literal('paused') }),
]);
export type AlertContent = z.infer<typeof alertContentSchema>;

const alertSchema = z.object({
  id: z.int(),
  createdAt: z.iso.datetime(),
  content: alertContentSchema,
});
export type Alert = z.infer<typeof alertSchema>;

export const alertPageSchema = createPageSchema(alertSchema);

export function getAlertTarget({ id, content }: Pick<Alert, 'id' | 'content'>): AlertTarget {
  if (content.kind === 'paused') return { type: 'watches' };
  const { province } = content;
  if (content.kind === 'open_ground')
    return {
      type: 'ledger',
      province,
      areaWatchId: content.areaWatchId,
      lapsedAt: content.lapsedAt,
    };
  const [tenureId] = content.tenureIds;
  return content.claimCount === 1 && tenureId !== undefined
    ? { type: 'claim', province, tenureId }
    : { type: 'claims', province, alertId: id };
}
