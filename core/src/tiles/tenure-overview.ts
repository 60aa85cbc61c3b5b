import type { ClaimRecord, TenureRight } from '../claims/claim';
import { toEpochDay, type CalendarDate } from '../time/calendar-date';
import {
  buildOverview,
  type OverviewArea,
  type OverviewOptions,
  type OverviewRegion,
} from './overview';
import { projectArea } from './projected-area';
import type { Tile } from './tile-coordinates';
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
