import { z } from 'zod';
import type { GeodataStore } from '../geodata/geodata-store';
import { expandBounds, getPointBounds } from '../geometry/bounds';
import { measureCourse } from '../geometry/geodesy';
import { containsPoint, findNearestPoint } from '../geometry/nearest-point';
import { latLonSchema, type Geometry, type LatLon } from '../geometry/types';
import { PROVINCES } from '../provinces/provinces';
import { compareTitles, titleSummarySchema, toTitleSummary } from './cell-conditions';
import {
  compareRestrictions,
  getRestriction,
  listMissingGroundLayers,
  listRestrictionLayers,
  restrictionSchema,
} from './restrictions';

/** Boundaries are looked for within this distance. */
const BOUNDARY_SEARCH_METRES = 500;

const placementSchema = z.object({ isInside: z.boolean(), boundaryMetres: z.number() });
type Placement = z.infer<typeof placementSchema>;

/** The titles and restrictions that contain `point` or have a boundary near it. */
export const groundStatusSchema = z.object({
  point: latLonSchema,
  /** Legacy claims first. */
  titles: z.array(titleSummarySchema.extend(placementSchema.shape)),
  restrictions: z.array(restrictionSchema.extend(placementSchema.shape)),
  /** Tenure and restriction layers without data. */
  missingLayerNames: z.array(z.string()),
});
export type GroundStatus = z.infer<typeof groundStatusSchema>;

function measurePlacement(point: LatLon, geometry: Geometry): Placement {
  const { distanceMetres } = measureCourse(point, findNearestPoint(point, geometry));
  return { isInside: containsPoint(geometry, point), boundaryMetres: Math.floor(distanceMetres) };
}

function isNear({ isInside, boundaryMetres }: Placement): boolean {
  return isInside || boundaryMetres <= BOUNDARY_SEARCH_METRES;
}

/** Answers from the polygons, not from the cells that they cover. */
export async function getGroundStatus(store: GeodataStore, point: LatLon): Promise<GroundStatus> {
  const { province } = store;
  const { tenureRights } = PROVINCES[province];
  const bounds = expandBounds(getPointBounds(point), BOUNDARY_SEARCH_METRES);
  const [loadedLayerIds, claims, features] = await Promise.all([
    store.listLoadedLayerIds(),
    store.listHeldClaims(bounds),
    store.listFeatures(
      listRestrictionLayers(province, tenureRights).map((layer) => layer.id),
      bounds,
    ),
  ]);
  const titles = claims
    .filter((claim) => tenureRights.includes(claim.tenureRight))
    .map((claim) => ({ ...toTitleSummary(claim), ...measurePlacement(point, claim.geometry) }));
  const restrictions = features.flatMap((feature) => {
    const restriction = getRestriction(feature, tenureRights);
    return restriction && restriction.effect !== 'designated'
      ? [{ ...restriction, ...measurePlacement(point, feature.geometry) }]
      : [];
  });
  return {
    point,
    titles: titles.filter(isNear).sort(compareTitles),
    restrictions: restrictions.filter(isNear).sort(compareRestrictions),
    missingLayerNames: listMissingGroundLayers(province, tenureRights, loadedLayerIds).map(
      (layer) => layer.name,
    ),
  };
}

/** Returns the distance to the nearest boundary, or null when none was found. */
export function getNearestBoundaryMetres({ titles, restrictions }: GroundStatus): number | null {
  const distances = [...titles, ...restrictions].map(({ boundaryMetres }) => boundaryMetres);
  return distances.length > 0 ? Math.min(...distances) : null;
}

/**
 * Says whether `status` holds for a user at `position`. It does not when a boundary is closer than
 * the GPS accuracy plus the distance that the user has moved since `status` was computed.
 */
export function isGroundStatusCertain(
  status: GroundStatus,
  position: LatLon,
  accuracyMetres: number | null,
): boolean {
  if (accuracyMetres === null) return false;
  const uncertaintyMetres = accuracyMetres + measureCourse(status.point, position).distanceMetres;
  return (
    uncertaintyMetres <
    Math.min(getNearestBoundaryMetres(status) ?? Infinity, BOUNDARY_SEARCH_METRES)
  );
}
