import Papa from 'papaparse';
import type { Geometry } from '../geometry/types';
import { listRowValues, type ExportRow, type ExportValues } from './rows';

/** Without it, Excel reads the file in the computer's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would run as a formula, which a plain negative number is not. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** Excel spills a longer cell into further rows. */
const MAX_CELL_LENGTH = 32_767;

type Coordinates = number[] | Coordinates[];

function formatCoordinates(coordinates: Coordinates): string {
  if (typeof coordinates[0] === 'number') return coordinates.join(' ');
  return `(${(coordinates as Coordinates[]).map(formatCoordinates).join(', ')})`;
}

/** Returns null when the text does not fit a cell. */
function formatWellKnownText({ type, coordinates }: Geometry): string | null {
  const text = `${type.toUpperCase()} ${formatCoordinates(type === 'Point' ? [coordinates] : coordinates)}`;
  return text.length <= MAX_CELL_LENGTH ? text : null;
}

/** Where any row is a line or an area, a last column has each geometry as well-known text. */
export function buildCsv(rows: ExportRow[]): string {
  const hasShapes = rows.some(({ geometry }) => geometry.type !== 'Point');
  const records = rows.map((row): ExportValues => ({
    name: row.name,
    description: row.description,
    ...listRowValues(row),
  }));
  const columns = [...new Set(records.flatMap(Object.keys))];
  const data = rows.map((row, index) => [
    ...columns.map((column) => records[index]?.[column]),
    ...(hasShapes ? [formatWellKnownText(row.geometry)] : []),
  ]);
  const fields = hasShapes ? [...columns, 'WKT'] : columns;
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
