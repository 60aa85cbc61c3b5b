import { z } from 'zod';

/** One page of a service that answers in GeoJSON. */
export const featurePageSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(z.unknown()),
});
