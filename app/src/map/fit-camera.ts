import type { Bounds } from '@mining-claims/core/geometry/types';
import type { Camera, Viewport } from '../platform/map-view';

/** The map's size in points, and how much of its top and bottom is covered. */
export interface MapFrame {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

/** The world's width in points at zoom 0. */
const WORLD_SIZE = 512;
const MARGIN = 32;
const EQUATOR_METRES = 40_075_017;
/** A subject that would fill the frame this many zoom levels further in is too small to see. */
const MAX_ZOOM_SHORTFALL = 3;

/** Web Mercator, from 0 at the north edge of the world to 1 at the south edge. */
function projectLatitude(lat: number): number {
  return 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

export function getMetresPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_METRES * Math.cos((lat * Math.PI) / 180)) / (WORLD_SIZE * 2 ** zoom);
}

/** Returns the north-up camera that shows `bounds` in the uncovered part of `frame`. */
export function fitCamera(
  [west, south, east, north]: Bounds,
  frame: MapFrame,
  maxZoom: number,
): Pick<Camera, 'centre' | 'zoom' | 'heading'> {
  const [topY, bottomY] = [projectLatitude(north), projectLatitude(south)];
  const freeWidth = Math.max(MARGIN, frame.width - 2 * MARGIN);
  const freeHeight = Math.max(MARGIN, frame.height - frame.topInset - frame.bottomInset - MARGIN);
  const worldSize = Math.min(
    (freeWidth * 360) / (east - west),
    freeHeight / (bottomY - topY),
    WORLD_SIZE * 2 ** maxZoom,
  );
  const centreY = (topY + bottomY) / 2 + (frame.bottomInset - frame.topInset) / 2 / worldSize;
  return {
    centre: { lon: (west + east) / 2, lat: unprojectLatitude(centreY) },
    zoom: Math.log2(worldSize / WORLD_SIZE),
    heading: 0,
  };
}

/** Returns the camera that brings `bounds` into view with the least change, or null if it is in view. */
export function revealCamera(
  bounds: Bounds,
  frame: MapFrame,
  maxZoom: number,
  viewport: Viewport,
): ReturnType<typeof fitCamera> | null {
  const fittedCamera = fitCamera(bounds, frame, maxZoom);
  if (viewport.zoom < fittedCamera.zoom - MAX_ZOOM_SHORTFALL) return fittedCamera;
  const [west, south, east, north] = bounds;
  const worldSize = WORLD_SIZE * 2 ** viewport.zoom;
  const toX = (lon: number): number =>
    frame.width / 2 + ((lon - viewport.centre.lon) / 360) * worldSize;
  const toY = (lat: number): number =>
    frame.height / 2 + (projectLatitude(lat) - projectLatitude(viewport.centre.lat)) * worldSize;
  const isInView =
    toX(west) >= 0 &&
    toX(east) <= frame.width &&
    toY(north) >= frame.topInset &&
    toY(south) <= frame.height - frame.bottomInset;
  return isInView && viewport.heading === 0 ? null : fitCamera(bounds, frame, viewport.zoom);
}
