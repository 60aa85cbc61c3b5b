import { getBounds } from '@mining-claims/core/geometry/bounds';
import { listPolygons, type AreaGeometry } from '@mining-claims/core/geometry/types';
import { useEffect, useMemo } from 'react';
import { useMapCamera } from '../../map/map-camera';
import { useSelectionOutline } from '../../map/use-selection-outline';
import { usePointMarkers } from '../use-point-markers';

/** Below this zoom a claim is too small for its outline to show. */
const MIN_OUTLINE_ZOOM = 8;

/** Frames a holder's ground and outlines it, with a dot for each part when zoomed out. */
export function useHolderOverlay(outline: AreaGeometry | undefined): void {
  const { showBounds } = useMapCamera();
  const corners = useMemo(
    () =>
      outline ? listPolygons(outline).flatMap(([outerRing = []]) => outerRing.slice(0, 1)) : [],
    [outline],
  );
  useSelectionOutline(outline);
  usePointMarkers(corners, MIN_OUTLINE_ZOOM);
  useEffect(() => {
    if (outline) showBounds(getBounds(outline));
  }, [outline, showBounds]);
}
