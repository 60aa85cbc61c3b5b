import { FACTOR_IDS, listFactorLayerIds } from '../assessment/factors';
import type { FeatureRecord } from '../features/feature';
import type { GeodataStore } from '../geodata/geodata-store';
import { getBounds, getBoundsCentre } from '../geometry/bounds';
import type { LatLon } from '../geometry/types';
import { getCellKeyAt, toCell, toCellKey, type CellKey } from '../grids/staking-grid';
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

export interface TargetStore extends GeodataStore {
  /**
   * Selects features of `TARGET_LAYER_ID` by `value` descending and then `id`, that have `commodity`
   * and lie in `bounds`. With `isOpenGroundOnly` it may skip those whose squares a listed mineral
   * title overlaps, and `offset` then counts the rest.
   */
  listRankedTargets(request: TargetRequest, limit: number): Promise<FeatureRecord[]>;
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

async function toTarget(store: GeodataStore, feature: FeatureRecord, now: Date): Promise<Target> {
  const centre = getBoundsCentre(getBounds(feature.geometry));
  const cellKeys = listOverlappedCellKeys(store.province, centre);
  const { cells } = await getCellConditions(store, cellKeys, 'mineral', now);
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
    ground: summarizeGround(store.province, centre, cells, now),
  };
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
  // Every target's check asks for the loaded layers.
  const checkStore = { ...store, listLoadedLayerIds: async () => loadedLayerIds };

  const targets: Target[] = [];
  let offset: number | null = request.offset;
  for (let batchCount = 0; batchCount < MAX_BATCH_COUNT; batchCount++) {
    const features = await store.listRankedTargets({ ...request, offset }, PAGE_SIZE + 1);
    const batch = await Promise.all(
      features.slice(0, PAGE_SIZE).map((feature) => toTarget(checkStore, feature, now)),
    );
    targets.push(...(request.isOpenGroundOnly ? batch.filter(isUnobstructed) : batch));
    offset = features.length > PAGE_SIZE ? offset + PAGE_SIZE : null;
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
