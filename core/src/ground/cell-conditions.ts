import { z } from 'zod';
import { claimRecordSchema, type ClaimRecord, type TenureRight } from '../claims/claim';
import type { FeatureRecord } from '../features/feature';
import { listUndecidedClaims, type GeodataStore } from '../geodata/geodata-store';
import { getBounds, intersectsBounds, mergeBounds } from '../geometry/bounds';
import { isAreaGeometry, type Bounds } from '../geometry/types';
import { measureCellOverlap } from '../grids/cell-overlap';
import {
  getCellBounds,
  getCellId,
  toCell,
  type CellKey,
  type StakingGrid,
} from '../grids/staking-grid';
import type { ProvinceCode } from '../provinces/province-config';
import { getProvinceDate, PROVINCES } from '../provinces/provinces';
import { addDays, calendarDateSchema, type CalendarDate } from '../time/calendar-date';
import { getReopening, reopeningSchema } from './reopening';
import {
  compareRestrictions,
  getRestriction,
  hasDesignatedAreas,
  listMissingGroundLayers,
  listRestrictionLayers,
  restrictionSchema,
  type Restriction,
} from './restrictions';

/** A lapse this recent is reported, since the registry may not have reopened the cell. */
export const RECENT_LAPSE_DAYS = 15;
/** A restriction is reported from about 200 m² of overlap. */
const MIN_RESTRICTION_FRACTION = 0.001;
/** Cells are read in square batches of this side, so that scattered cells do not load what lies between them. */
const BATCH_SIDE_CELLS = 32;

export const titleSummarySchema = claimRecordSchema.pick({
  tenureId: true,
  kind: true,
  tenureRight: true,
  typeLabel: true,
  holder: true,
  isLegacy: true,
  expiresAt: true,
});
export type TitleSummary = z.infer<typeof titleSummarySchema>;

const cellConditionSchema = z.object({
  cellKey: z.int(),
  cellId: z.string(),
  /** The titles of the requested right that hold the cell. */
  heldBy: z.array(titleSummarySchema),
  /** Closed and conditional ground that overlaps the cell. */
  restrictions: z.array(restrictionSchema),
  /** True when the right may only be staked in designated areas, and the cell is in none. */
  isOutsideDesignatedArea: z.boolean(),
  /** Set on an unheld cell that lapsed recently. `reopening` may be in the past. */
  recentLapse: z
    .object({
      tenureId: z.string(),
      removedAt: calendarDateSchema,
      reopening: reopeningSchema.nullable(),
    })
    .nullable(),
});
export type CellCondition = z.infer<typeof cellConditionSchema>;

export const cellConditionsSchema = z.object({
  /** In the order of the request. */
  cells: z.array(cellConditionSchema),
  /** Tenure and restriction layers without data. Unless this is empty, no cell may be called open. */
  missingLayerNames: z.array(z.string()),
});
export type CellConditions = z.infer<typeof cellConditionsSchema>;

export function toTitleSummary(claim: ClaimRecord): TitleSummary {
  return titleSummarySchema.parse(claim);
}

/** Orders titles with legacy claims first, since they take precedence, and then by number. */
export function compareTitles(a: TitleSummary, b: TitleSummary): number {
  return Number(b.isLegacy) - Number(a.isLegacy) || (a.tenureId < b.tenureId ? -1 : 1);
}

function splitIntoBatches(cellKeys: CellKey[]): CellKey[][] {
  const batches = new Map<string, CellKey[]>();
  for (const cellKey of cellKeys) {
    const { column, row } = toCell(cellKey);
    const batchId = `${Math.floor(column / BATCH_SIDE_CELLS)}/${Math.floor(row / BATCH_SIDE_CELLS)}`;
    const batch = batches.get(batchId) ?? [];
    batch.push(cellKey);
    batches.set(batchId, batch);
  }
  return [...batches.values()];
}

/** Returns a function that lists the restrictions among `features` that overlap a cell. */
function createRestrictionFinder(
  grid: StakingGrid,
  features: FeatureRecord[],
  tenureRight: TenureRight,
): (cellKey: CellKey) => Restriction[] {
  const areas = features
    .flatMap((feature) => {
      const restriction = getRestriction(feature, [tenureRight]);
      const { geometry } = feature;
      return restriction && isAreaGeometry(geometry)
        ? [{ restriction, geometry, bounds: getBounds(geometry) }]
        : [];
    })
    .sort((a, b) => compareRestrictions(a.restriction, b.restriction));
  return (cellKey) => {
    const cellBounds = getCellBounds(grid, cellKey);
    return areas
      .filter(
        ({ bounds, geometry }) =>
          intersectsBounds(bounds, cellBounds) &&
          measureCellOverlap(grid, cellKey, geometry) >= MIN_RESTRICTION_FRACTION,
      )
      .map(({ restriction }) => restriction);
  };
}

/** A title, or a part of one, that no longer holds `cellKeys`. */
type Release = Pick<
  ClaimRecord,
  'tenureId' | 'tenureRight' | 'cellKeys' | 'expiresAt' | 'removedAt'
>;

/** An undecided title loses its due date, so that no reopening time is given for its ground. */
async function listRemovals(
  store: GeodataStore,
  bounds: Bounds,
  since: CalendarDate,
): Promise<Release[]> {
  const claims = await store.listRemovedClaims(bounds, since);
  if (claims.length === 0) return [];
  const undecidedClaims = await listUndecidedClaims(store, bounds);
  const undecidedIds = new Set(undecidedClaims.map((claim) => claim.tenureId));
  return claims.map((claim) =>
    undecidedIds.has(claim.tenureId) ? { ...claim, expiresAt: null } : claim,
  );
}

function toRecentLapse(province: ProvinceCode, releases: Release[]): CellCondition['recentLapse'] {
  const getSortKey = ({ removedAt, tenureId }: Release): string => `${removedAt} ${tenureId}`;
  const [latest] = releases.sort((a, b) => (getSortKey(a) < getSortKey(b) ? 1 : -1));
  if (!latest?.removedAt) return null;
  return {
    tenureId: latest.tenureId,
    removedAt: latest.removedAt,
    reopening: getReopening({ ...latest, province }),
  };
}

/** Says of each cell what stands between it and staking `tenureRight` on it. */
export async function getCellConditions(
  store: GeodataStore,
  cellKeys: CellKey[],
  tenureRight: TenureRight,
  now: Date,
): Promise<CellConditions> {
  const { province } = store;
  const { grid } = PROVINCES[province];
  const loadedLayerIds = await store.listLoadedLayerIds();
  const restrictionLayers = listRestrictionLayers(province, [tenureRight]).filter((layer) =>
    loadedLayerIds.includes(layer.id),
  );
  const needsDesignatedArea = restrictionLayers.some((layer) =>
    hasDesignatedAreas(layer, tenureRight),
  );
  const lapsedSince = addDays(getProvinceDate(province, now), -RECENT_LAPSE_DAYS);
  // No due date applies to cells that a title gave up.
  const reductions = (await store.listReductions(lapsedSince)).map((reduction) => ({
    ...reduction,
    expiresAt: null,
  }));

  const conditionsByCellKey = new Map<CellKey, CellCondition>();
  for (const batch of splitIntoBatches(cellKeys)) {
    const bounds = mergeBounds(batch.map((cellKey) => getCellBounds(grid, cellKey)));
    const [heldClaims, removals, features] = await Promise.all([
      store.listHeldClaims(bounds),
      listRemovals(store, bounds, lapsedSince),
      store.listFeatures(
        restrictionLayers.map((layer) => layer.id),
        bounds,
      ),
    ]);
    const releases = [...removals, ...reductions];
    const findRestrictions = createRestrictionFinder(grid, features, tenureRight);
    for (const cellKey of batch) {
      const coversCell = (claim: Release): boolean =>
        claim.tenureRight === tenureRight && claim.cellKeys.includes(cellKey);
      const heldBy = heldClaims.filter(coversCell).map(toTitleSummary).sort(compareTitles);
      const restrictions = findRestrictions(cellKey);
      conditionsByCellKey.set(cellKey, {
        cellKey,
        cellId: getCellId(grid, cellKey),
        heldBy,
        restrictions: restrictions.filter(({ effect }) => effect !== 'designated'),
        isOutsideDesignatedArea:
          needsDesignatedArea && !restrictions.some(({ effect }) => effect === 'designated'),
        recentLapse:
          heldBy.length > 0 ? null : toRecentLapse(province, releases.filter(coversCell)),
      });
    }
  }
  return {
    cells: cellKeys.flatMap((cellKey) => conditionsByCellKey.get(cellKey) ?? []),
    missingLayerNames: listMissingGroundLayers(province, [tenureRight], loadedLayerIds).map(
      (layer) => layer.name,
    ),
  };
}
