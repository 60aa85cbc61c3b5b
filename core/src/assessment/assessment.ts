import { z } from 'zod';
import { featureRecordSchema } from '../features/feature';
import { areaGeometrySchema, latLonSchema } from '../geometry/types';
import { provinceCodeSchema } from '../provinces/province-config';
import { FACTOR_IDS } from './factors';

const evidenceSchema = featureRecordSchema
  .pick({ layerId: true, id: true, name: true, category: true, commodities: true, value: true })
  .extend({
    /** The survey of a geochemical sample. */
    survey: z.string().nullable(),
    /** The feature's nearest point to the claim. */
    position: latLonSchema,
    /** From the claim's edge. 0 on the claim. */
    distanceMetres: z.number(),
    bearingDegrees: z.number(),
  });
export type Evidence = z.infer<typeof evidenceSchema>;

const rockShareSchema = z.object({
  /** The category and the name of the legend class. */
  category: z.string(),
  label: z.string(),
  /** Of the claim's area, from 0 to 1. */
  share: z.number(),
  favourability: z.number(),
});
export type RockShare = z.infer<typeof rockShareSchema>;

const factorSchema = z.object({
  id: z.enum(FACTOR_IDS),
  points: z.int(),
  /** `not-loaded` and `not-surveyed` are "no data". With `measured`, an empty factor is "none nearby". */
  coverage: z.enum(['measured', 'not-surveyed', 'not-loaded']),
  featureCount: z.int(),
  /** The first features: by percentile for geochemistry, and otherwise by distance. Empty for bedrock. */
  evidence: z.array(evidenceSchema),
  /** Bedrock only: the rock classes under the claim, the largest contribution first. */
  rockShares: z.array(rockShareSchema),
});
export type Factor = z.infer<typeof factorSchema>;

export const assessmentSchema = z.object({
  province: provinceCodeSchema,
  tenureId: z.string(),
  geometry: areaGeometrySchema,
  /** From 0 to 100: the sum of the factors' points. */
  score: z.int(),
  factors: z.array(factorSchema),
});
export type Assessment = z.infer<typeof assessmentSchema>;
