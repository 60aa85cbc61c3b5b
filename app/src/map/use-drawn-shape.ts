import { getPointBounds, mergeBounds } from '@mining-claims/core/geometry/bounds';
import { toPosition, type Geometry, type LatLon } from '@mining-claims/core/geometry/types';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../state/services';
import { useTheme, type Colors } from '../ui/theme';
import { useMapCamera, useViewport } from './map-camera';
import { useMapOverlay, type MapOverlay } from './map-overlays';

export interface DrawnShape {
  /** The points that the user has added. */
  points: LatLon[];
  /** `points` followed by the position under the crosshair, for live totals. */
  livePoints: LatLon[];
  addPoint(): void;
  undoPoint(): void;
}

function buildShapeOverlay(
  points: LatLon[],
  livePoints: LatLon[],
  isClosed: boolean,
  colors: Colors,
): MapOverlay {
  const path = livePoints.map(toPosition);
  const geometries: Geometry[] = points.map((point) => ({
    type: 'Point',
    coordinates: toPosition(point),
  }));
  if (isClosed && path.length > 2)
    geometries.push({ type: 'Polygon', coordinates: [[...path, ...path.slice(0, 1)]] });
  else if (path.length > 1) geometries.push({ type: 'LineString', coordinates: path });
  const source = 'drawn-shape';
  return {
    sources: {
      [source]: {
        type: 'geojson',
        data: {
          type: 'FeatureCollection',
          features: geometries.map((geometry) => ({ type: 'Feature', properties: {}, geometry })),
        },
      },
    },
    layers: [
      {
        id: 'drawn-shape-fill',
        type: 'fill',
        source,
        filter: ['==', ['geometry-type'], 'Polygon'],
        paint: { 'fill-color': colors.primary, 'fill-opacity': 0.18 },
      },
      {
        id: 'drawn-shape-line',
        type: 'line',
        source,
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colors.primary, 'line-width': 3 },
      },
      {
        id: 'drawn-shape-points',
        type: 'circle',
        source,
        filter: ['==', ['geometry-type'], 'Point'],
        paint: {
          'circle-color': colors.surface,
          'circle-radius': 4,
          'circle-stroke-color': colors.primary,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}

interface DrawnShapeOptions {
  isClosed: boolean;
  /** The camera moves to them if they are out of view. Pass a stable array. */
  initialPoints?: LatLon[];
}

/** Draws a line or a polygon whose points the user adds under the `Crosshair`. */
export function useDrawnShape({ isClosed, initialPoints }: DrawnShapeOptions): DrawnShape {
  const { system } = useServices();
  const { colors } = useTheme();
  const centre = useViewport()?.centre;
  const [points, setPoints] = useState(initialPoints ?? []);
  const { revealBounds } = useMapCamera();
  useEffect(() => {
    if (initialPoints?.length) revealBounds(mergeBounds(initialPoints.map(getPointBounds)));
  }, [initialPoints, revealBounds]);
  const livePoints = useMemo(() => {
    const lastPoint = points.at(-1);
    return centre && (centre.lat !== lastPoint?.lat || centre.lon !== lastPoint.lon)
      ? [...points, centre]
      : points;
  }, [points, centre]);
  useMapOverlay(
    useMemo(
      () => buildShapeOverlay(points, livePoints, isClosed, colors),
      [points, livePoints, isClosed, colors],
    ),
  );
  return {
    points,
    livePoints,
    addPoint() {
      system.playSelectionHaptic();
      setPoints(livePoints);
    },
    undoPoint: () => setPoints(points.slice(0, -1)),
  };
}
