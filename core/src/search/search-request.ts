import { z } from 'zod';
import { textSchema } from '../api/params';
import { boundsSchema, latLonSchema } from '../geometry/types';
import { titleSummarySchema } from '../ground/cell-conditions';

export const MAX_QUERY_LENGTH = 200;
export const DEFAULT_RESULT_LIMIT = 50;
export const MAX_RESULT_LIMIT = 200;
export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 50;

export const queryTextSchema = textSchema.max(MAX_QUERY_LENGTH);

export interface SearchRequest {
  text: string;
  layerId?: string;
  commodity?: string;
  /** Keeps the results within `radiusKm`, nearest first. */
  near?: { lat: number; lon: number; radiusKm: number };
  limit: number;
  includesProLayers: boolean;
}

const searchResultSchema = latLonSchema.extend({
  /** A `settlement` is from the bundled gazetteer and has no record. */
  kind: z.enum(['claim', 'feature', 'holder', 'settlement', 'cell', 'coordinate']),
  /** The catalog layer of a claim or a feature. */
  layerId: z.string().nullable(),
  /** The tenure ID, the feature's ID, the holder's name or the cell ID. */
  id: z.string(),
  name: z.string(),
  detail: z.string().nullable(),
  category: z.string().nullable(),
  bounds: boundsSchema,
  /** Set on a claim, which is always one that the registry lists. */
  title: titleSummarySchema.nullable(),
  /** From the centre of a Near me search to the nearest part of the result. */
  course: z.object({ distanceMetres: z.number(), bearingDegrees: z.number() }).nullable(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchResponseSchema = z.object({
  results: z.array(searchResultSchema),
  hasMore: z.boolean(),
  /** True when nothing matched as typed, and the results differ from the text by one letter. */
  isTypoMatch: z.boolean(),
  /** Why text that is meant as a coordinate is not one, in the user's words. */
  coordinateProblem: z.string().nullable(),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;
