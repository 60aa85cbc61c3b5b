import { getBounds } from '@mining-claims/core/geometry/bounds';
import type { Geometry } from '@mining-claims/core/geometry/types';
import { useEffect } from 'react';
import { useMapCamera } from '../map/map-camera';
import { useSelectionOutline } from '../map/use-selection-outline';

/** Outlines a record. Unless `isCameraFixed`, it also keeps the record in view above the sheet. */
export function useRecordOnMap(
  geometry: Geometry | undefined,
  { color, isCameraFixed }: { color?: string; isCameraFixed?: boolean },
): void {
  const { revealBounds } = useMapCamera();
  useSelectionOutline(geometry, color);
  useEffect(() => {
    if (geometry && !isCameraFixed) revealBounds(getBounds(geometry));
  }, [geometry, isCameraFixed, revealBounds]);
}
