import { z } from 'zod';
import { textSchema } from '../api/params';
import { claimRecordSchema, tenureRightSchema } from '../claims/claim';
import { calendarDateSchema } from '../time/calendar-date';
import { createPageSchema, dateCursorSchema } from './page';

export const MAX_HOLDER_FILTER_LENGTH = 100;
/** How far back the list of released ground goes. */
export const RELEASED_DAYS = 90;
export const MAX_LISTED_GROUP_CLAIM_COUNT = 2000;

export const claimListQuerySchema = z
  .object({
    cursor: dateCursorSchema.optional(),
    /** Any part of a holder's name. Case, accents, spaces and punctuation are ignored. */
    holder: textSchema.max(MAX_HOLDER_FILTER_LENGTH).optional(),
    lat: z.coerce.number().min(-90).max(90).optional(),
    lon: z.coerce.number().min(-180).max(180).optional(),
    radiusKm: z.coerce.number().min(1).max(500).optional(),
  })
  .refine(
    ({ lat, lon, radiusKm }) =>
      (lat === undefined) === (radiusKm === undefined) &&
      (lon === undefined) === (radiusKm === undefined),
    'lat, lon and radiusKm must be given together',
  );
export type ClaimListQuery = z.output<typeof claimListQuerySchema>;

const listedGroundSchema = z.object({
  tenureId: z.string(),
  tenureRight: tenureRightSchema,
  holder: z.string().nullable(),
  areaHectares: z.number(),
  /** From the point of the distance filter. Null without one. */
  distanceMetres: z.number().nullable(),
});

/** One holder's adjoining claims with one date. `tenureId` is the lowest of their numbers. */
const claimGroupSchema = listedGroundSchema.extend({
  expiresAt: calendarDateSchema,
  claimCount: z.int(),
});
export type ClaimGroup = z.infer<typeof claimGroupSchema>;
export const claimGroupPageSchema = createPageSchema(claimGroupSchema);

/** The cells that the title `tenureId` gave up on one date. */
const releaseSchema = listedGroundSchema.extend({
  lapsedAt: calendarDateSchema,
  cellCount: z.int(),
  restakedCellCount: z.int(),
});
export type Release = z.infer<typeof releaseSchema>;
export const releasePageSchema = createPageSchema(releaseSchema);

/** The claims of a group or of an alert. `claims` stops at `MAX_LISTED_GROUP_CLAIM_COUNT`. */
export const groupClaimsSchema = z.object({
  claimCount: z.int(),
  claims: z.array(
    claimRecordSchema.pick({
      tenureId: true,
      kind: true,
      holder: true,
      expiresAt: true,
      removedAt: true,
      geometry: true,
    }),
  ),
});
export type GroupClaims = z.infer<typeof groupClaimsSchema>;
