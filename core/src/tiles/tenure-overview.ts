import type { Feature, MultiPolygon } from 'geojson';
import type { ClaimRecord, TenureRight } from '../claims/claim';
import { toEpochDay, type CalendarDate } from '../time/calendar-date';
import {
  buildOverview,
  type OverviewArea,
  type OverviewOptions,
  type OverviewRegion,
} from './overview';
import { groupAreasByTile, projectArea } from './projected-area';
import { unprojectPoint, type Point, type Tile } from './tile-coordinates';
import type { TenureTileProperties } from './tile-properties';

/** One overview pixel is two pixels on screen. */
export const OVERVIEW_PIXELS_PER_SIDE = 256;

export type TenureTitle = Pick<
  ClaimRecord,
  'tenureId' | 'kind' | 'tenureRight' | 'expiresAt' | 'geometry'
>;

export interface TenureArea extends OverviewArea<TenureTileProperties> {
  tenureId: string;
}

/** More days than separate any two calendar dates. */
const MAX_DAY_COUNT = 10_000_000;

/** From the highest: future dates, soonest first; titles not coloured by date; past dates. */
function getPriority({ kind, expiryDay }: TenureTileProperties, todayDay: number): number {
  if (kind !== 'claim' || expiryDay === undefined) return MAX_DAY_COUNT;
  const daysLeft = expiryDay - todayDay;
  return daysLeft < 0 ? MAX_DAY_COUNT + daysLeft : 2 * MAX_DAY_COUNT - daysLeft;
}

/** Returns a function that projects one title, so that a caller can stream its titles. */
export function createTenureProjector(today: CalendarDate): (title: TenureTitle) => TenureArea {
  const todayDay = toEpochDay(today);
  const propertiesByKey = new Map<string, TenureTileProperties>();
  return ({ tenureId, kind, tenureRight, expiresAt, geometry }) => {
    const key = `${kind} ${tenureRight} ${expiresAt}`;
    let overviewProperties = propertiesByKey.get(key);
    if (!overviewProperties) {
      overviewProperties = { kind, right: tenureRight };
      if (expiresAt !== null) overviewProperties.expiryDay = toEpochDay(expiresAt);
      propertiesByKey.set(key, overviewProperties);
    }
    const { polygons, box } = projectArea(geometry);
    const priority = getPriority(overviewProperties, todayDay);
    return { tenureId, polygons, box, overviewProperties, priority, isAlwaysDrawn: true };
  };
}

/** Rasterises each tenure right apart, so that hiding one leaves no gap in another. */
export function buildTenureOverview(
  areas: TenureArea[],
  tile: Tile,
  options: OverviewOptions,
): OverviewRegion<TenureTileProperties>[] {
  const areasByRight: Record<TenureRight, TenureArea[]> = { mineral: [], placer: [], coal: [] };
  for (const area of areas) areasByRight[area.overviewProperties.right].push(area);
  return Object.values(areasByRight)
    .filter((areasOfRight) => areasOfRight.length > 0)
    .flatMap((areasOfRight) => buildOverview(areasOfRight, tile, options));
}

export interface TenureOverviewTile {
  tile: Tile;
  /** In WGS 84, cut at the tile's edge. */
  features: Feature<MultiPolygon, TenureTileProperties>[];
}

/**
 * Yields the overview of each tile with held ground, from zoom 0 to `maxZoom`, as GeoJSON. A tile's
 * resolution is halved until it has at most `maxFeaturesPerTile` features, or one pixel.
 */
export function* listTenureOverviewTiles(
  areas: TenureArea[],
  { maxZoom, maxFeaturesPerTile }: { maxZoom: number; maxFeaturesPerTile: number },
): Generator<TenureOverviewTile> {
  for (const { tile, areas: tileAreas } of groupAreasByTile(areas, maxZoom)) {
    let pixelsPerSide = OVERVIEW_PIXELS_PER_SIDE;
    let regions = buildTenureOverview(tileAreas, tile, { pixelsPerSide, hasMargin: false });
    while (regions.length > maxFeaturesPerTile && pixelsPerSide > 1) {
      pixelsPerSide /= 2;
      regions = buildTenureOverview(tileAreas, tile, { pixelsPerSide, hasMargin: false });
    }
    const features = regions.map((region) => toGeoJsonFeature(region, tile, pixelsPerSide));
    if (features.length > 0) yield { tile, features };
  }
}

function toGeoJsonFeature(
  { properties, polygons }: OverviewRegion<TenureTileProperties>,
  tile: Tile,
  pixelsPerSide: number,
): Feature<MultiPolygon, TenureTileProperties> {
  const toWorldPoint = ([x, y]: Point): Point => [
    (tile.x + x / pixelsPerSide) / 2 ** tile.z,
    (tile.y + y / pixelsPerSide) / 2 ** tile.z,
  ];
  // GeoJSON winds its rings in the opposite direction to vector tiles.
  const coordinates = polygons.map((rings) =>
    rings.map((ring) => ring.map(toWorldPoint).map(unprojectPoint).reverse()),
  );
  return { type: 'Feature', properties, geometry: { type: 'MultiPolygon', coordinates } };
}
