import { z } from 'zod';
import { areaGeometrySchema } from '../geometry/types';
import { provinceCodeSchema } from '../provinces/province-config';
import { calendarDateSchema } from '../time/calendar-date';

/** Every kind holds its ground. `licence` is a licence of occupation or a coal licence. */
const tenureKindSchema = z.enum(['claim', 'application', 'lease', 'patent', 'licence']);
export type TenureKind = z.infer<typeof tenureKindSchema>;

/** A title holds ground only against titles of the same right. */
export const tenureRightSchema = z.enum(['mineral', 'placer', 'coal']);
export type TenureRight = z.infer<typeof tenureRightSchema>;

const claimStatusSchema = z.enum([
  'active',
  'expiring_year',
  'expiring_90',
  'expired',
  'removed',
  'pending',
]);
export type ClaimStatus = z.infer<typeof claimStatusSchema>;

/** A title as the database and the offline pack store it. `(province, tenureId)` is its key. */
export const claimRecordSchema = z.object({
  province: provinceCodeSchema,
  tenureId: z.string(),
  kind: tenureKindSchema,
  tenureRight: tenureRightSchema,
  /** The registry's name for the type of title, such as `Exploration licence`. */
  typeLabel: z.string(),
  name: z.string().nullable(),
  /** All holders as display text. Null where the registry's feed has none. */
  holder: z.string().nullable(),
  /** Each holder's name alone, without shares. */
  holderNames: z.array(z.string()),
  /** The registry's status in words, such as `Renewal applied for`. */
  registryStatus: z.string().nullable(),
  /** True for a title that predates the grid and does not follow it. */
  isLegacy: z.boolean(),
  issuedAt: calendarDateSchema.nullable(),
  expiresAt: calendarDateSchema.nullable(),
  /** The date of the first import that did not list the title. Null while it is listed. */
  removedAt: calendarDateSchema.nullable(),
  lastSeenImport: calendarDateSchema,
  areaHectares: z.number(),
  cellKeys: z.array(z.int()),
  geometry: areaGeometrySchema,
});
export type ClaimRecord = z.infer<typeof claimRecordSchema>;

/** A record with the values that are computed when it is read. */
export const claimSchema = claimRecordSchema.extend({
  cellIds: z.array(z.string()),
  status: claimStatusSchema,
  isHeld: z.boolean(),
});
export type Claim = z.infer<typeof claimSchema>;
