import { getBounds, mergeBounds } from '@mining-claims/core/geometry/bounds';
import { listPaths } from '@mining-claims/core/geometry/nearest-point';
import type { Geometry } from '@mining-claims/core/geometry/types';
import { encodeGeometry, toUnits } from '@mining-claims/core/packs/geometry-codec';
import type { PackLayer } from '@mining-claims/core/packs/pack-format';
import { getFirstCellKey, getLevel, ROWS_PER_CELL } from '@mining-claims/core/packs/spatial-key';
import type { SqlParameter } from '@mining-claims/core/packs/sql';

/** Returns a row of `claims` or `features`: the spatial columns, `values` and the geometry. */
export type RowBuilder = (id: string, geometry: Geometry, values: SqlParameter[]) => SqlParameter[];

/** The builder assigns the spatial keys of one layer, and extends `layer.bounds` and `layer.levels`. */
export function createRowBuilder(layer: PackLayer): RowBuilder {
  const rowCountsByCell = new Map<number, number>();
  return (id, geometry, values) => {
    const bounds = getBounds(geometry);
    const firstKey = getFirstCellKey(layer.index, bounds);
    const sequenceNumber = rowCountsByCell.get(firstKey) ?? 0;
    if (sequenceNumber === ROWS_PER_CELL)
      throw new RangeError(`Layer ${layer.id} has over ${ROWS_PER_CELL} rows in the cell of ${id}`);
    rowCountsByCell.set(firstKey, sequenceNumber + 1);

    const level = getLevel(bounds);
    if (!layer.levels.includes(level)) layer.levels.push(level);
    layer.bounds = mergeBounds([layer.bounds ?? bounds, bounds]);

    const [west = 0, south = 0, east = 0, north = 0] = bounds.map(toUnits);
    const vertexCount = listPaths(geometry).reduce((sum, path) => sum + path.length, 0);
    return [
      ...[firstKey + sequenceNumber, layer.index, id],
      ...[west, south, east - west, north - south, vertexCount],
      ...values,
      JSON.stringify(encodeGeometry(geometry, west, south)),
    ];
  };
}
