import { z } from 'zod';
import type { ClaimRecord } from '../claims/claim';
import { areaGeometrySchema, listPolygons, type AreaGeometry } from '../geometry/types';
import type { CellKey } from '../grids/staking-grid';
import { titleSummarySchema } from '../ground/cell-conditions';
import type { ProvinceCode } from '../provinces/province-config';
import { PROVINCES } from '../provinces/provinces';
import { MAX_OUTLINE_POSITION_COUNT, outlineCells } from './outline-cells';

export const HOLDER_PAGE_SIZE = 100;
export const MAX_HOLDER_PAGE_SIZE = 1000;
/** Up to this many titles are drawn with their own polygons. */
const MAX_EXACT_TITLE_COUNT = 500;

/** The listed titles whose `holderNames` include a name. */
export interface HolderStore {
  province: ProvinceCode;
  getHolderTotals(holderName: string): Promise<{ titleCount: number; areaHectares: number }>;
  /** In no particular order. */
  listHolderCellKeys(holderName: string): Promise<CellKey[]>;
  /** By `expiresAt`, with null last, and then by tenure ID. */
  listHolderClaims(holderName: string, offset: number, limit: number): Promise<ClaimRecord[]>;
}

export const holderSummarySchema = z.object({
  titleCount: z.int(),
  areaHectares: z.number(),
  /** Covers every title. It has no polygons when `titleCount` is 0. */
  outline: areaGeometrySchema,
  /** True when `outline` is rounded out to cells or blocks of cells. */
  isGeneralized: z.boolean(),
});
export type HolderSummary = z.infer<typeof holderSummarySchema>;

const holderTitleSchema = titleSummarySchema.extend({
  name: z.string().nullable(),
  areaHectares: z.number(),
});
export type HolderTitle = z.infer<typeof holderTitleSchema>;

export const holderPageSchema = z.object({
  titles: z.array(holderTitleSchema),
  /** Null on the last page. */
  nextOffset: z.int().nullable(),
});
export type HolderPage = z.infer<typeof holderPageSchema>;

export async function getHolderSummary(
  store: HolderStore,
  holderName: string,
): Promise<HolderSummary> {
  const totals = await store.getHolderTotals(holderName);
  if (totals.titleCount <= MAX_EXACT_TITLE_COUNT) {
    const claims = await store.listHolderClaims(holderName, 0, MAX_EXACT_TITLE_COUNT);
    const coordinates = claims.flatMap((claim) => listPolygons(claim.geometry));
    const outline: AreaGeometry = { type: 'MultiPolygon', coordinates };
    if (coordinates.flat(2).length <= MAX_OUTLINE_POSITION_COUNT)
      return { ...totals, outline, isGeneralized: false };
  }
  const cellKeys = await store.listHolderCellKeys(holderName);
  const outline = outlineCells(PROVINCES[store.province].grid, cellKeys);
  return { ...totals, outline, isGeneralized: true };
}

/** Lists the holder's titles, the next due first. */
export async function getHolderPage(
  store: HolderStore,
  holderName: string,
  offset: number,
  limit: number,
): Promise<HolderPage> {
  const claims = await store.listHolderClaims(holderName, offset, limit + 1);
  return {
    titles: claims.slice(0, limit).map((claim) => holderTitleSchema.parse(claim)),
    nextOffset: claims.length > limit ? offset + limit : null,
  };
}
