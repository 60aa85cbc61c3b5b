import { toBoundsPolygon } from '@mining-claims/core/geometry/bounds';
import type { Bounds } from '@mining-claims/core/geometry/types';
import { isWithinLidarLimit } from '@mining-claims/core/packs/lidar-area';
import {
  projectPosition,
  TILE_SCREEN_PIXELS,
  unprojectPoint,
} from '@mining-claims/core/tiles/tile-coordinates';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useViewport } from '../map/map-camera';
import { useMapOverlay, type MapOverlay } from '../map/map-overlays';
import type { Viewport } from '../platform/map-view';
import { SPACING, useTheme } from '../ui/theme';

/** The part of the window that the tool's bar and its sheet leave free. */
const FREE_TOP_POINTS = 120;
const FREE_BOTTOM_FRACTION = 0.52;
/** Keeps the frame within Web Mercator when the whole world is in view. */
const MAX_HALF_SIDE = 0.05;

/** Returns the north-up square in the middle of the free part of the window. */
function getFrameBounds(
  { centre, zoom, heading }: Viewport,
  width: number,
  height: number,
): Bounds {
  const freeBottom = FREE_BOTTOM_FRACTION * height;
  const sidePoints = Math.max(
    SPACING.xxl,
    Math.min(width - 2 * SPACING.xxl, freeBottom - FREE_TOP_POINTS),
  );
  const worldPoints = TILE_SCREEN_PIXELS * 2 ** zoom;
  const halfSide = Math.min(sidePoints / 2 / worldPoints, MAX_HALF_SIDE);
  const offset = (height - FREE_TOP_POINTS - freeBottom) / 2 / worldPoints;
  const [centreX, centreY] = projectPosition([centre.lon, centre.lat]);
  const x = centreX + offset * Math.sin((heading * Math.PI) / 180);
  const y = centreY - offset * Math.cos((heading * Math.PI) / 180);
  return [
    ...unprojectPoint([x - halfSide, y + halfSide]),
    ...unprojectPoint([x + halfSide, y - halfSide]),
  ];
}

function buildFrameOverlay(bounds: Bounds, color: string, haloColor: string): MapOverlay {
  const source = 'area-frame';
  const data = { type: 'Feature', properties: {}, geometry: toBoundsPolygon(bounds) } as const;
  const line = { type: 'line', source, layout: { 'line-join': 'round' } } as const;
  return {
    sources: { [source]: { type: 'geojson', data } },
    layers: [
      { ...line, id: `${source}-halo`, paint: { 'line-color': haloColor, 'line-width': 7 } },
      { ...line, id: `${source}-line`, paint: { 'line-color': color, 'line-width': 3 } },
    ],
  };
}

/** Draws the frame that the user moves the map under, and returns its bounds. */
export function useAreaFrame(): Bounds | null {
  const viewport = useViewport();
  const { width, height } = useWindowDimensions();
  const { colors } = useTheme();
  const bounds = useMemo(
    () => viewport && getFrameBounds(viewport, width, height),
    [viewport, width, height],
  );
  useMapOverlay(
    useMemo(() => {
      if (!bounds) return null;
      const color = isWithinLidarLimit(bounds) ? colors.primary : colors.danger;
      return buildFrameOverlay(bounds, color, colors.surface);
    }, [bounds, colors]),
  );
  return bounds;
}
