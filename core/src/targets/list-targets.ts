import { FACTOR_IDS, listFactorLayerIds } from '../assessment/factors';
import type { FeatureRecord } from '../features/feature';
import type { GeodataStore } from '../geodata/geodata-store';
import { getBounds, getBoundsCentre, mergeBounds } from '../geometry/bounds';
import type { Bounds, LatLon } from '../geometry/types';
import {
  getCellBounds,
  getCellKeyAt,
  toCell,
  toCellKey,
  type CellKey,
} from '../grids/staking-grid';
import { getCellConditions, type CellCondition } from '../ground/cell-conditions';
import { listMissingGroundLayers } from '../ground/restrictions';
import { isClearlyInProvince } from '../provinces/province-border';
import type { ProvinceCode } from '../provinces/province-config';
import { getProvinceDate, PROVINCES } from '../provinces/provinces';
import type { Target, TargetGround, TargetPage, TargetRequest } from './target';
import { DISTRICT_COUNT_ATTRIBUTE, getReasonAttribute } from './target-features';
import { getSquareBounds } from './target-grid';

const PAGE_SIZE = 20;
/** Bounds the work of one "open ground only" request when most candidates are restricted. */
const MAX_BATCH_COUNT = 5;

export interface RankedTarget extends FeatureRecord {
  /** The `offset` that selects this target first. Only a store that skips targets gives it. */
  rankOffset?: number;
}

export interface TargetStore extends GeodataStore {
  /**
   * Selects features of `TARGET_LAYER_ID` by `value` descending and then `id`, that have `commodity`
   * and lie in `bounds`, from `offset` on. With `isOpenGroundOnly` it may skip those whose squares a
   * listed mineral title overlaps.
   */
  listRankedTargets(request: TargetRequest, limit: number): Promise<RankedTarget[]>;
  /** Returns a store that checks the cells in `boundsList` with fewer queries than this one. */
  createScopedStore?(boundsList: Bounds[]): GeodataStore;
}

/** Returns the staking cells that the square around `centre` overlaps. */
function listOverlappedCellKeys(province: ProvinceCode, centre: LatLon): CellKey[] {
  const { grid } = PROVINCES[province];
  const [west, south, east, north] = getSquareBounds(centre);
  const first = toCell(getCellKeyAt(grid, { lat: south, lon: east }));
  const last = toCell(getCellKeyAt(grid, { lat: north, lon: west }));
  const cellKeys: CellKey[] = [];
  for (let row = first.row; row <= last.row; row++)
    for (let column = first.column; column <= last.column; column++)
      cellKeys.push(toCellKey({ column, row }));
  return cellKeys;
}

function summarizeGround(
  province: ProvinceCode,
  centre: LatLon,
  cells: CellCondition[],
  now: Date,
): TargetGround {
  const today = getProvinceDate(province, now);
  const cellsWithoutTitle = cells.filter(({ heldBy }) => heldBy.length === 0);
  const unheldCells = cellsWithoutTitle.filter(({ restrictions }) => restrictions.length === 0);
  return {
    heldCellCount: cells.length - cellsWithoutTitle.length,
    restrictedCellCount: cellsWithoutTitle.length - unheldCells.length,
    unheldCellKeys: unheldCells.map(({ cellKey }) => cellKey),
    hasRecentLapse: unheldCells.some(
      ({ recentLapse }) => recentLapse !== null && (recentLapse.reopening?.date ?? today) >= today,
    ),
    isClearlyInProvince: isClearlyInProvince(province, centre),
  };
}

function toTarget(feature: FeatureRecord, centre: LatLon, ground: TargetGround): Target {
  const districtCount = feature.attributes[DISTRICT_COUNT_ATTRIBUTE];
  return {
    id: feature.id,
    name: feature.name ?? 'Unnamed target',
    centre,
    score: Math.round(feature.value ?? 0),
    commodities: feature.commodities,
    reasons: FACTOR_IDS.flatMap((factorId) => {
      const text = feature.attributes[getReasonAttribute(factorId)];
      return text === undefined ? [] : [{ factorId, text }];
    }),
    districtOccurrenceCount: districtCount === undefined ? null : Number(districtCount),
    ground,
  };
}

/** Checks the ground of all of `features` together. */
async function checkTargets(
  store: TargetStore,
  features: FeatureRecord[],
  now: Date,
): Promise<Target[]> {
  const { province } = store;
  const { grid } = PROVINCES[province];
  const squares = features.map((feature) => {
    const centre = getBoundsCentre(getBounds(feature.geometry));
    return { feature, centre, cellKeys: listOverlappedCellKeys(province, centre) };
  });
  const boundsList = squares.map(({ cellKeys }) =>
    mergeBounds(cellKeys.map((cellKey) => getCellBounds(grid, cellKey))),
  );
  const { cells } = await getCellConditions(
    store.createScopedStore?.(boundsList) ?? store,
    [...new Set(squares.flatMap(({ cellKeys }) => cellKeys))],
    'mineral',
    now,
  );
  return squares.map(({ feature, centre, cellKeys }) => {
    const squareCells = cells.filter(({ cellKey }) => cellKeys.includes(cellKey));
    return toTarget(feature, centre, summarizeGround(province, centre, squareCells, now));
  });
}

function isUnobstructed({ ground }: Target): boolean {
  return ground.heldCellCount + ground.restrictedCellCount === 0;
}

/** Returns a page of ranked targets. Their ground is checked now, against the store's current titles and restrictions. */
export async function listTargets(
  store: TargetStore,
  request: TargetRequest,
  now: Date,
): Promise<TargetPage> {
  const { province } = store;
  const loadedLayerIds = await store.listLoadedLayerIds();

  const targets: Target[] = [];
  let offset: number | null = request.offset;
  for (let batchCount = 0; batchCount < MAX_BATCH_COUNT; batchCount++) {
    const features = await store.listRankedTargets({ ...request, offset }, PAGE_SIZE + 1);
    const batch = await checkTargets(store, features.slice(0, PAGE_SIZE), now);
    targets.push(...(request.isOpenGroundOnly ? batch.filter(isUnobstructed) : batch));
    const nextFeature: RankedTarget | undefined = features[PAGE_SIZE];
    offset = nextFeature ? (nextFeature.rankOffset ?? offset + PAGE_SIZE) : null;
    if (offset === null || targets.length >= PAGE_SIZE / 2) break;
  }

  return {
    targets,
    nextOffset: offset,
    missingFactorIds: FACTOR_IDS.filter((factorId) =>
      listFactorLayerIds(province, factorId).every((id) => !loadedLayerIds.includes(id)),
    ),
    missingGroundLayerNames: listMissingGroundLayers(province, ['mineral'], loadedLayerIds).map(
      ({ name }) => name,
    ),
  };
}
