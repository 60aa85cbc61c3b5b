import { z } from 'zod';
import { featureRecordSchema, type FeatureRecord } from '../features/feature';
import { removeCopiedOriginals } from '../features/remove-copied-originals';
import type { GeodataStore } from '../geodata/geodata-store';
import { expandBounds, getPointBounds, intersectsBounds } from '../geometry/bounds';
import { containsPoint, measureCourseToGeometry } from '../geometry/nearest-point';
import type { LatLon } from '../geometry/types';
import { getCellKeyAt } from '../grids/staking-grid';
import { compareTitles, titleSummarySchema, toTitleSummary } from '../ground/cell-conditions';
import { listLayerIdsByRole } from '../layers/catalog';
import { isClearlyInProvince } from '../provinces/province-border';
import { PROVINCES } from '../provinces/provinces';
import { compareText } from '../search/rank-candidates';
import { getCellStatus, cellStatusSchema } from './cell-status';

export const NEARBY_RADIUS_METRES = 500;
/** A drilled deposit has hundreds of holes within the radius. */
const MAX_GROUP_FEATURE_COUNT = 25;

const UNIT_ROLES = ['bedrock', 'surficial'] as const;
const NEARBY_ROLES = ['occurrences', 'geochemistry', 'drill-holes', 'mines', 'workings'] as const;
export type FeatureRole = (typeof UNIT_ROLES)[number] | (typeof NEARBY_ROLES)[number];

const nearbyFeatureSchema = featureRecordSchema
  .pick({ layerId: true, id: true, name: true, category: true, commodities: true, value: true })
  .extend({ distanceMetres: z.number(), bearingDegrees: z.number() });
export type NearbyFeature = z.infer<typeof nearbyFeatureSchema>;

const featureGroupSchema = z.object({
  role: z.enum([...UNIT_ROLES, ...NEARBY_ROLES]),
  /** False when no layer of the role is loaded. An empty group then means "no data", not "none". */
  hasData: z.boolean(),
  totalCount: z.int(),
  /** The nearest of them, nearest first. */
  features: z.array(nearbyFeatureSchema),
});
export type FeatureGroup = z.infer<typeof featureGroupSchema>;

export const pointReportSchema = z.object({
  /** The cell for each right that can be staked. Empty outside the province. */
  ground: z.array(cellStatusSchema),
  /** The titles of every right whose polygons contain the point. */
  titlesAtPoint: z.array(titleSummarySchema),
  /** The bedrock and the surficial unit under the point. */
  units: z.array(featureGroupSchema),
  /** What lies within `NEARBY_RADIUS_METRES`. */
  nearby: z.array(featureGroupSchema),
});
export type PointReport = z.infer<typeof pointReportSchema>;

function measureFeatures(point: LatLon, features: FeatureRecord[]): NearbyFeature[] {
  return features
    .map(({ layerId, id, name, category, commodities, value, geometry }) => ({
      layerId,
      id,
      name,
      category,
      commodities,
      value,
      ...measureCourseToGeometry(point, geometry),
    }))
    .sort(
      (a, b) =>
        a.distanceMetres - b.distanceMetres ||
        compareText(`${a.layerId}/${a.id}`, `${b.layerId}/${b.id}`),
    );
}

/** Answers "what is here" for `point`. */
export async function getPointReport(
  store: GeodataStore,
  point: LatLon,
  now: Date,
): Promise<PointReport> {
  const { province } = store;
  const { grid, tenureRights, bounds: provinceBounds } = PROVINCES[province];
  const pointBounds = getPointBounds(point);
  const listRoleLayerIds = (roles: readonly FeatureRole[]): string[] =>
    roles.flatMap((role) => listLayerIdsByRole(province, role));

  const [loadedLayerIds, claims, unitRecords, nearbyRecords] = await Promise.all([
    store.listLoadedLayerIds(),
    store.listHeldClaims(pointBounds),
    store.listFeatures(listRoleLayerIds(UNIT_ROLES), pointBounds),
    store.listFeatures(
      listRoleLayerIds(NEARBY_ROLES),
      expandBounds(pointBounds, NEARBY_RADIUS_METRES),
    ),
  ]);
  const titlesAtPoint = claims
    .filter((claim) => containsPoint(claim.geometry, point))
    .map(toTitleSummary)
    .sort(compareTitles);
  const features = measureFeatures(point, [
    ...unitRecords.filter((unit) => containsPoint(unit.geometry, point)),
    ...removeCopiedOriginals(nearbyRecords),
  ]).filter(({ distanceMetres }) => distanceMetres <= NEARBY_RADIUS_METRES);

  function createGroup(role: FeatureRole): FeatureGroup {
    const layerIds = listLayerIdsByRole(province, role);
    const groupFeatures = features.filter(({ layerId }) => layerIds.includes(layerId));
    return {
      role,
      hasData: layerIds.some((layerId) => loadedLayerIds.includes(layerId)),
      totalCount: groupFeatures.length,
      features: groupFeatures.slice(0, MAX_GROUP_FEATURE_COUNT),
    };
  }

  const evidence = {
    titlesAtPoint,
    isPossiblyOutsideProvince: !isClearlyInProvince(province, point),
  };
  const ground = await Promise.all(
    (intersectsBounds(provinceBounds, pointBounds) ? tenureRights : []).map((tenureRight) =>
      getCellStatus(store, getCellKeyAt(grid, point), tenureRight, evidence, now),
    ),
  );
  return {
    ground,
    titlesAtPoint,
    units: UNIT_ROLES.map(createGroup),
    nearby: NEARBY_ROLES.map(createGroup),
  };
}
