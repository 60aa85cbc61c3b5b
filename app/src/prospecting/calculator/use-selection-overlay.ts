import {
  fromGridPosition,
  getCellPolygon,
  toCell,
  type CellKey,
  type StakingGrid,
} from '@mining-claims/core/grids/staking-grid';
import type { Feature, MultiLineString } from 'geojson';
import { useMemo } from 'react';
import { useMapOverlay, type MapOverlay } from '../../map/map-overlays';
import { useProvince } from '../../state/province';
import { useTheme, type Colors } from '../../ui/theme';
import type { GroundCheck } from './use-ground-check';

const CELL_SOURCE_ID = 'selected-cells';
const MARK_SOURCE_ID = 'selected-cell-marks';

/** Lines in fractions of a cell, east and north of its centre. As geometry, a mark scales with its cell. */
type Mark = [east: number, north: number][][];

// prettier-ignore
const CHECK_MARK: Mark = [[[-0.14, 0], [-0.04, -0.1], [0.15, 0.1]]];
// prettier-ignore
const WARNING_MARK: Mark = [
  [[-0.22, -0.17], [0.22, -0.17], [0, 0.22], [-0.22, -0.17]],
  [[0, 0.07], [0, -0.02]],
  [[0, -0.085], [0, -0.1]],
];

function createMarkGeometry(grid: StakingGrid, cellKey: CellKey, mark: Mark): MultiLineString {
  const { column, row } = toCell(cellKey);
  return {
    type: 'MultiLineString',
    coordinates: mark.map((line) =>
      line.map(([east, north]) => fromGridPosition(grid, [column + 0.5 - east, row + 0.5 + north])),
    ),
  };
}

function buildSelectionOverlay(
  grid: StakingGrid,
  cellKeys: CellKey[],
  { warnings, checkedCellKeys, missingLayerNames }: GroundCheck,
  colors: Colors,
): MapOverlay {
  const warnedKeys = new Set(warnings.flatMap((warning) => warning.cellKeys));
  const cells = cellKeys.map((cellKey): Feature => ({
    type: 'Feature',
    properties: { color: warnedKeys.has(cellKey) ? colors.warning : colors.primary },
    geometry: getCellPolygon(grid, cellKey),
  }));
  // A check mark reads as open ground, which is unknown while a layer is missing.
  const markedKeys = missingLayerNames.length > 0 ? [...warnedKeys] : checkedCellKeys;
  const marks = markedKeys.map((cellKey): Feature => ({
    type: 'Feature',
    properties: {},
    geometry: createMarkGeometry(
      grid,
      cellKey,
      warnedKeys.has(cellKey) ? WARNING_MARK : CHECK_MARK,
    ),
  }));
  return {
    sources: {
      [CELL_SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features: cells } },
      [MARK_SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features: marks } },
    },
    layers: [
      {
        id: 'selected-cells-fill',
        type: 'fill',
        source: CELL_SOURCE_ID,
        paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.8 },
      },
      {
        id: 'selected-cells-line',
        type: 'line',
        source: CELL_SOURCE_ID,
        paint: { 'line-color': colors.surface, 'line-width': 2 },
      },
      {
        id: 'selected-cell-marks-line',
        type: 'line',
        source: MARK_SOURCE_ID,
        minzoom: 11,
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: {
          'line-color': colors.onPrimary,
          'line-width': ['interpolate', ['linear'], ['zoom'], 11, 1, 13, 2.2, 15, 5],
        },
      },
    ],
  };
}

/** Draws the selected cells. A cell gets its mark once it has been checked. */
export function useSelectionOverlay(cellKeys: CellKey[], check: GroundCheck): void {
  const { grid } = useProvince();
  const { colors } = useTheme();
  useMapOverlay(
    useMemo(
      () => buildSelectionOverlay(grid, cellKeys, check, colors),
      [grid, cellKeys, check, colors],
    ),
  );
}
