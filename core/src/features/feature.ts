import { z } from 'zod';
import { geometrySchema } from '../geometry/types';
import { provinceCodeSchema } from '../provinces/province-config';

/** A row of any layer other than tenure. `(province, layerId, id)` is its key. */
export const featureRecordSchema = z.object({
  province: provinceCodeSchema,
  layerId: z.string(),
  /** The publisher's identifier, never a row number: saved items refer to it. */
  id: z.string(),
  name: z.string().nullable(),
  /** The `category` of one of the layer's legend classes. */
  category: z.string(),
  /** Names from the shared commodity vocabulary, such as `Gold`. */
  commodities: z.array(z.string()),
  /** From 0 to 1. Dense layers keep their most important features at low zoom. */
  importance: z.number(),
  /** Geochemistry: the gold percentile within the survey (0 to 100). Ice flow: the azimuth. */
  value: z.number().nullable(),
  /** Display values, keyed by the publisher's field name in upper case. */
  attributes: z.record(z.string(), z.string()),
  recordUrl: z.string().nullable(),
  geometry: geometrySchema,
});
export type FeatureRecord = z.infer<typeof featureRecordSchema>;
