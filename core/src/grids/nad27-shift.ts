import type { Position } from '../geometry/types';
import table from './nad27-shift-table.json';
import type { DatumShift } from './staking-grid';

const ARCSECONDS_PER_DEGREE = 3600;

/** Returns the shift `fraction` of the way from the node at `index` to the next one to the east. */
function interpolateRow(shifts: number[], index: number, fraction: number): number {
  const westShift = shifts[index] ?? 0;
  return westShift + fraction * ((shifts[index + 1] ?? 0) - westShift);
}

/** Interpolates bilinearly between the table's nodes. Outside the table, the edge value applies. */
function interpolateDegrees(shiftsArcseconds: number[], [lon, lat]: Position): number {
  const x = Math.min(Math.max((lon - table.west) / table.stepDegrees, 0), table.columnCount - 1);
  const y = Math.min(Math.max((lat - table.south) / table.stepDegrees, 0), table.rowCount - 1);
  const column = Math.min(Math.floor(x), table.columnCount - 2);
  const row = Math.min(Math.floor(y), table.rowCount - 2);
  const index = row * table.columnCount + column;
  const southShift = interpolateRow(shiftsArcseconds, index, x - column);
  const northShift = interpolateRow(shiftsArcseconds, index + table.columnCount, x - column);
  return (southShift + (y - row) * (northShift - southShift)) / ARCSECONDS_PER_DEGREE;
}

/** Adds `sign` times the shift at the NAD27 position `node` to `position`. */
function applyShift([lon, lat]: Position, node: Position, sign: 1 | -1): Position {
  return [
    lon + sign * interpolateDegrees(table.lonShiftArcseconds, node),
    lat + sign * interpolateDegrees(table.latShiftArcseconds, node),
  ];
}

/** NAD83 = NAD27 + shift, over British Columbia. The inverse is iterated once. */
export const nad27Shift: DatumShift = {
  fromGridDatum: (nad27) => applyShift(nad27, nad27, 1),
  toGridDatum: (nad83) => applyShift(nad83, applyShift(nad83, nad83, -1), -1),
};
