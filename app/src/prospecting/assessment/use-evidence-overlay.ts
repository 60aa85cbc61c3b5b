import type { Evidence } from '@mining-claims/core/assessment/assessment';
import { getBounds, getPointBounds, mergeBounds } from '@mining-claims/core/geometry/bounds';
import { toPosition, type AreaGeometry } from '@mining-claims/core/geometry/types';
import { useEffect, useMemo } from 'react';
import { useMapCamera } from '../../map/map-camera';
import { useMapOverlay, type MapOverlay } from '../../map/map-overlays';
import { useSelectionOutline } from '../../map/use-selection-outline';
import { useTheme } from '../../ui/theme';

const SOURCE_ID = 'evidence';

function buildEvidenceOverlay(evidence: Evidence[], color: string): MapOverlay {
  const coordinates = evidence.map(({ position }) => toPosition(position));
  return {
    sources: {
      [SOURCE_ID]: {
        type: 'geojson',
        data: { type: 'Feature', properties: {}, geometry: { type: 'MultiPoint', coordinates } },
      },
    },
    layers: [
      {
        id: 'evidence-rings',
        type: 'circle',
        source: SOURCE_ID,
        paint: {
          'circle-radius': 10,
          'circle-color': color,
          'circle-opacity': 0.1,
          'circle-stroke-color': color,
          'circle-stroke-width': 1.5,
        },
      },
    ],
  };
}

/** Outlines the claim, rings each piece of `evidence`, and frames them all. Memoise `evidence`. */
export function useEvidenceOverlay(claimGeometry: AreaGeometry, evidence: Evidence[]): void {
  const { colors } = useTheme();
  const { showBounds } = useMapCamera();
  useSelectionOutline(claimGeometry);
  useMapOverlay(useMemo(() => buildEvidenceOverlay(evidence, colors.primary), [evidence, colors]));
  useEffect(() => {
    const evidenceBounds = evidence.map(({ position }) => getPointBounds(position));
    showBounds(mergeBounds([getBounds(claimGeometry), ...evidenceBounds]));
  }, [claimGeometry, evidence, showBounds]);
}
