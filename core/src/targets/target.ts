import { z } from 'zod';
import { textSchema } from '../api/params';
import { FACTOR_IDS } from '../assessment/factors';
import { latLonSchema } from '../geometry/types';
import { findLayer } from '../layers/catalog';
import type { ProvinceCode } from '../provinces/province-config';

/** Each feature of this layer is one target, at the centre of its square. */
export const TARGET_LAYER_ID = 'heatmap';

export function hasTargets(province: ProvinceCode): boolean {
  return findLayer(province, TARGET_LAYER_ID) !== undefined;
}

const { lat, lon } = latLonSchema.shape;

export const targetRequestSchema = z.object({
  commodity: textSchema.min(1).max(60).optional(),
  /** Keeps the targets in which no cell is held or restricted. */
  isOpenGroundOnly: z.boolean().default(false),
  bounds: z.tuple([lon, lat, lon, lat]).optional(),
  /** 0, or the `nextOffset` of the previous page. */
  offset: z.int().min(0).max(1_000_000).default(0),
});
export type TargetRequest = z.infer<typeof targetRequestSchema>;

/** The staking cells that a target's square overlaps. A cell is counted once: held, or else restricted. */
const targetGroundSchema = z.object({
  heldCellCount: z.int(),
  restrictedCellCount: z.int(),
  /** The other cells. */
  unheldCellKeys: z.array(z.int()),
  /** True when one of `unheldCellKeys` may not have been reopened. */
  hasRecentLapse: z.boolean(),
  isClearlyInProvince: z.boolean(),
});
export type TargetGround = z.infer<typeof targetGroundSchema>;

const targetSchema = z.object({
  id: z.string(),
  name: z.string(),
  centre: latLonSchema,
  score: z.int(),
  commodities: z.array(z.string()),
  /** One for each source that agrees. */
  reasons: z.array(z.object({ factorId: z.enum(FACTOR_IDS), text: z.string() })),
  /** The gold occurrences within `DISTRICT_RADIUS_METRES`. Null for a target that was stored without the count. */
  districtOccurrenceCount: z.int().nullable(),
  ground: targetGroundSchema,
});
export type Target = z.infer<typeof targetSchema>;

export const targetPageSchema = z.object({
  /** The best first. A page can be short, or empty, and still have a `nextOffset`. */
  targets: z.array(targetSchema),
  nextOffset: z.int().nullable(),
  /** The sources of which no layer is loaded. */
  missingFactorIds: z.array(z.enum(FACTOR_IDS)),
  /** Tenure and restriction layers without data. Unless this is empty, no target may be called open. */
  missingGroundLayerNames: z.array(z.string()),
});
export type TargetPage = z.infer<typeof targetPageSchema>;
