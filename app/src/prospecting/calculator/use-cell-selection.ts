import { getPointBounds, intersectsBounds, mergeBounds } from '@mining-claims/core/geometry/bounds';
import type { LatLon } from '@mining-claims/core/geometry/types';
import { getCellBounds, getCellKeyAt, type CellKey } from '@mining-claims/core/grids/staking-grid';
import { STAKING_GRID } from '@mining-claims/core/layers/layer-templates';
import { MAX_SELECTED_CELL_COUNT } from '@mining-claims/core/staking/group-cells';
import { atom, useAtomValue } from 'jotai';
import { useCallback, useEffect, useState } from 'react';
import { sheetHeightAtom, useMapCamera, viewportAtom } from '../../map/map-camera';
import { useForcedLayers, useMapPress } from '../../map/map-overlays';
import { useProvince } from '../../state/province';
import { useServices } from '../../state/services';
import { useShowToast } from '../../ui/Toast';

const FORCED_LAYER_IDS = [STAKING_GRID.id, 'claims'];
/** A cell is about 50 points wide. */
const SELECTION_ZOOM = 12.6;

const isGridHiddenAtom = atom((get) => (get(viewportAtom)?.zoom ?? 0) < STAKING_GRID.minZoom);

const isSheetMeasuredAtom = atom((get) => get(sheetHeightAtom) > 0);

export interface CellSelection {
  cellKeys: CellKey[];
  /** The preselected cells that were over the limit. 0 once the selection has changed. */
  omittedCellCount: number;
  /** While it is true, a tap zooms in and selects nothing. */
  isGridHidden: boolean;
  canUndo: boolean;
  undoChange(): void;
  deselectCells(cellKeys: CellKey[]): void;
}

/** Turns taps on the map into a selection of staking cells, starting from `initialCellKeys`. */
export function useCellSelection(initialCellKeys: CellKey[] = []): CellSelection {
  const { grid, bounds, name: provinceName } = useProvince();
  const { system } = useServices();
  const { showBounds, showPoint } = useMapCamera();
  const showToast = useShowToast();
  const isGridHidden = useAtomValue(isGridHiddenAtom);
  const isSheetMeasured = useAtomValue(isSheetMeasuredAtom);
  const [preselectedKeys] = useState(() => [...new Set(initialCellKeys)]);
  const [firstKeys] = useState(() => preselectedKeys.slice(0, MAX_SELECTED_CELL_COUNT));
  /** The selection after each change. */
  const [history, setHistory] = useState<CellKey[][]>([]);
  const cellKeys = history.at(-1) ?? firstKeys;

  const changeSelection = useCallback(
    (change: (cellKeys: CellKey[]) => CellKey[]) =>
      setHistory((selections) => [...selections, change(selections.at(-1) ?? firstKeys)]),
    [firstKeys],
  );

  const handlePress = useCallback(
    (point: LatLon) => {
      if (!intersectsBounds(bounds, getPointBounds(point)))
        return showToast({ message: `That is outside ${provinceName}.` });
      if (isGridHidden) return showPoint(point, SELECTION_ZOOM);
      const cellKey = getCellKeyAt(grid, point);
      if (cellKeys.length >= MAX_SELECTED_CELL_COUNT && !cellKeys.includes(cellKey))
        return showToast({
          message: `You can price up to ${MAX_SELECTED_CELL_COUNT} cells at a time.`,
        });
      system.playSelectionHaptic();
      changeSelection((keys) =>
        keys.includes(cellKey)
          ? keys.filter((key) => key !== cellKey)
          : [...keys, cellKey].slice(0, MAX_SELECTED_CELL_COUNT),
      );
    },
    [
      bounds,
      grid,
      provinceName,
      isGridHidden,
      cellKeys,
      system,
      changeSelection,
      showPoint,
      showToast,
    ],
  );

  useMapPress(handlePress);
  useForcedLayers(FORCED_LAYER_IDS);
  // The tool's sheet fits its content, so the cells are framed again once its height is known.
  useEffect(() => {
    if (firstKeys.length === 0) return;
    showBounds(mergeBounds(firstKeys.map((key) => getCellBounds(grid, key))), SELECTION_ZOOM);
  }, [firstKeys, grid, showBounds, isSheetMeasured]);

  return {
    cellKeys,
    omittedCellCount: history.length === 0 ? preselectedKeys.length - firstKeys.length : 0,
    isGridHidden,
    canUndo: history.length > 0,
    undoChange: () => setHistory((selections) => selections.slice(0, -1)),
    deselectCells: (removedKeys) =>
      changeSelection((keys) => keys.filter((key) => !removedKeys.includes(key))),
  };
}
