import { z } from 'zod';
import { provinceCodeSchema } from '../provinces/province-config';
import { LAYER_GROUPS } from './layer-definition';

/** A catalog layer with the state of its data. */
const layerStatusSchema = z.object({
  id: z.string(),
  province: provinceCodeSchema,
  name: z.string(),
  group: z.enum(LAYER_GROUPS),
  isPro: z.boolean(),
  source: z.enum(['vector', 'raster_stream']),
  offlineCapable: z.boolean(),
  /** False until the layer has something to draw. */
  hasData: z.boolean(),
  /** When the data was last confirmed against its source. Null for computed and streamed layers. */
  updatedAt: z.iso.datetime().nullable(),
  attribution: z.string(),
  maxZoom: z.int(),
  /** An absolute `{z}/{x}/{y}` template. Null when this server has no tiles for the layer. */
  tileUrl: z.string().nullable(),
});
export type LayerStatus = z.infer<typeof layerStatusSchema>;

export const layerListSchema = z.object({
  layers: z.array(layerStatusSchema),
  /** Shown on the map when the server's data is not the registries' own. */
  dataLabel: z.string().nullable(),
});
export type LayerList = z.infer<typeof layerListSchema>;
