import type { LapsedGround } from '@mining-claims/core/alerts/ledger';
import { mergeBounds } from '@mining-claims/core/geometry/bounds';
import {
  getCellBounds,
  getCellPolygon,
  type StakingGrid,
} from '@mining-claims/core/grids/staking-grid';
import type { CellCondition } from '@mining-claims/core/ground/cell-conditions';
import { useEffect, useMemo } from 'react';
import { useMapCamera } from '../../map/map-camera';
import { useMapOverlay, type MapOverlay } from '../../map/map-overlays';
import { useProvince } from '../../state/province';
import { TONES, useTheme, type Colors, type Tone } from '../../ui/theme';
import { getCellState, type CellState } from './describe-lapses';

const SOURCE_ID = 'lapsed-cells';
/** Leaves the neighbouring claims in view. */
const MAX_ZOOM = 12;

/** A cell has the same colour on the map and in the ledger. */
export const CELL_TONES: Record<CellState, Tone> = {
  lapsed: 'primary',
  restricted: 'warning',
  restaked: 'neutral',
};

function buildCellOverlay(grid: StakingGrid, cells: CellCondition[], colors: Colors): MapOverlay {
  const features = cells.map((cell) => ({
    type: 'Feature' as const,
    properties: {
      // A cell that is staked again shows the claim under it.
      opacity: getCellState(cell) === 'restaked' ? 0.15 : 0.7,
      color: colors[TONES[CELL_TONES[getCellState(cell)]].text],
    },
    geometry: getCellPolygon(grid, cell.cellKey),
  }));
  return {
    sources: { [SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features } } },
    layers: [
      {
        id: 'lapsed-cells-fill',
        type: 'fill',
        source: SOURCE_ID,
        paint: { 'fill-color': ['get', 'color'], 'fill-opacity': ['get', 'opacity'] },
      },
      {
        id: 'lapsed-cells-line',
        type: 'line',
        source: SOURCE_ID,
        paint: { 'line-color': colors.surface, 'line-width': 1.5 },
      },
    ],
  };
}

/** Draws the cells of `ground` and frames them above the sheet. */
export function useLapsedCellsOverlay(ground: LapsedGround): void {
  const { grid } = useProvince();
  const { colors } = useTheme();
  const { showBounds } = useMapCamera();
  const cells = useMemo(() => ground.lapses.flatMap((lapse) => lapse.cells), [ground]);
  useMapOverlay(useMemo(() => buildCellOverlay(grid, cells, colors), [grid, cells, colors]));
  useEffect(
    () => showBounds(mergeBounds(cells.map((cell) => getCellBounds(grid, cell.cellKey))), MAX_ZOOM),
    [grid, cells, showBounds],
  );
}
